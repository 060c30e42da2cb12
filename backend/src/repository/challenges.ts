import type { DayRange } from "@gym-check/common";
import type { Queries } from "../db/database.ts";
import { precompiled } from "../db/precompiled.ts";
import type { Tables } from "../db/tables/index.ts";

export type ChallengeRow = Tables["challenge"];

/** Sorts after every day, to leave a range open at its end. */
export const END_OF_TIME = "9999-12-31";

/** The challenges, cancelled ones aside, that share a day with a range; the first to end first. */
export const findChallengesDuring = precompiled((db, range: DayRange) =>
  db
    .selectFrom("challenge")
    .selectAll()
    .where("endsAt", ">=", range.from)
    .where("startsAt", "<=", range.to)
    .where("cancelledAt", "is", null)
    .orderBy("endsAt")
    .orderBy("id"),
);

export function findChallenge(
  db: Queries,
  id: string,
): Promise<ChallengeRow | undefined> {
  return db
    .selectFrom("challenge")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
}

export function findChallengePage(
  db: Queries,
  after: [startsAt: string, id: string] | undefined,
  limit: number,
): Promise<ChallengeRow[]> {
  let query = db.selectFrom("challenge").selectAll();
  if (after) {
    query = query.where((eb) =>
      eb(eb.refTuple("startsAt", "id"), "<", eb.tuple(...after)),
    );
  }
  return query
    .orderBy("startsAt", "desc")
    .orderBy("id", "desc")
    .limit(limit)
    .execute();
}

export async function saveChallenge(
  db: Queries,
  challenge: ChallengeRow,
): Promise<void> {
  await db
    .insertInto("challenge")
    .values(challenge)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(challenge))
    .execute();
}
