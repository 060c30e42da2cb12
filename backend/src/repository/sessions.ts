import type { SessionState } from "@gym-check/common";
import type { Selectable } from "kysely";
import type { Queries } from "../db/database.ts";
import { precompiled, precompiledInsert } from "../db/precompiled.ts";
import type { Tables } from "../db/tables/index.ts";

export type SessionRow = Selectable<Tables["session"]>;

const selectSession = precompiled((db, args: { id: string }) =>
  db.selectFrom("session").selectAll().where("id", "=", args.id),
);

export async function findSession(
  db: Queries,
  id: string,
): Promise<SessionRow | undefined> {
  return (await selectSession(db, { id }))[0];
}

export const insertSession = precompiledInsert("session");

/** Its sets go with it. */
export async function deleteSession(db: Queries, id: string): Promise<void> {
  await db.deleteFrom("session").where("id", "=", id).execute();
}

export function findLastEnded(
  db: Queries,
  accountId: string,
  states: SessionState[],
): Promise<Pick<SessionRow, "sheetId" | "finishedAt"> | undefined> {
  return db
    .selectFrom("session")
    .select(["sheetId", "finishedAt"])
    .where("accountId", "=", accountId)
    .where("state", "in", states)
    .orderBy("finishedAt", "desc")
    .orderBy("startedAt", "desc")
    .limit(1)
    .executeTakeFirst();
}

interface SessionFilter {
  day?: string;
  before?: [startedAt: number, id: string];
  limit: number;
}

/** Newest first. */
export function findSessions(
  db: Queries,
  accountId: string,
  { day, before, limit }: SessionFilter,
): Promise<SessionRow[]> {
  let query = db
    .selectFrom("session")
    .selectAll()
    .where("accountId", "=", accountId);
  if (day) query = query.where("day", "=", day);
  if (before) {
    query = query.where((eb) =>
      eb(eb.refTuple("startedAt", "id"), "<", eb.tuple(...before)),
    );
  }
  return query
    .orderBy("startedAt", "desc")
    .orderBy("id", "desc")
    .limit(limit)
    .execute();
}

export async function findTrainedDays(
  db: Queries,
  accountId: string,
  month: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom("session")
    .select("day")
    .distinct()
    .where("accountId", "=", accountId)
    .where("day", "like", `${month}-%`)
    .orderBy("day")
    .execute();
  return rows.map((row) => row.day);
}

/** Which of `days` the member checked in on. */
export async function findCheckedInDays(
  db: Queries,
  accountId: string,
  days: string[],
): Promise<Set<string>> {
  if (days.length === 0) return new Set();
  const rows = await db
    .selectFrom("checkIn")
    .select("day")
    .where("accountId", "=", accountId)
    .where("day", "in", days)
    .execute();
  return new Set(rows.map((row) => row.day));
}
