import type { Gym } from "../contract/gym.ts";
import type { NoPointsReason, SetLog } from "../contract/sessions.ts";
import { HOUR_MS, MINUTE_MS } from "./calendar.ts";

export const SESSION_TIMEOUT_MS = 4 * HOUR_MS;
export const TIMEOUT_REMINDER_LEAD_MS = 30 * MINUTE_MS;
export const LATE_SYNC_LIMIT_MS = 168 * HOUR_MS;
export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export const NO_POINTS_MESSAGES: Record<NoPointsReason, string> = {
  abandoned: "This workout was saved without points.",
  timed_out: "This workout was open for 4 hours, so it earns no points.",
  no_sets_done: "A workout needs at least one set done to earn points.",
  synced_too_late:
    "This workout reached the gym more than 7 days after it ended, so it earns no points.",
  already_scored_that_day:
    "Another workout already earned that day's points. A day scores once, even if its points are voided. This workout is in your history.",
};

export interface SessionSpan {
  startedAtMs: number;
  finishedAtMs: number;
}

export function hasTimedOut(startedAtMs: number, atMs: number): boolean {
  return atMs - startedAtMs >= SESSION_TIMEOUT_MS;
}

/** The times that the server records for those that a phone reports. */
export function correctSpan(reported: SessionSpan, nowMs: number): SessionSpan {
  const finishedAtMs = Math.max(reported.finishedAtMs, reported.startedAtMs);
  const aheadMs = finishedAtMs - nowMs;
  const shiftMs = aheadMs > CLOCK_TOLERANCE_MS ? aheadMs : 0;
  return {
    startedAtMs: reported.startedAtMs - shiftMs,
    finishedAtMs: finishedAtMs - shiftMs,
  };
}

/** Why a finish arriving at `nowMs` cannot score, whatever else the member did that day. */
export function reasonNotToScore(
  span: SessionSpan,
  sets: readonly Pick<SetLog, "done">[],
  nowMs: number,
): NoPointsReason | undefined {
  if (hasTimedOut(span.startedAtMs, span.finishedAtMs)) return "timed_out";
  if (!sets.some((set) => set.done)) return "no_sets_done";
  if (nowMs - span.finishedAtMs > LATE_SYNC_LIMIT_MS) return "synced_too_late";
  return undefined;
}

/** The location rule covers only workouts started after it was switched on. */
export function finishNeedsLocation(
  gym: Pick<Gym, "requireLocation" | "locationRequiredSince">,
  startedAtMs: number,
): boolean {
  return (
    gym.requireLocation &&
    (gym.locationRequiredSince === null ||
      startedAtMs >= Date.parse(gym.locationRequiredSince))
  );
}

/** The sheet that follows the last one finished, going round; the first if that one is not listed. */
export function sheetAfter(
  orderedIds: readonly string[],
  lastFinishedId: string | null,
): string | null {
  const index = orderedIds.findIndex((id) => id === lastFinishedId);
  return orderedIds[(index + 1) % orderedIds.length] ?? null;
}

/**
 * Turns a random UUID into one that sorts by time (version 7 of RFC 9562). The server then
 * stores a day's workouts side by side in its indexes, which makes a finish much cheaper.
 */
export function timeOrderedId(atMs: number, randomUuid: string): string {
  const time = Math.max(0, Math.floor(atMs)).toString(16).padStart(12, "0");
  return `${time.slice(0, 8)}-${time.slice(8, 12)}-7${randomUuid.slice(15)}`;
}
