import type { ReportTarget, Verdict } from "@gym-check/common";
import { sql, type Insertable } from "kysely";
import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";
import { reportIsOpen, type AuthoredTable } from "./visibility.ts";

/** What the open reports about one target have in common. */
export interface ReportedRow {
  seq: number;
  targetId: string;
  targetType: ReportTarget;
  firstName: string;
  lastName: string;
  text: string | null;
  photoId: string | null;
}

export interface ComplaintRow {
  targetId: string;
  firstName: string;
  lastName: string;
  reason: string;
  at: number;
}

/** Does nothing while the reporter has an open report about the same target. */
export async function insertReport(
  db: Queries,
  report: Insertable<Tables["report"]>,
): Promise<void> {
  await db
    .insertInto("report")
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function wasHiddenByStaff(
  db: Queries,
  table: AuthoredTable,
  id: string,
): Promise<boolean> {
  const row = await db
    .selectFrom(table)
    .select("hiddenByStaff")
    .where("id", "=", id)
    .executeTakeFirst();
  return row?.hiddenByStaff === 1;
}

/** Each reported target once, placed by its first open report. */
export function findReported(
  db: Queries,
  beforeSeq: number | undefined,
  limit: number,
): Promise<ReportedRow[]> {
  const firstReports = db
    .selectFrom("report")
    .select(({ fn }) => fn.min("seq").as("seq"))
    .where(reportIsOpen)
    .groupBy("targetId");
  return db
    .selectFrom("report")
    .innerJoin("account", "account.id", "report.reportedId")
    .leftJoin("post", "post.id", "report.postId")
    .leftJoin("comment", "comment.id", "report.commentId")
    .leftJoin("media", "media.postId", "report.postId")
    .select(["report.seq", "targetId", "targetType", "firstName", "lastName"])
    .select([
      "media.id as photoId",
      sql<string | null>`coalesce(post.text, comment.text)`.as("text"),
    ])
    .where("report.seq", "in", firstReports)
    .where("report.seq", "<", beforeSeq ?? Number.MAX_SAFE_INTEGER)
    .orderBy("report.seq", "desc")
    .limit(limit)
    .execute();
}

export function findComplaints(
  db: Queries,
  targetIds: string[],
): Promise<ComplaintRow[]> {
  return db
    .selectFrom("report")
    .innerJoin("account", "account.id", "report.reporterId")
    .select(["targetId", "firstName", "lastName", "reason", "at"])
    .where("targetId", "in", targetIds)
    .where(reportIsOpen)
    .orderBy("seq")
    .execute();
}

/** The kind of target whose reports were closed, or undefined if none was open. */
export async function closeReports(
  db: Queries,
  targetId: string,
  state: Verdict,
): Promise<ReportTarget | undefined> {
  const [closed] = await db
    .updateTable("report")
    .set({ state })
    .where("targetId", "=", targetId)
    .where(reportIsOpen)
    .returning("targetType")
    .execute();
  return closed?.targetType;
}
