import {
  sql,
  type ColumnDefinitionBuilder,
  type Expression,
  type SqlBool,
} from "kysely";
import type { Engine, Queries } from "./engine.ts";

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

/** The column definitions that differ between the engines. */
export interface EngineColumns {
  engine: Engine["name"];
  bytes: "blob" | "bytea";
  /** A rising integer primary key that is never reused: `addColumn("id", sequenceType, sequence)`. */
  sequenceType: "integer" | "bigserial";
  sequence: Column;
}

export type Migration = (db: Queries, columns: EngineColumns) => Promise<void>;

export const engineColumns: Record<Engine["name"], EngineColumns> = {
  sqlite: {
    engine: "sqlite",
    bytes: "blob",
    sequenceType: "integer",
    sequence: (column) => column.primaryKey().autoIncrement(),
  },
  postgres: {
    engine: "postgres",
    bytes: "bytea",
    sequenceType: "bigserial",
    sequence: (column) => column.primaryKey(),
  },
};

export const required: Column = (column) => column.notNull();

export const primaryKey: Column = (column) => column.notNull().primaryKey();

export function defaultsTo(value: string | number): Column {
  return (column) => column.notNull().defaultTo(value);
}

/** A row that is erased with the row that it points at. */
export function belongsTo(table: string): Column {
  return (column) =>
    column.notNull().references(`${table}.id`).onDelete("cascade");
}

/** The same, for a link that may be absent. */
export function mayBelongTo(table: string): Column {
  return (column) => column.references(`${table}.id`).onDelete("cascade");
}

/** A row that outlives the row that it points at. */
export function mentions(table: string): Column {
  return (column) => column.references(`${table}.id`).onDelete("set null");
}

export function oneOf(column: string, values: string[]): Expression<SqlBool> {
  return sql`${sql.ref(column)} in (${sql.join(values.map((value) => sql.lit(value)))})`;
}

export type Flag = 0 | 1;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}
