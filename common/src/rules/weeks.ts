import type { LedgerLine } from "../contract/entry.ts";
import type { WeekProgress } from "../contract/points.ts";
import { stepsToward, weekGoal } from "./awards.ts";
import { addDays, daysBetween, weekOf } from "./calendar.ts";

const DAYS_PER_WEEK = 7;

/** The seven days of the week that holds `today`, with those on which a workout scored. */
export function weekProgress(
  ledger: readonly LedgerLine[],
  today: string,
): WeekProgress {
  const goal = weekGoal(today);
  const scored = new Set(stepsToward(goal, ledger).map((line) => line.day));
  return {
    days: Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
      const day = addDays(goal.from, index);
      return { day, scored: scored.has(day) };
    }),
    scoredDays: scored.size,
    completed: scored.size >= goal.target,
  };
}

export interface Streaks {
  weekStreak: number;
  bestStreak: number;
}

/** `completedWeeks` are Mondays. The running week breaks a streak only once it has ended. */
export function streaksOf(
  completedWeeks: readonly string[],
  today: string,
): Streaks {
  const thisWeek = weekOf(today);
  const streaks = { weekStreak: 0, bestStreak: 0 };
  let run = 0;
  let previousWeeksAgo = Infinity;
  for (const monday of [...completedWeeks].sort()) {
    const weeksAgo = daysBetween(monday, thisWeek) / DAYS_PER_WEEK;
    run = previousWeeksAgo - weeksAgo === 1 ? run + 1 : 1;
    previousWeeksAgo = weeksAgo;
    streaks.bestStreak = Math.max(streaks.bestStreak, run);
    if (weeksAgo <= 1) streaks.weekStreak = run;
  }
  return streaks;
}
