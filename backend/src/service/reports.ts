import {
  fullName,
  mediaUrl,
  REPORTS_TO_HIDE,
  toInstant,
  type Pointer,
  type ReportCase,
  type ReportTarget,
  type Verdict,
} from "@gym-check/common";
import { z } from "zod";
import { deleteNotificationsAbout } from "../repository/notifications.ts";
import { markHidden } from "../repository/posts.ts";
import {
  closeReports,
  findComplaints,
  findReported,
  insertReport,
  wasHiddenByStaff,
} from "../repository/reports.ts";
import type { Viewer } from "../repository/visibility.ts";
import { spendAllowance } from "../security/throttle.ts";
import { requirePointedAt } from "./blocks.ts";
import { COMMUNITY_LIMITS } from "./communityLimits.ts";
import type { Context } from "./context.ts";
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from "./paging.ts";
import { notFound } from "./refusal.ts";

export function fileReport(
  ctx: Context,
  reporter: Viewer,
  { reason, ...pointer }: Pointer & { reason: string },
): Promise<void> {
  return ctx.db.write(async (tx) => {
    await spendAllowance(tx, COMMUNITY_LIMITS.reports, reporter.id);
    const reported = await requirePointedAt(tx, reporter, pointer);
    const { postId, commentId } = pointer;
    const targetType = targetTypeOf(pointer);
    const targetId = postId ?? commentId ?? reported.id;
    // Sent from a screen that had not refreshed: staff have already done all they can.
    if (
      targetType !== "user" &&
      (await wasHiddenByStaff(tx, targetType, targetId))
    ) {
      return;
    }
    await insertReport(tx, {
      reporterId: reporter.id,
      reportedId: reported.id,
      targetType,
      targetId,
      postId,
      commentId,
      reason,
      at: Date.now(),
    });
  });
}

function targetTypeOf({ postId, commentId }: Pointer): ReportTarget {
  if (postId) return "post";
  return commentId ? "comment" : "user";
}

export async function listOpenReports(
  ctx: Context,
  cursor: string | undefined,
): Promise<{ reports: ReportCase[]; next: string | null }> {
  const beforeSeq = decodeCursor(cursor, z.int());
  const rows = await findReported(ctx.db.read, beforeSeq, PAGE_QUERY_LIMIT);
  const { items, next } = toPage(rows, (row) => row.seq);
  if (items.length === 0) return { reports: [], next };

  const targetIds = items.map((row) => row.targetId);
  const byTarget = Map.groupBy(
    await findComplaints(ctx.db.read, targetIds),
    (complaint) => complaint.targetId,
  );
  const reports = items.map((row) => {
    const complaints = byTarget.get(row.targetId) ?? [];
    return {
      id: row.targetId,
      targetType: row.targetType,
      memberName: fullName(row),
      text: row.text,
      photoUrl: row.photoId && mediaUrl(row.photoId),
      hidden: row.targetType !== "user" && complaints.length >= REPORTS_TO_HIDE,
      complaints: complaints.map((complaint) => ({
        reporterName: fullName(complaint),
        reason: complaint.reason,
        at: toInstant(complaint.at),
      })),
    };
  });
  return { reports, next };
}

/** Dismissing needs nothing more: content is hidden by reports only while they are open. */
export function resolveReports(
  ctx: Context,
  targetId: string,
  verdict: Verdict,
): Promise<void> {
  return ctx.db.write(async (tx) => {
    const targetType = await closeReports(tx, targetId, verdict);
    if (!targetType) throw notFound("Open report");
    if (verdict === "actioned" && targetType !== "user") {
      await markHidden(tx, targetType, targetId);
      await deleteNotificationsAbout(tx, targetId);
    }
  });
}
