import { z } from "zod";
import { next, pageQuery, text } from "./fields.ts";
import { route } from "./route.ts";
import { account, email, firstName, lastName } from "./user.ts";

export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const IMPORT_TOO_LARGE =
  "The file is over 10 MB. Remove the columns that are not needed, or split it";

const externalId = text("External id", 100);
const externalIdParams = z.object({ externalId });

const memberFields = z.strictObject({
  firstName,
  lastName,
  email,
  /** Left out, a new member is active and a known one stays as they are. */
  status: z.enum(["active", "deactivated"]).optional(),
});

/** A member as an import file or the management system describes them. */
export const memberRecord = memberFields.extend({
  externalId: externalId.optional(),
});
export type MemberRecord = z.infer<typeof memberRecord>;

const importProblem = z.object({ line: z.int(), message: z.string() });
export type ImportProblem = z.infer<typeof importProblem>;

const importReport = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** How many of the updated members lose their access. */
  deactivated: z.int(),
  problems: z.array(importProblem),
  /** The headings that were read; every other column is ignored. */
  columns: z.array(z.string()),
  /** The first members as they were read, for checking accents and columns by eye. */
  sample: z.array(memberRecord),
});
export type ImportReport = z.infer<typeof importReport>;

const managedMember = account
  .pick({
    firstName: true,
    lastName: true,
    email: true,
    status: true,
    activated: true,
  })
  .extend({ externalId: z.string().nullable() });
export type ManagedMember = z.infer<typeof managedMember>;

export const enrolmentRoutes = {
  importMembers: route({
    method: "POST",
    path: "/admin/members/import",
    summary: "Create and update members from a CSV file",
    access: "admin",
    query: z.strictObject({ preview: z.enum(["true", "false"]).optional() }),
    upload: true,
    response: importReport,
  }),
  issueInviteCodes: route({
    method: "POST",
    path: "/admin/members/invite-codes",
    summary: "Issue codes to the members who have not signed in yet, as CSV",
    access: "admin",
    body: z.strictObject({
      /** Leaves out members who already hold a code that still works. */
      keepValidCodes: z.boolean().optional(),
    }),
    response: z.object({ issued: z.int(), csv: z.string() }),
  }),
  putManagedMember: route({
    method: "PUT",
    path: "/integration/members/:externalId",
    summary: "Create, update, deactivate or reactivate a member",
    access: "integrationKey",
    params: externalIdParams,
    body: memberFields,
    response: z.object({
      result: z.enum(["created", "updated", "unchanged"]),
      member: managedMember,
      /** Present when part of the request was left unapplied, and says why. */
      notice: z.string().optional(),
    }),
  }),
  listManagedMembers: route({
    method: "GET",
    path: "/integration/members",
    summary: "Every member account, in order of e-mail",
    access: "integrationKey",
    query: pageQuery,
    response: z.object({ members: z.array(managedMember), next }),
  }),
  issueFirstInviteCode: route({
    method: "POST",
    path: "/integration/members/:externalId/invite-code",
    summary: "Issue a code to a member who has never signed in",
    access: "integrationKey",
    params: externalIdParams,
    response: z.object({ inviteCode: z.string() }),
  }),
};
