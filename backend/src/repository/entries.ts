import {
  scoreOf,
  type DayRange,
  type LedgerLine,
  type PointReason,
  type Score,
} from "@gym-check/common";
import { sql, type Selectable } from "kysely";
import type { Queries } from "../db/database.ts";
import { precompiled } from "../db/precompiled.ts";
import type { Tables } from "../db/tables/index.ts";
import { END_OF_TIME } from "./challenges.ts";

export type EntryRow = Selectable<Tables["pointEntry"]>;
type NewEntry = Omit<EntryRow, "id" | "voidedAt" | "voidReason">;

/** A ledger line that can be traced back to its row. */
export type StoredLine = LedgerLine & { id: number };

type LineColumns = Pick<
  EntryRow,
  "id" | "reason" | "sourceId" | "day" | "at" | "voidedAt"
>;

export function toLine(row: LineColumns): StoredLine {
  return {
    id: row.id,
    reason: row.reason,
    sourceId: row.sourceId,
    day: row.day,
    atMs: row.at,
    voided: row.voidedAt !== null,
  };
}

// A partial index is used only when its condition is spelled out, not bound as a parameter.
function literal(reason: PointReason): ReturnType<typeof sql.lit<PointReason>> {
  return sql.lit(reason);
}

const insertRow = precompiled((db, entry: NewEntry) =>
  db
    .insertInto("pointEntry")
    .values({
      accountId: entry.accountId,
      reason: entry.reason,
      sourceId: entry.sourceId,
      label: entry.label,
      amount: entry.amount,
      day: entry.day,
      month: entry.month,
      at: entry.at,
      recordedAt: entry.recordedAt,
      late: entry.late,
      ranked: entry.ranked,
    })
    .returning("id"),
);

export async function insertEntry(
  db: Queries,
  entry: NewEntry,
): Promise<EntryRow> {
  const [inserted] = await insertRow(db, entry);
  if (!inserted) throw new Error("The ledger returned no id for a new entry");
  return { id: inserted.id, voidedAt: null, voidReason: null, ...entry };
}

const selectLines = precompiled((db, args: DayRange & { accountId: string }) =>
  db
    .selectFrom("pointEntry")
    .select(["id", "reason", "sourceId", "day", "at", "voidedAt"])
    .where("accountId", "=", args.accountId)
    .where("day", ">=", args.from)
    .where("day", "<=", args.to),
);

export async function findLines(
  db: Queries,
  accountId: string,
  { from, to }: DayRange,
): Promise<StoredLine[]> {
  return (await selectLines(db, { accountId, from, to })).map(toLine);
}

export async function findEventLines(
  db: Queries,
  accountId: string,
  eventId: string,
): Promise<StoredLine[]> {
  const rows = await db
    .selectFrom("pointEntry")
    .selectAll()
    .where("reason", "=", literal("event"))
    .where("sourceId", "=", eventId)
    .where("accountId", "=", accountId)
    .execute();
  return rows.map(toLine);
}

/** In the order of recording. */
export function findEntriesOf(
  db: Queries,
  accountIds: string[],
): Promise<EntryRow[]> {
  return db
    .selectFrom("pointEntry")
    .selectAll()
    .where("accountId", "in", accountIds)
    .orderBy("id")
    .execute();
}

const selectRanked = precompiled((db, args: DayRange & { accountId: string }) =>
  db
    .selectFrom("pointEntry")
    .select(["id", "amount", "at"])
    .where("accountId", "=", args.accountId)
    .where("day", ">=", args.from)
    .where("day", "<=", args.to)
    .where("ranked", "=", 1)
    .orderBy("id"),
);

/** A member's score in a month, worked out from the ledger. */
export async function sumRankedEntries(
  db: Queries,
  accountId: string,
  month: string,
): Promise<Score> {
  return scoreOf(
    await selectRanked(db, {
      accountId,
      from: `${month}-01`,
      to: `${month}-31`,
    }),
  );
}

export function findEntry(
  db: Queries,
  id: number,
): Promise<EntryRow | undefined> {
  return db
    .selectFrom("pointEntry")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
}

const selectStatement = precompiled(
  (db, args: { accountId: string; day: string; id: number; limit: number }) =>
    db
      .selectFrom("pointEntry")
      .selectAll()
      .where("accountId", "=", args.accountId)
      .where("day", "<=", args.day)
      .where((eb) => eb("day", "<", args.day).or("id", "<", args.id))
      .orderBy("day", "desc")
      .orderBy("id", "desc")
      .limit(args.limit),
);

/** Latest day first, and within a day the latest recorded first. */
export function findStatementPage(
  db: Queries,
  accountId: string,
  after: [day: string, id: number] | undefined,
  limit: number,
): Promise<EntryRow[]> {
  const [day, id] = after ?? [END_OF_TIME, 0];
  return selectStatement(db, { accountId, day, id, limit });
}

const selectWeeks = precompiled((db, args: { accountId: string }) =>
  db
    .selectFrom("pointEntry")
    .select("sourceId")
    .where("accountId", "=", args.accountId)
    .where("reason", "=", literal("week"))
    .where("voidedAt", "is", null),
);

/** The Mondays of a member's completed weeks. */
export async function findCompletedWeeks(
  db: Queries,
  accountId: string,
): Promise<string[]> {
  return (await selectWeeks(db, { accountId })).flatMap(
    (row) => row.sourceId ?? [],
  );
}

function isBonusOf(challengeIds: string[]): ReturnType<typeof sql<boolean>> {
  return sql<boolean>`reason = 'challenge' and voided_at is null and source_id in (${sql.join(challengeIds)})`;
}

export function findChallengeBonuses(
  db: Queries,
  challengeId: string,
): Promise<EntryRow[]> {
  return db
    .selectFrom("pointEntry")
    .selectAll()
    .where(isBonusOf([challengeId]))
    .execute();
}

export async function countChallengeWinners(
  db: Queries,
  challengeIds: string[],
): Promise<Map<string | null, number>> {
  if (challengeIds.length === 0) return new Map();
  const rows = await db
    .selectFrom("pointEntry")
    .select((eb) => ["sourceId", eb.fn.countAll<number>().as("winners")])
    .where(isBonusOf(challengeIds))
    .groupBy("sourceId")
    .execute();
  return new Map(rows.map((row) => [row.sourceId, row.winners]));
}

export async function relabelChallengeBonuses(
  db: Queries,
  challengeId: string,
  label: string,
): Promise<void> {
  await db
    .updateTable("pointEntry")
    .set({ label })
    .where(isBonusOf([challengeId]))
    .execute();
}

export const markVoided = precompiled(
  (
    db,
    {
      id,
      voidedAt,
      voidReason,
      ranked,
    }: Pick<EntryRow, "id" | "voidedAt" | "voidReason" | "ranked">,
  ) =>
    db
      .updateTable("pointEntry")
      .set({ voidedAt, voidReason, ranked })
      .where("id", "=", id),
);

export function updateEntry(
  db: Queries,
  id: number,
  changes: Partial<EntryRow>,
): Promise<EntryRow> {
  return db
    .updateTable("pointEntry")
    .set(changes)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
