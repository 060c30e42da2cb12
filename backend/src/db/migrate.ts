import { sql } from "kysely";
import { OperatorError } from "../config/operatorError.ts";
import { engineColumns, primaryKey } from "./columns.ts";
import type { Engine, Queries } from "./engine.ts";
import { migrations } from "./migration/index.ts";

async function appliedMigrations(
  db: Queries,
  engine: Engine["name"],
): Promise<string[]> {
  const table =
    engine === "sqlite"
      ? sql`select 1 from sqlite_master where name = 'migration'`
      : sql`select 1 where to_regclass('migration') is not null`;
  if ((await table.execute(db)).rows.length === 0) return [];
  const rows = await db.selectFrom("migration").select("name").execute();
  return rows.map((row) => row.name);
}

async function requireUtf8(db: Queries): Promise<void> {
  const { encoding } = await db
    .selectNoFrom(
      sql<string>`current_setting('server_encoding')`.as("encoding"),
    )
    .executeTakeFirstOrThrow();
  if (encoding !== "UTF8") {
    throw new OperatorError(
      `This database is in ${encoding}, and a gym needs UTF8. Create one with createdb -E UTF8 -T template0 --locale=C.`,
    );
  }
}

export interface MigrationOptions {
  /** When false, an older version's database is refused. An empty one still gets its tables. */
  upgrade?: boolean;
}

export async function pendingMigrations(
  db: Queries,
  engine: Engine["name"],
  { upgrade = true }: MigrationOptions = {},
): Promise<string[]> {
  const applied = await appliedMigrations(db, engine);
  // A gym that is already in another encoding still opens, so that it can be backed up and moved.
  if (engine === "postgres" && applied.length === 0) await requireUtf8(db);
  if (applied.some((name) => !Object.hasOwn(migrations, name))) {
    throw new OperatorError(
      "This gym was saved by a newer version of gym-check and was left untouched. Install that version.",
    );
  }
  const pending = Object.keys(migrations).filter(
    (name) => !applied.includes(name),
  );
  if (!upgrade && applied.length > 0 && pending.length > 0) {
    throw new OperatorError(
      "This database is from an older version of gym-check and was left untouched. Run this command with that version, or start the server to upgrade it.",
    );
  }
  return pending;
}

/** Applies what is pending, in order, inside the caller's transaction. */
export async function migrate(
  tx: Queries,
  engine: Engine["name"],
): Promise<void> {
  const pending = await pendingMigrations(tx, engine);
  await tx.schema
    .createTable("migration")
    .ifNotExists()
    .addColumn("name", "text", primaryKey)
    .execute();
  for (const [name, migration] of Object.entries(migrations)) {
    if (!pending.includes(name)) continue;
    await migration(tx, engineColumns[engine]);
    await tx.insertInto("migration").values({ name }).execute();
  }
}
