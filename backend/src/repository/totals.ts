import type { NameChoice, Score } from "@gym-check/common";
import {
  expressionBuilder,
  type Expression,
  type Selectable,
  type SqlBool,
} from "kysely";
import type { Queries } from "../db/database.ts";
import { precompiled } from "../db/precompiled.ts";
import type { Tables } from "../db/tables/index.ts";
import { STANDINGS_REVISION } from "./revisions.ts";

export type MonthlyTotalRow = Selectable<Tables["monthlyTotal"]>;

interface MemberMonth {
  accountId: string;
  month: string;
}

export const NAME_COLUMNS = [
  "firstName",
  "lastName",
  "nickname",
  "displayMode",
] as const;

export type Contender = Score & NameChoice & { accountId: string };

function mayBeRanked(): Expression<SqlBool> {
  return expressionBuilder<Tables, "account">().and({
    role: "member",
    status: "active",
  });
}

export const addToTotal = precompiled(
  (db, args: { accountId: string; amount: number }) =>
    db
      .updateTable("account")
      .set((eb) => ({ points: eb("points", "+", args.amount) }))
      .where("id", "=", args.accountId),
);

const selectScore = precompiled((db, args: MemberMonth) =>
  db
    .selectFrom("monthlyTotal")
    .select(["points", "lastAt", "lastEntryId"])
    .where("month", "=", args.month)
    .where("accountId", "=", args.accountId),
);

export async function findScore(
  db: Queries,
  key: MemberMonth,
): Promise<Score | undefined> {
  return (await selectScore(db, key))[0];
}

const upsertScore = precompiled(
  (
    db,
    { month, accountId, points, lastAt, lastEntryId }: MemberMonth & Score,
  ) =>
    db
      .insertInto("monthlyTotal")
      .values({ month, accountId, points, lastAt, lastEntryId })
      .onConflict((conflict) =>
        conflict
          .columns(["month", "accountId"])
          .doUpdateSet({ points, lastAt, lastEntryId }),
      ),
);

/** A member with no points in a month has no row for it. */
export async function saveScore(
  db: Queries,
  { month, accountId }: MemberMonth,
  score: Score,
): Promise<void> {
  if (score.points > 0) {
    await upsertScore(db, { month, accountId, ...score });
  } else {
    await db
      .deleteFrom("monthlyTotal")
      .where("month", "=", month)
      .where("accountId", "=", accountId)
      .execute();
  }
}

/**
 * Those ranked in a month, in no order: today's active members while it is open, and
 * its finalists once closed. `afterEntryId` keeps only those paid since that entry.
 */
export function findContenders(
  db: Queries,
  month: string,
  { closed, afterEntryId }: { closed: boolean; afterEntryId?: number },
): Promise<Contender[]> {
  let query = db
    .selectFrom("monthlyTotal")
    .innerJoin("account", "account.id", "monthlyTotal.accountId")
    .select([
      "accountId",
      "monthlyTotal.points",
      "lastAt",
      "lastEntryId",
      ...NAME_COLUMNS,
    ])
    .where("month", "=", month);
  query = closed ? query.where("finalist", "=", 1) : query.where(mayBeRanked());
  if (afterEntryId !== undefined) {
    query = query.where(
      "accountId",
      "in",
      db
        .selectFrom("pointEntry")
        .select("pointEntry.accountId")
        .where("pointEntry.id", ">", afterEntryId),
    );
  }
  return query.execute();
}

export async function markFinalists(
  db: Queries,
  month: string,
  onlyAccountId?: string,
): Promise<void> {
  let members = db.selectFrom("account").select("id").where(mayBeRanked());
  if (onlyAccountId) members = members.where("id", "=", onlyAccountId);
  await db
    .updateTable("monthlyTotal")
    .set({ finalist: 1 })
    .where("month", "=", month)
    .where("accountId", "in", members)
    .execute();
}

/** The months in which anyone has points, after `after` and up to `through`. */
export async function findScoredMonths(
  db: Queries,
  after: string,
  through: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom("monthlyTotal")
    .select("month")
    .distinct()
    .where("month", ">", after)
    .where("month", "<=", through)
    .orderBy("month")
    .execute();
  return rows.map((row) => row.month);
}

export async function insertClosedMonth(
  db: Queries,
  month: string,
): Promise<void> {
  await db
    .insertInto("closedMonth")
    .values({ month, closedAt: Date.now() })
    .execute();
}

const selectClosing = precompiled((db) =>
  db.selectFrom("gym").select([
    "timeZone",
    db
      .selectFrom("closedMonth")
      .select((eb) => eb.fn.max("month").as("month"))
      .as("closedThrough"),
  ]),
);

/** `closedThrough` is empty, and so sorts before every month, until the first close. */
export async function readClosing(
  db: Queries,
): Promise<{ timeZone: string; closedThrough: string }> {
  const [row] = await selectClosing(db, {});
  if (!row) throw new Error("The gym is not set up");
  return { timeZone: row.timeZone, closedThrough: row.closedThrough ?? "" };
}

/** Standings are the same for as long as this is. */
export interface LedgerVersion {
  revision: number;
  /** Writes are serial, so no entry with a lower id can appear later. */
  lastEntryId: number;
}

const selectVersion = precompiled((db) =>
  db.selectNoFrom([
    db
      .selectFrom("revision")
      .select("value")
      .where("name", "=", STANDINGS_REVISION)
      .as("revision"),
    db
      .selectFrom("pointEntry")
      .select((eb) => eb.fn.max("id").as("id"))
      .as("lastEntryId"),
  ]),
);

export async function readLedgerVersion(db: Queries): Promise<LedgerVersion> {
  const [row] = await selectVersion(db, {});
  return { revision: row?.revision ?? 0, lastEntryId: row?.lastEntryId ?? 0 };
}

export async function findFirstScoredMonth(
  db: Queries,
): Promise<string | undefined> {
  const row = await db
    .selectFrom("monthlyTotal")
    .select("month")
    .orderBy("month")
    .limit(1)
    .executeTakeFirst();
  return row?.month;
}

export function findMonthlyTotalsOf(
  db: Queries,
  accountIds: string[],
): Promise<MonthlyTotalRow[]> {
  return db
    .selectFrom("monthlyTotal")
    .selectAll()
    .where("accountId", "in", accountIds)
    .execute();
}
