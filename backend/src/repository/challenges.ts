import type { Activity, DayRange } from "@gym-check/common";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Queries } from "../db/database.ts";
import { precompiled } from "../db/precompiled.ts";
import type { Tables } from "../db/tables/index.ts";

export type ChallengeRow = Tables["challenge"];

/** Sorts after every day, to leave a range open at its end. */
export const END_OF_TIME = "9999-12-31";

function challengesDuring(
  db: Queries,
  range: DayRange,
): SelectQueryBuilder<Tables, "challenge", ChallengeRow> {
  return db
    .selectFrom("challenge")
    .selectAll()
    .where("endsAt", ">=", range.from)
    .where("startsAt", "<=", range.to)
    .where("cancelledAt", "is", null)
    .orderBy("endsAt")
    .orderBy("id");
}

/** The challenges, cancelled ones aside, that share a day with a range; the first to end first. */
export const findChallengesDuring = precompiled(challengesDuring);

/**
 * A day's challenges, less those that the member has won or has too few entries to win with one more.
 * The rules judge the rest. The conditions are spelled as in the ledger's indexes, so no entry is fetched.
 */
export const findChallengesWithinReach = precompiled(
  (db, args: { accountId: string; activity: Activity; day: string }) =>
    challengesDuring(db, { from: args.day, to: args.day }).where(sql<boolean>`
      target <= 1 + (
        select count(*) from point_entry
        where account_id = ${args.accountId} and day between starts_at and ends_at
          and case when reason in ('checkin', 'workout') then reason end = ${args.activity})
      and not exists (
        select 1 from point_entry
        where source_id = challenge.id and account_id = ${args.accountId}
          and reason = 'challenge' and voided_at is null)`),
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
