import {
  CamelCasePlugin,
  Kysely,
  type Dialect,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from "kysely";
import type { DatabaseEvent } from "./events.ts";
import type { Tables } from "./tables/index.ts";

export type Queries = Kysely<Tables>;

export interface Transaction extends Queries {
  /** Tells the subscribers of every process, once the write has committed. */
  publish(event: DatabaseEvent): void;
}

/** The connection that holds the write lock. */
export interface Writer {
  queries: Queries;
  run(statement: string): unknown;
  /** Passes events to the other processes as part of the commit. */
  announce(events: DatabaseEvent[]): unknown;
}

/** What differs between SQLite and PostgreSQL. */
export interface Engine {
  name: "sqlite" | "postgres";
  read: Queries;
  /** Runs `work` in a transaction that excludes every other writer, and commits it durably. */
  exclusively(work: (writer: Writer) => Promise<void>): Promise<void>;
  /** Runs `work` on one unchanging view of the data. */
  snapshot<T>(work: (db: Queries) => Promise<T>): Promise<T>;
  /** Called once the schema is known to be ours to change. */
  start(onEvent: (event: DatabaseEvent) => void): Promise<void>;
  /** Clears deleted bytes from the files. What would stall the gym waits for `compact`. */
  scrub(): Promise<void>;
  compact(): Promise<void>;
  close(): Promise<void>;
}

/** Renames a result's columns once, where the stock plugin does so for every row. */
class ColumnNames extends CamelCasePlugin {
  override async transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {});
    const keys = columns.map((column) => this.camelCase(column));
    return {
      ...result,
      rows: result.rows.map((row) => toRow(keys, Object.values(row))),
    };
  }
}

export function toRow(keys: string[], values: unknown[]): UnknownRow {
  const row: UnknownRow = {};
  let index = 0;
  for (const key of keys) row[key] = values[index++];
  return row;
}

export function createQueries(dialect: Dialect): Queries {
  return new Kysely<Tables>({ dialect, plugins: [new ColumnNames()] });
}
