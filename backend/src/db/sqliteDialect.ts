import type Sqlite from "better-sqlite3";
import {
  SqliteAdapter,
  SqliteDialect,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type LimitNode,
  type QueryResult,
} from "kysely";
import { createQueries, toRow, type Queries } from "./engine.ts";
import { offerShortcut } from "./precompiled.ts";

// Lists of varying length make many distinct statements, so the cache is bounded.
const MAX_CACHED_STATEMENTS = 500;

export type Prepare = (sql: string) => Sqlite.Statement;

export function cacheStatements(file: Sqlite.Database): Prepare {
  const statements = new Map<string, Sqlite.Statement>();
  return (sql) => {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      statement = file.prepare(sql);
      statements.set(sql, statement);
    }
    return statement;
  };
}

// The engine orders access itself, so Kysely's lock around each query is not needed.
class UnlockedAdapter extends SqliteAdapter {
  override get supportsMultipleConnections(): boolean {
    return true;
  }
}

// SQLite plans with the value of a bare `limit ?`, and so compiles the statement again at every run.
class StableLimitCompiler extends SqliteQueryCompiler {
  protected override visitLimit(node: LimitNode): void {
    this.append("limit +");
    this.visitNode(node.limit);
  }
}

function refuseTransaction(): never {
  throw new Error("Transactions go through Database.write");
}

/** Kysely over cached statements. A query waits for as long as `busy` returns a promise. */
function sqliteDialect(
  file: Sqlite.Database,
  prepare: Prepare,
  busy: () => Promise<void> | undefined,
): Dialect {
  const connection: DatabaseConnection = {
    async executeQuery<R>(query: CompiledQuery): Promise<QueryResult<R>> {
      for (let wait = busy(); wait; wait = busy()) await wait;
      const statement = prepare(query.sql);
      if (statement.reader) {
        return { rows: statement.all(query.parameters) as R[] };
      }
      const { changes } = statement.run(query.parameters);
      return { rows: [], numAffectedRows: BigInt(changes) };
    },
    streamQuery(): never {
      throw new Error("Read in pages instead of streaming");
    },
  };
  const nothing = (): Promise<void> => Promise.resolve();
  const driver: Driver = {
    init: nothing,
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: nothing,
    beginTransaction: refuseTransaction,
    commitTransaction: refuseTransaction,
    rollbackTransaction: refuseTransaction,
    destroy: nothing,
  };
  const standard = new SqliteDialect({ database: file });
  return {
    createDriver: () => driver,
    createAdapter: () => new UnlockedAdapter(),
    createQueryCompiler: () => new StableLimitCompiler(),
    createIntrospector: (db) => standard.createIntrospector(db),
  };
}

function camelCase(column: string): string {
  return column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

/** Runs a statement and names its columns as Kysely would have. */
function direct(
  statement: Sqlite.Statement,
): (parameters: unknown[]) => unknown[] {
  if (!statement.reader) {
    return (parameters) => {
      statement.run(...parameters);
      return [];
    };
  }
  const keys = statement.columns().map((column) => camelCase(column.name));
  statement.raw();
  return (parameters) =>
    (statement.all(...parameters) as unknown[][]).map((values) =>
      toRow(keys, values),
    );
}

export function sqliteQueries(
  file: Sqlite.Database,
  prepare: Prepare,
  busy: () => Promise<void> | undefined,
): Queries {
  return offerShortcut(
    createQueries(sqliteDialect(file, prepare, busy)),
    (sql) => {
      const run = direct(file.prepare(sql));
      return async (parameters) => {
        for (let wait = busy(); wait; wait = busy()) await wait;
        return run(parameters);
      };
    },
  );
}
