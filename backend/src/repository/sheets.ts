import type { Exercise, Sheet } from "@gym-check/common";
import type { Selectable } from "kysely";
import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";

export type SheetRow = Selectable<Tables["sheet"]>;

export function toSheet(row: SheetRow): Sheet {
  return {
    id: row.id,
    name: row.name,
    exercises: JSON.parse(row.exercises) as Exercise[],
    active: row.active === 1,
  };
}

/** In the order in which they rotate. */
export function findActiveSheets(
  db: Queries,
  accountId: string,
): Promise<SheetRow[]> {
  return db
    .selectFrom("sheet")
    .selectAll()
    .where("accountId", "=", accountId)
    .where("active", "=", 1)
    .orderBy("position")
    .orderBy("createdAt")
    .execute();
}

/** Archived ones too: a workout may have started before its sheet was put away. */
export function findOwnSheet(
  db: Queries,
  accountId: string,
  id: string,
): Promise<SheetRow | undefined> {
  return db
    .selectFrom("sheet")
    .selectAll()
    .where("id", "=", id)
    .where("accountId", "=", accountId)
    .executeTakeFirst();
}
