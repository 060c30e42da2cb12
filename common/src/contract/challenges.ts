import { z } from "zod";
import { daysBetween } from "../rules/calendar.ts";
import { MAX_CHALLENGE_BONUS } from "../rules/points.ts";
import {
  day,
  id,
  idParams,
  next,
  pageQuery,
  text,
  wholeNumber,
} from "./fields.ts";
import { route } from "./route.ts";

export const MAX_CHALLENGE_TARGET = 1000;
/** Running and upcoming together. Each one is weighed at every check-in or finish. */
export const MAX_OPEN_CHALLENGES = 50;

export const challengeMetric = z.enum(["checkins", "workouts"]);
export type ChallengeMetric = z.infer<typeof challengeMetric>;

const challengeFields = {
  title: text("Title", 80),
  metric: challengeMetric,
  target: wholeNumber("Target", 1, MAX_CHALLENGE_TARGET),
  /** Both days count. */
  startsAt: day,
  endsAt: day,
  bonus: wholeNumber("Bonus", 0, MAX_CHALLENGE_BONUS),
};

/** Without the rules between fields, which a stored challenge may be older than. */
export const uncheckedChallenge = z.strictObject(challengeFields);

export const challengeContent = uncheckedChallenge.superRefine(
  ({ target, startsAt, endsAt }, context) => {
    const days = daysBetween(startsAt, endsAt) + 1;
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: "custom", path: [field], message });
    if (days < 1) refuse("endsAt", "The last day cannot be before the first");
    else if (target > days)
      refuse(
        "target",
        `Only one counts each day, so these dates allow at most ${days}`,
      );
  },
);
export type ChallengeContent = z.infer<typeof challengeContent>;

export const challengeChanges = uncheckedChallenge.partial();
export type ChallengeChanges = z.infer<typeof challengeChanges>;

const challengeTerms = z.object({ id, ...challengeFields });
export type ChallengeTerms = z.infer<typeof challengeTerms>;

export const challenge = challengeTerms.extend({
  state: z.enum(["upcoming", "running", "ended", "cancelled"]),
});
export type Challenge = z.infer<typeof challenge>;

export const memberChallenge = challenge.extend({
  /** Days that count so far, at most `target`. */
  progress: z.int(),
  completed: z.boolean(),
});
export type MemberChallenge = z.infer<typeof memberChallenge>;

export const staffChallenge = challenge.extend({
  /** Members who hold its bonus. */
  winners: z.int(),
});
export type StaffChallenge = z.infer<typeof staffChallenge>;

export const challengeRoutes = {
  listChallenges: route({
    method: "GET",
    path: "/challenges",
    summary:
      "Running, upcoming and just-ended challenges, with the member's progress",
    access: "member",
    response: z.object({ challenges: z.array(memberChallenge) }),
  }),
  listStaffChallenges: route({
    method: "GET",
    path: "/staff/challenges",
    summary: "Every challenge, latest start first",
    access: "staff",
    query: pageQuery,
    response: z.object({ challenges: z.array(staffChallenge), next }),
  }),
  createChallenge: route({
    method: "POST",
    path: "/staff/challenges",
    summary:
      "Open a challenge, from the 1st of this month at the earliest; earlier activity counts at once",
    access: "staff",
    body: challengeContent,
    response: staffChallenge,
  }),
  updateChallenge: route({
    method: "PATCH",
    path: "/staff/challenges/:id",
    summary: "Edit a challenge. Once it has started, only its title changes",
    access: "staff",
    params: idParams,
    body: challengeChanges,
    response: staffChallenge,
  }),
  cancelChallenge: route({
    method: "POST",
    path: "/admin/challenges/:id/cancel",
    summary: "Cancel a challenge and void its bonuses",
    access: "admin",
    params: idParams,
    response: staffChallenge,
  }),
};
