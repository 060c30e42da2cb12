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

export async function deleteSession(db: Queries, id: string): Promise<void> {
  await db.deleteFrom("session").where("id", "=", id).execute();
}

type Ending = Pick<SessionRow, "sheetId" | "finishedAt">;

function lastEndedAs(
  ...states: SessionState[]
): (db: Queries, accountId: string) => Promise<Ending | undefined> {
  const select = precompiled((db, args: { accountId: string }) => {
    // Apart, so that the search reads only the index.
    const last = db
      .selectFrom("session")
      .select("id")
      .where("accountId", "=", args.accountId)
      .where("state", "in", states)
      .orderBy("finishedAt", "desc")
      .orderBy("startedAt", "desc")
      .limit(1);
    return db
      .selectFrom("session")
      .select(["sheetId", "finishedAt"])
      .where("id", "=", last);
  });
  return async (db, accountId) => (await select(db, { accountId }))[0];
}

export const findLastEnded = lastEndedAs("finished", "abandoned");
export const findLastFinished = lastEndedAs("finished");

const LISTED_COLUMNS = [
  "id",
  "sheetId",
  "sheetName",
  "state",
  "day",
  "startedAt",
  "finishedAt",
  "noPointsReason",
  "distanceM",
  "sets",
] as const;

export type ListedSession = Pick<SessionRow, (typeof LISTED_COLUMNS)[number]>;

interface SessionFilter {
  day?: string;
  before?: [startedAt: number, id: string];
  limit: number;
}

const selectSessions = precompiled(
  (
    db,
    args: {
      accountId: string;
      days: string;
      startedAt: number;
      id: string;
      limit: number;
    },
  ) =>
    db
      .selectFrom("session")
      .select(LISTED_COLUMNS)
      .where("accountId", "=", args.accountId)
      .where("day", "like", args.days)
      .where((eb) =>
        eb(
          eb.refTuple("startedAt", "id"),
          "<",
          eb.tuple(args.startedAt, args.id),
        ),
      )
      .orderBy("startedAt", "desc")
      .orderBy("id", "desc")
      .limit(args.limit),
);

/** Newest first. */
export function findSessions(
  db: Queries,
  accountId: string,
  { day = "%", before = [Number.MAX_SAFE_INTEGER, ""], limit }: SessionFilter,
): Promise<ListedSession[]> {
  const [startedAt, id] = before;
  return selectSessions(db, { accountId, days: day, startedAt, id, limit });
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
