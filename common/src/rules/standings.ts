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

interface ScoredEntry {
  id: number;
  amount: number;
  at: number;
}

/** A score with one more entry. Entries are added in the order of recording. */
export function addToScore(score: Score, entry: ScoredEntry): Score {
  const isLatest = entry.at >= score.lastAt;
  return {
    points: score.points + entry.amount,
    lastAt: isLatest ? entry.at : score.lastAt,
    lastEntryId: isLatest ? entry.id : score.lastEntryId,
  };
}

export function scoreOf(entries: readonly ScoredEntry[]): Score {
  return entries.reduce(addToScore, NO_SCORE);
}

function monthClosesAt(month: string, timeZone: string): number {
  return timeOnDay(`${addMonths(month, 1)}-01`, timeZone, MONTH_CLOSE_TIME);
}

// Every payment and every ranking asks, and a zone lookup costs more than either.
let lastAsked = { today: "", timeZone: "", previous: "", closesAtMs: 0 };

/** The latest month whose closing time has come. */
export function latestMonthDue(nowMs: number, timeZone: string): string {
  const today = dayAt(nowMs, timeZone);
  if (today !== lastAsked.today || timeZone !== lastAsked.timeZone) {
    const previous = addMonths(monthOf(today), -1);
    lastAsked = {
      today,
      timeZone,
      previous,
      closesAtMs: monthClosesAt(previous, timeZone),
    };
  }
  const { previous, closesAtMs } = lastAsked;
  return nowMs < closesAtMs ? addMonths(previous, -1) : previous;
}

/** Whole days after `today` in its month: 0 on the last day. */
export function daysLeftInMonth(today: string): number {
  return daysBetween(today, `${addMonths(monthOf(today), 1)}-01`) - 1;
}
