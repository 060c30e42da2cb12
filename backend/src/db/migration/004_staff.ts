import {
  belongsTo,
  mentions,
  primaryKey,
  required,
  type Migration,
} from "../columns.ts";

export const staff: Migration = async (db) => {
  await db.schema
    .createTable("assessment")
    .addColumn("id", "text", primaryKey)
    .addColumn("account_id", "text", belongsTo("account"))
    .addColumn("created_by", "text", mentions("account"))
    .addColumn("date", "text", required)
    .addColumn("body_weight_kg", "double precision", required)
    .addColumn("notes", "text", required)
    .addColumn("created_at", "bigint", required)
    .execute();
  await db.schema
    .createIndex("idx_assessment_account")
    .on("assessment")
    .columns(["account_id", "date"])
    .execute();
  await db.schema
    .createIndex("idx_assessment_created_by")
    .on("assessment")
    .column("created_by")
    .execute();
};
