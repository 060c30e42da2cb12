import { randomUUID } from "node:crypto";
import {
  CHECK_IN_CODE_LENGTH,
  dayAt,
  isAdultOn,
  type Credentials,
  type RouteRequest,
  type routes,
} from "@gym-check/common";
import type { Queries } from "../db/database.ts";
import { insertAccount } from "../repository/accounts.ts";
import { findGym, insertGym } from "../repository/gym.ts";
import { GUESSES_PER_ADDRESS } from "../security/guesses.ts";
import { hashPassword } from "../security/passwords.ts";
import { hashSecret, newCode, newSecret } from "../security/secrets.ts";
import { assertNotPaused, recordStrike } from "../security/throttle.ts";
import { issueToken } from "../security/tokens.ts";
import { newAccountRow } from "./accounts.ts";
import type { Context } from "./context.ts";
import { toUser } from "./profile.ts";
import { Refusal } from "./refusal.ts";

async function assertNoGym(db: Queries): Promise<void> {
  if (await findGym(db))
    throw new Refusal(
      409,
      "already_set_up",
      "This gym is already set up. Sign in instead",
    );
}

export async function setUpGym(
  ctx: Context,
  {
    setupToken,
    gymName,
    timeZone,
    admin,
  }: RouteRequest<typeof routes.setUp>["body"],
  expectedToken: string,
  address: string,
): Promise<Credentials> {
  await assertNoGym(ctx.db.read);
  await assertNotPaused(ctx.db.read, GUESSES_PER_ADDRESS, address);
  // Comparing hashes keeps the comparison's timing from saying anything about the token.
  if (hashSecret(setupToken) !== hashSecret(expectedToken)) {
    await ctx.db.write((tx) => recordStrike(tx, GUESSES_PER_ADDRESS, address));
    throw new Refusal(
      403,
      "wrong_setup_token",
      "This set-up link is not valid. Use the one that the server printed at its latest start",
    );
  }
  const { password, birthDate, ...person } = admin;
  const now = Date.now();
  if (!isAdultOn(dayAt(now, timeZone), birthDate)) {
    throw new Refusal(400, "underage", "The admin must be 18 or over");
  }
  const passwordHash = await hashPassword(password);
  return ctx.db.write(async (tx) => {
    await assertNoGym(tx);
    await insertGym(tx, {
      id: randomUUID(),
      name: gymName,
      timeZone,
      checkinCode: newCode(CHECK_IN_CODE_LENGTH),
      codeRotatedAt: now,
      secret: newSecret(),
      createdAt: now,
    });
    const account = await insertAccount(tx, {
      ...newAccountRow({ ...person, role: "admin" }),
      birthDate,
      passwordHash,
      activatedAt: now,
    });
    return { token: await issueToken(tx, account.id), user: toUser(account) };
  });
}
