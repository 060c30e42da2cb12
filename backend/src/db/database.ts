import type { Engine } from "./engine.ts";
import type { DatabaseEvent } from "./events.ts";
import { groupCommits, type Write } from "./groupCommit.ts";
import {
  migrate,
  pendingMigrations,
  type MigrationOptions,
} from "./migrate.ts";
import { openSqlite } from "./sqlite.ts";

export type { Queries, Transaction } from "./engine.ts";

/** `path` may be `:memory:`. With that `journal`, a commit is in the file itself and not in a log beside it. */
export type DatabaseLocation =
  | { engine: "sqlite"; path: string; journal?: "DELETE" }
  | { engine: "postgres"; url: string };

type Listener = (event: DatabaseEvent) => void;

export interface Database extends Pick<
  Engine,
  "read" | "snapshot" | "scrub" | "compact" | "close"
> {
  engine: Engine["name"];
  /**
   * The only way to change data. Writes never overlap, on either engine and across
   * processes. Inside one, use only `tx` and wait for nothing but queries.
   */
  write: Write;
  /** Returns a function that unsubscribes. A listener must not throw. */
  subscribe(listener: Listener): () => void;
}

async function openEngine(location: DatabaseLocation): Promise<Engine> {
  if (location.engine === "sqlite")
    return openSqlite(location.path, location.journal);
  const { openPostgres } = await import("./postgres.ts");
  return openPostgres(location.url);
}

/** Opens the database and brings its schema up to date. */
export async function openDatabase(
  location: DatabaseLocation,
  options?: MigrationOptions,
): Promise<Database> {
  const engine = await openEngine(location);
  const listeners = new Set<Listener>();
  const deliver: Listener = (event) => {
    for (const listener of listeners) listener(event);
  };
  const commits = groupCommits(engine, deliver);
  try {
    const pending = await pendingMigrations(engine.read, engine.name, options);
    await engine.start(deliver);
    if (pending.length > 0) {
      await commits.write((tx) => migrate(tx, engine.name));
    }
  } catch (error) {
    await engine.close();
    throw error;
  }
  return {
    engine: engine.name,
    read: engine.read,
    snapshot: engine.snapshot,
    scrub: engine.scrub,
    compact: engine.compact,
    write: commits.write,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async close() {
      await commits.idle();
      await engine.close();
    },
  };
}
