import type {
  Compilable,
  CompiledQuery,
  InsertObject,
  Selectable,
} from "kysely";
import type { Queries } from "./engine.ts";
import type { Tables } from "./tables/index.ts";

/** Stands for one argument while a query is compiled. */
class Placeholder {
  readonly name: string | symbol;

  constructor(name: string | symbol) {
    this.name = name;
  }
}

type Run = (parameters: unknown[]) => Promise<unknown[]>;

const shortcuts = new WeakMap<Queries, (sql: string) => Run>();

/** Lets an engine run precompiled queries without passing through Kysely. */
export function offerShortcut(
  db: Queries,
  prepare: (sql: string) => Run,
): Queries {
  shortcuts.set(db, prepare);
  return db;
}

/**
 * A Kysely query that is built once instead of at every call, for the busiest routes.
 * `build` receives placeholders: it may pass each argument to Kysely as a value, but must
 * not branch on one or compute with it.
 */
export function precompiled<Args extends object, Row>(
  build: (db: Queries, args: Args) => Compilable<Row>,
): (db: Queries, args: Args) => Promise<Row[]> {
  const placeholders = new Proxy(
    {},
    { get: (_, name) => new Placeholder(name) },
  ) as Args;
  // PostgreSQL makes a new `Queries` for each transaction, but all share one dialect adapter.
  const compiledFor = new WeakMap<object, CompiledQuery<Row>>();
  const plans = new WeakMap<
    Queries,
    { template: readonly unknown[]; run: Run }
  >();

  function plan(db: Queries): { template: readonly unknown[]; run: Run } {
    const { adapter } = db.getExecutor();
    const query = compiledFor.get(adapter) ?? build(db, placeholders).compile();
    compiledFor.set(adapter, query);
    const throughKysely: Run = async (parameters) =>
      (await db.executeQuery({ ...query, parameters })).rows;
    return {
      template: query.parameters,
      run: shortcuts.get(db)?.(query.sql) ?? throughKysely,
    };
  }

  return (db, args) => {
    let known = plans.get(db);
    if (!known) plans.set(db, (known = plan(db)));
    const parameters = known.template.map((value) =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    return known.run(parameters) as Promise<Row[]>;
  };
}

/** Inserts one row, which must give every column. */
export function precompiledInsert<Table extends keyof Tables>(
  table: Table,
): (db: Queries, row: Selectable<Tables[Table]>) => Promise<unknown> {
  type Row = Record<string, unknown>;
  let insert: ((db: Queries, row: Row) => Promise<unknown>) | undefined;
  return (db, row) => {
    insert ??= precompiled((builder, args: Row) => {
      const values = Object.keys(row).map((column) => [column, args[column]]);
      return builder
        .insertInto(table)
        .values(Object.fromEntries(values) as InsertObject<Tables, Table>);
    });
    return insert(db, row);
  };
}
