import { day, type Entry, type StaffEntry } from "@gym-check/common";
import { z } from "zod";
import { findStatementPage } from "../repository/entries.ts";
import { findWorkoutsWithCheckIn } from "../repository/ledgerSources.ts";
import { requireAccount } from "./accounts.ts";
import { toEntry } from "./awards.ts";
import type { Context } from "./context.ts";
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from "./paging.ts";

interface Statement<Line> {
  entries: Line[];
  next: string | null;
}

const dayAndId = z.tuple([day, z.int()]);

export async function readStatement(
  ctx: Context,
  accountId: string,
  cursor: string | undefined,
): Promise<Statement<Entry>> {
  const rows = await findStatementPage(
    ctx.db.read,
    accountId,
    decodeCursor(cursor, dayAndId),
    PAGE_QUERY_LIMIT,
  );
  const { items, next } = toPage(rows, (row) => [row.day, row.id]);
  return { entries: items.map(toEntry), next };
}

export async function readStaffStatement(
  ctx: Context,
  accountId: string,
  cursor: string | undefined,
): Promise<Statement<StaffEntry>> {
  await requireAccount(ctx.db.read, accountId);
  const { entries, next } = await readStatement(ctx, accountId, cursor);
  const sessionIds = entries.flatMap(({ reason, sourceId }) =>
    reason === "workout" && sourceId ? sourceId : [],
  );
  const workouts = new Map<string | null, StaffEntry["workout"]>();
  for (const {
    id,
    startedAt,
    finishedAt,
    doneSets,
    checkedInAt,
  } of await findWorkoutsWithCheckIn(ctx.db.read, sessionIds)) {
    const durationSec = Math.round(
      ((finishedAt ?? startedAt) - startedAt) / 1000,
    );
    workouts.set(id, {
      durationSec,
      doneSets,
      checkedIn: checkedInAt !== null,
    });
  }
  return {
    entries: entries.map((entry) => ({
      ...entry,
      workout:
        entry.reason === "workout"
          ? (workouts.get(entry.sourceId) ?? null)
          : null,
    })),
    next,
  };
}
