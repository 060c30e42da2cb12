import type { Queries } from "../db/database.ts";
import type { AccountRow, NewAccountRow } from "./accounts.ts";

export async function findAccountsWith(
  db: Queries,
  column: "email" | "externalId",
  values: string[],
): Promise<Map<string | null, AccountRow>> {
  if (values.length === 0) return new Map();
  const rows = await db
    .selectFrom("account")
    .selectAll()
    .where(column, "in", values)
    .execute();
  return new Map(rows.map((row) => [row[column], row]));
}

export async function insertAccounts(
  db: Queries,
  accounts: NewAccountRow[],
): Promise<void> {
  if (accounts.length === 0) return;
  await db.insertInto("account").values(accounts).execute();
}

/** The anonymous rows that deletions leave have no e-mail, so they never match. */
export function findMembersByEmailOrder(
  db: Queries,
  afterEmail: string,
  limit: number,
): Promise<AccountRow[]> {
  return db
    .selectFrom("account")
    .selectAll()
    .where("role", "=", "member")
    .where("email", ">", afterEmail)
    .orderBy("email")
    .limit(limit)
    .execute();
}
