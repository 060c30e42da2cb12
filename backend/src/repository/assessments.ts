import { sql } from "kysely";
import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";

type AssessmentRow = Tables["assessment"];

export type AuthoredAssessment = AssessmentRow & {
  firstName: string | null;
  lastName: string | null;
};

export async function insertAssessment(
  db: Queries,
  assessment: AssessmentRow,
): Promise<void> {
  await db.insertInto("assessment").values(assessment).execute();
}

export function findAssessments(
  db: Queries,
  accountId: string,
  before: [date: string, createdAt: number, id: string] | undefined,
  limit: number,
): Promise<AuthoredAssessment[]> {
  let query = db
    .selectFrom("assessment as a")
    .leftJoin("account as author", "author.id", "a.createdBy")
    .selectAll("a")
    .select(["author.firstName", "author.lastName"])
    .where("a.accountId", "=", accountId);
  if (before) {
    query = query.where(
      sql<boolean>`(a.date, a.created_at, a.id) < (${sql.join(before)})`,
    );
  }
  return query
    .orderBy("a.date", "desc")
    .orderBy("a.createdAt", "desc")
    .orderBy("a.id", "desc")
    .limit(limit)
    .execute();
}
