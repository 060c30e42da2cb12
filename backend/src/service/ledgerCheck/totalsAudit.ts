import {
  compareScores,
  NO_SCORE,
  scoreOf,
  sumOfPoints,
} from "@gym-check/common";
import {
  addToTotal,
  markFinalists,
  saveScore,
} from "../../repository/totals.ts";
import type { Books, Difference } from "./books.ts";

function auditTotal({ owner, entries }: Books): Difference[] {
  const total = sumOfPoints(entries.filter((entry) => entry.voidedAt === null));
  if (total === owner.points) return [];
  return [
    {
      description: `the total is ${owner.points}, but the ledger adds up to ${total}`,
      repair: (tx) =>
        addToTotal(tx, { accountId: owner.id, amount: total - owner.points }),
    },
  ];
}

function auditMonth(
  { owner, entries, totals, closedThrough }: Books,
  month: string,
): Difference[] {
  const stored = totals.find((total) => total.month === month) ?? NO_SCORE;
  const score = scoreOf(
    entries.filter((entry) => entry.month === month && entry.ranked === 1),
  );
  if (compareScores(stored, score) === 0) return [];
  return [
    {
      description:
        stored.points === score.points
          ? `the tie-break of ${month} differs from the ledger`
          : `${month} has ${stored.points} points, but the ledger adds up to ${score.points}`,
      async repair(tx) {
        await saveScore(tx, { accountId: owner.id, month }, score);
        if (stored === NO_SCORE && month <= closedThrough)
          await markFinalists(tx, month, owner.id);
      },
    },
  ];
}

/** The stored total and monthly totals against the ledger. */
export function auditTotals(books: Books): Difference[] {
  const months = new Set(
    [...books.entries, ...books.totals].map((row) => row.month),
  );
  return [
    ...auditTotal(books),
    ...[...months].flatMap((month) => auditMonth(books, month)),
  ];
}
