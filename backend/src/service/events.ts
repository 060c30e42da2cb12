import {
  dayAt,
  EVENT_CLOSES_AFTER_MS,
  eventPhase,
  fullName,
  toInstant,
  type EventPeriod,
  type GymEvent,
  type RouteResponse,
  type routes,
} from "@gym-check/common";
import type { Queries } from "../db/database.ts";
import {
  findAttendees,
  findEvent,
  findEvents,
  insertAttendance,
  type EventRow,
} from "../repository/events.ts";
import { readGym } from "../repository/gym.ts";
import { payAction } from "./awards.ts";
import type { Context } from "./context.ts";
import { acceptDistance } from "./gym.ts";
import {
  decodeCursor,
  instantAndId,
  PAGE_QUERY_LIMIT,
  toPage,
} from "./paging.ts";
import { notFound, Refusal } from "./refusal.ts";

export function toEvent(row: EventRow): GymEvent {
  return {
    id: row.id,
    title: row.title,
    at: toInstant(row.at),
    points: row.points,
    attendeeCount: row.attendeeCount ?? 0,
    attended: row.attendedAt !== null,
  };
}

export async function requireEvent(
  db: Queries,
  id: string,
  viewerId: string,
): Promise<EventRow> {
  const event = await findEvent(db, id, viewerId);
  if (!event) throw notFound("Event");
  return event;
}

export async function listEvents(
  ctx: Context,
  viewerId: string,
  { period, cursor }: { period: EventPeriod; cursor?: string },
): Promise<RouteResponse<typeof routes.listEvents>> {
  const rows = await findEvents(ctx.db.read, viewerId, {
    period,
    boundaryMs: Date.now() - EVENT_CLOSES_AFTER_MS,
    from: decodeCursor(cursor, instantAndId),
    limit: PAGE_QUERY_LIMIT,
  });
  const { items, next } = toPage(rows, (row) => [row.at, row.id]);
  return { events: items.map(toEvent), next };
}

export async function readAttendance(
  ctx: Context,
  viewerId: string,
  eventId: string,
): Promise<RouteResponse<typeof routes.getEvent>> {
  const event = await requireEvent(ctx.db.read, eventId, viewerId);
  const rows = await findAttendees(ctx.db.read, eventId);
  return {
    ...toEvent(event),
    attendees: rows.map((row) => ({
      memberId: row.accountId,
      name: fullName(row),
      at: toInstant(row.at),
      distanceM: row.distanceM,
    })),
  };
}

export function attendEvent(
  ctx: Context,
  accountId: string,
  eventId: string,
  reportedDistanceM?: number | null,
): Promise<RouteResponse<typeof routes.attendEvent>> {
  return ctx.db.write(async (tx) => {
    const event = await requireEvent(tx, eventId, accountId);
    const atMs = Date.now();
    const phase = eventPhase(event.at, atMs);
    if (event.attendedAt !== null) {
      throw new Refusal(
        409,
        "already_attended",
        "You have already confirmed this event",
      );
    }
    if (phase === "upcoming") {
      throw new Refusal(
        409,
        "event_not_open",
        "Attendance opens 30 minutes before the event",
      );
    }
    if (phase === "over")
      throw new Refusal(409, "event_over", "This event is over");

    const gym = await readGym(tx);
    const distanceM = acceptDistance(gym, reportedDistanceM);
    await insertAttendance(tx, { eventId, accountId, at: atMs, distanceM });
    const awards = await payAction(tx, accountId, {
      reason: "event",
      sourceId: eventId,
      day: dayAt(atMs, gym.timeZone),
      atMs,
      label: event.title,
      amount: event.points,
    });
    return { at: toInstant(atMs), awards };
  });
}
