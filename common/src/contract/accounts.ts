import { z } from "zod";
import { acknowledged, idParams } from "./fields.ts";
import { route } from "./route.ts";
import { account, email, firstName, lastName, role } from "./user.ts";

const invitation = z.object({ user: account, inviteCode: z.string() });
export type Invitation = z.infer<typeof invitation>;

export const accountRoutes = {
  createMember: route({
    method: "POST",
    path: "/admin/members",
    summary: "Create a member or staff account; the invite code is shown once",
    access: "admin",
    body: z.strictObject({ firstName, lastName, email, role: role.optional() }),
    response: invitation,
  }),
  updateMember: route({
    method: "PATCH",
    path: "/admin/members/:id",
    summary:
      "Edit, deactivate or reactivate an account, or reset its under-18 block",
    access: "admin",
    params: idParams,
    body: z
      .strictObject({
        firstName,
        lastName,
        email,
        role,
        status: z.enum(["active", "deactivated"]),
        underage: z.literal(false),
      })
      .partial(),
    response: account,
  }),
  reissueInviteCode: route({
    method: "POST",
    path: "/admin/members/:id/invite-code",
    summary: "Issue a new invite code, as for a forgotten password",
    access: "admin",
    params: idParams,
    response: invitation,
  }),
  deleteMember: route({
    method: "DELETE",
    path: "/admin/members/:id",
    summary: "Erase an account at its owner's request",
    access: "admin",
    params: idParams,
    body: z.strictObject({
      confirmation: z.literal("DELETE", "Type DELETE to confirm"),
    }),
    response: acknowledged,
  }),
};
