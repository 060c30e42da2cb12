import type { Engine, Transaction, Writer } from "./engine.ts";
import type { DatabaseEvent } from "./events.ts";

const MAX_WRITES_PER_COMMIT = 256;
const MAX_GATHER_TURNS = 4;

interface WriteOptions {
  /**
   * For a write that may change a row of every member. Sharing a commit takes a savepoint, and
   * within one each SQLite statement is slower the more pages have changed before it.
   */
  alone?: boolean;
}

export type Write = <T>(
  work: (tx: Transaction) => Promise<T>,
  options?: WriteOptions,
) => Promise<T>;

interface Job extends WriteOptions {
  work(tx: Transaction): Promise<unknown>;
  resolve(value: unknown): void;
  reject(error: unknown): void;
}

/**
 * Runs writes one after another. Those that arrive together share one commit, and so one
 * flush to disk, each in a savepoint of its own; none is answered before the commit.
 */
export function groupCommits(
  engine: Engine,
  onEvent: (event: DatabaseEvent) => void,
): { write: Write; idle(): Promise<void> } {
  const waiting: Job[] = [];
  let draining: Promise<void> | undefined;

  async function runJobs(
    jobs: Job[],
    writer: Writer,
    events: DatabaseEvent[],
    answers: (() => void)[],
  ): Promise<void> {
    const tx = Object.assign(writer.queries, {
      publish: (event: DatabaseEvent) => void events.push(event),
    });
    async function run(job: Job): Promise<void> {
      const value = await job.work(tx);
      answers.push(() => job.resolve(value));
    }
    async function runInSavepoint(job: Job): Promise<void> {
      const eventsBefore = events.length;
      await writer.run("savepoint job");
      try {
        await run(job);
      } catch (error) {
        events.length = eventsBefore;
        answers.push(() => job.reject(error));
        try {
          await writer.run("rollback to savepoint job");
        } catch {
          // The whole transaction is gone, and the first error says why.
          throw error;
        }
      }
      await writer.run("release savepoint job");
    }
    for (const job of jobs) await (jobs.length > 1 ? runInSavepoint : run)(job);
    if (events.length > 0) await writer.announce(events);
  }

  async function commit(jobs: Job[]): Promise<void> {
    const events: DatabaseEvent[] = [];
    const answers: (() => void)[] = [];
    try {
      await engine.exclusively((writer) =>
        runJobs(jobs, writer, events, answers),
      );
    } catch (error) {
      for (const job of jobs) job.reject(error);
      return;
    }
    for (const answer of answers) answer();
    for (const event of events) onEvent(event);
  }

  /** Lets requests that have already arrived join the commit, for as long as each turn brings more. */
  async function gather(): Promise<void> {
    let gathered = 0;
    for (
      let turn = 0;
      turn < MAX_GATHER_TURNS && waiting.length > gathered;
      turn += 1
    ) {
      gathered = waiting.length;
      // A request takes one turn to be read and one more to pass the token check.
      await new Promise(setImmediate);
      await new Promise(setImmediate);
    }
  }

  function takeNextGroup(): Job[] {
    const lone = waiting.findIndex((job) => job.alone);
    const count = lone === -1 ? waiting.length : Math.max(lone, 1);
    return waiting.splice(0, Math.min(count, MAX_WRITES_PER_COMMIT));
  }

  async function drain(): Promise<void> {
    do {
      await gather();
      await commit(takeNextGroup());
    } while (waiting.length > 0);
    draining = undefined;
  }

  return {
    write: <T>(work: (tx: Transaction) => Promise<T>, options?: WriteOptions) =>
      new Promise<T>((resolve, reject) => {
        waiting.push({ work, resolve, reject, ...options });
        draining ??= drain();
      }),
    idle: async () => draining,
  };
}
