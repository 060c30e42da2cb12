import type { Engine, Transaction, Writer } from "./engine.ts";
import type { DatabaseEvent } from "./events.ts";

const MAX_WRITES_PER_COMMIT = 256;
const MAX_GATHER_TURNS = 4;

export type Write = <T>(work: (tx: Transaction) => Promise<T>) => Promise<T>;

interface Job {
  work(tx: Transaction): Promise<unknown>;
  resolve(value: unknown): void;
  reject(error: unknown): void;
}

/**
 * Runs writes one after another, each in a savepoint of its own. Those that arrive
 * together share one commit, and so one flush to disk; none is answered before it.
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
    for (const job of jobs) {
      const eventsBefore = events.length;
      await writer.run("savepoint job");
      try {
        const value = await job.work(tx);
        answers.push(() => job.resolve(value));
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

  async function drain(): Promise<void> {
    do {
      await gather();
      await commit(waiting.splice(0, MAX_WRITES_PER_COMMIT));
    } while (waiting.length > 0);
    draining = undefined;
  }

  return {
    write: <T>(work: (tx: Transaction) => Promise<T>) =>
      new Promise<T>((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    idle: async () => draining,
  };
}
