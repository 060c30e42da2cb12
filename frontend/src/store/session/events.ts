import type {
  SessionOutcome,
  SetLog,
  SetPosition,
  Sheet,
} from "@gym-check/common";
import { createAction, isAnyOf } from "@reduxjs/toolkit";
import type { NextSet, SetField } from "./openSession";

export const sessionStarted = createAction<{
  sessionId: string;
  sheet: Sheet;
  lastSets: readonly SetLog[];
  startedAtMs: number;
}>("session/started");

export const setEdited = createAction<{
  set: SetPosition;
  field: SetField;
  text: string;
}>("session/setEdited");

export const setDone = createAction<{
  sessionId: string;
  set: SetPosition;
  restSec: number;
  /** The phone's own clock, which is the one that its alarms follow. */
  at: number;
  next: NextSet | null;
}>("session/setDone");

export const setUndone = createAction<{ set: SetPosition }>(
  "session/setUndone",
);

export const setFocused = createAction<SetPosition>("session/setFocused");

/** Carries the exercise's position in the sheet. */
export const exerciseOpened = createAction<number>("session/exerciseOpened");

export const sessionFinished = createAction<{
  finishedAtMs: number;
  distanceM?: number;
}>("session/finished");

/** Ended without points, keeping its sets. */
export const sessionAbandoned = createAction<{ finishedAtMs: number }>(
  "session/abandoned",
);

export const sessionDiscarded = createAction("session/discarded");

/** Between these two, Finish has been pressed and the phone is finding its position. */
export const finishPending = createAction("session/finishPending");
export const finishSettled = createAction("session/finishSettled");

export const sessionTimedOut = createAction("session/timedOut");

/** Matches every event after which no session is open. */
export const isSessionClosed = isAnyOf(
  sessionFinished,
  sessionAbandoned,
  sessionDiscarded,
  sessionTimedOut,
);

export const itemAcknowledged = createAction<{
  revision: number;
  outcome?: SessionOutcome;
}>("session/itemAcknowledged");

export const itemRefused = createAction<{ revision: number; message: string }>(
  "session/itemRefused",
);

export const retryRequested = createAction<{
  sessionId: string;
  distanceM?: number;
}>("session/retryRequested");

export const pointsGivenUp = createAction<{ sessionId: string }>(
  "session/pointsGivenUp",
);
