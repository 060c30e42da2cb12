import { HOUR_MS, MINUTE_MS } from "./calendar.ts";

export const EVENT_OPENS_BEFORE_MS = 30 * MINUTE_MS;
export const EVENT_CLOSES_AFTER_MS = 3 * HOUR_MS;

export type EventPhase = "upcoming" | "open" | "over";

/** "I'm here" works while an event is `open`, both ends included. */
export function eventPhase(startsAtMs: number, nowMs: number): EventPhase {
  if (nowMs < startsAtMs - EVENT_OPENS_BEFORE_MS) return "upcoming";
  return nowMs <= startsAtMs + EVENT_CLOSES_AFTER_MS ? "open" : "over";
}
