import {
  hasTimedOut,
  type ObservedSession,
  type Session,
  toInstant,
} from "@gym-check/common";
import {
  findCheckedInDays,
  findSessions,
  type ListedSession,
} from "../repository/sessions.ts";
import { unpackSets } from "../repository/setLogs.ts";
import { requireAccount } from "./accounts.ts";
import type { Context } from "./context.ts";
import {
  decodeCursor,
  instantAndId,
  PAGE_QUERY_LIMIT,
  toPage,
} from "./paging.ts";

type MeasuredSession = Omit<ObservedSession, "checkedIn">;

interface Page<Item extends Session> {
  sessions: Item[];
  next: string | null;
}

/** The timeout is applied on reading, so it is right after any gap and gives way to a queued finish. */
export function toSession(row: ListedSession): MeasuredSession {
  const timedOut =
    row.state === "in_progress" && hasTimedOut(row.startedAt, Date.now());
  return {
    id: row.id,
    sheetId: row.sheetId,
    sheetName: row.sheetName,
    state: timedOut ? "abandoned" : row.state,
    day: row.day,
    startedAt: toInstant(row.startedAt),
    finishedAt: row.finishedAt === null ? null : toInstant(row.finishedAt),
    noPointsReason: timedOut ? "timed_out" : (row.noPointsReason ?? undefined),
    distanceM: row.distanceM,
    sets: unpackSets(row.sets),
  };
}

export async function listSessions(
  ctx: Context,
  accountId: string,
  { cursor, day }: { cursor?: string; day?: string },
): Promise<Page<MeasuredSession>> {
  const rows = await findSessions(ctx.db.read, accountId, {
    day,
    before: decodeCursor(cursor, instantAndId),
    limit: PAGE_QUERY_LIMIT,
  });
  const { items, next } = toPage(rows, (row) => [row.startedAt, row.id]);
  return { sessions: items.map(toSession), next };
}

/** For staff, who judge a workout by its length, its sets and that day's check-in. */
export async function listObservedSessions(
  ctx: Context,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<ObservedSession>> {
  await requireAccount(ctx.db.read, memberId);
  const { sessions, next } = await listSessions(ctx, memberId, { cursor });
  const attended = await findCheckedInDays(
    ctx.db.read,
    memberId,
    sessions.map((session) => session.day),
  );
  return {
    sessions: sessions.map((session) => ({
      ...session,
      checkedIn: attended.has(session.day),
    })),
    next,
  };
}
