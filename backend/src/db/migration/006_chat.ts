import {
  belongsTo,
  defaultsTo,
  mentions,
  primaryKey,
  required,
  type Migration,
} from "../columns.ts";

export const chat: Migration = async (db, { sequenceType, sequence }) => {
  await db.schema
    .createTable("thread")
    .addColumn("id", "text", (column) =>
      belongsTo("account")(column).primaryKey(),
    )
    .addColumn("last_seq", "integer", required)
    .addColumn("last_at", "bigint", required)
    .addColumn("member_read_seq", "integer", defaultsTo(0))
    .addColumn("staff_read_seq", "integer", defaultsTo(0))
    .execute();

  await db.schema
    .createTable("chat_message")
    .addColumn("id", "text", primaryKey)
    .addColumn("thread_id", "text", belongsTo("thread"))
    .addColumn("seq", "integer", required)
    .addColumn("author_id", "text", mentions("account"))
    .addColumn("text", "text")
    .addColumn("media_id", "text", (column) =>
      column.references("media.id").onDelete("cascade"),
    )
    .addColumn("at", "bigint", required)
    .addUniqueConstraint("uq_chat_message_seq", ["thread_id", "seq"])
    .execute();

  await db.schema
    .createTable("notification")
    .addColumn("id", sequenceType, sequence)
    .addColumn("recipient_id", "text", (column) =>
      column.references("account.id").onDelete("cascade"),
    )
    .addColumn("audience", "text")
    .addColumn("actor_id", "text", (column) =>
      column.references("account.id").onDelete("cascade"),
    )
    .addColumn("category", "text", required)
    .addColumn("title", "text", required)
    .addColumn("body", "text", required)
    .addColumn("subject_type", "text")
    .addColumn("subject_id", "text")
    .addColumn("at", "bigint", required)
    .execute();

  await db.schema
    .createTable("inbox")
    .addColumn("account_id", "text", (column) =>
      belongsTo("account")(column).primaryKey(),
    )
    .addColumn("read_up_to_id", "bigint", required)
    .execute();

  await db.schema
    .createTable("event")
    .addColumn("id", "text", primaryKey)
    .addColumn("title", "text", required)
    .addColumn("at", "bigint", required)
    .addColumn("points", "integer", required)
    .execute();

  await db.schema
    .createTable("attendance")
    .addColumn("event_id", "text", belongsTo("event"))
    .addColumn("account_id", "text", belongsTo("account"))
    .addColumn("at", "bigint", required)
    .addColumn("distance_m", "integer")
    .addPrimaryKeyConstraint("pk_attendance", ["event_id", "account_id"])
    .execute();

  const indexes: [name: string, table: string, columns: string[]][] = [
    ["latest", "thread", ["last_at", "id"]],
    ["author", "chat_message", ["author_id"]],
    ["media", "chat_message", ["media_id"]],
    ["recipient", "notification", ["recipient_id", "id"]],
    ["audience", "notification", ["audience", "id"]],
    ["actor", "notification", ["actor_id"]],
    ["subject", "notification", ["subject_id"]],
    ["at", "event", ["at", "id"]],
    ["account", "attendance", ["account_id"]],
  ];
  for (const [name, table, columns] of indexes) {
    await db.schema
      .createIndex(`idx_${table}_${name}`)
      .on(table)
      .columns(columns)
      .execute();
  }
};
