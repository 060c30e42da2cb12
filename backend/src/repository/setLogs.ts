import { type BestWeight, foldForSearch, type SetLog } from "@gym-check/common";
import type { Selectable, SelectQueryBuilder } from "kysely";
import { toFlag } from "../db/columns.ts";
import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";

type SetLogRow = Selectable<Tables["setLog"]>;

function toSetLog(row: SetLogRow): SetLog {
  const { exerciseIndex, exerciseName, setIndex, weightKg, reps } = row;
  const done = row.done === 1;
  return { exerciseIndex, exerciseName, setIndex, weightKg, reps, done };
}

export async function insertSetLogs(
  db: Queries,
  sessionId: string,
  sets: readonly SetLog[],
): Promise<void> {
  if (sets.length === 0) return;
  const rows = sets.map((set) => ({
    ...set,
    sessionId,
    exerciseKey: foldForSearch(set.exerciseName),
    done: toFlag(set.done),
  }));
  await db.insertInto("setLog").values(rows).execute();
}

/** Each session's sets in sheet order, from one query. */
export async function findSetLogs(
  db: Queries,
  sessionIds: string[],
): Promise<Map<string, SetLog[]>> {
  const sets = new Map(sessionIds.map((id): [string, SetLog[]] => [id, []]));
  if (sessionIds.length === 0) return sets;
  const rows = await db
    .selectFrom("setLog")
    .selectAll()
    .where("sessionId", "in", sessionIds)
    .orderBy("sessionId")
    .orderBy("exerciseIndex")
    .orderBy("setIndex")
    .execute();
  for (const row of rows) sets.get(row.sessionId)?.push(toSetLog(row));
  return sets;
}

function doneSetsOf(
  db: Queries,
  accountId: string,
): SelectQueryBuilder<Tables, "session" | "setLog", object> {
  return db
    .selectFrom("session")
    .innerJoin("setLog", "setLog.sessionId", "session.id")
    .where("session.accountId", "=", accountId)
    .where("setLog.done", "=", 1);
}

/** For each exercise named, the sets done in the latest workout that has any. */
export async function findLastSets(
  db: Queries,
  accountId: string,
  exerciseNames: string[],
): Promise<SetLog[]> {
  if (exerciseNames.length === 0) return [];
  const keys = [...new Set(exerciseNames.map(foldForSearch))];
  const ranked = doneSetsOf(db, accountId)
    .where("exerciseKey", "in", keys)
    .selectAll("setLog")
    .select(({ fn }) =>
      fn
        .agg<number>("dense_rank")
        .over((over) =>
          over
            .partitionBy("exerciseKey")
            .orderBy("session.startedAt", "desc")
            .orderBy("session.id"),
        )
        .as("recency"),
    );
  const rows = await db
    .selectFrom(ranked.as("ranked"))
    .selectAll()
    .where("recency", "=", 1)
    .orderBy("exerciseIndex")
    .orderBy("setIndex")
    .execute();
  return rows.map(toSetLog);
}

// In the two queries below, a weight that was never lifted once is not a best.

export function findTrainedExercises(
  db: Queries,
  accountId: string,
): Promise<{ exerciseName: string; bestKg: number }[]> {
  return doneSetsOf(db, accountId)
    .where("reps", ">", 0)
    .select(({ fn }) => [
      fn.min("exerciseName").as("exerciseName"),
      fn.max("weightKg").as("bestKg"),
    ])
    .groupBy("exerciseKey")
    .orderBy("exerciseKey")
    .execute();
}

export function findBestWeights(
  db: Queries,
  accountId: string,
  exerciseName: string,
): Promise<BestWeight[]> {
  return doneSetsOf(db, accountId)
    .where("reps", ">", 0)
    .where("exerciseKey", "=", foldForSearch(exerciseName))
    .select(({ fn }) => ["day", fn.max("weightKg").as("weightKg")])
    .groupBy("day")
    .orderBy("day")
    .execute();
}
