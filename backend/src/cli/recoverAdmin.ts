import { OperatorError } from "../config/operatorError.ts";
import { findAccount } from "../repository/accounts.ts";
import { GUESSES_PER_ACCOUNT } from "../security/guesses.ts";
import { forgiveStrikes } from "../security/throttle.ts";
import { changeAccount } from "../service/accounts.ts";
import { issueInviteCode } from "../service/inviteCodes.ts";
import { withGym } from "./withGym.ts";

export function recoverAdmin(typedEmail: string): Promise<void> {
  const email = typedEmail.trim().toLowerCase();
  return withGym(async (ctx) => {
    const inviteCode = await ctx.db.write(async (tx) => {
      const account = await findAccount(tx, "email", email);
      if (account?.role !== "admin")
        throw new OperatorError(`No admin has the e-mail ${email}.`);
      await changeAccount(tx, account, { status: "active", underage: false });
      await forgiveStrikes(tx, GUESSES_PER_ACCOUNT, email);
      return issueInviteCode(tx, account.id);
    });
    console.log(
      `Sign in as ${email} with the invite code ${inviteCode} and choose a new password.`,
    );
  });
}
