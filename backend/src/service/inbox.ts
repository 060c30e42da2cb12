import {
  toInstant,
  type GymNotification,
  type RouteResponse,
  type routes,
} from "@gym-check/common";
import { z } from "zod";
import type { Queries } from "../db/database.ts";
import {
  audienceOf,
  countUnreadByCategory,
  findInboxPage,
  findNotification,
  findReaders,
  saveReadMark,
  type NotificationRow,
  type Reader,
} from "../repository/notifications.ts";
import type { Context } from "./context.ts";
import { nameFor } from "./fellows.ts";
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from "./paging.ts";
import { readNotifPrefs } from "./profile.ts";
import { notFound } from "./refusal.ts";

type InboxPage = RouteResponse<typeof routes.listNotifications>;

function titleFor(row: NotificationRow, reader: Reader): string {
  const { role, firstName, lastName, nickname, displayMode } = row;
  if (!role || !displayMode || firstName === null || lastName === null)
    return row.title;
  const actor = { role, firstName, lastName, nickname, displayMode };
  return `${nameFor(reader, actor)} ${row.title}`;
}

function toNotification(row: NotificationRow, reader: Reader): GymNotification {
  const { subjectType: type, subjectId: id } = row;
  return {
    id: row.id,
    category: row.category,
    title: titleFor(row, reader),
    body: row.body,
    subject: type && id ? { type, id } : null,
    at: toInstant(row.at),
    unread: row.id > (reader.readUpToId ?? 0),
  };
}

async function requireReader(db: Queries, accountId: string): Promise<Reader> {
  const [reader] = await findReaders(db, [accountId]);
  if (!reader) throw notFound("Account");
  return reader;
}

export async function readInbox(
  ctx: Context,
  accountId: string,
  cursor: string | undefined,
): Promise<InboxPage> {
  const db = ctx.db.read;
  const reader = await requireReader(db, accountId);
  const beforeId = decodeCursor(cursor, z.int());
  const rows = await findInboxPage(db, reader, beforeId, PAGE_QUERY_LIMIT);
  const { items, next } = toPage(rows, (row) => row.id);
  const wanted = readNotifPrefs(reader.notifPrefs);
  const unread = await countUnreadByCategory(db, reader);
  return {
    notifications: items.map((row) => toNotification(row, reader)),
    next,
    unreadCount: unread
      .filter(({ category }) => wanted[category])
      .reduce((sum, { count }) => sum + count, 0),
  };
}

export function markInboxRead(
  ctx: Context,
  accountId: string,
  upToId: number,
): Promise<void> {
  return ctx.db.write(async (tx) => {
    const reader = await requireReader(tx, accountId);
    // The mark stops at a notification that exists, or it would cover ones yet to come.
    const [newest] = await findInboxPage(tx, reader, upToId + 1, 1);
    if (newest && newest.id > (reader.readUpToId ?? 0)) {
      await saveReadMark(tx, accountId, newest.id);
    }
  });
}

/** The notification as each connected account gets it pushed, by account id. */
export async function pushesOf(
  ctx: Context,
  notificationId: number,
  connected: readonly { id: string; role: Reader["role"] }[],
): Promise<Map<string, GymNotification>> {
  const row = await findNotification(ctx.db.read, notificationId);
  const addressed = connected.filter(
    ({ id, role }) =>
      id === row?.recipientId || audienceOf(role) === row?.audience,
  );
  if (!row || addressed.length === 0) return new Map();
  const readers = await findReaders(
    ctx.db.read,
    addressed.map(({ id }) => id),
  );
  return new Map(
    readers
      .filter((reader) => readNotifPrefs(reader.notifPrefs)[row.category])
      .map((reader) => [reader.id, toNotification(row, reader)]),
  );
}
