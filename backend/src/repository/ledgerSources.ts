import type { Selectable } from "kysely";
import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";
import type { CheckInRow } from "./checkIns.ts";

const WORKOUT_COLUMNS = [
  "id",
  "accountId",
  "day",
  "sheetName",
  "startedAt",
  "finishedAt",
  "doneSets",
] as const;

export type WorkoutFacts = Pick<
  Selectable<Tables["session"]>,
  (typeof WORKOUT_COLUMNS)[number]
>;

export function findCheckInsOf(
  db: Queries,
  accountIds: string[],
): Promise<CheckInRow[]> {
  return db
    .selectFrom("checkIn")
    .selectAll()
    .where("accountId", "in", accountIds)
    .execute();
}

export function findScoringWorkoutsOf(
  db: Queries,
  accountIds: string[],
): Promise<WorkoutFacts[]> {
  return db
    .selectFrom("session")
    .select(WORKOUT_COLUMNS)
    .where("accountId", "in", accountIds)
    .where("state", "=", "finished")
    .where("noPointsReason", "is", null)
    .execute();
}

export type PaidAttendance = Pick<
  Tables["attendance"],
  "accountId" | "eventId" | "at"
> &
  Pick<Tables["event"], "title" | "points">;

export function findPaidAttendanceOf(
  db: Queries,
  accountIds: string[],
): Promise<PaidAttendance[]> {
  return db
    .selectFrom("attendance")
    .innerJoin("event", "event.id", "attendance.eventId")
    .select(["accountId", "eventId", "attendance.at", "title", "points"])
    .where("accountId", "in", accountIds)
    .where("points", ">", 0)
    .execute();
}

export async function findWorkoutsWithCheckIn(
  db: Queries,
  sessionIds: string[],
): Promise<
  (Pick<WorkoutFacts, "id" | "startedAt" | "finishedAt" | "doneSets"> & {
    checkedInAt: number | null;
  })[]
> {
  if (sessionIds.length === 0) return [];
  return db
    .selectFrom("session")
    .leftJoin("checkIn", (join) =>
      join
        .onRef("checkIn.accountId", "=", "session.accountId")
        .onRef("checkIn.day", "=", "session.day"),
    )
    .select([
      "id",
      "startedAt",
      "finishedAt",
      "doneSets",
      "checkIn.at as checkedInAt",
    ])
    .where("id", "in", sessionIds)
    .execute();
}
