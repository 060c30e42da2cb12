import type { SetLog } from "@gym-check/common";
import { toFlag, type Flag } from "../db/columns.ts";
import type { Queries } from "../db/database.ts";
import { precompiled } from "../db/precompiled.ts";

/** A set as `session.sets` holds it. Without field names, a workout takes a third of the space. */
type PackedSet = [
  exerciseIndex: number,
  setIndex: number,
  exerciseName: string,
  weightKg: number,
  reps: number,
  done: Flag,
];

export function inSheetOrder(a: SetLog, b: SetLog): number {
  return a.exerciseIndex - b.exerciseIndex || a.setIndex - b.setIndex;
}

export function packSets(sets: readonly SetLog[]): string {
  return JSON.stringify(
    sets
      .toSorted(inSheetOrder)
      .map((set): PackedSet => [
        set.exerciseIndex,
        set.setIndex,
        set.exerciseName,
        set.weightKg,
        set.reps,
        toFlag(set.done),
      ]),
  );
}

export function unpackSets(packed: string): SetLog[] {
  return (JSON.parse(packed) as PackedSet[]).map(
    ([exerciseIndex, setIndex, exerciseName, weightKg, reps, done]) => ({
      exerciseIndex,
      exerciseName,
      setIndex,
      weightKg,
      reps,
      done: done === 1,
    }),
  );
}

const selectSets = precompiled(
  (db, args: { accountId: string; limit: number }) =>
    db
      .selectFrom("session")
      .select(["day", "sets"])
      .where("accountId", "=", args.accountId)
      .orderBy("startedAt", "desc")
      .orderBy("id", "desc")
      .limit(args.limit),
);

/** Each of a member's workouts with the sets that were done, newest first. */
export async function findDoneSets(
  db: Queries,
  accountId: string,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<{ day: string; sets: SetLog[] }[]> {
  return (await selectSets(db, { accountId, limit })).map(({ day, sets }) => ({
    day,
    sets: unpackSets(sets).filter((set) => set.done),
  }));
}
