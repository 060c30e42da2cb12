import { foldForSearch, type BestWeight, type SetLog } from "@gym-check/common";
import type { Queries } from "../db/database.ts";
import {
  findBests,
  findDoneSets,
  inSheetOrder,
} from "../repository/setLogs.ts";

/** Enough for a rotation of sheets. The whole history is read only for exercises that these lack. */
const RECENT_SESSIONS = 6;

/** Spellings that differ in case or accents are one exercise. A history repeats a few names, so each is folded once. */
function exerciseKeys(): (exerciseName: string) => string {
  const keys = new Map<string, string>();
  return (exerciseName) => {
    let key = keys.get(exerciseName);
    if (key === undefined)
      keys.set(exerciseName, (key = foldForSearch(exerciseName)));
    return key;
  };
}

function inKeyOrder<Value>(map: Map<string, Value>): [string, Value][] {
  return [...map].sort(([a], [b]) => (a < b ? -1 : 1));
}

/** For each exercise named, the sets done in the latest workout that has any. */
export async function listLastSets(
  db: Queries,
  accountId: string,
  exerciseNames: string[],
): Promise<SetLog[]> {
  const keyOf = exerciseKeys();
  const missing = new Set(exerciseNames.map(foldForSearch));
  const found: SetLog[] = [];
  for (const limit of [RECENT_SESSIONS, undefined]) {
    if (missing.size === 0) break;
    for (const sets of await findDoneSets(db, accountId, limit)) {
      const wanted = sets.filter((set) => missing.has(keyOf(set.exerciseName)));
      for (const set of wanted) missing.delete(keyOf(set.exerciseName));
      found.push(...wanted);
    }
  }
  return found.sort(
    (a, b) =>
      inSheetOrder(a, b) ||
      keyOf(a.exerciseName).localeCompare(keyOf(b.exerciseName)),
  );
}

/** Each under its latest spelling. */
export async function listTrainedExercises(
  db: Queries,
  accountId: string,
): Promise<{ exerciseName: string; bestKg: number }[]> {
  const keyOf = exerciseKeys();
  const exercises = new Map<string, { exerciseName: string; bestKg: number }>();
  for (const { bests } of await findBests(db, accountId)) {
    for (const [exerciseName, bestKg] of bests) {
      const known = exercises.get(keyOf(exerciseName));
      if (known) known.bestKg = Math.max(known.bestKg, bestKg);
      else exercises.set(keyOf(exerciseName), { exerciseName, bestKg });
    }
  }
  return inKeyOrder(exercises).map(([, exercise]) => exercise);
}

export async function listBestWeights(
  db: Queries,
  accountId: string,
  exerciseName: string,
): Promise<BestWeight[]> {
  const keyOf = exerciseKeys();
  const key = keyOf(exerciseName);
  const days = new Map<string, number>();
  for (const { day, bests } of await findBests(db, accountId)) {
    for (const [name, weightKg] of bests) {
      if (keyOf(name) === key)
        days.set(day, Math.max(days.get(day) ?? 0, weightKg));
    }
  }
  return inKeyOrder(days).map(([day, weightKg]) => ({ day, weightKg }));
}
