import { z } from "zod";
import {
  acknowledged,
  id,
  idParams,
  instant,
  next,
  pageQuery,
  text,
} from "./fields.ts";
import { route } from "./route.ts";

/** This many open reports, each from a different member, hide a post or comment. */
export const REPORTS_TO_HIDE = 3;
export const MAX_REPORT_REASON_LENGTH = 300;

// Members know each other's ids only from the tag list, so they point at what they saw.
const pointers = z
  .strictObject({ postId: id, commentId: id, inviteId: id, memberId: id })
  .partial();
export type Pointer = z.infer<typeof pointers>;

const ONE_POINTER = "Send exactly one of postId, commentId, inviteId, memberId";

function hasOnePointer(body: Pointer): boolean {
  const given = [body.postId, body.commentId, body.inviteId, body.memberId];
  return given.filter(Boolean).length === 1;
}

/** `id` is the block's own, and `name` is the one that was shown when it was made. */
const block = z.object({ id, name: z.string(), at: instant });
export type Block = z.infer<typeof block>;

const reportTarget = z.enum(["post", "comment", "user"]);
export type ReportTarget = z.infer<typeof reportTarget>;

/** Every open report about one post, comment or member. */
const reportCase = z.object({
  id,
  targetType: reportTarget,
  memberName: z.string(),
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  hidden: z.boolean(),
  complaints: z.array(
    z.object({ reporterName: z.string(), reason: z.string(), at: instant }),
  ),
});
export type ReportCase = z.infer<typeof reportCase>;

const verdict = z.enum(["actioned", "dismissed"]);
export type Verdict = z.infer<typeof verdict>;

export const moderationRoutes = {
  createBlock: route({
    method: "POST",
    path: "/blocks",
    summary:
      "Block the member behind a post, comment or invitation, or one from the tag list",
    access: "member",
    body: pointers.refine(hasOnePointer, ONE_POINTER),
    response: acknowledged,
  }),
  listBlocks: route({
    method: "GET",
    path: "/blocks",
    summary: "The members you have blocked",
    access: "member",
    query: pageQuery,
    response: z.object({ blocks: z.array(block), next }),
  }),
  removeBlock: route({
    method: "DELETE",
    path: "/blocks/:id",
    summary: "Unblock a member",
    access: "member",
    params: idParams,
    response: acknowledged,
  }),
  createReport: route({
    method: "POST",
    path: "/reports",
    summary: "Report a post, a comment or a member to the gym team",
    access: "signedIn",
    body: pointers
      .extend({ reason: text("Reason", MAX_REPORT_REASON_LENGTH) })
      .refine(hasOnePointer, ONE_POINTER),
    response: acknowledged,
  }),
  listReports: route({
    method: "GET",
    path: "/staff/reports",
    summary: "Open reports, grouped by what they are about, newest first",
    access: "staff",
    query: pageQuery,
    response: z.object({ reports: z.array(reportCase), next }),
  }),
  resolveReport: route({
    method: "PATCH",
    path: "/staff/reports/:id",
    summary:
      "Close a group of reports: `actioned` hides the content, `dismissed` restores it",
    access: "staff",
    params: idParams,
    body: z.strictObject({ state: verdict }),
    response: acknowledged,
  }),
};
