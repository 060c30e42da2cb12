import { once } from "node:events";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";
import type Sqlite from "better-sqlite3";

/** With more, one flush holds the disk for long enough to delay the next commit. */
const PAGES_PER_CHECKPOINT = 250;
/** The log restarts only once all of it is copied. At this length, writes that leave no gap are paused for that. */
const MAX_LOG_PAGES = 8000;
/** Each pass copies what was committed during the one before, so after a few the pause is short. */
const PASSES_BEFORE_PAUSE = 4;

// A string, because a thread that loads TypeScript needs several times the memory.
const COPIER = `
  const { parentPort, workerData } = require("node:worker_threads");
  const file = new (require(workerData.driver))(workerData.path, { fileMustExist: true });
  file.pragma("synchronous = FULL");
  parentPort.on("message", (passes) => {
    for (let pass = 0; pass < passes; pass += 1) file.pragma("wal_checkpoint(PASSIVE)");
    parentPort.postMessage("copied");
  });`;

export interface Checkpoints {
  afterCommit(): void;
  idle(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Moves pages from SQLite's log to its file on another thread. Left to SQLite, one commit
 * in every few would do so itself, and every request would wait for the disk meanwhile.
 */
export function backgroundCheckpoints(
  file: Sqlite.Database,
  betweenWrites: (work: () => void) => Promise<void>,
): Checkpoints {
  file.pragma("wal_autocheckpoint = 0");
  let copier: Worker | undefined;
  let running: Promise<void> | undefined;
  // A backup in progress keeps the log from restarting, so its length alone would be due at every commit.
  let pagesAtLastTry = 0;

  async function copyOnThread(passes: number): Promise<void> {
    copier ??= new Worker(COPIER, {
      eval: true,
      execArgv: [],
      workerData: {
        driver: createRequire(import.meta.url).resolve("better-sqlite3"),
        path: file.name,
      },
    });
    copier.postMessage(passes);
    await once(copier, "message");
  }

  // The driver closes the thread's connection as the thread ends.
  async function dropCopier(): Promise<void> {
    await copier?.terminate();
    copier = undefined;
  }

  async function checkpoint(mustRestart: boolean): Promise<void> {
    await copyOnThread(mustRestart ? PASSES_BEFORE_PAUSE : 1).catch(dropCopier);
    try {
      if (mustRestart)
        await betweenWrites(() => file.pragma("wal_checkpoint(PASSIVE)"));
    } catch {
      // The pages are safe in the log, and a full or broken disk also fails the next write.
    }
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
      running = checkpoint(pages >= MAX_LOG_PAGES);
    },
    idle: async () => running,
    async stop() {
      await running;
      await dropCopier();
    },
  };
}
