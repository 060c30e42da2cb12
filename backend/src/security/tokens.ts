import { DAY_MS, type Role } from "@gym-check/common";
import { toFlag } from "../db/columns.ts";
import type { Transaction } from "../db/database.ts";
import { sharedRead } from "../db/sharedRead.ts";
import { ACCESS_REVISION, findGym, type GymRow } from "../repository/gym.ts";
import { bumpRevision, readRevision } from "../repository/revisions.ts";
import {
  deleteTokens,
  findLiveToken,
  insertToken,
  touchToken,
  type TokenFilter,
} from "../repository/tokens.ts";
import { perContext, type Context } from "../service/context.ts";
import { hashSecret, newSecret } from "./secrets.ts";

export const TOKEN_LIFE_MS = 90 * DAY_MS;
const MAX_CACHED_TOKENS = 100_000;

/** Who is calling. */
export interface Actor {
  id: string;
  role: Role;
  tokenHash: string;
  invited: boolean;
}

export interface Caller {
  actor: Actor;
  gym: GymRow;
}

/** What was true at one access revision; replaced whole when the revision moves. */
interface AccessCache {
  revision: number;
  gym?: GymRow;
  tokens: Map<string, Actor & { lastUsedAt: number }>;
}

const cacheOf = perContext((): { current?: AccessCache } => ({}));

const readAccessRevision = sharedRead((db) =>
  readRevision(db, ACCESS_REVISION),
);

/** The account behind a token, true to this instant on every process. */
export async function authenticate(
  ctx: Context,
  token: string,
): Promise<Caller | undefined> {
  const holder = cacheOf(ctx);
  const revision = await readAccessRevision(ctx.db.read);
  if (holder.current?.revision !== revision) {
    holder.current = { revision, tokens: new Map() };
  }
  const cache = holder.current;
  const gym = (cache.gym ??= await findGym(ctx.db.read));

  const tokenHash = hashSecret(token);
  const now = Date.now();
  let actor = cache.tokens.get(tokenHash);
  if (!actor || now - actor.lastUsedAt >= DAY_MS) {
    const row = await findLiveToken(ctx.db.read, tokenHash);
    if (!row || now - row.lastUsedAt >= TOKEN_LIFE_MS) return undefined;
    const { accountId: id, role, lastUsedAt } = row;
    actor = { id, role, tokenHash, invited: row.invited === 1, lastUsedAt };
    if (now - lastUsedAt >= DAY_MS) {
      actor.lastUsedAt = now;
      // A full disk must not stop members from reading; tomorrow's request renews the token.
      await ctx.db
        .write((tx) => touchToken(tx, tokenHash, now))
        .catch(() => undefined);
    }
    if (cache.tokens.size >= MAX_CACHED_TOKENS) cache.tokens.clear();
    cache.tokens.set(tokenHash, actor);
  }
  return gym && { actor, gym };
}

export async function issueToken(
  tx: Transaction,
  accountId: string,
  invited = false,
): Promise<string> {
  const token = newSecret();
  await insertToken(tx, {
    hash: hashSecret(token),
    accountId,
    invited: toFlag(invited),
    lastUsedAt: Date.now(),
  });
  return token;
}

/** Makes every process look at this account's tokens and sockets again. */
export async function announceAccessChange(
  tx: Transaction,
  accountId: string,
): Promise<void> {
  await bumpRevision(tx, ACCESS_REVISION);
  tx.publish({ type: "accessChanged", accountId });
}

export async function revokeTokens(
  tx: Transaction,
  accountId: string,
  filter: TokenFilter = {},
): Promise<void> {
  if ((await deleteTokens(tx, accountId, filter)) > 0) {
    await announceAccessChange(tx, accountId);
  }
}
