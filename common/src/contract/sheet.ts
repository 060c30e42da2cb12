import { z } from "zod";
import { id, text, wholeNumber } from "./fields.ts";

export const MIN_REST_SEC = 15;
export const MAX_REST_SEC = 600;
export const MAX_EXERCISES = 40;
export const MAX_SETS = 20;

export const exerciseName = text("Exercise name", 80);

export const exercise = z.object({
  exerciseName,
  sets: wholeNumber("Sets", 1, MAX_SETS),
  targetReps: wholeNumber("Target repetitions", 1, 100),
  restSec: wholeNumber("Rest in seconds", MIN_REST_SEC, MAX_REST_SEC),
});
export type Exercise = z.infer<typeof exercise>;

export const sheetContent = z.object({
  name: text("Sheet name", 80),
  exercises: z
    .array(exercise)
    .min(1, "Add at least one exercise")
    .max(MAX_EXERCISES, `A sheet can have at most ${MAX_EXERCISES} exercises`),
});

export const sheet = sheetContent.extend({ id, active: z.boolean() });
export type Sheet = z.infer<typeof sheet>;
