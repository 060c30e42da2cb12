import {
  belongsTo,
  defaultsTo,
  oneOf,
  primaryKey,
  required,
  type Migration,
} from "../columns.ts";

export const accounts: Migration = async (db) => {
  await db.schema
    .createTable("gym")
    .addColumn("id", "text", primaryKey)
    .addColumn("name", "text", required)
    .addColumn("time_zone", "text", required)
    .addColumn("lat", "double precision")
    .addColumn("lng", "double precision")
    .addColumn("location_required_since", "bigint")
    .addColumn("max_checkin_distance_m", "integer", defaultsTo(300))
    .addColumn("checkin_code", "text", required)
    .addColumn("code_rotated_at", "bigint", required)
    .addColumn("secret", "text", required)
    .addColumn("created_at", "bigint", required)
    .execute();

  await db.schema
    .createTable("account")
    .addColumn("id", "text", primaryKey)
    .addColumn("role", "text", required)
    .addColumn("status", "text", defaultsTo("active"))
    .addColumn("first_name", "text", required)
    .addColumn("last_name", "text", required)
    .addColumn("search_name", "text", required)
    .addColumn("email", "text")
    .addColumn("external_id", "text")
    .addColumn("nickname", "text")
    .addColumn("birth_date", "text")
    .addColumn("display_mode", "text", defaultsTo("first"))
    .addColumn("allow_tags", "integer", defaultsTo(1))
    .addColumn("assessment_consent", "integer", defaultsTo(0))
    .addColumn("notif_prefs", "text", defaultsTo("{}"))
    .addColumn("points", "integer", defaultsTo(0))
    .addColumn("password_hash", "text")
    .addColumn("invite_code_hash", "text")
    .addColumn("invite_expires_at", "bigint")
    .addColumn("underage", "integer", defaultsTo(0))
    .addColumn("activated_at", "bigint")
    .addColumn("created_at", "bigint", required)
    .addUniqueConstraint("uq_account_email", ["email"])
    .addUniqueConstraint("uq_account_external_id", ["external_id"])
    .addCheckConstraint(
      "ck_account_role",
      oneOf("role", ["member", "instructor", "admin"]),
    )
    .addCheckConstraint(
      "ck_account_status",
      oneOf("status", ["active", "deactivated", "deleted"]),
    )
    .execute();
  await db.schema
    .createIndex("idx_account_search_name")
    .on("account")
    .columns(["search_name", "id"])
    .execute();

  await db.schema
    .createTable("token")
    .addColumn("hash", "text", primaryKey)
    .addColumn("account_id", "text", belongsTo("account"))
    .addColumn("invited", "integer", required)
    .addColumn("last_used_at", "bigint", required)
    .execute();
  await db.schema
    .createIndex("idx_token_account")
    .on("token")
    .column("account_id")
    .execute();

  await db.schema
    .createTable("access_key")
    .addColumn("id", "text", primaryKey)
    .addColumn("kind", "text", required)
    .addColumn("name", "text", required)
    .addColumn("hash", "text", required)
    .addColumn("created_at", "bigint", required)
    .addUniqueConstraint("uq_access_key_hash", ["hash"])
    .execute();

  await db.schema
    .createTable("erased_identity")
    .addColumn("hash", "text", primaryKey)
    .execute();

  await db.schema
    .createTable("throttle")
    .addColumn("key", "text", primaryKey)
    .addColumn("strikes", "text", required)
    .addColumn("paused_until", "bigint", required)
    .addColumn("expires_at", "bigint", required)
    .execute();

  await db.schema
    .createTable("revision")
    .addColumn("name", "text", primaryKey)
    .addColumn("value", "bigint", required)
    .execute();
};
