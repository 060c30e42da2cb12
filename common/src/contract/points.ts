import { z } from "zod";
import { memberChallenge } from "./challenges.ts";
import { entry, ledgerLine } from "./entry.ts";
import { day, idParams, next, pageQuery, text } from "./fields.ts";
import { route } from "./route.ts";

const weekView = z.object({
  /** Monday to Sunday. */
  days: z.array(z.object({ day, scored: z.boolean() })),
  scoredDays: z.int(),
  completed: z.boolean(),
});
export type WeekProgress = z.infer<typeof weekView>;

export const pointsSummary = z.object({
  total: z.int(),
  level: z.int(),
  weekStreak: z.int(),
  bestStreak: z.int(),
  /** The gym's day when this was read; the next three fields are as of that day. */
  today: day,
  monthPoints: z.int(),
  checkedInToday: z.boolean(),
  week: weekView,
  /** With `challenges` and `recent`, all that the rules need to preview awards offline. */
  timeZone: z.string(),
  challenges: z.array(memberChallenge),
  recent: z.array(ledgerLine),
});
export type PointsSummary = z.infer<typeof pointsSummary>;

/** An entry with what helps staff judge whether a workout really happened. */
export const staffEntry = entry.extend({
  workout: z
    .object({
      durationSec: z.int(),
      doneSets: z.int(),
      checkedIn: z.boolean(),
    })
    .nullable(),
});
export type StaffEntry = z.infer<typeof staffEntry>;

export const voidRequest = z.strictObject({ reason: text("Reason", 200) });

export const pointsRoutes = {
  getPoints: route({
    method: "GET",
    path: "/points",
    summary: "The member's total, level, streaks and week",
    access: "member",
    response: pointsSummary,
  }),
  listEntries: route({
    method: "GET",
    path: "/points/entries",
    summary: "The member's statement, latest day first",
    access: "member",
    query: pageQuery,
    response: z.object({ entries: z.array(entry), next }),
  }),
  getMemberPoints: route({
    method: "GET",
    path: "/staff/members/:id/points",
    summary: "A member's total, level, streaks and week",
    access: "staff",
    params: idParams,
    response: pointsSummary,
  }),
  listMemberEntries: route({
    method: "GET",
    path: "/staff/members/:id/points/entries",
    summary: "A member's statement, with the facts behind each workout",
    access: "staff",
    params: idParams,
    query: pageQuery,
    response: z.object({ entries: z.array(staffEntry), next }),
  }),
  voidEntry: route({
    method: "POST",
    path: "/admin/points/:entryId/void",
    summary:
      "Void a check-in, workout or event entry, and any bonus that depended on it",
    access: "admin",
    params: z.object({ entryId: z.string().max(64) }),
    body: voidRequest,
    response: z.object({ voided: z.array(entry) }),
  }),
};
