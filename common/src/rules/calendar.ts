import { Temporal } from "temporal-polyfill";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function isTimeZone(name: string): boolean {
  // Temporal also takes offsets and whole timestamps, which know nothing of clock changes.
  if (!/^[A-Za-z][\w+/-]*$/.test(name)) return false;
  try {
    Temporal.Instant.fromEpochMilliseconds(0).toZonedDateTimeISO(name);
    return true;
  } catch {
    return false;
  }
}

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

// A zone lookup costs more than the rest of a check-in, and most calls ask about today.
let lastDay = { timeZone: "", fromMs: 0, untilMs: 0, day: "" };

/** The gym's calendar day, `YYYY-MM-DD`, at an instant. */
export function dayAt(epochMs: number, timeZone: string): string {
  if (
    timeZone !== lastDay.timeZone ||
    epochMs < lastDay.fromMs ||
    epochMs >= lastDay.untilMs
  ) {
    const day = Temporal.Instant.fromEpochMilliseconds(epochMs)
      .toZonedDateTimeISO(timeZone)
      .toPlainDate()
      .toString();
    lastDay = {
      timeZone,
      day,
      fromMs: timeOnDay(day, timeZone),
      untilMs: timeOnDay(addDays(day, 1), timeZone),
    };
  }
  return lastDay.day;
}

/** The instant at which the gym's clock shows `time` (`HH:mm`) on `day`, or at which the day starts. */
export function timeOnDay(
  day: string,
  timeZone: string,
  time?: string,
): number {
  return Temporal.PlainDate.from(day).toZonedDateTime({
    timeZone,
    plainTime: time,
  }).epochMilliseconds;
}

/** The gym's wall clock, `HH:mm`, at an instant. */
export function clockAt(epochMs: number, timeZone: string): string {
  return Temporal.Instant.fromEpochMilliseconds(epochMs)
    .toZonedDateTimeISO(timeZone)
    .toPlainTime()
    .toString({ smallestUnit: "minute" });
}

// Days carry no zone, so plain UTC arithmetic is exact for them.
export function addDays(day: string, count: number): string {
  return toInstant(Date.parse(day) + count * DAY_MS).slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The Monday that names a day's week. */
export function weekOf(day: string): string {
  return addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
}

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function addMonths(month: string, count: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return first.toISOString().slice(0, 7);
}

/** Someone born on 29 February turns 18 on 1 March. */
export function isAdultOn(day: string, birthDate: string): boolean {
  return `${Number(birthDate.slice(0, 4)) + 18}${birthDate.slice(4)}` <= day;
}
