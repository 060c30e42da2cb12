import type { MemberFilter } from "@gym-check/common";
import { sql, type Selectable } from "kysely";
import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";
import type { AccountRow } from "./accounts.ts";
import { matchesSearch } from "./search.ts";

const LISTED_COLUMNS = [
  "id",
  "role",
  "status",
  "firstName",
  "lastName",
  "searchName",
  "email",
  "activatedAt",
  "underage",
  "lastCheckInAt",
] as const;

export type ListedRow = Pick<AccountRow, (typeof LISTED_COLUMNS)[number]> & {
  hasSheet: boolean | number;
};

/** The first part counts only in the order by absence. */
export type MemberKey = [lastCheckInAt: number, searchName: string, id: string];

const hasSheet = sql<boolean>`exists (select 1 from sheet where sheet.account_id = account.id and sheet.active = 1)`;
const lastVisit = sql<number>`coalesce(last_check_in_at, 0)`;

export function findMembers(
  db: Queries,
  { search = "", sort, show }: MemberFilter,
  after: MemberKey | undefined,
  limit: number,
): Promise<ListedRow[]> {
  const byAbsence = sort === "absence";
  let query = db
    .selectFrom("account")
    .select(LISTED_COLUMNS)
    .select(hasSheet.as("hasSheet"))
    .where(matchesSearch(search, ["searchName", "email"]))
    // A literal, to match the partial index of the staff.
    .where("role", show === "staff" ? "<>" : "=", sql.lit("member"))
    .where("status", "!=", "deleted");
  if (byAbsence || show === "noSheet")
    query = query.where("status", "=", "active");
  if (show === "noSheet") query = query.where((eb) => eb.not(hasSheet));
  if (after) {
    query = query.where(
      byAbsence
        ? sql<boolean>`(${lastVisit}, search_name, id) > (${sql.join(after)})`
        : sql<boolean>`(search_name, id) > (${sql.join(after.slice(1))})`,
    );
  }
  // Given the plain columns, SQLite would read the whole table in name order, which is slower.
  const order = byAbsence
    ? sql`${lastVisit}, search_name || '', id || ''`
    : sql`search_name, id`;
  return query.orderBy(order).limit(limit).execute();
}

export function findVisits(
  db: Queries,
  accountId: string,
  beforeDay: string | undefined,
  limit: number,
): Promise<Selectable<Tables["checkIn"]>[]> {
  let query = db
    .selectFrom("checkIn")
    .selectAll()
    .where("accountId", "=", accountId);
  if (beforeDay) query = query.where("day", "<", beforeDay);
  return query.orderBy("day", "desc").limit(limit).execute();
}
