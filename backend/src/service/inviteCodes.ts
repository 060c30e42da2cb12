import { DAY_MS, normalizeCode } from "@gym-check/common";
import type { Transaction } from "../db/database.ts";
import { saveInviteCode, type AccountRow } from "../repository/accounts.ts";
import { hashSecret, newCode } from "../security/secrets.ts";
import { revokeTokens } from "../security/tokens.ts";

const INVITE_LIFE_MS = 30 * DAY_MS;

/** Replaces any earlier code. The password keeps working until the code is used. */
export async function issueInviteCode(
  tx: Transaction,
  accountId: string,
): Promise<string> {
  const code = `${newCode(5)}-${newCode(5)}`;
  await saveInviteCode(tx, {
    id: accountId,
    inviteCodeHash: hashSecret(normalizeCode(code)),
    inviteExpiresAt: Date.now() + INVITE_LIFE_MS,
  });
  await revokeTokens(tx, accountId, { invitedOnly: true });
  return code;
}

export function inviteCodeMatches(
  account: AccountRow | undefined,
  typed: string,
): boolean {
  return account?.inviteCodeHash === hashSecret(normalizeCode(typed));
}

export function inviteExpired(account: AccountRow): boolean {
  return (account.inviteExpiresAt ?? 0) <= Date.now();
}
