import { z } from "zod";
import { day, idParams, instant, next, pageQuery, search } from "./fields.ts";
import { route } from "./route.ts";
import { account } from "./user.ts";

const listedMember = account.extend({
  lastCheckInAt: instant.nullable(),
  hasSheet: z.boolean(),
});
export type ListedMember = z.infer<typeof listedMember>;

const memberDetail = listedMember.extend({
  externalId: z.string().nullable(),
  assessmentConsent: z.boolean(),
  points: z.int(),
  level: z.int(),
});
export type MemberDetail = z.infer<typeof memberDetail>;

const memberFilter = z.object({
  search,
  /** `absence` lists active accounts only, starting with those who never came. */
  sort: z.enum(["name", "absence"]).optional(),
  /** `noSheet` is active members with no active sheet; `staff` is the gym team. */
  show: z.enum(["members", "noSheet", "staff"]).optional(),
});
export type MemberFilter = z.infer<typeof memberFilter>;

const visit = z.object({
  day,
  at: instant,
  method: z.enum(["qr", "code"]),
  distanceM: z.int().nullable(),
});
export type Visit = z.infer<typeof visit>;

export const memberRoutes = {
  listMembers: route({
    method: "GET",
    path: "/staff/members",
    summary: "Members with their last check-in, found by name or e-mail",
    access: "staff",
    query: memberFilter.extend(pageQuery.shape),
    response: z.object({ members: z.array(listedMember), next }),
  }),
  getMember: route({
    method: "GET",
    path: "/staff/members/:id",
    summary: "One account, as staff see it",
    access: "staff",
    params: idParams,
    response: memberDetail,
  }),
  listMemberCheckIns: route({
    method: "GET",
    path: "/staff/members/:id/checkins",
    summary: "A member's attendance, newest first",
    access: "staff",
    params: idParams,
    query: pageQuery,
    response: z.object({ checkIns: z.array(visit), next }),
  }),
};
