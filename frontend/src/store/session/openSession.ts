import {
  exercise,
  foldForSearch,
  parseReps,
  parseWeightKg,
  setLog,
  type SessionProgress,
  type SetLog,
  type SetPosition,
  type Sheet,
  toInstant,
} from "@gym-check/common";
import { z } from "zod";

/** `weightKg` and `reps` hold the last valid values; the texts hold what is typed. */
const setDraft = setLog.extend({
  weightText: z.string(),
  repsText: z.string(),
  lastTime: setLog.pick({ weightKg: true, reps: true }).nullable(),
  /** The member typed this weight, so an earlier set's no longer carries over to it. */
  weightTyped: z.boolean(),
});
export type SetDraft = z.infer<typeof setDraft>;

export const openSession = z.object({
  id: z.string(),
  sheetId: z.string(),
  sheetName: z.string(),
  exercises: z.array(exercise),
  /** On the server's clock, as far as the phone knows it. */
  startedAtMs: z.number(),
  sets: z.array(setDraft),
  focus: setLog.pick({ exerciseIndex: true, setIndex: true }),
});
export type OpenSession = z.infer<typeof openSession>;

export type SetField = "weight" | "reps";

export interface NextSet extends SetPosition {
  exerciseName: string;
  setCount: number;
}

export function isSameSet(a: SetPosition, b: SetPosition): boolean {
  return a.exerciseIndex === b.exerciseIndex && a.setIndex === b.setIndex;
}

export function isSameExercise(nameA: string, nameB: string): boolean {
  return foldForSearch(nameA) === foldForSearch(nameB);
}

export function positionOf(set: SetPosition): SetPosition {
  return { exerciseIndex: set.exerciseIndex, setIndex: set.setIndex };
}

export function findSet(
  session: OpenSession | null,
  position: SetPosition,
): SetDraft | undefined {
  return session?.sets.find((set) => isSameSet(set, position));
}

/** Where a sheet repeats an exercise, its second appearance follows last time's second. */
function lastTimeOf(
  sheet: Sheet,
  exerciseIndex: number,
  exerciseName: string,
  lastSets: readonly SetLog[],
): SetLog[] {
  const named = (other: { exerciseName: string }): boolean =>
    isSameExercise(other.exerciseName, exerciseName);
  const earlier = lastSets.filter(named);
  const appearances = [...new Set(earlier.map((set) => set.exerciseIndex))];
  const ordinal = sheet.exercises.slice(0, exerciseIndex).filter(named).length;
  const match = appearances[ordinal] ?? appearances.at(-1);
  return earlier.filter((set) => set.exerciseIndex === match);
}

export function draftSets(
  sheet: Sheet,
  lastSets: readonly SetLog[],
): SetDraft[] {
  return sheet.exercises.flatMap((planned, exerciseIndex) => {
    const { exerciseName } = planned;
    const earlier = lastTimeOf(sheet, exerciseIndex, exerciseName, lastSets);
    return Array.from({ length: planned.sets }, (_, setIndex) => {
      const last =
        earlier.find((set) => set.setIndex === setIndex) ?? earlier.at(-1);
      const reps = last?.reps ?? planned.targetReps;
      return {
        exerciseIndex,
        exerciseName,
        setIndex,
        weightKg: last?.weightKg ?? 0,
        reps,
        done: false,
        weightText: last ? String(last.weightKg) : "",
        repsText: String(reps),
        lastTime: last ? { weightKg: last.weightKg, reps: last.reps } : null,
        weightTyped: false,
      };
    });
  });
}

/** Why a set cannot be recorded as it is typed. */
export function problemWith(set: SetDraft): string | undefined {
  return (
    parseWeightKg(set.weightText).problem ?? parseReps(set.repsText).problem
  );
}

/** The first set left after `position`, going round to any that were skipped. */
export function setAfter(
  session: OpenSession,
  position: SetPosition,
): NextSet | null {
  const index = session.sets.findIndex((set) => isSameSet(set, position));
  const found = [
    ...session.sets.slice(index + 1),
    ...session.sets.slice(0, index),
  ].find((set) => !set.done);
  if (!found) return null;
  return {
    ...positionOf(found),
    exerciseName: found.exerciseName,
    setCount: session.exercises[found.exerciseIndex]?.sets ?? 0,
  };
}

/** What the server is told about a session so far. */
export function progressOf(session: OpenSession): SessionProgress {
  return {
    sheetId: session.sheetId,
    sheet: { name: session.sheetName, exercises: session.exercises },
    startedAt: toInstant(session.startedAtMs),
    sets: session.sets.map((set) => ({
      ...positionOf(set),
      exerciseName: set.exerciseName,
      weightKg: set.weightKg,
      reps: set.reps,
      done: set.done,
    })),
  };
}
