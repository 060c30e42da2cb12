import {
  correctSpan,
  dayAt,
  type Entry,
  hasTimedOut,
  reasonNotToScore,
  type Session,
  type SessionEnding,
  type SessionOutcome,
  type SessionProgress,
  type SessionSpan,
} from "@gym-check/common";
import type { Queries, Transaction } from "../db/database.ts";
import { type GymRow, readGym } from "../repository/gym.ts";
import {
  deleteSession,
  findSession,
  insertSession,
  type SessionRow,
} from "../repository/sessions.ts";
import { packSets } from "../repository/setLogs.ts";
import { findOwnSheet } from "../repository/sheets.ts";
import { payAction } from "./awards.ts";
import type { Context } from "./context.ts";
import { acceptDistance } from "./gym.ts";
import { toSession } from "./history.ts";
import { notFound, Refusal } from "./refusal.ts";

const UNKNOWN_SHEET_NAME = "Workout";

/** One report of a session from a phone, with what the server already holds of it. */
interface Report {
  id: string;
  accountId: string;
  body: SessionProgress;
  stored: SessionRow | undefined;
}

async function findOwnSession(
  db: Queries,
  accountId: string,
  id: string,
): Promise<SessionRow | undefined> {
  const stored = await findSession(db, id);
  if (stored && stored.accountId !== accountId) throw notFound("Workout");
  return stored;
}

function hasEnded(stored: SessionRow): boolean {
  return stored.state !== "in_progress";
}

function outcomeOf(row: SessionRow): SessionOutcome {
  return {
    state: row.state,
    awards: JSON.parse(row.awards) as Entry[],
    noPointsReason: row.noPointsReason ?? undefined,
  };
}

function spanOf(startedAt: string, finishedAt: string): SessionSpan {
  return correctSpan(
    {
      startedAtMs: Date.parse(startedAt),
      finishedAtMs: Date.parse(finishedAt),
    },
    Date.now(),
  );
}

/** The row for a session still in progress. Its first snapshot of the sheet is the one that stays. */
async function openRow(
  db: Queries,
  gym: GymRow,
  { id, accountId, body, stored }: Report,
  startedAtMs: number,
): Promise<SessionRow> {
  const sheet = await findOwnSheet(db, accountId, body.sheetId);
  const shown = body.sheet && JSON.stringify(body.sheet.exercises);
  return {
    id,
    accountId,
    sheetId: sheet?.id ?? null,
    sheetName:
      stored?.sheetName ??
      body.sheet?.name ??
      sheet?.name ??
      UNKNOWN_SHEET_NAME,
    exercises: stored?.exercises ?? shown ?? sheet?.exercises ?? "[]",
    state: "in_progress",
    day: dayAt(startedAtMs, gym.timeZone),
    startedAt: startedAtMs,
    finishedAt: null,
    distanceM: null,
    ...packSets(body.sets),
    doneSets: body.sets.filter((set) => set.done).length,
    noPointsReason: null,
    awards: "[]",
  };
}

/** Every report carries the whole session, so it replaces the last. */
async function keep(
  db: Queries,
  { stored }: Report,
  row: SessionRow,
): Promise<void> {
  if (stored) await deleteSession(db, row.id);
  await insertSession(db, row);
}

export function saveSession(
  ctx: Context,
  accountId: string,
  id: string,
  body: SessionProgress,
): Promise<Session> {
  return ctx.db.write(async (tx) => {
    const stored = await findOwnSession(tx, accountId, id);
    if (stored && hasEnded(stored)) return toSession(stored);
    const report = { id, accountId, body, stored };
    const startedAtMs =
      stored?.startedAt ?? spanOf(body.startedAt, body.startedAt).startedAtMs;
    const row = await openRow(tx, await readGym(tx), report, startedAtMs);
    if (!row.sheetId) throw notFound("Sheet");
    await keep(tx, report, row);
    return toSession(row);
  });
}

/** The distance to store, or the refusal as a value: thrown, it would roll back the sets too. */
function distanceOrRefusal(
  gym: GymRow,
  body: SessionEnding,
  startedAtMs: number,
): number | null | Refusal {
  try {
    return acceptDistance(gym, body.distanceM, startedAtMs);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** Judges a finish, and pays for it if it scores. */
async function settle(
  tx: Transaction,
  gym: GymRow,
  open: SessionRow,
  body: SessionEnding,
  span: SessionSpan,
): Promise<SessionRow | Refusal> {
  const ended = { ...open, finishedAt: span.finishedAtMs };
  const reason = reasonNotToScore(span, body.sets, Date.now());
  if (reason === "timed_out") {
    return { ...ended, state: "abandoned", noPointsReason: reason };
  }
  const distanceM = distanceOrRefusal(gym, body, span.startedAtMs);
  if (distanceM instanceof Refusal) return distanceM;
  const finished = { ...ended, state: "finished", distanceM } as const;
  if (reason) return { ...finished, noPointsReason: reason };

  const awards = await payAction(tx, open.accountId, {
    reason: "workout",
    sourceId: open.id,
    label: open.sheetName,
    day: open.day,
    atMs: span.finishedAtMs,
  });
  return {
    ...finished,
    awards: JSON.stringify(awards),
    noPointsReason: awards.length > 0 ? null : "already_scored_that_day",
  };
}

export async function finishSession(
  ctx: Context,
  accountId: string,
  id: string,
  body: SessionEnding,
): Promise<SessionOutcome> {
  const result = await ctx.db.write(async (tx) => {
    const stored = await findOwnSession(tx, accountId, id);
    if (stored && hasEnded(stored)) return outcomeOf(stored);
    const report = { id, accountId, body, stored };
    const gym = await readGym(tx);
    const span = spanOf(body.startedAt, body.finishedAt);
    const open = await openRow(tx, gym, report, span.startedAtMs);
    if (!open.sheetId) throw notFound("Sheet");

    const settled = await settle(tx, gym, open, body, span);
    const refused = settled instanceof Refusal;
    await keep(tx, report, refused ? open : settled);
    return refused ? settled : outcomeOf(settled);
  });
  if (result instanceof Refusal) throw result;
  return result;
}

/** The way out of any refused finish, so it asks for neither a distance nor a known sheet. */
export function abandonSession(
  ctx: Context,
  accountId: string,
  id: string,
  body: SessionEnding,
): Promise<SessionOutcome> {
  return ctx.db.write(async (tx) => {
    const stored = await findOwnSession(tx, accountId, id);
    if (stored && hasEnded(stored)) return outcomeOf(stored);
    const report = { id, accountId, body, stored };
    const { startedAtMs, finishedAtMs } = spanOf(
      body.startedAt,
      body.finishedAt,
    );
    const row: SessionRow = {
      ...(await openRow(tx, await readGym(tx), report, startedAtMs)),
      state: "abandoned",
      finishedAt: finishedAtMs,
      noPointsReason: hasTimedOut(startedAtMs, finishedAtMs)
        ? "timed_out"
        : "abandoned",
    };
    await keep(tx, report, row);
    return outcomeOf(row);
  });
}

export function discardSession(
  ctx: Context,
  accountId: string,
  id: string,
): Promise<void> {
  return ctx.db.write(async (tx) => {
    const stored = await findOwnSession(tx, accountId, id);
    if (stored && hasEnded(stored)) {
      throw new Refusal(
        409,
        "already_ended",
        "This workout has ended, so it stays in your history",
      );
    }
    await deleteSession(tx, id);
  });
}
