import {
  clockAt,
  DAY_MS,
  dayAt,
  HOUR_MS,
  MINUTE_MS,
  monthOf,
} from "@gym-check/common";

// Days and months carry no zone and parse as UTC, so they are named in UTC.
function namer(options: Intl.DateTimeFormatOptions): (day: string) => string {
  const format = new Intl.DateTimeFormat("en-GB", {
    ...options,
    timeZone: "UTC",
  });
  return (day) => format.format(new Date(day));
}

export const formatWeekday = namer({ weekday: "long" });

/** "12 March" */
export const formatDayOfMonth = namer({ day: "numeric", month: "long" });

/** "12 March 2027" */
export const formatDate = namer({
  day: "numeric",
  month: "long",
  year: "numeric",
});

const monthName = namer({ month: "long" });

/** "Friday 12 March" */
export function formatDay(day: string): string {
  return `${formatWeekday(day)} ${formatDayOfMonth(day)}`;
}

/** "8 to 14 March", or "29 March to 4 April". */
export function formatDayRange(from: string, to: string): string {
  if (from === to) return formatDayOfMonth(to);
  const start =
    monthOf(from) === monthOf(to)
      ? Number(from.slice(8))
      : formatDayOfMonth(from);
  return `${start} to ${formatDayOfMonth(to)}`;
}

/** "March", or "March 2027" with the year, from `YYYY-MM`. */
export function formatMonth(month: string, withYear = false): string {
  const name = monthName(`${month}-01`);
  return withYear ? `${name} ${month.slice(0, 4)}` : name;
}

/** "18:12" on the gym's clock. */
export function formatTime(instant: string, timeZone: string): string {
  return clockAt(Date.parse(instant), timeZone);
}

/** "Friday 12 March · 18:12" on the gym's clock. */
export function formatDateTime(instant: string, timeZone: string): string {
  const day = dayAt(Date.parse(instant), timeZone);
  return `${formatDay(day)} · ${formatTime(instant, timeZone)}`;
}

/** "Just now", "5 min", "3 h" or "12 d". */
export function formatAge(instant: string, nowMs: number): string {
  const ageMs = nowMs - Date.parse(instant);
  if (ageMs < MINUTE_MS) return "Just now";
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h`;
  return `${Math.floor(ageMs / DAY_MS)} d`;
}
