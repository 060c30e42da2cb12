import { SESSION_TIMEOUT_MS } from "@gym-check/common";
import { createSelector } from "@reduxjs/toolkit";
import type { OpenSession } from "./openSession";
import type { EndedSession, Training } from "./sessionSlice";

interface State {
  session: Training;
}

interface StateWithClock extends State {
  clock: { offsetMs: number };
}

/** A workout that has ended on this phone and that the server has not acknowledged. */
export interface UnsyncedWorkout extends EndedSession {
  sheetName: string;
  /** The server's reason, if it refused the workout. */
  refusal: string | null;
}

export function selectOpenSession(state: State): OpenSession | null {
  return state.session.open;
}

/** On the phone's own clock, which is the one that its timers and alarms follow. */
export function selectStartAtPhoneMs(state: StateWithClock): number | null {
  const { open } = state.session;
  return open && open.startedAtMs - state.clock.offsetMs;
}

export function selectTimeoutAtPhoneMs(state: StateWithClock): number | null {
  const startMs = selectStartAtPhoneMs(state);
  return startMs === null ? null : startMs + SESSION_TIMEOUT_MS;
}

export function selectLastEnded(state: State): Training["lastEnded"] {
  return state.session.lastEnded;
}

/** Oldest first. */
export const selectUnsyncedWorkouts = createSelector(
  (state: State) => state.session.queue.items,
  (items): UnsyncedWorkout[] =>
    items.flatMap(({ sessionId, change, refusal }) => {
      if (change.kind !== "finish" && change.kind !== "abandon") return [];
      const { kind, body } = change;
      const sheetName = body.sheet?.name ?? "";
      return [{ sessionId, kind, body, sheetName, refusal }];
    }),
);
