import { sql } from "kysely";
import {
  belongsTo,
  defaultsTo,
  mentions,
  oneOf,
  primaryKey,
  required,
  type Migration,
} from "../columns.ts";

export const training: Migration = async (db) => {
  await db.schema
    .createTable("sheet")
    .addColumn("id", "text", primaryKey)
    .addColumn("account_id", "text", belongsTo("account"))
    .addColumn("created_by", "text", mentions("account"))
    .addColumn("name", "text", required)
    .addColumn("exercises", "text", required)
    .addColumn("position", "integer", required)
    .addColumn("active", "integer", defaultsTo(1))
    .addColumn("created_at", "bigint", required)
    .execute();

  await db.schema
    .createTable("session")
    .addColumn("id", "text", primaryKey)
    .addColumn("account_id", "text", belongsTo("account"))
    .addColumn("sheet_id", "text", mentions("sheet"))
    .addColumn("sheet_name", "text", required)
    .addColumn("exercises", "text", required)
    .addColumn("state", "text", required)
    .addColumn("day", "text", required)
    .addColumn("started_at", "bigint", required)
    .addColumn("finished_at", "bigint")
    .addColumn("distance_m", "integer")
    .addColumn("done_sets", "integer", required)
    .addColumn("no_points_reason", "text")
    .addColumn("awards", "text", required)
    .addCheckConstraint(
      "ck_session_state",
      oneOf("state", ["in_progress", "finished", "abandoned"]),
    )
    .addCheckConstraint(
      "ck_session_ended",
      sql`(state = 'in_progress') = (finished_at is null)`,
    )
    .execute();

  await db.schema
    .createTable("set_log")
    .addColumn("session_id", "text", belongsTo("session"))
    .addColumn("exercise_index", "integer", required)
    .addColumn("set_index", "integer", required)
    .addColumn("exercise_name", "text", required)
    .addColumn("exercise_key", "text", required)
    .addColumn("weight_kg", "double precision", required)
    .addColumn("reps", "integer", required)
    .addColumn("done", "integer", required)
    .addPrimaryKeyConstraint("pk_set_log", [
      "session_id",
      "exercise_index",
      "set_index",
    ])
    .execute();

  const indexes = [
    ["idx_sheet_account", "sheet", ["account_id", "position"]],
    ["idx_sheet_created_by", "sheet", ["created_by"]],
    ["idx_session_account", "session", ["account_id", "started_at", "id"]],
    ["idx_session_sheet", "session", ["sheet_id"]],
  ] as const;
  for (const [name, table, columns] of indexes) {
    await db.schema
      .createIndex(name)
      .on(table)
      .columns([...columns])
      .execute();
  }
};
