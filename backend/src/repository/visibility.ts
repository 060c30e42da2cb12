import { REPORTS_TO_HIDE, type Role } from "@gym-check/common";
import { sql, type Compilable, type RawBuilder, type SqlBool } from "kysely";
import type { Queries } from "../db/database.ts";
import { precompiled } from "../db/precompiled.ts";

// Who may see what in the community is decided here, and nowhere else.
// The conditions expect the other person's row to be joined as `account`.

export interface Viewer {
  id: string;
  role: Role;
}

export type AuthoredTable = "post" | "comment";
type Condition = RawBuilder<SqlBool>;

/** All that is needed to render a name, and nothing that identifies further. */
export const NAME_COLUMNS = [
  "account.firstName",
  "account.lastName",
  "account.nickname",
  "account.displayMode",
  "account.role",
] as const;

// A literal, because SQLite does not match a bound value with a partial index.
export const reportIsOpen: Condition = sql`report.state = 'open'`;

export const isActiveMember: Condition = sql`(account.role = 'member'
  and account.status = 'active' and account.activated_at is not null
  and account.underage = 0)`;

export const acceptsTags: Condition = sql`(${isActiveMember} and account.allow_tags = 1)`;

export function isBlockedBy(viewer: Viewer): Condition {
  return sql`account.id in (select blocked_id from block where blocker_id = ${viewer.id})`;
}

/** No block in either direction. One made before a promotion to staff no longer counts. */
export function isUnblocked(viewer: Viewer): Condition {
  if (viewer.role !== "member") return sql`true`;
  return sql`(account.role <> 'member' or not (${isBlockedBy(viewer)}
    or account.id in (select blocker_id from block where blocked_id = ${viewer.id})))`;
}

export function isHidden(table: AuthoredTable): Condition {
  const row = sql.table(table);
  return sql`(${row}.hidden_by_staff = 1 or ${sql.lit(REPORTS_TO_HIDE)} <= (
    select count(*) from report where report.target_id = ${row}.id and ${reportIsOpen}))`;
}

/** Authors still see what was hidden, so that they know and can delete it. */
export function isVisible(table: AuthoredTable, viewer: Viewer): Condition {
  return sql`(account.id = ${viewer.id} or (${isUnblocked(viewer)} and not ${isHidden(table)}))`;
}

/** `precompiled`, for a query that uses these conditions: they depend on the viewer's role. */
export function precompiledForViewer<Args extends object, Row>(
  build: (db: Queries, viewer: Viewer, args: Args) => Compilable<Row>,
): (db: Queries, viewer: Viewer, args: Args) => Promise<Row[]> {
  const queryFor = (role: Role) =>
    precompiled((db, args: Args & { viewerId: string }) =>
      build(db, { id: args.viewerId, role }, args),
    );
  const queries = {
    member: queryFor("member"),
    instructor: queryFor("instructor"),
    admin: queryFor("admin"),
  };
  return (db, viewer, args) =>
    queries[viewer.role](db, { ...args, viewerId: viewer.id });
}
