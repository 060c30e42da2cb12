import {
  type Award,
  challengeGoal,
  type LedgerLine,
  levelOf,
  type PointsSummary,
  stepsToward,
  sumOfPoints,
} from "@gym-check/common";

export interface AwardEffect {
  totalBefore: number;
  totalAfter: number;
  /** The recent ledger, with the awards in it. */
  ledger: LedgerLine[];
  /** Known only once the summary counts the awards. */
  weekStreak?: number;
  /** Challenges that the awards completed and that pay nothing, so that no award stands for them. */
  unpaidWins: number;
}

function isSameLine(a: LedgerLine, b: LedgerLine): boolean {
  return (
    !a.voided &&
    a.reason === b.reason &&
    a.day === b.day &&
    a.sourceId === b.sourceId
  );
}

function countUnpaidWins(
  awards: readonly Award[],
  ledger: readonly LedgerLine[],
  challenges: PointsSummary["challenges"],
): number {
  return challenges.map(challengeGoal).filter((goal) => {
    const steps = stepsToward(goal, ledger).length;
    const stepsBefore = steps - stepsToward(goal, awards).length;
    return (
      goal.bonus === 0 && stepsBefore < goal.target && goal.target <= steps
    );
  }).length;
}

/** Gives the same totals whether the summary was read before the awards were paid or after. */
export function effectOf(
  awards: readonly Award[],
  summary: PointsSummary,
): AwardEffect {
  const uncounted = awards.filter(
    (award) => !summary.recent.some((line) => isSameLine(line, award)),
  );
  const totalAfter = summary.total + sumOfPoints(uncounted);
  const ledger = [...summary.recent, ...uncounted];
  return {
    totalBefore: Math.max(0, totalAfter - sumOfPoints(awards)),
    totalAfter,
    ledger,
    weekStreak: uncounted.length === 0 ? summary.weekStreak : undefined,
    unpaidWins: countUnpaidWins(awards, ledger, summary.challenges),
  };
}

/** A line for each thing worth celebrating: the week, a challenge, a new level. */
export function momentsOf(
  awards: readonly Award[],
  effect?: AwardEffect,
): string[] {
  const count = (reason: Award["reason"]): number =>
    awards.filter((award) => award.reason === reason).length;
  const challenges = count("challenge") + (effect?.unpaidWins ?? 0);
  const newLevel =
    effect && levelOf(effect.totalAfter) > levelOf(effect.totalBefore)
      ? levelOf(effect.totalAfter)
      : undefined;
  return [
    count("week") > 0 && "Week complete.",
    challenges === 1 && "Challenge won.",
    challenges > 1 && `${challenges} challenges won.`,
    newLevel !== undefined && `Level ${newLevel}.`,
  ].filter((moment) => moment !== false);
}
