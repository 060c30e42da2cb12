import type { Credentials, RouteRequest, routes } from "@gym-check/common";
import type { Queries } from "../db/database.ts";
import {
  findAccount,
  updateAccount,
  type AccountRow,
} from "../repository/accounts.ts";
import {
  GUESSES_PER_ACCOUNT,
  GUESSES_PER_ADDRESS,
} from "../security/guesses.ts";
import { hashPassword, passwordMatches } from "../security/passwords.ts";
import {
  assertNotPaused,
  forgiveStrikes,
  recordStrike,
} from "../security/throttle.ts";
import { issueToken, revokeTokens, type Actor } from "../security/tokens.ts";
import { requireAccount } from "./accounts.ts";
import { underageRefusal } from "./activation.ts";
import type { Context } from "./context.ts";
import { inviteCodeMatches, inviteExpired } from "./inviteCodes.ts";
import { toUser } from "./profile.ts";
import { Refusal } from "./refusal.ts";

function assertMaySignIn(account: AccountRow, invited: boolean): void {
  if (account.status !== "active") {
    throw new Refusal(
      403,
      "deactivated",
      "This account is deactivated. Ask at reception",
    );
  }
  if (account.underage) throw underageRefusal();
  if (invited && inviteExpired(account)) {
    throw new Refusal(
      401,
      "invite_expired",
      "This invite code has expired. Ask at reception for a new one",
    );
  }
}

export async function signIn(
  ctx: Context,
  { email, password, inviteCode }: RouteRequest<typeof routes.signIn>["body"],
  address: string,
): Promise<Credentials> {
  async function assertMayGuess(db: Queries): Promise<void> {
    await assertNotPaused(db, GUESSES_PER_ACCOUNT, email);
    await assertNotPaused(db, GUESSES_PER_ADDRESS, address);
  }
  await assertMayGuess(ctx.db.read);
  const checkedHash = (await findAccount(ctx.db.read, "email", email))
    ?.passwordHash;
  const rightPassword =
    password !== undefined && (await passwordMatches(checkedHash, password));
  const invited = inviteCode !== undefined;

  const credentials = await ctx.db.write(async (tx) => {
    // Again, since guesses sent together all pass the first check, and the password may have changed.
    await assertMayGuess(tx);
    const account = await findAccount(tx, "email", email);
    const proven = invited
      ? inviteCodeMatches(account, inviteCode)
      : rightPassword && account?.passwordHash === checkedHash;
    if (!account || !proven) {
      await recordStrike(tx, GUESSES_PER_ACCOUNT, email);
      await recordStrike(tx, GUESSES_PER_ADDRESS, address);
      return undefined;
    }
    assertMaySignIn(account, invited);
    await forgiveStrikes(tx, GUESSES_PER_ACCOUNT, email);
    return {
      token: await issueToken(tx, account.id, invited),
      user: toUser(account, invited),
    };
  });
  if (credentials) return credentials;
  throw new Refusal(
    401,
    "wrong_credentials",
    `E-mail or ${invited ? "invite code" : "password"} not valid`,
  );
}

export async function changePassword(
  ctx: Context,
  actor: Actor,
  {
    currentPassword,
    newPassword,
  }: RouteRequest<typeof routes.changePassword>["body"],
): Promise<void> {
  await assertNotPaused(ctx.db.read, GUESSES_PER_ACCOUNT, actor.id);
  const account = await requireAccount(ctx.db.read, actor.id);
  const passwordHash = (await passwordMatches(
    account.passwordHash,
    currentPassword,
  ))
    ? await hashPassword(newPassword)
    : undefined;
  await ctx.db.write(async (tx) => {
    await assertNotPaused(tx, GUESSES_PER_ACCOUNT, actor.id);
    if (!passwordHash) return recordStrike(tx, GUESSES_PER_ACCOUNT, actor.id);
    await updateAccount(tx, actor.id, {
      passwordHash,
      inviteCodeHash: null,
      inviteExpiresAt: null,
    });
    await revokeTokens(tx, actor.id, { except: actor.tokenHash });
  });
  // Not 401, which would sign the app out.
  if (!passwordHash)
    throw new Refusal(
      403,
      "wrong_password",
      "The current password is not right",
    );
}
