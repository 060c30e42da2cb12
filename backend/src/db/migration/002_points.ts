import { sql, type SqlBool } from "kysely";
import {
  belongsTo,
  defaultsTo,
  oneOf,
  primaryKey,
  required,
  type Migration,
} from "../columns.ts";

export const points: Migration = async (db, { sequenceType, sequence }) => {
  await db.schema
    .alterTable("account")
    .addColumn("last_check_in_at", "bigint")
    .execute();

  await db.schema
    .createTable("check_in")
    .addColumn("account_id", "text", belongsTo("account"))
    .addColumn("day", "text", required)
    .addColumn("at", "bigint", required)
    .addColumn("method", "text", required)
    .addColumn("distance_m", "integer")
    .addPrimaryKeyConstraint("pk_check_in", ["account_id", "day"])
    .execute();
  await db.schema
    .createIndex("idx_check_in_at")
    .on("check_in")
    .column("at")
    .execute();

  await db.schema
    .createTable("point_entry")
    .addColumn("id", sequenceType, sequence)
    .addColumn("account_id", "text", belongsTo("account"))
    .addColumn("reason", "text", required)
    .addColumn("source_id", "text")
    .addColumn("label", "text")
    .addColumn("amount", "integer", required)
    .addColumn("day", "text", required)
    .addColumn("month", "text", required)
    .addColumn("at", "bigint", required)
    .addColumn("recorded_at", "bigint", required)
    .addColumn("late", "integer", required)
    .addColumn("ranked", "integer", required)
    .addColumn("voided_at", "bigint")
    .addColumn("void_reason", "text")
    .addCheckConstraint(
      "ck_point_entry_reason",
      oneOf("reason", ["checkin", "workout", "week", "challenge", "event"]),
    )
    .addCheckConstraint("ck_point_entry_amount", sql`amount > 0`)
    .execute();
  // Nulls never clash, so one index both enforces "once a day" and finds any member's entries by day.
  await db.schema
    .createIndex("uq_point_entry_day")
    .unique()
    .on("point_entry")
    .expression(
      sql`account_id, day, (case when reason in ('checkin', 'workout') then reason end)`,
    )
    .execute();
  await db.schema
    .createIndex("uq_point_entry_week")
    .unique()
    .on("point_entry")
    .columns(["account_id", "source_id"])
    .where(sql<SqlBool>`reason = 'week' and voided_at is null`)
    .execute();
  await db.schema
    .createIndex("uq_point_entry_challenge")
    .unique()
    .on("point_entry")
    .columns(["source_id", "account_id"])
    .where(sql<SqlBool>`reason = 'challenge' and voided_at is null`)
    .execute();
  await db.schema
    .createIndex("uq_point_entry_event")
    .unique()
    .on("point_entry")
    .columns(["source_id", "account_id"])
    .where(sql<SqlBool>`reason = 'event'`)
    .execute();

  await db.schema
    .createTable("monthly_total")
    .addColumn("month", "text", required)
    .addColumn("account_id", "text", belongsTo("account"))
    .addColumn("points", "integer", required)
    .addColumn("last_at", "bigint", required)
    .addColumn("last_entry_id", "bigint", required)
    .addColumn("finalist", "integer", defaultsTo(0))
    .addPrimaryKeyConstraint("pk_monthly_total", ["month", "account_id"])
    .execute();
  await db.schema
    .createIndex("idx_monthly_total_account")
    .on("monthly_total")
    .column("account_id")
    .execute();

  await db.schema
    .createTable("closed_month")
    .addColumn("month", "text", primaryKey)
    .addColumn("closed_at", "bigint", required)
    .execute();

  await db.schema
    .createTable("medal")
    .addColumn("month", "text", required)
    .addColumn("rank", "integer", required)
    .addColumn("account_id", "text", belongsTo("account"))
    .addColumn("announced", "integer", defaultsTo(0))
    .addPrimaryKeyConstraint("pk_medal", ["month", "rank"])
    .addUniqueConstraint("uq_medal_account", ["account_id", "month"])
    .execute();

  await db.schema
    .createTable("challenge")
    .addColumn("id", "text", primaryKey)
    .addColumn("title", "text", required)
    .addColumn("metric", "text", required)
    .addColumn("target", "integer", required)
    .addColumn("starts_at", "text", required)
    .addColumn("ends_at", "text", required)
    .addColumn("bonus", "integer", required)
    .addColumn("cancelled_at", "bigint")
    .execute();
  await db.schema
    .createIndex("idx_challenge_ends_at")
    .on("challenge")
    .column("ends_at")
    .execute();
};
