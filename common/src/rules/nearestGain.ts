import type { LedgerLine } from "../contract/entry.ts";
import type { PointsSummary } from "../contract/points.ts";
import {
  type Award,
  challengeGoal,
  type Goal,
  isDayUsed,
  stepsToward,
  sumOfPoints,
  weekGoal,
} from "./awards.ts";
import { daysBetween } from "./calendar.ts";
import { levelProgress } from "./levels.ts";
import { CHECK_IN_POINTS, WORKOUT_POINTS } from "./points.ts";

interface Gain {
  /** Days at the gym that it still takes. */
  visits: number;
  sentence: string;
}

function spelled(count: number): string {
  return ["One", "Two", "Three"][count - 1] ?? String(count);
}

function goalSentence(goal: Goal, missing: number): string {
  const more = missing < goal.target ? " more" : "";
  const [nounEnding, verbEnding] = missing === 1 ? ["", "s"] : ["s", ""];
  if (goal.reason === "week") {
    return `${spelled(missing)}${more} day${nounEnding} make${verbEnding} the week.`;
  }
  const noun = goal.counts === "checkin" ? "check-in" : "workout";
  return `${spelled(missing)}${more} ${noun}${nounEnding} complete${verbEnding} “${goal.label}”.`;
}

function goalGain(
  goal: Goal,
  ledger: readonly LedgerLine[],
  today: string,
): Gain[] {
  const missing = goal.target - stepsToward(goal, ledger).length;
  const openDays =
    daysBetween(today, goal.to) +
    (isDayUsed(goal.counts, today, ledger) ? 0 : 1);
  if (today < goal.from || missing <= 0 || missing > openDays) return [];
  return [{ visits: missing, sentence: goalSentence(goal, missing) }];
}

function levelGain(total: number, waitingPoints: number): Gain {
  const { level, pointsToNext } = levelProgress(total);
  const missing = pointsToNext - waitingPoints;
  if (missing <= 0) {
    return { visits: 0, sentence: `Level ${level + 1} is waiting to sync.` };
  }
  const visits = Math.ceil(missing / (CHECK_IN_POINTS + WORKOUT_POINTS));
  if (missing > WORKOUT_POINTS) {
    return {
      visits,
      sentence: `${missing} points to level ${level + 1}.`,
    };
  }
  const step = missing > CHECK_IN_POINTS ? "workout" : "check-in";
  return { visits, sentence: `One more ${step} reaches level ${level + 1}.` };
}

/**
 * Home's line: the reachable gain that takes the fewest visits. A tie goes to the week, then a
 * challenge. It never asks for what the `waiting` awards of queued workouts already bring.
 */
export function nearestGain(
  known: Pick<PointsSummary, "total" | "recent" | "challenges">,
  today: string,
  waiting: readonly Award[] = [],
): string {
  const ledger = [...known.recent, ...waiting];
  return [weekGoal(today), ...known.challenges.map(challengeGoal)]
    .flatMap((goal) => goalGain(goal, ledger, today))
    .concat(levelGain(known.total, sumOfPoints(waiting)))
    .reduce((best, gain) => (gain.visits < best.visits ? gain : best)).sentence;
}
