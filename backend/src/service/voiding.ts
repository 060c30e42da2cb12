import {
  bonusesLost,
  goalsOf,
  rangeCovering,
  type Entry,
} from "@gym-check/common";
import type { Transaction } from "../db/database.ts";
import { findChallengesDuring } from "../repository/challenges.ts";
import {
  findEntry,
  findLines,
  sumRankedEntries,
  markVoided,
  type EntryRow,
} from "../repository/entries.ts";
import { bumpRevision, STANDINGS_REVISION } from "../repository/revisions.ts";
import { addToTotal, saveScore } from "../repository/totals.ts";
import { toEntry } from "./awards.ts";
import type { Context } from "./context.ts";
import { closeDueMonths } from "./monthClose.ts";
import { notFound, Refusal } from "./refusal.ts";

const BONUS_LOST = "No longer met after a correction";

/** Takes an entry out of its owner's total, and out of its month unless that has closed. */
export async function takeBack(
  tx: Transaction,
  entry: EntryRow,
  voidReason: string,
): Promise<EntryRow> {
  const isOpen = entry.month > (await closeDueMonths(tx));
  const row: EntryRow = {
    ...entry,
    voidedAt: Date.now(),
    voidReason,
    ranked: isOpen ? 0 : entry.ranked,
  };
  await markVoided(tx, row);
  await addToTotal(tx, { accountId: row.accountId, amount: -row.amount });
  if (isOpen) {
    await saveScore(
      tx,
      row,
      await sumRankedEntries(tx, row.accountId, row.month),
    );
    await bumpRevision(tx, STANDINGS_REVISION);
  }
  return row;
}

async function requireVoidable(
  tx: Transaction,
  entryId: string,
): Promise<EntryRow> {
  const entry = /^\d{1,15}$/.test(entryId)
    ? await findEntry(tx, Number(entryId))
    : undefined;
  if (!entry) throw notFound("Entry");
  if (entry.reason === "week" || entry.reason === "challenge") {
    throw new Refusal(
      409,
      "bonus_not_voidable",
      "A bonus follows from check-ins and workouts. Void one of those, or cancel the challenge",
    );
  }
  if (entry.voidedAt !== null) {
    throw new Refusal(409, "already_voided", "This entry is already voided");
  }
  return entry;
}

/** Returns the entry, then the bonuses that fell with it. */
export function voidEntry(
  ctx: Context,
  entryId: string,
  reason: string,
): Promise<Entry[]> {
  return ctx.db.write(async (tx) => {
    const entry = await requireVoidable(tx, entryId);
    const voided = [await takeBack(tx, entry, reason)];

    const goals = goalsOf(
      entry,
      await findChallengesDuring(tx, { from: entry.day, to: entry.day }),
    );
    const ledger = await findLines(
      tx,
      entry.accountId,
      rangeCovering(entry.day, goals),
    );
    for (const bonus of bonusesLost(goals, ledger)) {
      const row = await findEntry(tx, bonus.id);
      if (row) voided.push(await takeBack(tx, row, BONUS_LOST));
    }
    return voided.map(toEntry);
  });
}
