import { MAX_REST_SEC, MIN_REST_SEC, setLog } from "@gym-check/common";
import { z } from "zod";

export const REST_STEP_SEC = 15;

/** Android drops an alert whose time has passed on the way to it, and iOS refuses one. */
export const MIN_ALERT_LEAD_MS = 1000;

const position = setLog.pick({ exerciseIndex: true, setIndex: true });

/** Both times are on the phone's own clock, which is the one that its alarms follow. */
export const rest = z.object({
  sessionId: z.string(),
  /** The set whose Done started it. */
  set: position,
  next: position
    .extend({ exerciseName: z.string(), setCount: z.int() })
    .nullable(),
  startedAtMs: z.number(),
  endsAtMs: z.number(),
  /** The end has been dealt with, so nothing more may ring for it. */
  isOver: z.boolean(),
});
export type Rest = z.infer<typeof rest>;

export type RestDirection = "longer" | "shorter";

type RestCause = Pick<Rest, "sessionId" | "set" | "next">;

export function lengthMs({ startedAtMs, endsAtMs }: Rest): number {
  return endsAtMs - startedAtMs;
}

/** Never negative, and never more than the rest itself when the clock has been set back. */
export function remainingMs(current: Rest, nowMs: number): number {
  if (current.isOver) return 0;
  return Math.min(Math.max(current.endsAtMs - nowMs, 0), lengthMs(current));
}

export function startRest(
  { sessionId, set, next }: RestCause,
  restSec: number,
  nowMs: number,
): Rest {
  const lengthSec = Math.min(Math.max(restSec, MIN_REST_SEC), MAX_REST_SEC);
  const endsAtMs = nowMs + lengthSec * 1000;
  return { sessionId, set, next, startedAtMs: nowMs, endsAtMs, isOver: false };
}

/** What the passing of time, or a change to the clock, has done to a rest. */
export function observeClock(current: Rest, nowMs: number): Rest {
  if (current.isOver) return current;
  if (nowMs >= current.endsAtMs) return { ...current, isOver: true };
  if (nowMs >= current.startedAtMs) return current;
  return startRest(current, lengthMs(current) / 1000, nowMs);
}

function stepMs(direction: RestDirection): number {
  return (direction === "longer" ? REST_STEP_SEC : -REST_STEP_SEC) * 1000;
}

export function canAdjust(current: Rest, direction: RestDirection): boolean {
  if (current.isOver) return direction === "longer";
  const adjustedSec = (lengthMs(current) + stepMs(direction)) / 1000;
  return adjustedSec >= MIN_REST_SEC && adjustedSec <= MAX_REST_SEC;
}

export function adjustRest(
  before: Rest,
  direction: RestDirection,
  nowMs: number,
): Rest {
  const current = observeClock(before, nowMs);
  if (!canAdjust(current, direction)) return current;
  if (current.isOver) return startRest(current, REST_STEP_SEC, nowMs);
  const endsAtMs = current.endsAtMs + stepMs(direction);
  return endsAtMs - nowMs < MIN_ALERT_LEAD_MS
    ? { ...current, endsAtMs: nowMs, isOver: true }
    : { ...current, endsAtMs };
}
