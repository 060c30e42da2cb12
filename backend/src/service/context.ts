import type { Database } from "../db/database.ts";

/** What a service needs of the running server. Caches are keyed by it. */
export interface Context {
  db: Database;
}

/** Makes one value for each server, on first use: a cache or a list of sockets. */
export function perContext<T>(
  create: (ctx: Context) => T,
): (ctx: Context) => T {
  const values = new WeakMap<Context, T>();
  return (ctx) => {
    let value = values.get(ctx);
    if (value === undefined) values.set(ctx, (value = create(ctx)));
    return value;
  };
}
