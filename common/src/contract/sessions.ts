import { z } from "zod";
import {
  MAX_REPS,
  MAX_WEIGHT_KG,
  REPS_MESSAGE,
  WEIGHT_RANGE_MESSAGE,
  WEIGHT_STEP_KG,
  WEIGHT_STEP_MESSAGE,
} from "../rules/setInput.ts";
import { entry } from "./entry.ts";
import {
  acknowledged,
  day,
  distanceM,
  id,
  idParams,
  instant,
  month,
  next,
  pageQuery,
} from "./fields.ts";
import { route } from "./route.ts";
import {
  exerciseName,
  MAX_EXERCISES,
  MAX_SETS,
  sheet,
  sheetContent,
} from "./sheet.ts";

export const setLog = z.strictObject({
  exerciseIndex: z
    .int()
    .min(0)
    .max(MAX_EXERCISES - 1),
  exerciseName,
  setIndex: z
    .int()
    .min(0)
    .max(MAX_SETS - 1),
  weightKg: z
    .number(WEIGHT_RANGE_MESSAGE)
    .min(0, WEIGHT_RANGE_MESSAGE)
    .max(MAX_WEIGHT_KG, WEIGHT_RANGE_MESSAGE)
    .refine((kg) => kg % WEIGHT_STEP_KG === 0, WEIGHT_STEP_MESSAGE),
  reps: z.int(REPS_MESSAGE).min(0, REPS_MESSAGE).max(MAX_REPS, REPS_MESSAGE),
  done: z.boolean(),
});
export type SetLog = z.infer<typeof setLog>;

/** A sheet may repeat an exercise, so a set is known by its positions and not by a name. */
export type SetPosition = Pick<SetLog, "exerciseIndex" | "setIndex">;

const setLogs = z
  .array(setLog)
  .max(MAX_EXERCISES * MAX_SETS)
  .refine(
    (sets) =>
      new Set(sets.map((set) => `${set.exerciseIndex}/${set.setIndex}`))
        .size === sets.length,
    "Two sets have the same exercise position and set position",
  );

export const sessionState = z.enum(["in_progress", "finished", "abandoned"]);
export type SessionState = z.infer<typeof sessionState>;

export const noPointsReason = z.enum([
  "abandoned",
  "timed_out",
  "no_sets_done",
  "synced_too_late",
  "already_scored_that_day",
]);
export type NoPointsReason = z.infer<typeof noPointsReason>;

// Wide enough for any wrong clock, and narrow enough for every year to have four digits.
const sessionInstant = instant.refine(
  (value) => value >= "1969" && value < "9999",
  "Use an instant between the years 1969 and 9998",
);

export const sessionProgress = z.strictObject({
  sheetId: id,
  /** The sheet as the phone showed it. Without it, the server's current copy is kept. */
  sheet: sheetContent.optional(),
  startedAt: sessionInstant,
  sets: setLogs,
});
export type SessionProgress = z.infer<typeof sessionProgress>;

export const sessionEnding = sessionProgress.extend({
  finishedAt: sessionInstant,
  distanceM: distanceM.nullish(),
});
export type SessionEnding = z.infer<typeof sessionEnding>;

export const sessionOutcome = z.object({
  state: sessionState,
  awards: z.array(entry),
  noPointsReason: noPointsReason.optional(),
});
export type SessionOutcome = z.infer<typeof sessionOutcome>;

export const session = z.object({
  id,
  /** Null when the workout was saved without points for a sheet that the server does not know. */
  sheetId: id.nullable(),
  sheetName: z.string(),
  state: sessionState,
  /** The gym's day on which it started. */
  day,
  startedAt: instant,
  finishedAt: instant.nullable(),
  noPointsReason: noPointsReason.optional(),
  sets: z.array(setLog),
});
export type Session = z.infer<typeof session>;

const observedSession = session.extend({
  distanceM: distanceM.nullable(),
  /** The member checked in on the workout's day. */
  checkedIn: z.boolean(),
});
export type ObservedSession = z.infer<typeof observedSession>;

const activeSheets = z.object({
  sheets: z.array(sheet),
  todayId: id.nullable(),
  /** For each exercise of these sheets, the sets done the last time that it was trained. */
  lastSets: z.array(setLog),
  /** The end of the latest workout that `todayId` and `lastSets` reflect. */
  lastEndedAt: instant.nullable(),
});
export type ActiveSheets = z.infer<typeof activeSheets>;

const bestWeight = z.object({ day, weightKg: z.number() });
export type BestWeight = z.infer<typeof bestWeight>;

export const sessionRoutes = {
  getActiveSheets: route({
    method: "GET",
    path: "/sheets/active",
    summary: "The member's sheets in order, today's, and last time's numbers",
    access: "member",
    response: activeSheets,
  }),
  saveSession: route({
    method: "POST",
    path: "/sessions",
    summary: "Start a workout or save its sets so far; repeatable",
    access: "member",
    body: sessionProgress.extend({ id }),
    response: session,
  }),
  finishSession: route({
    method: "PUT",
    path: "/sessions/:id/finish",
    summary:
      "Finish a workout, started or not; a repeat gives the first result",
    access: "member",
    params: idParams,
    body: sessionEnding,
    response: sessionOutcome,
  }),
  abandonSession: route({
    method: "PUT",
    path: "/sessions/:id/abandon",
    summary: "End a workout without points, keeping its sets; repeatable",
    access: "member",
    params: idParams,
    body: sessionEnding,
    response: sessionOutcome,
  }),
  discardSession: route({
    method: "DELETE",
    path: "/sessions/:id",
    summary: "Erase a workout that has not ended; repeatable",
    access: "member",
    params: idParams,
    response: acknowledged,
  }),
  listSessions: route({
    method: "GET",
    path: "/sessions",
    summary: "The member's workouts, newest first, optionally of one day",
    access: "member",
    query: pageQuery.extend({ day: day.optional() }),
    response: z.object({ sessions: z.array(session), next }),
  }),
  listTrainedDays: route({
    method: "GET",
    path: "/history/days",
    summary: "The days of a month on which the member started a workout",
    access: "member",
    query: z.object({ month }),
    response: z.object({ days: z.array(day) }),
  }),
  listTrainedExercises: route({
    method: "GET",
    path: "/history/exercises",
    summary: "Each exercise that the member has done, with its best weight",
    access: "member",
    response: z.object({
      exercises: z.array(z.object({ exerciseName, bestKg: z.number() })),
    }),
  }),
  listBestWeights: route({
    method: "GET",
    path: "/history/best-weights",
    summary: "An exercise's best weight on each day, oldest first",
    access: "member",
    query: z.object({ exerciseName }),
    response: z.object({ bests: z.array(bestWeight) }),
  }),
  listMemberSessions: route({
    method: "GET",
    path: "/staff/members/:id/sessions",
    summary: "A member's workouts, with their sets and that day's check-in",
    access: "staff",
    params: idParams,
    query: pageQuery,
    response: z.object({ sessions: z.array(observedSession), next }),
  }),
};
