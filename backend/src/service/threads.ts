import {
  fullName,
  mediaUrl,
  PAGE_SIZE,
  toInstant,
  type ChatMessage,
  type MessagePage,
  type RouteResponse,
  type routes,
} from "@gym-check/common";
import { z } from "zod";
import type { Queries } from "../db/database.ts";
import { deleteNotificationsAbout } from "../repository/notifications.ts";
import {
  countUnreadByStaff,
  findLastMessages,
  findLatestThreads,
  findMessagesAfter,
  findMessagesBefore,
  findThread,
  updateThread,
  type MessageRow,
  type ThreadRow,
} from "../repository/threads.ts";
import type { Actor } from "../security/tokens.ts";
import type { Context } from "./context.ts";
import {
  decodeCursor,
  instantAndId,
  PAGE_QUERY_LIMIT,
  toPage,
} from "./paging.ts";
import { notFound } from "./refusal.ts";

export type Participant = Pick<Actor, "id" | "role">;
type ThreadPage = RouteResponse<typeof routes.listThreads>;

const TEAM_NAME = "Gym team";

/** Each member has one thread, shared with the whole team. */
export function takesPart(person: Participant, threadId: string): boolean {
  return person.role !== "member" || person.id === threadId;
}

/** The column that says how far this person's side has read. */
export function readMarkOf(
  person: Participant,
): "memberReadSeq" | "staffReadSeq" {
  return person.role === "member" ? "memberReadSeq" : "staffReadSeq";
}

export async function requireThread(
  db: Queries,
  person: Participant,
  threadId: string,
): Promise<ThreadRow> {
  const thread =
    takesPart(person, threadId) && (await findThread(db, threadId));
  if (!thread) throw notFound("Thread");
  return thread;
}

export function toMessage(row: MessageRow): ChatMessage {
  const fromStaff = row.authorId !== row.threadId;
  const firstName = row.authorFirstName ?? TEAM_NAME;
  return {
    id: row.id,
    threadId: row.threadId,
    seq: row.seq,
    fromStaff,
    authorName: fromStaff
      ? firstName
      : fullName({ firstName, lastName: row.authorLastName ?? "" }),
    text: row.text,
    clip: row.mediaId
      ? { url: mediaUrl(row.mediaId), durationMs: row.durationMs ?? 0 }
      : null,
    at: toInstant(row.at),
  };
}

// Writing marks a side as having read, so whatever follows its mark is the other side's.
function unreadBy(person: Participant, thread: ThreadRow): number {
  return (thread.lastSeq ?? 0) - (thread[readMarkOf(person)] ?? 0);
}

export async function listThreads(
  ctx: Context,
  person: Participant,
  cursor: string | undefined,
): Promise<ThreadPage> {
  const db = ctx.db.read;
  const own =
    person.role === "member" && (await requireThread(db, person, person.id));
  const { items, next } = toPage(
    own
      ? [own]
      : await findLatestThreads(
          db,
          decodeCursor(cursor, instantAndId),
          PAGE_QUERY_LIMIT,
        ),
    (row) => [row.lastAt, row.id],
  );
  const lastRows = await findLastMessages(
    db,
    items.map((row) => row.id),
  );
  const lastMessages = new Map(
    lastRows.map((row) => [row.threadId, toMessage(row)]),
  );
  return {
    threads: items.map((row) => ({
      id: row.id,
      memberName: fullName(row),
      lastMessage: lastMessages.get(row.id) ?? null,
      unreadCount: unreadBy(person, row),
    })),
    next,
    unreadCount: own ? unreadBy(person, own) : await countUnreadByStaff(db),
  };
}

export async function listMessages(
  ctx: Context,
  person: Participant,
  threadId: string,
  { after, cursor }: { after?: number; cursor?: string },
): Promise<MessagePage> {
  const db = ctx.db.read;
  const thread = await requireThread(db, person, threadId);
  const memberName = fullName(thread);
  if (after !== undefined) {
    const rows = await findMessagesAfter(db, {
      threadId,
      seq: after,
      limit: PAGE_QUERY_LIMIT,
    });
    const messages = rows.slice(0, PAGE_SIZE).map(toMessage);
    const next = rows.length > PAGE_SIZE ? String(messages.at(-1)?.seq) : null;
    return { memberName, messages, next };
  }
  const before = decodeCursor(cursor, z.int32()) ?? (thread.lastSeq ?? 0) + 1;
  const rows = await findMessagesBefore(db, {
    threadId,
    seq: before,
    limit: PAGE_QUERY_LIMIT,
  });
  const { items, next } = toPage(rows, (row) => row.seq);
  return { memberName, messages: items.map(toMessage), next };
}

export function markThreadRead(
  ctx: Context,
  person: Participant,
  threadId: string,
  seq: number,
): Promise<void> {
  return ctx.db.write(async (tx) => {
    const thread = await requireThread(tx, person, threadId);
    const mark = readMarkOf(person);
    const readSeq = Math.min(seq, thread.lastSeq ?? 0);
    if (readSeq <= (thread[mark] ?? 0)) return;
    await updateThread(tx, threadId, { [mark]: readSeq });
    if (readSeq === thread.lastSeq)
      await deleteNotificationsAbout(tx, threadId);
    tx.publish({
      type: "threadRead",
      threadId,
      byStaff: person.role !== "member",
    });
  });
}
