import { sql, type CreateTableBuilder } from "kysely";
import {
  belongsTo,
  defaultsTo,
  mayBelongTo,
  oneOf,
  primaryKey,
  required,
  type Migration,
} from "../columns.ts";

// Every foreign key is indexed, so that deleting an account scans nothing.
const INDEXES: [table: string, ...columns: string[]][] = [
  ["post", "author_id"],
  ["comment", "author_id"],
  ["comment", "post_id", "seq"],
  ["post_tag", "account_id"],
  ["media", "owner_id"],
  ["media", "thread_member_id", "post_id", "created_at"],
  ["invite", "from_id", "at"],
  ["invite_recipient", "account_id"],
  ["block", "blocked_id"],
  ["report", "reporter_id"],
  ["report", "reported_id"],
  ["report", "post_id"],
  ["report", "comment_id"],
];

export const community: Migration = async (db, columns) => {
  const createAuthored = (table: string): CreateTableBuilder<string, string> =>
    db.schema
      .createTable(table)
      .addColumn("seq", columns.sequenceType, columns.sequence)
      .addColumn("id", "text", required)
      .addColumn("author_id", "text", belongsTo("account"))
      .addColumn("text", "text", required)
      .addColumn("hidden_by_staff", "integer", defaultsTo(0))
      .addColumn("at", "bigint", required)
      .addUniqueConstraint(`uq_${table}_id`, ["id"]);

  await createAuthored("post").execute();
  await createAuthored("comment")
    .addColumn("post_id", "text", belongsTo("post"))
    .execute();

  await db.schema
    .createTable("post_tag")
    .addColumn("post_id", "text", belongsTo("post"))
    .addColumn("account_id", "text", belongsTo("account"))
    .addPrimaryKeyConstraint("pk_post_tag", ["post_id", "account_id"])
    .execute();

  await db.schema
    .createTable("media")
    .addColumn("id", "text", primaryKey)
    .addColumn("owner_id", "text", belongsTo("account"))
    .addColumn("post_id", "text", mayBelongTo("post"))
    .addColumn("thread_member_id", "text", mayBelongTo("account"))
    .addColumn("kind", "text", required)
    .addColumn("content_type", "text", required)
    .addColumn("width_px", "integer")
    .addColumn("height_px", "integer")
    .addColumn("duration_ms", "integer")
    .addColumn("created_at", "bigint", required)
    // Last, so that SQLite reads the other columns without walking the file.
    .addColumn("bytes", columns.bytes, required)
    .addUniqueConstraint("uq_media_post", ["post_id"])
    .addCheckConstraint("ck_media_kind", oneOf("kind", ["photo", "audio"]))
    .execute();

  await db.schema
    .createTable("invite")
    .addColumn("id", "text", primaryKey)
    .addColumn("from_id", "text", belongsTo("account"))
    .addColumn("at", "bigint", required)
    .execute();

  await db.schema
    .createTable("invite_recipient")
    .addColumn("invite_id", "text", belongsTo("invite"))
    .addColumn("account_id", "text", belongsTo("account"))
    .addColumn("state", "text", defaultsTo("pending"))
    .addPrimaryKeyConstraint("pk_invite_recipient", ["invite_id", "account_id"])
    .addCheckConstraint(
      "ck_invite_recipient_state",
      oneOf("state", ["pending", "accepted", "declined"]),
    )
    .execute();

  await db.schema
    .createTable("block")
    .addColumn("id", "text", primaryKey)
    .addColumn("blocker_id", "text", belongsTo("account"))
    .addColumn("blocked_id", "text", belongsTo("account"))
    .addColumn("shown_name", "text", required)
    .addColumn("at", "bigint", required)
    .addUniqueConstraint("uq_block_pair", ["blocker_id", "blocked_id"])
    .execute();

  await db.schema
    .createTable("report")
    .addColumn("seq", columns.sequenceType, columns.sequence)
    .addColumn("reporter_id", "text", belongsTo("account"))
    .addColumn("target_type", "text", required)
    .addColumn("target_id", "text", required)
    .addColumn("reported_id", "text", belongsTo("account"))
    .addColumn("post_id", "text", mayBelongTo("post"))
    .addColumn("comment_id", "text", mayBelongTo("comment"))
    .addColumn("reason", "text", required)
    .addColumn("state", "text", defaultsTo("open"))
    .addColumn("at", "bigint", required)
    .addCheckConstraint(
      "ck_report_state",
      oneOf("state", ["open", "actioned", "dismissed"]),
    )
    .execute();

  // One open report per reporter, so counting reports counts different people.
  await db.schema
    .createIndex("uq_report_open")
    .on("report")
    .unique()
    .columns(["target_id", "reporter_id"])
    .where(sql.ref("state"), "=", sql.lit("open"))
    .execute();

  for (const [table, ...indexed] of INDEXES) {
    await db.schema
      .createIndex(`idx_${table}_${indexed[0]}`)
      .on(table)
      .columns(indexed)
      .execute();
  }
};
