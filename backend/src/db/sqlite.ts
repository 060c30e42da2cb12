import { setTimeout as sleep } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import { backgroundCheckpoints } from "./checkpoints.ts";
import type { Engine, Writer } from "./engine.ts";
import { cacheStatements, sqliteQueries } from "./sqliteDialect.ts";

/** Rebuilding a larger file would stall check-ins, so it waits for the night. */
const REBUILD_AT_ONCE_BYTES = 32 * 1024 * 1024;
const CHECKPOINT_TRIES = 5;
const MAX_IDLE_LOG_BYTES = 64 * 1024 * 1024;

export function openSqlite(path: string, journal = "WAL"): Engine {
  const file = new Sqlite(path);
  file.pragma("synchronous = FULL");
  file.pragma("foreign_keys = ON");
  file.pragma("secure_delete = ON");
  // Each write's savepoint keeps copies of pages, which would otherwise spill to a temporary file.
  file.pragma("temp_store = MEMORY");
  // A migration or a restore would otherwise leave a log as large as the gym.
  file.pragma(`journal_size_limit = ${MAX_IDLE_LOG_BYTES}`);
  const prepare = cacheStatements(file);
  const run = (statement: string): unknown => prepare(statement).run();
  const setting = (name: string): number =>
    Number(file.pragma(name, { simple: true }));

  // There is one connection, so reads wait while a transaction is open and never see half a write.
  let held: Promise<void> | undefined;
  async function hold<T>(work: () => T | Promise<T>): Promise<T> {
    while (held) await held;
    const { promise, resolve } = Promise.withResolvers<void>();
    held = promise;
    try {
      return await work();
    } finally {
      held = undefined;
      resolve();
    }
  }

  const checkpoints = backgroundCheckpoints(file, hold);

  const writer: Writer = {
    queries: sqliteQueries(file, prepare, () => undefined),
    run,
    announce: () => undefined,
  };

  function transact<T>(begin: string, work: () => Promise<T>): Promise<T> {
    return hold(async () => {
      run(begin);
      try {
        const result = await work();
        run("commit");
        checkpoints.afterCommit();
        return result;
      } catch (error) {
        // SQLite has already rolled back after some errors, such as a full disk.
        if (file.inTransaction) run("rollback");
        throw error;
      }
    });
  }

  async function emptyLog(): Promise<void> {
    // A checkpoint reports a reader in another process as busy instead of throwing.
    for (let tries = 0; tries < CHECKPOINT_TRIES; tries += 1) {
      await checkpoints.idle();
      if ((await hold(() => setting("wal_checkpoint(TRUNCATE)"))) === 0) return;
      await sleep(100);
    }
  }

  // `user_version` records that a rebuild is owed: secure_delete can leave fragments in busy pages.
  async function compact(): Promise<void> {
    await hold(() => {
      if (setting("user_version") === 0) return;
      // The rebuild's copy of the whole gym is temporary data too, and must not be held in memory.
      file.pragma("temp_store = FILE");
      try {
        file.exec("vacuum");
      } finally {
        file.pragma("temp_store = MEMORY");
      }
      file.pragma("user_version = 0");
    });
    await emptyLog();
  }

  return {
    name: "sqlite",
    read: sqliteQueries(file, prepare, () => held),
    exclusively: (work) => transact("begin immediate", () => work(writer)),
    snapshot: (work) => transact("begin", () => work(writer.queries)),
    start: () => hold(() => void file.pragma(`journal_mode = ${journal}`)),
    async scrub() {
      const sizeBytes = await hold(() => {
        file.pragma("user_version = 1");
        return setting("page_count") * setting("page_size");
      });
      await (sizeBytes <= REBUILD_AT_ONCE_BYTES ? compact() : emptyLog());
    },
    compact,
    async close() {
      await checkpoints.stop();
      await hold(() => file.close());
    },
  };
}
