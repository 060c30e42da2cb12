import { sql } from "kysely";
import type { Queries } from "./engine.ts";

export interface TableShape {
  name: string;
  primaryKey: string[];
  columnCount: number;
  holdsFiles: boolean;
  /** Its key is numbered by the database. */
  sequenced: boolean;
}

/** The gym's tables, each after those that it points at, read from a SQLite database. */
export async function describeTables(sqlite: Queries): Promise<TableShape[]> {
  const { rows: tables } = await sql<{ name: string; sql: string }>`
    select name, sql from sqlite_master
    where type = 'table' and name not like 'sqlite%' and name != 'migration'
    order by rowid`.execute(sqlite);
  const shapes: TableShape[] = [];
  for (const table of tables) {
    const { rows: columns } = await sql<{
      name: string;
      type: string;
      pk: number;
    }>`
      select name, lower(type) as type, pk from pragma_table_info(${table.name}) order by pk`.execute(
      sqlite,
    );
    shapes.push({
      name: table.name,
      primaryKey: columns.filter(({ pk }) => pk > 0).map(({ name }) => name),
      columnCount: columns.length,
      holdsFiles: columns.some(({ type }) => type === "blob"),
      sequenced: table.sql.includes("autoincrement"),
    });
  }
  return shapes;
}
