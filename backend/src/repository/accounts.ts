import type { Insertable, Selectable, Updateable } from "kysely";
import type { Queries } from "../db/database.ts";
import { precompiled } from "../db/precompiled.ts";
import type { Tables } from "../db/tables/index.ts";
import { bumpRevision, STANDINGS_REVISION } from "./revisions.ts";
import { NAME_COLUMNS } from "./totals.ts";

export type AccountRow = Selectable<Tables["account"]>;
export type NewAccountRow = Insertable<Tables["account"]>;
export type AccountUpdate = Updateable<Tables["account"]>;

/** Never finds the anonymous row that a deletion leaves. */
export function findAccount(
  db: Queries,
  by: "id" | "email" | "externalId",
  value: string,
): Promise<AccountRow | undefined> {
  return db
    .selectFrom("account")
    .selectAll()
    .where(by, "=", value)
    .where("status", "!=", "deleted")
    .executeTakeFirst();
}

export function insertAccount(
  db: Queries,
  account: NewAccountRow,
): Promise<AccountRow> {
  return db
    .insertInto("account")
    .values(account)
    .returningAll()
    .executeTakeFirstOrThrow();
}

// These decide who is ranked, and under which name.
const RANKING_COLUMNS = ["role", "status", ...NAME_COLUMNS] as const;

export async function updateAccount(
  db: Queries,
  id: string,
  changes: AccountUpdate,
): Promise<AccountRow> {
  if (RANKING_COLUMNS.some((column) => changes[column] !== undefined)) {
    await bumpRevision(db, STANDINGS_REVISION);
  }
  return db
    .updateTable("account")
    .set(changes)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const saveInviteCode = precompiled(
  (
    db,
    {
      id,
      inviteCodeHash,
      inviteExpiresAt,
    }: Pick<AccountRow, "id" | "inviteCodeHash" | "inviteExpiresAt">,
  ) =>
    db
      .updateTable("account")
      .set({ inviteCodeHash, inviteExpiresAt })
      .where("id", "=", id),
);

export async function deleteAccountRow(db: Queries, id: string): Promise<void> {
  await db.deleteFrom("account").where("id", "=", id).execute();
}

/** Only an admin who can sign in counts. */
export async function hasOtherAdmin(
  db: Queries,
  accountId: string,
): Promise<boolean> {
  const other = await db
    .selectFrom("account")
    .select("id")
    .where("role", "=", "admin")
    .where("status", "=", "active")
    .where("activatedAt", "is not", null)
    .where("underage", "=", 0)
    .where("id", "!=", accountId)
    .limit(1)
    .executeTakeFirst();
  return other !== undefined;
}
