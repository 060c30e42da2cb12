import {
  addMonths,
  dayAt,
  daysBetween,
  monthOf,
  timeOnDay,
} from "./calendar.ts";
import { MONTH_CLOSE_TIME } from "./points.ts";

/** What places a member in one month. */
export interface Score {
  points: number;
  /** The latest `at` among the month's entries. */
  lastAt: number;
  /** That entry's id. Ids grow in the order of recording. */
  lastEntryId: number;
}

/** Sorts the winner first. Entry ids are unique, so no place is shared. */
export function compareScores(a: Score, b: Score): number {
  return (
    b.points - a.points || a.lastAt - b.lastAt || a.lastEntryId - b.lastEntryId
  );
}

export const NO_SCORE: Score = { points: 0, lastAt: 0, lastEntryId: 0 };

/** A score with one more entry. Entries are added in the order of recording. */
export function addToScore(
  score: Score,
  entry: { id: number; amount: number; atMs: number },
): Score {
  const isLatest = entry.atMs >= score.lastAt;
  return {
    points: score.points + entry.amount,
    lastAt: isLatest ? entry.atMs : score.lastAt,
    lastEntryId: isLatest ? entry.id : score.lastEntryId,
  };
}

export function monthClosesAt(month: string, timeZone: string): number {
  return timeOnDay(`${addMonths(month, 1)}-01`, timeZone, MONTH_CLOSE_TIME);
}

/** The latest month whose closing time has come. */
export function latestMonthDue(nowMs: number, timeZone: string): string {
  const today = dayAt(nowMs, timeZone);
  const previous = addMonths(monthOf(today), -1);
  const isCounting =
    today.endsWith("-01") && nowMs < monthClosesAt(previous, timeZone);
  return isCounting ? addMonths(previous, -1) : previous;
}

/** Whole days after `today` in its month: 0 on the last day. */
export function daysLeftInMonth(today: string): number {
  return daysBetween(today, `${addMonths(monthOf(today), 1)}-01`) - 1;
}
