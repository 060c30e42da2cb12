import type { SetLog } from "@gym-check/common";
import type { SelectQueryBuilder } from "kysely";
import { toFlag, type Flag } from "../db/columns.ts";
import type { Queries } from "../db/database.ts";
import { precompiled } from "../db/precompiled.ts";
import type { Tables } from "../db/tables/index.ts";

/** A set as `session.sets` holds it. Without field names, a workout takes a third of the space. */
type PackedSet = [
  exerciseIndex: number,
  setIndex: number,
  exerciseName: string,
  weightKg: number,
  reps: number,
  done: Flag,
];

type Best = [exerciseName: string, weightKg: number];

export function inSheetOrder(a: SetLog, b: SetLog): number {
  return a.exerciseIndex - b.exerciseIndex || a.setIndex - b.setIndex;
}

/** `bests` spares the charts from unpacking every set of a member's history. */
export function packSets(sets: readonly SetLog[]): {
  sets: string;
  bests: string;
} {
  const packed: PackedSet[] = [];
  const bests = new Map<string, number>();
  for (const set of sets.toSorted(inSheetOrder)) {
    const { exerciseIndex, setIndex, exerciseName, weightKg, reps, done } = set;
    packed.push([
      exerciseIndex,
      setIndex,
      exerciseName,
      weightKg,
      reps,
      toFlag(done),
    ]);
    // A weight that was never lifted once is not a best.
    if (done && reps > 0)
      bests.set(exerciseName, Math.max(bests.get(exerciseName) ?? 0, weightKg));
  }
  return { sets: JSON.stringify(packed), bests: JSON.stringify([...bests]) };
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

function newestFirst(
  db: Queries,
  accountId: string,
): SelectQueryBuilder<Tables, "session", object> {
  return db
    .selectFrom("session")
    .where("accountId", "=", accountId)
    .orderBy("startedAt", "desc")
    .orderBy("id", "desc");
}

const selectSets = precompiled(
  (db, args: { accountId: string; limit: number }) =>
    newestFirst(db, args.accountId).select("sets").limit(args.limit),
);

/** The sets done in each of a member's workouts, newest first. */
export async function findDoneSets(
  db: Queries,
  accountId: string,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<SetLog[][]> {
  return (await selectSets(db, { accountId, limit })).map(({ sets }) =>
    unpackSets(sets).filter((set) => set.done),
  );
}

const selectBests = precompiled((db, args: { accountId: string }) =>
  newestFirst(db, args.accountId).select(["day", "bests"]),
);

/** The best weights of each of a member's workouts, newest first. */
export async function findBests(
  db: Queries,
  accountId: string,
): Promise<{ day: string; bests: Best[] }[]> {
  return (await selectBests(db, { accountId })).map(({ day, bests }) => ({
    day,
    bests: JSON.parse(bests) as Best[],
  }));
}
