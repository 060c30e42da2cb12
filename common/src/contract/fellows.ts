import { z } from "zod";
import {
  draftId,
  id,
  idParams,
  instant,
  next,
  pageQuery,
  search,
} from "./fields.ts";
import { route } from "./route.ts";

export const MAX_INVITEES = 10;
export const MAX_INVITE_LEAD_DAYS = 365;

const taggableMember = z.object({ id, name: z.string() });
export type TaggableMember = z.infer<typeof taggableMember>;

/** Who checked in within the last two hours, latest first. Also the body of `presence.training`. */
export const trainingNow = z.object({
  members: z.array(z.object({ name: z.string() })),
});
export type TrainingNow = z.infer<typeof trainingNow>;

const inviteState = z.enum(["pending", "accepted", "declined"]);
export type InviteState = z.infer<typeof inviteState>;

const invite = z.object({
  id,
  at: instant,
  fromName: z.string(),
  mine: z.boolean(),
  /** The viewer's own answer; null for the sender. */
  state: inviteState.nullable(),
  /** Empty except for the sender, who picked these full names from the list. */
  recipients: z.array(z.object({ name: z.string(), state: inviteState })),
});
export type Invite = z.infer<typeof invite>;

export const newInvite = z.strictObject({
  draftId,
  toIds: z
    .array(id)
    .min(1, "Choose at least one member")
    .max(MAX_INVITEES, `You can invite at most ${MAX_INVITEES} members`),
  at: instant,
});
export type NewInvite = z.infer<typeof newInvite>;

export const fellowRoutes = {
  listTaggableMembers: route({
    method: "GET",
    path: "/members/taggable",
    summary: "Members who can be tagged and invited, by full name",
    access: "signedIn",
    query: pageQuery.extend({ search }),
    response: z.object({ members: z.array(taggableMember), next }),
  }),
  getTrainingNow: route({
    method: "GET",
    path: "/members/training",
    summary: "Members who checked in within the last two hours",
    access: "signedIn",
    response: trainingNow,
  }),
  listInvites: route({
    method: "GET",
    path: "/invites",
    summary: "Sent and received invitations still to come, soonest first",
    access: "member",
    query: pageQuery,
    response: z.object({ invites: z.array(invite), next }),
  }),
  createInvite: route({
    method: "POST",
    path: "/invites",
    summary: "Invite members to a workout at a future time",
    access: "member",
    body: newInvite,
    response: invite,
  }),
  answerInvite: route({
    method: "PUT",
    path: "/invites/:id/answer",
    summary: "Accept or decline an invitation, once",
    access: "member",
    params: idParams,
    body: z.strictObject({ state: inviteState.exclude(["pending"]) }),
    response: invite,
  }),
};
