import type { ChallengeTerms } from "../contract/challenges.ts";
import type { LedgerLine } from "../contract/entry.ts";
import { addDays, weekOf } from "./calendar.ts";
import {
  CHECK_IN_POINTS,
  WEEK_POINTS,
  WORKOUT_POINTS,
  WORKOUTS_PER_WEEK,
} from "./points.ts";

/** What a member does once a day for points. */
export type Activity = "checkin" | "workout";

export type Action = { day: string; atMs: number; label?: string } & (
  | { reason: "checkin" }
  | { reason: "workout"; sourceId: string }
  | { reason: "event"; sourceId: string; amount: number }
);

/** A line that the rules say is owed. */
export interface Award extends LedgerLine {
  amount: number;
  label: string | null;
}

/** Inclusive gym days. */
export interface DayRange {
  from: string;
  to: string;
}

/** A bonus for `target` days of one activity within a range. Weeks and challenges are both goals. */
export interface Goal extends DayRange {
  reason: "week" | "challenge";
  sourceId: string;
  label: string | null;
  counts: Activity;
  target: number;
  bonus: number;
}

export function weekGoal(day: string): Goal {
  const monday = weekOf(day);
  return {
    reason: "week",
    sourceId: monday,
    label: null,
    counts: "workout",
    from: monday,
    to: addDays(monday, 6),
    target: WORKOUTS_PER_WEEK,
    bonus: WEEK_POINTS,
  };
}

export function challengeGoal(challenge: ChallengeTerms): Goal {
  return {
    reason: "challenge",
    sourceId: challenge.id,
    label: challenge.title,
    counts: challenge.metric === "checkins" ? "checkin" : "workout",
    from: challenge.startsAt,
    to: challenge.endsAt,
    target: challenge.target,
    bonus: challenge.bonus,
  };
}

type Dated = Pick<LedgerLine, "reason" | "day">;

function countsToward(goal: Goal, { reason, day }: Dated): boolean {
  return reason === goal.counts && goal.from <= day && day <= goal.to;
}

/** The goals that an action, or its entry, counts toward. */
export function goalsOf(
  action: Dated,
  challenges: readonly ChallengeTerms[],
): Goal[] {
  const weeks = action.reason === "workout" ? [weekGoal(action.day)] : [];
  return [...weeks, ...challenges.map(challengeGoal)].filter((goal) =>
    countsToward(goal, action),
  );
}

/** The part of a ledger that decides these goals. A bonus is dated within its goal's range. */
export function rangeCovering(day: string, goals: readonly Goal[]): DayRange {
  const range = { from: day, to: day };
  for (const goal of goals) {
    if (goal.from < range.from) range.from = goal.from;
    if (goal.to > range.to) range.to = goal.to;
  }
  return range;
}

/** The unvoided lines that count toward a goal, earliest day first. */
export function stepsToward<Line extends LedgerLine>(
  goal: Goal,
  ledger: readonly Line[],
): Line[] {
  return ledger
    .filter((line) => !line.voided && countsToward(goal, line))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
}

function paidBonus<Line extends LedgerLine>(
  goal: Goal,
  ledger: readonly Line[],
): Line | undefined {
  return ledger.find(
    (line) =>
      !line.voided &&
      line.reason === goal.reason &&
      line.sourceId === goal.sourceId,
  );
}

/** The bonuses of the goals that are met and unpaid, each dated by the step that met it. */
export function bonusesDue(
  goals: readonly Goal[],
  ledger: readonly LedgerLine[],
): Award[] {
  return goals.flatMap((goal) => {
    const decidingStep = stepsToward(goal, ledger)[goal.target - 1];
    if (!decidingStep || goal.bonus === 0 || paidBonus(goal, ledger)) return [];
    return {
      reason: goal.reason,
      sourceId: goal.sourceId,
      label: goal.label,
      amount: goal.bonus,
      day: decidingStep.day,
      atMs: decidingStep.atMs,
      voided: false,
    };
  });
}

/** The paid bonuses whose goal is no longer met. */
export function bonusesLost<Line extends LedgerLine>(
  goals: readonly Goal[],
  ledger: readonly Line[],
): Line[] {
  return goals
    .filter((goal) => stepsToward(goal, ledger).length < goal.target)
    .flatMap((goal) => paidBonus(goal, ledger) ?? []);
}

/** A voided day stays used. */
export function isDayUsed(
  activity: Activity,
  day: string,
  ledger: readonly LedgerLine[],
): boolean {
  return ledger.some((line) => line.reason === activity && line.day === day);
}

function isRepeat(action: Action, ledger: readonly LedgerLine[]): boolean {
  if (action.reason !== "event") {
    return isDayUsed(action.reason, action.day, ledger);
  }
  return ledger.some(
    (line) => line.reason === "event" && line.sourceId === action.sourceId,
  );
}

/** An action's own line, before any bonus. */
export function baseAward(action: Action): Award {
  const dailyPoints = { checkin: CHECK_IN_POINTS, workout: WORKOUT_POINTS };
  return {
    reason: action.reason,
    sourceId: action.reason === "checkin" ? null : action.sourceId,
    label: action.label ?? null,
    amount:
      action.reason === "event" ? action.amount : dailyPoints[action.reason],
    day: action.day,
    atMs: action.atMs,
    voided: false,
  };
}

/** Everything an action earns: its own line, then the week, then challenges. A repeat earns nothing. */
export function awardsFor(
  action: Action,
  ledger: readonly LedgerLine[],
  challenges: readonly ChallengeTerms[],
): Award[] {
  const own = baseAward(action);
  if (own.amount === 0 || isRepeat(action, ledger)) return [];
  return [own, ...bonusesDue(goalsOf(action, challenges), [...ledger, own])];
}

export function sumOfPoints(lines: readonly { amount: number }[]): number {
  return lines.reduce((sum, line) => sum + line.amount, 0);
}
