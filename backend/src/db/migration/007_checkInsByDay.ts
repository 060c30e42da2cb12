import { sql } from "kysely";
import { belongsTo, required, type Migration } from "../columns.ts";

/** With the day first in the key, a day's check-ins share a few pages instead of changing one each. */
export const checkInsByDay: Migration = async (db, { engine }) => {
  await db.schema.alterTable("check_in").renameTo("old_check_in").execute();
  const table = db.schema
    .createTable("check_in")
    .addColumn("day", "text", required)
    .addColumn("account_id", "text", belongsTo("account"))
    .addColumn("at", "bigint", required)
    .addColumn("method", "text", required)
    .addColumn("distance_m", "integer")
    .addPrimaryKeyConstraint("pk_check_in_day", ["day", "account_id"]);
  await (
    engine === "sqlite" ? table.modifyEnd(sql`without rowid`) : table
  ).execute();
  await sql`insert into check_in
    select day, account_id, at, method, distance_m from old_check_in order by day, account_id`.execute(
    db,
  );
  await db.schema.dropTable("old_check_in").execute();

  if (engine === "postgres") {
    await db.schema
      .createIndex("idx_check_in_account")
      .on("check_in")
      .columns(["account_id", "day"])
      .execute();
    return;
  }
  // SQLite finds one member's rows by skipping from day to day, once it knows that days repeat.
  // These are fixed statistics (sqlite.org/lang_analyze.html): rows in all, for a day, for a key.
  await sql`analyze sqlite_schema`.execute(db);
  await sql`insert into sqlite_stat1 values ('check_in', 'check_in', '1000000 1000 1')`.execute(
    db,
  );
  await sql`analyze sqlite_schema`.execute(db);
};
