import type { Role } from "@gym-check/common";
import type { Queries } from "../db/database.ts";
import { precompiled } from "../db/precompiled.ts";
import type { Tables } from "../db/tables/index.ts";

type TokenRow = Tables["token"];

const selectLiveToken = precompiled((db, args: { hash: string }) =>
  db
    .selectFrom("token")
    .innerJoin("account", "account.id", "token.accountId")
    .selectAll("token")
    .select("account.role")
    .where("token.hash", "=", args.hash)
    .where("account.status", "=", "active")
    .where("account.underage", "=", 0),
);

/** Finds a token only while its account may use the app. */
export async function findLiveToken(
  db: Queries,
  hash: string,
): Promise<(TokenRow & { role: Role }) | undefined> {
  return (await selectLiveToken(db, { hash }))[0];
}

export async function insertToken(db: Queries, token: TokenRow): Promise<void> {
  await db.insertInto("token").values(token).execute();
}

export async function touchToken(
  db: Queries,
  hash: string,
  lastUsedAt: number,
): Promise<void> {
  await db
    .updateTable("token")
    .set({ lastUsedAt })
    .where("hash", "=", hash)
    .execute();
}

/** Which of an account's tokens; all of them when empty. */
export interface TokenFilter {
  only?: string;
  except?: string;
  invitedOnly?: true;
}

/** Returns how many there were. */
export async function deleteTokens(
  db: Queries,
  accountId: string,
  { only, except, invitedOnly }: TokenFilter,
): Promise<number> {
  let query = db.deleteFrom("token").where("accountId", "=", accountId);
  if (only) query = query.where("hash", "=", only);
  if (except) query = query.where("hash", "!=", except);
  if (invitedOnly) query = query.where("invited", "=", 1);
  return Number((await query.executeTakeFirst()).numDeletedRows);
}

export async function deleteTokensUnusedSince(
  db: Queries,
  sinceMs: number,
): Promise<void> {
  await db.deleteFrom("token").where("lastUsedAt", "<", sinceMs).execute();
}
