import type { MemberRecord } from "@gym-check/common";
import type { Queries, Transaction } from "../../db/database.ts";
import type { AccountRow } from "../../repository/accounts.ts";
import {
  findAccountsWith,
  insertAccounts,
} from "../../repository/enrolment.ts";
import { listErasedIdentities } from "../../repository/erasedIdentities.ts";
import { readGym } from "../../repository/gym.ts";
import { changeAccount, identityHash, newAccountRow } from "../accounts.ts";

/** What the import and the management system both do with one member's record. */
export type Decision =
  | { result: "created"; record: MemberRecord }
  | { result: "updated"; account: AccountRow; changes: Partial<MemberRecord> }
  | { result: "unchanged"; account: AccountRow }
  | { result: "refused"; code: keyof typeof REFUSAL_MESSAGES };

export const REFUSAL_MESSAGES = {
  staff_account:
    "This is a staff account, which only an admin can change, in the app",
  email_taken: "Another account already uses this e-mail",
  account_deleted:
    "This person deleted their account. Reception can enrol them again if they ask",
};

/** The accounts that some records could be about. */
export interface Roster {
  byEmail: Map<string | null, AccountRow>;
  byExternalId: Map<string | null, AccountRow>;
  isErased(record: MemberRecord): boolean;
}

export async function loadRoster(
  db: Queries,
  records: MemberRecord[],
): Promise<Roster> {
  const gym = await readGym(db);
  const erased = await listErasedIdentities(db);
  const emails = records.map((record) => record.email);
  const externalIds = records.flatMap((record) => record.externalId ?? []);
  return {
    byEmail: await findAccountsWith(db, "email", emails),
    byExternalId: await findAccountsWith(db, "externalId", externalIds),
    isErased: (record) =>
      erased.size > 0 &&
      (["email", "externalId"] as const).some((kind) => {
        const value = record[kind];
        return value && erased.has(identityHash(gym, kind, value));
      }),
  };
}

const FIELDS = [
  "firstName",
  "lastName",
  "email",
  "externalId",
  "status",
] as const;

/** Matches by external id, then by e-mail. With `keepSignIn`, an account in use keeps its e-mail. */
export function decide(
  record: MemberRecord,
  roster: Roster,
  { keepSignIn = false } = {},
): Decision {
  const emailHolder = roster.byEmail.get(record.email);
  const idHolder = record.externalId
    ? roster.byExternalId.get(record.externalId)
    : undefined;
  const account = idHolder ?? emailHolder;
  if (!account) {
    return roster.isErased(record)
      ? { result: "refused", code: "account_deleted" }
      : { result: "created", record };
  }
  if (account.role !== "member")
    return { result: "refused", code: "staff_account" };

  const changes: Partial<MemberRecord> = Object.fromEntries(
    FIELDS.filter(
      (field) =>
        record[field] !== undefined && record[field] !== account[field],
    ).map((field) => [field, record[field]]),
  );
  if (keepSignIn && account.activatedAt !== null) delete changes.email;
  // The same e-mail under another id is another person, such as a relative.
  const isSomeoneElse = changes.externalId && account.externalId !== null;
  if (isSomeoneElse || (changes.email && emailHolder))
    return { result: "refused", code: "email_taken" };
  return Object.keys(changes).length > 0
    ? { result: "updated", account, changes }
    : { result: "unchanged", account };
}

/** Updates go first, since one may free the e-mail of a new member. */
export async function carryOut(
  tx: Transaction,
  decisions: Decision[],
): Promise<void> {
  for (const decision of decisions) {
    if (decision.result === "updated")
      await changeAccount(tx, decision.account, decision.changes);
  }
  await insertAccounts(
    tx,
    decisions.flatMap((decision) =>
      decision.result === "created" ? newAccountRow(decision.record) : [],
    ),
  );
}
