import { IMPORT_TOO_LARGE, MAX_IMPORT_BYTES, routes } from "@gym-check/common";
import {
  issueFirstInviteCode,
  listManagedMembers,
  putManagedMember,
} from "../service/enrolment/integration.ts";
import type { Api } from "./api.ts";
import { readUpload } from "./upload.ts";

// The CSV libraries are loaded on first use, since most runs of the server never need them.
export function serveEnrolment({ on, ctx }: Api): void {
  on(routes.importMembers, async ({ request, query }) => {
    const bytes = await readUpload(request, MAX_IMPORT_BYTES, IMPORT_TOO_LARGE);
    const { importMembers } = await import("../service/enrolment/import.ts");
    return importMembers(ctx, bytes, { preview: query.preview === "true" });
  });
  on(routes.issueInviteCodes, async ({ body }) => {
    const { issueInviteCodes } =
      await import("../service/enrolment/inviteList.ts");
    return issueInviteCodes(ctx, body);
  });
  on(routes.putManagedMember, ({ params, body }) =>
    putManagedMember(ctx, { ...body, ...params }),
  );
  on(routes.listManagedMembers, ({ query }) =>
    listManagedMembers(ctx, query.cursor),
  );
  on(routes.issueFirstInviteCode, async ({ params }) => ({
    inviteCode: await issueFirstInviteCode(ctx, params.externalId),
  }));
}
