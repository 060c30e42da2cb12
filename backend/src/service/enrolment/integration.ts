import {
  email,
  type ManagedMember,
  type MemberRecord,
  type RouteResponse,
  type routes,
} from "@gym-check/common";
import type { Queries } from "../../db/database.ts";
import { findAccount, type AccountRow } from "../../repository/accounts.ts";
import { findMembersByEmailOrder } from "../../repository/enrolment.ts";
import { toAccount } from "../accounts.ts";
import type { Context } from "../context.ts";
import { issueInviteCode } from "../inviteCodes.ts";
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from "../paging.ts";
import { notFound, Refusal } from "../refusal.ts";
import { carryOut, decide, loadRoster, REFUSAL_MESSAGES } from "./matching.ts";

const EMAIL_KEPT =
  "The e-mail was not changed, because this member signs in with it. An admin can change it in the app";

function toManagedMember(row: AccountRow): ManagedMember {
  return { ...toAccount(row), externalId: row.externalId };
}

async function requireManaged(
  db: Queries,
  externalId: string,
): Promise<AccountRow> {
  const account = await findAccount(db, "externalId", externalId);
  if (account?.role !== "member") throw notFound("Member");
  return account;
}

export function putManagedMember(
  ctx: Context,
  record: MemberRecord & { externalId: string },
): Promise<RouteResponse<typeof routes.putManagedMember>> {
  return ctx.db.write(async (tx) => {
    const roster = await loadRoster(tx, [record]);
    const decision = decide(record, roster, { keepSignIn: true });
    if (decision.result === "refused")
      throw new Refusal(409, decision.code, REFUSAL_MESSAGES[decision.code]);
    await carryOut(tx, [decision]);
    const account = await requireManaged(tx, record.externalId);
    return {
      result: decision.result,
      member: toManagedMember(account),
      ...(account.email !== record.email && { notice: EMAIL_KEPT }),
    };
  });
}

export async function listManagedMembers(
  ctx: Context,
  cursor: string | undefined,
): Promise<{ members: ManagedMember[]; next: string | null }> {
  const { items, next } = toPage(
    await findMembersByEmailOrder(
      ctx.db.read,
      decodeCursor(cursor, email) ?? "",
      PAGE_QUERY_LIMIT,
    ),
    (row) => row.email,
  );
  return { members: items.map(toManagedMember), next };
}

/** A code resets the password, so a key never gets one for an account in use. */
export function issueFirstInviteCode(
  ctx: Context,
  externalId: string,
): Promise<string> {
  return ctx.db.write(async (tx) => {
    const account = await requireManaged(tx, externalId);
    if (account.activatedAt !== null) {
      throw new Refusal(
        409,
        "already_activated",
        "This member has already signed in. Reception issues the code for a forgotten password",
      );
    }
    if (account.status !== "active" || account.underage) {
      throw new Refusal(
        409,
        "cannot_sign_in",
        "This member is deactivated or blocked as under 18, so a code would not work",
      );
    }
    return issueInviteCode(tx, account.id);
  });
}
