import type { Exercise, Sheet } from "@gym-check/common";
import { sql, type Selectable } from "kysely";
import type { Queries } from "../db/database.ts";
import { precompiled } from "../db/precompiled.ts";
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

const selectActiveSheets = precompiled((db, args: { accountId: string }) =>
  db
    .selectFrom("sheet")
    .selectAll()
    .where("accountId", "=", args.accountId)
    .where("active", "=", sql.lit(1))
    .orderBy("position")
    .orderBy("createdAt"),
);

/** In the order in which they rotate. */
export function findActiveSheets(
  db: Queries,
  accountId: string,
): Promise<SheetRow[]> {
  return selectActiveSheets(db, { accountId });
}

/** Archived ones too: a workout may have started before its sheet was put away. */
const selectOwnSheet = precompiled(
  (db, args: { accountId: string; id: string }) =>
    db
      .selectFrom("sheet")
      .selectAll()
      .where("id", "=", args.id)
      .where("accountId", "=", args.accountId),
);

export async function findOwnSheet(
  db: Queries,
  accountId: string,
  id: string,
): Promise<SheetRow | undefined> {
  return (await selectOwnSheet(db, { accountId, id }))[0];
}
