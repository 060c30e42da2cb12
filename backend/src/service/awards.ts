import {
  addToScore,
  awardsFor,
  goalsOf,
  monthOf,
  NO_SCORE,
  rangeCovering,
  toInstant,
  type Action,
  type Award,
  type Entry,
} from "@gym-check/common";
import { toFlag } from "../db/columns.ts";
import type { Transaction } from "../db/database.ts";
import { findChallengesWithinReach } from "../repository/challenges.ts";
import {
  findEventLines,
  findLines,
  insertEntry,
  type EntryRow,
} from "../repository/entries.ts";
import { addToTotal, findScore, saveScore } from "../repository/totals.ts";
import { closeDueMonths } from "./monthClose.ts";

export function toEntry(row: EntryRow): Entry {
  return {
    id: String(row.id),
    amount: row.amount,
    reason: row.reason,
    day: row.day,
    month: row.month,
    at: toInstant(row.at),
    voided: row.voidedAt !== null,
    voidReason: row.voidReason,
    late: row.late === 1,
    sourceId: row.sourceId,
    label: row.label,
  };
}

/** Writes an award to the ledger alone. */
export function enterAward(
  tx: Transaction,
  accountId: string,
  award: Award,
  late: boolean,
): Promise<EntryRow> {
  return insertEntry(tx, {
    accountId,
    reason: award.reason,
    sourceId: award.sourceId,
    label: award.label,
    amount: award.amount,
    day: award.day,
    month: monthOf(award.day),
    at: award.atMs,
    recordedAt: Date.now(),
    late: toFlag(late),
    ranked: toFlag(!late),
  });
}

/** Writes awards to the ledger and to the totals that are kept from it. */
export async function recordAwards(
  tx: Transaction,
  accountId: string,
  awards: readonly Award[],
): Promise<Entry[]> {
  const closedThrough = await closeDueMonths(tx);
  const entries: Entry[] = [];
  for (const award of awards) {
    const row = await enterAward(
      tx,
      accountId,
      award,
      monthOf(award.day) <= closedThrough,
    );
    await addToTotal(tx, row);
    if (row.ranked === 1) {
      await saveScore(
        tx,
        row,
        addToScore((await findScore(tx, row)) ?? NO_SCORE, row),
      );
    }
    entries.push(toEntry(row));
  }
  return entries;
}

/** Gives the rules the part of the ledger that decides an action. */
async function awardsOwed(
  tx: Transaction,
  accountId: string,
  action: Action,
): Promise<Award[]> {
  if (action.reason === "event") {
    const paid = await findEventLines(tx, accountId, action.sourceId);
    return awardsFor(action, paid, []);
  }
  const { reason: activity, day } = action;
  const challenges = await findChallengesWithinReach(tx, {
    accountId,
    activity,
    day,
  });
  const range = rangeCovering(day, goalsOf(action, challenges));
  return awardsFor(action, await findLines(tx, accountId, range), challenges);
}

/**
 * Pays for a check-in, workout or event, with any week or challenge that it completes,
 * inside the write that stores the action. Empty when the day or the event is already used.
 */
export async function payAction(
  tx: Transaction,
  accountId: string,
  action: Action,
): Promise<Entry[]> {
  return recordAwards(tx, accountId, await awardsOwed(tx, accountId, action));
}
