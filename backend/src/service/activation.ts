import {
  dayAt,
  isAdultOn,
  type Credentials,
  type RouteRequest,
  type routes,
} from "@gym-check/common";
import { updateAccount } from "../repository/accounts.ts";
import type { GymRow } from "../repository/gym.ts";
import { findLiveToken } from "../repository/tokens.ts";
import { signInRequired } from "../security/access.ts";
import { hashPassword } from "../security/passwords.ts";
import { issueToken, revokeTokens, type Actor } from "../security/tokens.ts";
import { requireAccount } from "./accounts.ts";
import type { Context } from "./context.ts";
import { inviteExpired } from "./inviteCodes.ts";
import { toUser } from "./profile.ts";
import { Refusal } from "./refusal.ts";

export function underageRefusal(): Refusal {
  return new Refusal(
    403,
    "underage",
    "This app is for adults aged 18 and over. If the birth date was a mistake, ask at reception",
  );
}

/** Spends the invite code and signs out every other device. */
export async function activate(
  ctx: Context,
  actor: Actor,
  gym: GymRow,
  { birthDate, password }: RouteRequest<typeof routes.activate>["body"],
): Promise<Credentials> {
  if (!actor.invited)
    throw new Refusal(
      409,
      "already_activated",
      "This account has already been set up",
    );
  const today = dayAt(Date.now(), gym.timeZone);
  if (birthDate > today)
    throw new Refusal(
      400,
      "invalid_request",
      "The birth date is in the future",
    );
  const passwordHash = await hashPassword(password);

  const credentials = await ctx.db.write(async (tx) => {
    if (!(await findLiveToken(tx, actor.tokenHash))) throw signInRequired();
    const invited = await requireAccount(tx, actor.id);
    if (inviteExpired(invited)) throw signInRequired();
    await revokeTokens(tx, actor.id);
    if (!isAdultOn(today, birthDate)) {
      await updateAccount(tx, actor.id, { underage: 1 });
      return undefined;
    }
    const account = await updateAccount(tx, actor.id, {
      birthDate,
      passwordHash,
      inviteCodeHash: null,
      inviteExpiresAt: null,
      activatedAt: invited.activatedAt ?? Date.now(),
    });
    return { token: await issueToken(tx, actor.id), user: toUser(account) };
  });
  if (!credentials) throw underageRefusal();
  return credentials;
}
