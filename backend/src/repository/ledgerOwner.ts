import type { Queries } from "../db/database.ts";
import type { AccountRow } from "./accounts.ts";
import { bumpRevision, STANDINGS_REVISION } from "./revisions.ts";
import { addToTotal } from "./totals.ts";

export type LedgerOwner = Pick<AccountRow, "id" | "status" | "points">;

const OWNERS_PER_BATCH = 200;

/** Every account, anonymous ones included, few enough at a time to hold their ledgers in memory. */
export async function* ledgerOwnerBatches(
  db: Queries,
): AsyncGenerator<LedgerOwner[]> {
  let afterId = "";
  for (;;) {
    const owners = await db
      .selectFrom("account")
      .select(["id", "status", "points"])
      .where("id", ">", afterId)
      .orderBy("id")
      .limit(OWNERS_PER_BATCH)
      .execute();
    const last = owners.at(-1);
    if (!last) return;
    yield owners;
    afterId = last.id;
  }
}

/** Hands points and medals to an anonymous row, without the typed text that could name their owner. */
export async function moveLedger(
  db: Queries,
  from: LedgerOwner,
  anonymousId: string,
): Promise<void> {
  await db
    .updateTable("pointEntry")
    .set({ accountId: anonymousId, label: null, voidReason: null })
    .where("accountId", "=", from.id)
    .execute();
  for (const table of ["monthlyTotal", "medal"] as const) {
    await db
      .updateTable(table)
      .set({ accountId: anonymousId })
      .where("accountId", "=", from.id)
      .execute();
  }
  await addToTotal(db, { accountId: anonymousId, amount: from.points });
  await bumpRevision(db, STANDINGS_REVISION);
}
