import type { EventPeriod } from "@gym-check/common";
import type { SelectQueryBuilder } from "kysely";
import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";

export type EventRow = Tables["event"] & {
  attendeeCount: number | null;
  /** When the viewer attended. */
  attendedAt: number | null;
};

type AttendeeRow = Tables["attendance"] & {
  firstName: string;
  lastName: string;
};

function selectEvents(
  db: Queries,
  viewerId: string,
): SelectQueryBuilder<Tables, "event", EventRow> {
  return db
    .selectFrom("event")
    .selectAll()
    .select((eb) => {
      const attendances = eb
        .selectFrom("attendance")
        .whereRef("eventId", "=", "event.id");
      return [
        attendances
          .select(eb.fn.countAll<number>().as("count"))
          .as("attendeeCount"),
        attendances
          .select("attendance.at")
          .where("accountId", "=", viewerId)
          .as("attendedAt"),
      ];
    });
}

export function findEvent(
  db: Queries,
  id: string,
  viewerId: string,
): Promise<EventRow | undefined> {
  return selectEvents(db, viewerId).where("id", "=", id).executeTakeFirst();
}

interface EventFilter {
  period: EventPeriod;
  /** Events that start before this are past. */
  boundaryMs: number;
  from: [atMs: number, id: string] | undefined;
  limit: number;
}

export function findEvents(
  db: Queries,
  viewerId: string,
  { period, boundaryMs, from, limit }: EventFilter,
): Promise<EventRow[]> {
  const past = period === "past";
  const order = past ? "desc" : "asc";
  let query = selectEvents(db, viewerId).where(
    "at",
    past ? "<" : ">=",
    boundaryMs,
  );
  if (from)
    query = query.where((eb) =>
      eb(eb.refTuple("at", "id"), past ? "<" : ">", eb.tuple(...from)),
    );
  return query.orderBy("at", order).orderBy("id", order).limit(limit).execute();
}

export async function saveEvent(
  db: Queries,
  { id, title, at, points }: Tables["event"],
): Promise<void> {
  await db
    .insertInto("event")
    .values({ id, title, at, points })
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet({ title, at, points }),
    )
    .execute();
}

export async function deleteEvent(db: Queries, id: string): Promise<void> {
  await db.deleteFrom("event").where("id", "=", id).execute();
}

export async function insertAttendance(
  db: Queries,
  attendance: Tables["attendance"],
): Promise<void> {
  await db.insertInto("attendance").values(attendance).execute();
}

export function findAttendees(
  db: Queries,
  eventId: string,
): Promise<AttendeeRow[]> {
  return db
    .selectFrom("attendance")
    .innerJoin("account", "account.id", "attendance.accountId")
    .selectAll("attendance")
    .select(["firstName", "lastName"])
    .where("eventId", "=", eventId)
    .orderBy("attendance.at")
    .orderBy("searchName")
    .execute();
}
