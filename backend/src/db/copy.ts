import { sql, type Kysely } from "kysely";
import type { TableShape } from "./catalog.ts";
import type { Engine, Queries } from "./engine.ts";

type Row = Record<string, unknown>;
type AnyTables = Kysely<Record<string, Row>>;

// Under SQLite's limit of 32,766 parameters in a statement.
const VALUES_PER_BATCH = 20_000;
const FILES_PER_BATCH = 8;

function untyped(db: Queries): AnyTables {
  return db.withoutPlugins() as unknown as AnyTables;
}

/** A table's rows in key order, a batch at a time, so memory stays flat however large the gym. */
export async function* readInBatches(
  db: Queries,
  table: TableShape,
): AsyncGenerator<Row[]> {
  const size = table.holdsFiles
    ? FILES_PER_BATCH
    : Math.floor(VALUES_PER_BATCH / table.columnCount);
  const key = sql.join(table.primaryKey.map((column) => sql.ref(column)));
  const all = untyped(db)
    .selectFrom(table.name)
    .selectAll()
    .orderBy(sql`${key}`)
    .limit(size);
  let rows = await all.execute();
  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    yield rows;
    const after = sql.join(table.primaryKey.map((column) => last[column]));
    rows = await all.where(sql<boolean>`(${key}) > (${after})`).execute();
  }
}

/** Makes `to` hold exactly the rows of `from`. Both have the same schema; the engines may differ. */
export async function copyTables(
  tables: TableShape[],
  from: Queries,
  to: Queries,
  toEngine: Engine["name"],
): Promise<void> {
  for (const { name } of tables.toReversed())
    await untyped(to).deleteFrom(name).execute();
  for (const table of tables) {
    for await (const rows of readInBatches(from, table)) {
      await untyped(to).insertInto(table.name).values(rows).execute();
    }
    // SQLite moves its counter past the keys that it is given; PostgreSQL has to be told.
    const [key] = table.primaryKey;
    if (toEngine === "postgres" && table.sequenced && key) {
      const sequence = sql`pg_get_serial_sequence(${table.name}, ${key})`;
      await sql`select setval(${sequence}, greatest(nextval(${sequence}), max(${sql.ref(key)})))
        from ${sql.table(table.name)}`.execute(to);
    }
  }
}
