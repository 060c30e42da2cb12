import type { Queries } from "../db/database.ts";
import type { AccountRow } from "./accounts.ts";
import { bumpRevision, STANDINGS_REVISION } from "./revisions.ts";
import { addToTotal } from "./totals.ts";

export type LedgerOwner = Pick<AccountRow, "id" | "status" | "points">;

/** Every account, anonymous ones included, few enough at a time to hold their ledgers in memory. */
export async function* accountIdBatches(
  db: Queries,
  size: number,
): AsyncGenerator<string[]> {
  let afterId = "";
  for (;;) {
    const rows = await db
      .selectFrom("account")
      .select("id")
      .where("id", ">", afterId)
      .orderBy("id")
      .limit(size)
      .execute();
    const last = rows.at(-1);
    if (!last) return;
    yield rows.map((row) => row.id);
    afterId = last.id;
  }
}

export function findLedgerOwners(
  db: Queries,
  ids: string[],
): Promise<LedgerOwner[]> {
  return db
    .selectFrom("account")
    .select(["id", "status", "points"])
    .where("id", "in", ids)
    .execute();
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
