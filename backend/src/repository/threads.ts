import type {
  Insertable,
  Selectable,
  SelectQueryBuilder,
  Updateable,
} from "kysely";
import type { Queries } from "../db/database.ts";
import { precompiled } from "../db/precompiled.ts";
import type { Tables } from "../db/tables/index.ts";

export type MessageRow = Selectable<Tables["chatMessage"]> & {
  authorFirstName: string | null;
  authorLastName: string | null;
  durationMs: number | null;
};

/** A member, with the thread's columns null until its first message. */
export interface ThreadRow {
  id: string;
  firstName: string;
  lastName: string;
  lastSeq: number | null;
  lastAt: number | null;
  memberReadSeq: number | null;
  staffReadSeq: number | null;
}

const THREAD_COLUMNS = [
  "account.id",
  "firstName",
  "lastName",
  "lastSeq",
  "lastAt",
  "memberReadSeq",
  "staffReadSeq",
] as const;

function selectMessages(
  db: Queries,
): SelectQueryBuilder<Tables, "chatMessage", MessageRow> {
  return db
    .selectFrom("chatMessage")
    .leftJoin("account", "account.id", "chatMessage.authorId")
    .leftJoin("media", "media.id", "chatMessage.mediaId")
    .selectAll("chatMessage")
    .select([
      "account.firstName as authorFirstName",
      "account.lastName as authorLastName",
      "media.durationMs",
    ]);
}

const selectThread = precompiled((db, { memberId }: { memberId: string }) =>
  db
    .selectFrom("account")
    .leftJoin("thread", "thread.id", "account.id")
    .select(THREAD_COLUMNS)
    .where("account.id", "=", memberId)
    .where("role", "=", "member")
    .where("status", "!=", "deleted"),
);

export async function findThread(
  db: Queries,
  memberId: string,
): Promise<ThreadRow | undefined> {
  return (await selectThread(db, { memberId }))[0];
}

// A cross join, because SQLite then starts from the threads and not from every account.
function membersThreads(
  db: Queries,
): SelectQueryBuilder<Tables, "thread" | "account", object> {
  return db
    .selectFrom("thread")
    .crossJoin("account")
    .whereRef("account.id", "=", "thread.id")
    .where("role", "=", "member");
}

export function findLatestThreads(
  db: Queries,
  before: [atMs: number, id: string] | undefined,
  limit: number,
): Promise<ThreadRow[]> {
  let query = membersThreads(db).select(THREAD_COLUMNS);
  if (before) {
    query = query.where((eb) =>
      eb(eb.refTuple("lastAt", "thread.id"), "<", eb.tuple(...before)),
    );
  }
  return query
    .orderBy("lastAt", "desc")
    .orderBy("thread.id", "desc")
    .limit(limit)
    .execute();
}

export async function countUnreadByStaff(db: Queries): Promise<number> {
  const { count } = await membersThreads(db)
    .select((eb) =>
      eb.fn
        .sum<number | null>(eb("lastSeq", "-", eb.ref("staffReadSeq")))
        .as("count"),
    )
    .whereRef("lastSeq", ">", "staffReadSeq")
    .executeTakeFirstOrThrow();
  return count ?? 0;
}

export async function saveThread(
  db: Queries,
  thread: Insertable<Tables["thread"]>,
): Promise<void> {
  const { id, ...changes } = thread;
  await db
    .insertInto("thread")
    .values({ id, ...changes })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(changes))
    .execute();
}

export async function updateThread(
  db: Queries,
  id: string,
  changes: Updateable<Tables["thread"]>,
): Promise<void> {
  await db.updateTable("thread").set(changes).where("id", "=", id).execute();
}

export async function insertMessage(
  db: Queries,
  message: Insertable<Tables["chatMessage"]>,
): Promise<void> {
  await db.insertInto("chatMessage").values(message).execute();
}

export async function replaceClipsWithText(
  db: Queries,
  authorId: string,
  text: string,
): Promise<void> {
  await db
    .updateTable("chatMessage")
    .set({ mediaId: null, text })
    .where("authorId", "=", authorId)
    .where("mediaId", "is not", null)
    .execute();
}

export function findMessage(
  db: Queries,
  id: string,
): Promise<MessageRow | undefined> {
  return selectMessages(db).where("chatMessage.id", "=", id).executeTakeFirst();
}

interface Span {
  threadId: string;
  seq: number;
  limit: number;
}

/** The messages on one side of a `seq`, nearest first. */
function messagesBeyond(
  side: "<" | ">",
): (db: Queries, span: Span) => Promise<MessageRow[]> {
  return precompiled((db, { threadId, seq, limit }: Span) =>
    selectMessages(db)
      .where("chatMessage.threadId", "=", threadId)
      .where("seq", side, seq)
      .orderBy("seq", side === "<" ? "desc" : "asc")
      .limit(limit),
  );
}

export const findMessagesAfter = messagesBeyond(">");
export const findMessagesBefore = messagesBeyond("<");

export async function findLastMessages(
  db: Queries,
  threadIds: string[],
): Promise<MessageRow[]> {
  if (threadIds.length === 0) return [];
  const lastOfEach = db
    .selectFrom("thread")
    .innerJoin("chatMessage as last", (join) =>
      join
        .onRef("last.threadId", "=", "thread.id")
        .onRef("last.seq", "=", "thread.lastSeq"),
    )
    .select("last.id")
    .where("thread.id", "in", threadIds);
  return selectMessages(db).where("chatMessage.id", "in", lastOfEach).execute();
}
