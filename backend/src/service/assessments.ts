import { randomUUID } from "node:crypto";
import {
  day,
  dayAt,
  fullName,
  id,
  type Assessment,
  type AssessmentPage,
  type NewAssessment,
} from "@gym-check/common";
import { z } from "zod";
import type { Queries } from "../db/database.ts";
import {
  findAssessments,
  insertAssessment,
} from "../repository/assessments.ts";
import { readGym } from "../repository/gym.ts";
import { requireAccount } from "./accounts.ts";
import type { Context } from "./context.ts";
import { requireMember } from "./members.ts";
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from "./paging.ts";
import { Refusal } from "./refusal.ts";

const assessmentKey = z.tuple([day, z.int(), id]);

async function assertConsent(db: Queries, memberId: string): Promise<void> {
  if (!(await requireMember(db, memberId)).assessmentConsent) {
    throw new Refusal(
      403,
      "no_consent",
      "This member has not agreed to share weight and assessments",
    );
  }
}

/** Checks no consent: a member always sees their own. */
export async function listOwnAssessments(
  ctx: Context,
  memberId: string,
  cursor: string | undefined,
): Promise<AssessmentPage> {
  const { items, next } = toPage(
    await findAssessments(
      ctx.db.read,
      memberId,
      decodeCursor(cursor, assessmentKey),
      PAGE_QUERY_LIMIT,
    ),
    (row) => [row.date, row.createdAt, row.id],
  );
  const assessments = items.map(({ firstName, lastName, ...row }) => ({
    ...row,
    authorName:
      firstName && lastName ? fullName({ firstName, lastName }) : null,
  }));
  return { assessments, next };
}

export async function listSharedAssessments(
  ctx: Context,
  memberId: string,
  cursor: string | undefined,
): Promise<AssessmentPage> {
  await assertConsent(ctx.db.read, memberId);
  return listOwnAssessments(ctx, memberId, cursor);
}

export function addAssessment(
  ctx: Context,
  authorId: string,
  memberId: string,
  assessment: NewAssessment,
): Promise<Assessment> {
  return ctx.db.write(async (tx) => {
    await assertConsent(tx, memberId);
    if (assessment.date > dayAt(Date.now(), (await readGym(tx)).timeZone)) {
      throw new Refusal(400, "invalid_request", "The date is in the future");
    }
    const author = await requireAccount(tx, authorId);
    const row = {
      ...assessment,
      id: randomUUID(),
      accountId: memberId,
      createdBy: authorId,
      createdAt: Date.now(),
    };
    await insertAssessment(tx, row);
    return { ...row, authorName: fullName(author) };
  });
}
