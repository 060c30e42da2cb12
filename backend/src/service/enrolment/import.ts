import { setImmediate } from "node:timers/promises";
import type { ImportReport } from "@gym-check/common";
import type { Queries } from "../../db/database.ts";
import type { Context } from "../context.ts";
import {
  carryOut,
  decide,
  loadRoster,
  REFUSAL_MESSAGES,
  type Decision,
} from "./matching.ts";
import { readMemberFile, type MemberLine } from "./memberFile.ts";

// Each batch is its own write, so check-ins get their turn in between.
const LINES_PER_WRITE = 100;
const SAMPLE_SIZE = 5;

interface Run {
  decisions: Map<MemberLine, Decision>;
  /** E-mails given up by earlier lines, with whose they were. A preview finds them still stored. */
  freedEmails: Map<string | null, string>;
  /** Lines refused for an e-mail that a later line may yet free. */
  waitingForEmail: Map<string | null, MemberLine>;
}

/** Adds to `queue` the lines that deserve another try. */
async function decideBatch(
  db: Queries,
  batch: MemberLine[],
  queue: MemberLine[],
  run: Run,
): Promise<Decision[]> {
  const roster = await loadRoster(
    db,
    batch.map((line) => line.record),
  );
  return batch.map((line) => {
    const { email } = line.record;
    if (roster.byEmail.get(email)?.id === run.freedEmails.get(email))
      roster.byEmail.delete(email);
    const decision = decide(line.record, roster);
    run.decisions.set(line, decision);
    if (decision.result === "refused") run.waitingForEmail.set(email, line);
    if (decision.result === "updated" && decision.changes.email) {
      const { account } = decision;
      run.freedEmails.set(account.email, account.id);
      const waiting = run.waitingForEmail.get(account.email);
      if (waiting) queue.push(waiting);
    }
    return decision;
  });
}

/**
 * Lines with an external id go first, and one that wants a freed e-mail is tried
 * again. So the order of the lines does not matter, and a second run changes nothing.
 */
export async function importMembers(
  ctx: Context,
  bytes: Buffer,
  { preview }: { preview: boolean },
): Promise<ImportReport> {
  const { columns, lines, problems } = await readMemberFile(bytes);
  const run: Run = {
    decisions: new Map(),
    freedEmails: new Map(),
    waitingForEmail: new Map(),
  };
  for (const queue of [
    lines.filter((line) => line.record.externalId),
    lines.filter((line) => !line.record.externalId),
  ]) {
    while (queue.length > 0) {
      const batch = queue.splice(0, LINES_PER_WRITE);
      if (preview) {
        await decideBatch(ctx.db.read, batch, queue, run);
      } else {
        await ctx.db.write(async (tx) =>
          carryOut(tx, await decideBatch(tx, batch, queue, run)),
        );
      }
      await setImmediate();
    }
  }

  const counts = { created: 0, updated: 0, unchanged: 0, deactivated: 0 };
  for (const [{ line }, decision] of run.decisions) {
    if (decision.result === "refused") {
      problems.push({ line, message: REFUSAL_MESSAGES[decision.code] });
      continue;
    }
    counts[decision.result] += 1;
    if (
      decision.result === "updated" &&
      decision.changes.status === "deactivated"
    )
      counts.deactivated += 1;
  }
  return {
    ...counts,
    problems: problems.sort((a, b) => a.line - b.line),
    columns,
    sample: lines.slice(0, SAMPLE_SIZE).map((line) => line.record),
  };
}
