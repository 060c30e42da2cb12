import { createHmac, randomUUID } from "node:crypto";
import {
  foldForSearch,
  fullName,
  type Account,
  type Invitation,
  type Role,
} from "@gym-check/common";
import type { Queries, Transaction } from "../db/database.ts";
import {
  findAccount,
  hasOtherAdmin,
  insertAccount,
  updateAccount,
  type AccountRow,
  type NewAccountRow,
} from "../repository/accounts.ts";
import { deleteErasedIdentity } from "../repository/erasedIdentities.ts";
import { readGym, type GymRow } from "../repository/gym.ts";
import { announceAccessChange, revokeTokens } from "../security/tokens.ts";
import type { Context } from "./context.ts";
import { issueInviteCode } from "./inviteCodes.ts";
import { closeDueMonths } from "./monthClose.ts";
import { notFound, Refusal } from "./refusal.ts";

export interface Person {
  firstName: string;
  lastName: string;
  email: string;
  role?: Role;
  externalId?: string | null;
  status?: "active" | "deactivated";
}

export function toAccount(
  row: Pick<AccountRow, Exclude<keyof Account, "activated"> | "activatedAt">,
): Account {
  return {
    id: row.id,
    role: row.role,
    status: row.status,
    firstName: row.firstName,
    lastName: row.lastName,
    email: row.email ?? "",
    activated: row.activatedAt !== null,
    underage: row.underage === 1,
  };
}

export function newAccountRow(person: Person): NewAccountRow {
  return {
    ...person,
    id: randomUUID(),
    role: person.role ?? "member",
    status: person.status ?? "active",
    externalId: person.externalId ?? null,
    searchName: foldForSearch(fullName(person)),
    createdAt: Date.now(),
  };
}

/** How `erasedIdentity` remembers someone who deleted their account. */
export function identityHash(
  gym: GymRow,
  kind: "email" | "externalId" | "id",
  value: string,
): string {
  return createHmac("sha256", gym.secret)
    .update(`${kind} ${value}`)
    .digest("base64url");
}

export async function requireAccount(
  db: Queries,
  id: string,
): Promise<AccountRow> {
  const account = await findAccount(db, "id", id);
  if (!account) throw notFound("Member");
  return account;
}

async function assertEmailFree(db: Queries, email: string): Promise<void> {
  if (await findAccount(db, "email", email)) {
    throw new Refusal(
      409,
      "email_taken",
      "Another account already uses this e-mail",
    );
  }
}

export async function assertNotLastAdmin(
  db: Queries,
  account: AccountRow,
): Promise<void> {
  if (account.role === "admin" && !(await hasOtherAdmin(db, account.id))) {
    throw new Refusal(
      409,
      "last_admin",
      "The gym needs an admin who can sign in. Make someone else an admin first",
    );
  }
}

/** Reception creates an account, which also lets imports see a person who once deleted theirs. */
export function enrol(ctx: Context, person: Person): Promise<Invitation> {
  return ctx.db.write(async (tx) => {
    await assertEmailFree(tx, person.email);
    await deleteErasedIdentity(
      tx,
      identityHash(await readGym(tx), "email", person.email),
    );
    const account = await insertAccount(tx, newAccountRow(person));
    return {
      user: toAccount(account),
      inviteCode: await issueInviteCode(tx, account.id),
    };
  });
}

export async function changeAccount(
  tx: Transaction,
  account: AccountRow,
  { underage, ...changes }: Partial<Person> & { underage?: false },
): Promise<AccountRow> {
  const {
    email = account.email,
    firstName = account.firstName,
    lastName = account.lastName,
    role = account.role,
    status = account.status,
  } = changes;
  if (email !== null && email !== account.email)
    await assertEmailFree(tx, email);
  if (role !== account.role || status !== account.status) {
    await closeDueMonths(tx);
    if (role !== "admin" || status !== "active")
      await assertNotLastAdmin(tx, account);
    if (status !== "active") await revokeTokens(tx, account.id);
    await announceAccessChange(tx, account.id);
  }
  // The management system may hold a member's code, and it must never open a staff account.
  const joinsStaff = account.role === "member" && role !== "member";
  if (joinsStaff) await revokeTokens(tx, account.id, { invitedOnly: true });
  tx.publish({ type: "profileChanged", accountId: account.id });
  return updateAccount(tx, account.id, {
    ...changes,
    ...(joinsStaff && { inviteCodeHash: null, inviteExpiresAt: null }),
    ...(underage === false && { underage: 0 }),
    searchName: foldForSearch(fullName({ firstName, lastName })),
  });
}
