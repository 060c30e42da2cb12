import { sql, type Insertable, type Updateable } from "kysely";
import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";
import type { SheetRow } from "./sheets.ts";

export function findSheet(
  db: Queries,
  id: string,
): Promise<SheetRow | undefined> {
  return db
    .selectFrom("sheet")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
}

/** Active sheets in their order, then archived ones from the newest. */
export function findMemberSheets(
  db: Queries,
  accountId: string,
  limit: number,
): Promise<SheetRow[]> {
  return db
    .selectFrom("sheet")
    .selectAll()
    .where("accountId", "=", accountId)
    .orderBy("active", "desc")
    .orderBy((eb) => eb("position", "*", eb.ref("active")))
    .orderBy("createdAt", "desc")
    .limit(limit)
    .execute();
}

export function insertSheet(
  db: Queries,
  sheet: Insertable<Tables["sheet"]>,
): Promise<SheetRow> {
  return db
    .insertInto("sheet")
    .values(sheet)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateSheet(
  db: Queries,
  id: string,
  changes: Updateable<Tables["sheet"]>,
): Promise<SheetRow> {
  return db
    .updateTable("sheet")
    .set(changes)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The exercise lists of the `limit` newest active sheets, as JSON. Copies count once. */
export async function findRecentExerciseLists(
  db: Queries,
  limit: number,
): Promise<string[]> {
  const recent = db
    .selectFrom("sheet")
    .select(["exercises", "createdAt"])
    .where("active", "=", sql.lit(1))
    .orderBy("createdAt", "desc")
    .limit(limit);
  const rows = await db
    .selectFrom(recent.as("recent"))
    .select("exercises")
    .groupBy("exercises")
    .orderBy((eb) => eb.fn.max("createdAt"), "desc")
    .execute();
  return rows.map((row) => row.exercises);
}
