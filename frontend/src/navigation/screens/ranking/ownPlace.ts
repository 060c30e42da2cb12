import type { Ranking } from "@gym-check/common";
import { formatNumber, formatOrdinal } from "../../../utils/format";

/** What stands between the member and the place above. */
export function describeGap({ me, state }: Ranking): string {
  const isOpen = state === "open";
  if (!me) return isOpen ? "Check in to join" : "No points";
  if (me.gap === null) return isOpen ? "In the lead" : "First place";
  const above = formatOrdinal(me.position - 1);
  return me.gap === 0
    ? `Tied, ${above} got there first`
    : `${formatNumber(me.gap)} behind ${above}`;
}

/** Places can shift between two pages, so the member's own comes from the page that lists them, or else the newest. */
export function pageWithOwnPlace(
  pages: readonly Ranking[],
): Ranking | undefined {
  return (
    pages.findLast(({ rows, me }) =>
      rows.some(({ position }) => position === me?.position),
    ) ?? pages.at(-1)
  );
}

/** A hidden member is left out of the medal list, yet still sees their own medal in it. */
export function medalsWithOwn({ medals, myMedal }: Ranking): Ranking["medals"] {
  if (myMedal === null || medals.some(({ rank }) => rank === myMedal)) {
    return medals;
  }
  return [...medals, { rank: myMedal, name: "You" }].sort(
    (a, b) => a.rank - b.rank,
  );
}
