import type { Queries } from "./engine.ts";

/**
 * One query for all the requests that arrive in the same turn of the event loop. It starts
 * after the last of them has asked, so each gets an answer as fresh as a query of its own.
 */
export function sharedRead<T>(
  read: (db: Queries) => Promise<T>,
): (db: Queries) => Promise<T> {
  const waiting = new WeakMap<Queries, Promise<T>>();
  return (db) => {
    let result = waiting.get(db);
    if (!result) {
      result = new Promise(setImmediate).then(() => {
        waiting.delete(db);
        return read(db);
      });
      waiting.set(db, result);
    }
    return result;
  };
}
