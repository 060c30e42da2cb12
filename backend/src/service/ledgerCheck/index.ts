import type { Queries, Transaction } from "../../db/database.ts";
import { accountIdBatches } from "../../repository/ledgerOwner.ts";
import { findMedalHolders, replaceMedals } from "../../repository/medals.ts";
import {
  bumpRevision,
  STANDINGS_REVISION,
} from "../../repository/revisions.ts";
import { findScoredMonths, readClosing } from "../../repository/totals.ts";
import type { Context } from "../context.ts";
import { closeDueMonths, findWinnerIds } from "../monthClose.ts";
import { readBooks, type Audit, type Books, type Difference } from "./books.ts";
import { auditActivities, auditBonuses } from "./entryAudits.ts";
import { auditTotals } from "./totalsAudit.ts";

/** Each relies on what the one before it has repaired. */
const AUDITS: Audit[] = [auditActivities, auditBonuses, auditTotals];

/** A repair holds the write lock for one batch, so the gym can stay open. */
const ACCOUNTS_PER_BATCH = 20;

function runAudit(audit: Audit, batch: Books[]): Difference[] {
  return batch.flatMap((books) =>
    audit(books).map(({ description, repair }) => ({
      description: `Account ${books.owner.id}: ${description}`,
      repair,
    })),
  );
}

async function auditMedals(db: Queries, month: string): Promise<Difference[]> {
  const winnerIds = await findWinnerIds(db, month);
  const holderIds = (await findMedalHolders(db, month)).map(
    (holder) => holder.accountId,
  );
  if (winnerIds.join() === holderIds.join()) return [];
  return [
    {
      description: `The medals of ${month} differ from its standings`,
      repair: (tx) => replaceMedals(tx, month, winnerIds),
    },
  ];
}

async function applyRepairs(
  tx: Transaction,
  differences: Difference[],
): Promise<Difference[]> {
  for (const { repair } of differences) await repair(tx);
  if (differences.length > 0) await bumpRevision(tx, STANDINGS_REVISION);
  return differences;
}

async function repairAccounts(
  tx: Transaction,
  accountIds: string[],
): Promise<Difference[]> {
  await closeDueMonths(tx);
  const found: Difference[] = [];
  let batch = await readBooks(tx, accountIds);
  for (const audit of AUDITS) {
    const repaired = await applyRepairs(tx, runAudit(audit, batch));
    if (repaired.length > 0) batch = await readBooks(tx, accountIds);
    found.push(...repaired);
  }
  return found;
}

async function inspectAccounts(
  db: Queries,
  accountIds: string[],
): Promise<Difference[]> {
  const batch = await readBooks(db, accountIds);
  return AUDITS.flatMap((audit) => runAudit(audit, batch));
}

/** Compares the ledger with what caused it, and totals and medals with the ledger. Returns a line for each difference. */
export async function checkLedger(
  { db }: Context,
  { repair = false } = {},
): Promise<string[]> {
  const found: Difference[][] = [];
  for await (const accountIds of accountIdBatches(
    db.read,
    ACCOUNTS_PER_BATCH,
  )) {
    found.push(
      await (repair
        ? db.write((tx) => repairAccounts(tx, accountIds))
        : db.snapshot((view) => inspectAccounts(view, accountIds))),
    );
  }
  const { closedThrough } = await readClosing(db.read);
  for (const month of await findScoredMonths(db.read, "", closedThrough)) {
    found.push(
      await (repair
        ? db.write(async (tx) => applyRepairs(tx, await auditMedals(tx, month)))
        : db.snapshot((view) => auditMedals(view, month))),
    );
  }
  return found.flat().map((difference) => difference.description);
}
