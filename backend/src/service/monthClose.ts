import {
  compareScores,
  latestMonthDue,
  MEDALS_PER_MONTH,
} from "@gym-check/common";
import type { Queries, Transaction } from "../db/database.ts";
import { replaceMedals } from "../repository/medals.ts";
import { bumpRevision, STANDINGS_REVISION } from "../repository/revisions.ts";
import {
  findContenders,
  findScoredMonths,
  insertClosedMonth,
  markFinalists,
  readClosing,
} from "../repository/totals.ts";
import type { Context } from "./context.ts";

/** The accounts at the top of a closed month, in order. */
export async function findWinnerIds(
  db: Queries,
  month: string,
): Promise<string[]> {
  const finalists = await findContenders(db, month, { closed: true });
  return finalists
    .sort(compareScores)
    .slice(0, MEDALS_PER_MONTH)
    .map((winner) => winner.accountId);
}

/**
 * Freezes every month whose noon has passed, and returns the latest closed month.
 * No timer calls this. Instead it comes first in every write that could change standings
 * (paying, voiding, a change of role, status or time zone, a deletion), so however late it
 * runs, it finds things as they were at that noon.
 */
export async function closeDueMonths(tx: Transaction): Promise<string> {
  const { timeZone, closedThrough } = await readClosing(tx);
  const due = latestMonthDue(Date.now(), timeZone);
  if (due <= closedThrough) return closedThrough;

  for (const month of await findScoredMonths(tx, closedThrough, due)) {
    await markFinalists(tx, month);
    await replaceMedals(tx, month, await findWinnerIds(tx, month));
  }
  await insertClosedMonth(tx, due);
  await bumpRevision(tx, STANDINGS_REVISION);
  return due;
}

/** The same for a reader, which takes the write lock only when a month is due. */
export async function latestClosedMonth(ctx: Context): Promise<string> {
  const { timeZone, closedThrough } = await readClosing(ctx.db.read);
  return latestMonthDue(Date.now(), timeZone) <= closedThrough
    ? closedThrough
    : ctx.db.write(closeDueMonths);
}
