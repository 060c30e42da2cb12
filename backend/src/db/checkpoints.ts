import { once } from "node:events";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";
import type Sqlite from "better-sqlite3";

const PAGES_PER_CHECKPOINT = 4000;

/**
 * Each pass copies what was committed during the one before, so little is left after a few.
 * A string, because a thread that loads TypeScript needs several times the memory.
 */
const COPY_LOG = `
  const { workerData } = require("node:worker_threads");
  const file = new (require(workerData.driver))(workerData.path, { fileMustExist: true });
  file.pragma("synchronous = FULL");
  for (let pass = 0; pass < 6; pass += 1) file.pragma("wal_checkpoint(PASSIVE)");
  file.close();`;

export interface Checkpoints {
  afterCommit(): void;
  idle(): Promise<void>;
}

/** The pages are still in the log, and a disk that is full or broken also fails the next write. */
function leaveForNextTime(): void {}

/**
 * Moves pages from SQLite's log to its file on another thread. Left to SQLite, one commit
 * in every few would do so itself, and every request would wait for the disk meanwhile.
 */
export function backgroundCheckpoints(
  file: Sqlite.Database,
  betweenWrites: (work: () => void) => Promise<void>,
): Checkpoints {
  file.pragma("wal_autocheckpoint = 0");
  let running: Promise<void> | undefined;
  // A backup in progress keeps the log from restarting, so its length alone would be due at every commit.
  let pagesAtLastTry = 0;

  async function copyOnThread(): Promise<void> {
    const driver = createRequire(import.meta.url).resolve("better-sqlite3");
    const workerData = { driver, path: file.name };
    await once(
      new Worker(COPY_LOG, { eval: true, execArgv: [], workerData }),
      "exit",
    );
  }

  async function checkpoint(): Promise<void> {
    await copyOnThread().catch(leaveForNextTime);
    // The log restarts only once all of it is copied, which takes a pause in the writes.
    await betweenWrites(() => file.pragma("wal_checkpoint(PASSIVE)")).catch(
      leaveForNextTime,
    );
    running = undefined;
  }

  return {
    afterCommit() {
      if (running) return;
      const [{ log: pages }] = file.pragma("wal_checkpoint(NOOP)") as [
        { log: number },
      ];
      if (pages < pagesAtLastTry) pagesAtLastTry = 0;
      if (pages - pagesAtLastTry < PAGES_PER_CHECKPOINT) return;
      pagesAtLastTry = pages;
      running = checkpoint();
    },
    idle: async () => running,
  };
}
