import {
  type Award,
  type LedgerLine,
  levelOf,
  type PointsSummary,
  sumOfPoints,
} from "@gym-check/common";

export interface AwardEffect {
  totalBefore: number;
  totalAfter: number;
  /** The recent ledger, with the awards in it. */
  ledger: LedgerLine[];
  /** Known only once the summary counts the awards. */
  weekStreak?: number;
}

function isSameLine(a: LedgerLine, b: LedgerLine): boolean {
  return (
    !a.voided &&
    a.reason === b.reason &&
    a.day === b.day &&
    a.sourceId === b.sourceId
  );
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
  return {
    totalBefore: Math.max(0, totalAfter - sumOfPoints(awards)),
    totalAfter,
    ledger: [...summary.recent, ...uncounted],
    weekStreak: uncounted.length === 0 ? summary.weekStreak : undefined,
  };
}

/** A line for each thing worth celebrating: the week, a challenge, a new level. */
export function momentsOf(
  awards: readonly Award[],
  effect?: AwardEffect,
): string[] {
  const count = (reason: Award["reason"]): number =>
    awards.filter((award) => award.reason === reason).length;
  const challenges = count("challenge");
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
