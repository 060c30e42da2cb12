import { sql } from "kysely";
import type { Migration } from "../columns.ts";

/**
 * A sheet is deleted only with its owner, whose workouts go too. So the foreign key to it never
 * acted, while its index cost every finish a page. SQLite drops such a key only with its column.
 */
export const plainSheetId: Migration = async (db) => {
  const session = db.schema.alterTable("session");
  await db.schema.dropIndex("idx_session_sheet").execute();
  await session.renameColumn("sheet_id", "old_sheet_id").execute();
  await session.addColumn("sheet_id", "text").execute();
  await sql`update session set sheet_id = old_sheet_id`.execute(db);
  await session.dropColumn("old_sheet_id").execute();
};
