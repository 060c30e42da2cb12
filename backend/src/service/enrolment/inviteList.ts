import { setImmediate } from "node:timers/promises";
import { stringify } from "csv-stringify/sync";
import type { AccountRow } from "../../repository/accounts.ts";
import { findMembersByEmailOrder } from "../../repository/enrolment.ts";
import type { Context } from "../context.ts";
import { inviteExpired, issueInviteCode } from "../inviteCodes.ts";

const ACCOUNTS_PER_WRITE = 100;
const HEADINGS = [
  "First name",
  "Last name",
  "E-mail",
  "External id",
  "Invite code",
];

// A spreadsheet set to another separator starts a new cell after it, even between quotes.
const FORMULA_AFTER_SEPARATOR = /([;,\t\r\n][\s"]*)([=+@-])/g;

function toCsv(rows: (string | null)[][]): string {
  return stringify(rows, {
    record_delimiter: "windows",
    quoted: true,
    escape_formulas: true,
    cast: {
      string: (cell) => cell.replace(FORMULA_AFTER_SEPARATOR, "$1'$2"),
    },
  });
}

function awaitsFirstSignIn(account: AccountRow): boolean {
  return (
    account.status === "active" &&
    account.activatedAt === null &&
    !account.underage
  );
}

export async function issueInviteCodes(
  ctx: Context,
  { keepValidCodes }: { keepValidCodes?: boolean },
): Promise<{ issued: number; csv: string }> {
  // Without the byte-order mark, Excel misreads accents.
  let csv = `\uFEFF${toCsv([HEADINGS])}`;
  let issued = 0;
  let lastEmail: string | null | undefined = "";
  while (typeof lastEmail === "string") {
    const after: string = lastEmail;
    const rows: (string | null)[][] = [];
    lastEmail = await ctx.db.write(async (tx) => {
      const page = await findMembersByEmailOrder(tx, after, ACCOUNTS_PER_WRITE);
      for (const account of page.filter(awaitsFirstSignIn)) {
        if (keepValidCodes && !inviteExpired(account)) continue;
        const { id, firstName, lastName, email, externalId } = account;
        const code = await issueInviteCode(tx, id);
        rows.push([firstName, lastName, email, externalId, code]);
      }
      return page.at(-1)?.email;
    });
    csv += toCsv(rows);
    issued += rows.length;
    await setImmediate();
  }
  return { issued, csv };
}
