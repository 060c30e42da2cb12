import { foldForSearch, type BestWeight, type SetLog } from "@gym-check/common";
import type { Queries } from "../db/database.ts";
import { findDoneSets, inSheetOrder } from "../repository/setLogs.ts";

/** Enough for a rotation of sheets. The whole history is read only for exercises that these lack. */
const RECENT_SESSIONS = 6;

/** Spellings that differ in case or accents are one exercise. A history repeats a few names, so each is folded once. */
function exerciseKeys(): (set: SetLog) => string {
  const keys = new Map<string, string>();
  return ({ exerciseName }) => {
    let key = keys.get(exerciseName);
    if (key === undefined)
      keys.set(exerciseName, (key = foldForSearch(exerciseName)));
    return key;
  };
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
    for (const { sets } of await findDoneSets(db, accountId, limit)) {
      const wanted = sets.filter((set) => missing.has(keyOf(set)));
      for (const set of wanted) missing.delete(keyOf(set));
      found.push(...wanted);
    }
  }
  return found.sort(
    (a, b) => inSheetOrder(a, b) || keyOf(a).localeCompare(keyOf(b)),
  );
}

/** A weight that was never lifted once is not a best. */
function wasLifted(set: SetLog): boolean {
  return set.reps > 0;
}

/** Each under its latest spelling. */
export async function listTrainedExercises(
  db: Queries,
  accountId: string,
): Promise<{ exerciseName: string; bestKg: number }[]> {
  const keyOf = exerciseKeys();
  const bests = new Map<string, { exerciseName: string; bestKg: number }>();
  for (const { sets } of await findDoneSets(db, accountId)) {
    for (const set of sets.filter(wasLifted)) {
      const best = bests.get(keyOf(set));
      if (best) best.bestKg = Math.max(best.bestKg, set.weightKg);
      else
        bests.set(keyOf(set), {
          exerciseName: set.exerciseName,
          bestKg: set.weightKg,
        });
    }
  }
  return [...bests]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, best]) => best);
}

export async function listBestWeights(
  db: Queries,
  accountId: string,
  exerciseName: string,
): Promise<BestWeight[]> {
  const keyOf = exerciseKeys();
  const key = foldForSearch(exerciseName);
  const bests = new Map<string, number>();
  for (const { day, sets } of await findDoneSets(db, accountId)) {
    for (const set of sets) {
      if (wasLifted(set) && keyOf(set) === key)
        bests.set(day, Math.max(bests.get(day) ?? 0, set.weightKg));
    }
  }
  return [...bests]
    .map(([day, weightKg]) => ({ day, weightKg }))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
}
