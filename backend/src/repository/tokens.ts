import type { Role } from "@gym-check/common";
import type { Flag } from "../db/columns.ts";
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

const deleteMatching = precompiled(
  (
    db,
    args: {
      accountId: string;
      only: string | null;
      except: string;
      leastInvited: Flag;
    },
  ) =>
    db
      .deleteFrom("token")
      .where("accountId", "=", args.accountId)
      .where((eb) =>
        eb("hash", "=", eb.fn<string>("coalesce", [eb.val(args.only), "hash"])),
      )
      .where("hash", "!=", args.except)
      .where("invited", ">=", args.leastInvited)
      .returning("hash"),
);

/** Returns how many there were. */
export async function deleteTokens(
  db: Queries,
  accountId: string,
  { only, except = "", invitedOnly }: TokenFilter,
): Promise<number> {
  const leastInvited = invitedOnly ? 1 : 0;
  return (
    await deleteMatching(db, {
      accountId,
      only: only ?? null,
      except,
      leastInvited,
    })
  ).length;
}

export async function deleteTokensUnusedSince(
  db: Queries,
  sinceMs: number,
): Promise<void> {
  await db.deleteFrom("token").where("lastUsedAt", "<", sinceMs).execute();
}
