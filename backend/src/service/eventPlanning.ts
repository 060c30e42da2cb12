import { randomUUID } from "node:crypto";
import {
  clockAt,
  DAY_MS,
  eventPhase,
  type EventContent,
  type GymEvent,
} from "@gym-check/common";
import type { Transaction } from "../db/database.ts";
import { deleteEvent, saveEvent, type EventRow } from "../repository/events.ts";
import { readGym } from "../repository/gym.ts";
import {
  deleteNotificationsAbout,
  renameInNotifications,
} from "../repository/notifications.ts";
import type { Context } from "./context.ts";
import { requireEvent, toEvent } from "./events.ts";
import { notify } from "./notify.ts";
import { Refusal } from "./refusal.ts";

const MAX_LEAD_DAYS = 730;

function acceptStart(instant: string): number {
  const atMs = Date.parse(instant);
  if (eventPhase(atMs, Date.now()) === "over") {
    throw new Refusal(
      400,
      "event_in_past",
      "That time has passed. Choose a later one",
    );
  }
  if (atMs > Date.now() + MAX_LEAD_DAYS * DAY_MS) {
    throw new Refusal(
      400,
      "event_too_far_ahead",
      "An event can be at most two years ahead",
    );
  }
  return atMs;
}

// Replaces the earlier notification, whose time would now mislead.
async function announce(
  tx: Transaction,
  event: EventRow,
  news: string,
): Promise<void> {
  const { timeZone } = await readGym(tx);
  const day = new Date(event.at).toLocaleDateString("en-GB", {
    timeZone,
    weekday: "long",
    day: "numeric",
    month: "long",
  });
  await deleteNotificationsAbout(tx, event.id);
  await notify(tx, {
    to: "members",
    category: "events",
    title: `${news}: ${event.title}`,
    body: `${day} at ${clockAt(event.at, timeZone)}`,
    subject: { type: "event", id: event.id },
  });
}

export function createEvent(
  ctx: Context,
  content: EventContent,
): Promise<GymEvent> {
  return ctx.db.write(async (tx) => {
    const event = {
      ...content,
      id: randomUUID(),
      at: acceptStart(content.at),
      attendeeCount: 0,
      attendedAt: null,
    };
    await saveEvent(tx, event);
    await announce(tx, event, "New event");
    return toEvent(event);
  });
}

export function changeEvent(
  ctx: Context,
  staffId: string,
  id: string,
  changes: Partial<EventContent>,
): Promise<GymEvent> {
  return ctx.db.write(async (tx) => {
    const before = await requireEvent(tx, id, staffId);
    const { title = before.title, points = before.points, at } = changes;
    const moved = at !== undefined && Date.parse(at) !== before.at;
    if (before.attendeeCount && (moved || points !== before.points)) {
      throw new Refusal(
        409,
        "event_attended",
        "Members have attended, so only the title can change",
      );
    }
    const event = {
      ...before,
      title,
      points,
      at: moved ? acceptStart(at) : before.at,
    };
    await saveEvent(tx, event);
    if (moved) await announce(tx, event, "New time");
    else await renameInNotifications(tx, before, title);
    return toEvent(event);
  });
}

export function cancelEvent(
  ctx: Context,
  staffId: string,
  id: string,
): Promise<void> {
  return ctx.db.write(async (tx) => {
    const event = await requireEvent(tx, id, staffId);
    if (event.attendeeCount) {
      throw new Refusal(
        409,
        "event_attended",
        "Members have attended, so this event stays",
      );
    }
    await deleteEvent(tx, id);
    if (eventPhase(event.at, Date.now()) !== "over")
      await announce(tx, event, "Cancelled");
  });
}
