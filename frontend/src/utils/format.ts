const numberFormat = new Intl.NumberFormat("en-GB", {
  maximumFractionDigits: 2,
});

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "+20", or "−20" with a true minus sign. */
export function formatSigned(value: number): string {
  return `${value < 0 ? "−" : "+"}${formatNumber(Math.abs(value))}`;
}

/** "1:30", or "1:02:05" from an hour on. */
export function formatClock(totalSec: number): string {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const seconds = String(wholeSec % 60).padStart(2, "0");
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, "0")}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatOrdinal(position: number): string {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  const suffix = isTeen ? "th" : ["th", "st", "nd", "rd"][position % 10];
  return `${formatNumber(position)}${suffix ?? "th"}`;
}

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = "\u200e";

/** Keeps an Arabic or Hebrew name from turning round the English line that it is in. */
export function leftToRight(words: string): string {
  return RIGHT_TO_LEFT_LETTER.test(words)
    ? LEFT_TO_RIGHT_MARK + words + LEFT_TO_RIGHT_MARK
    : words;
}

/** Joins the facts that are present with a middle dot. */
export function joinFacts(
  ...facts: (string | false | null | undefined)[]
): string {
  return facts.flatMap((fact) => (fact ? leftToRight(fact) : [])).join(" · ");
}
