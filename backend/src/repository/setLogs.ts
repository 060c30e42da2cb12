import { type BestWeight, foldForSearch, type SetLog } from "@gym-check/common";
import type { Selectable, SelectQueryBuilder } from "kysely";
import { toFlag } from "../db/columns.ts";
import type { Queries } from "../db/database.ts";
import { precompiledInsert } from "../db/precompiled.ts";
import type { Tables } from "../db/tables/index.ts";

type SetLogRow = Selectable<Tables["setLog"]>;

function toSetLog(row: SetLogRow): SetLog {
  const { exerciseIndex, exerciseName, setIndex, weightKg, reps } = row;
  const done = row.done === 1;
  return { exerciseIndex, exerciseName, setIndex, weightKg, reps, done };
}

const insertSetLog = precompiledInsert("setLog");

export async function insertSetLogs(
  db: Queries,
  sessionId: string,
  sets: readonly SetLog[],
): Promise<void> {
  for (const set of sets) {
    await insertSetLog(db, {
      ...set,
      sessionId,
      exerciseKey: foldForSearch(set.exerciseName),
      done: toFlag(set.done),
    });
  }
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

async function findLatestSets(
  db: Queries,
  accountId: string,
  keys: string[],
  sessionLimit?: number,
): Promise<SetLogRow[]> {
  if (keys.length === 0) return [];
  let sets = doneSetsOf(db, accountId).where("exerciseKey", "in", keys);
  if (sessionLimit) {
    const recent = db
      .selectFrom("session")
      .select("id")
      .where("accountId", "=", accountId)
      .orderBy("startedAt", "desc")
      .orderBy("id")
      .limit(sessionLimit);
    sets = sets.where("session.id", "in", recent);
  }
  const ranked = sets.selectAll("setLog").select(({ fn }) =>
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
  return db
    .selectFrom(ranked.as("ranked"))
    .selectAll()
    .where("recency", "=", 1)
    .execute();
}

/** Enough for a rotation of sheets. The whole history is searched only for exercises that these lack. */
const RECENT_SESSIONS = 6;

/** For each exercise named, the sets done in the latest workout that has any. */
export async function findLastSets(
  db: Queries,
  accountId: string,
  exerciseNames: string[],
): Promise<SetLog[]> {
  const keys = new Set(exerciseNames.map(foldForSearch));
  const recent = await findLatestSets(
    db,
    accountId,
    [...keys],
    RECENT_SESSIONS,
  );
  for (const row of recent) keys.delete(row.exerciseKey);
  return [...recent, ...(await findLatestSets(db, accountId, [...keys]))]
    .sort(
      (a, b) => a.exerciseIndex - b.exerciseIndex || a.setIndex - b.setIndex,
    )
    .map(toSetLog);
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
