import {
  parseReps,
  parseWeightKg,
  SESSION_TIMEOUT_MS,
  sessionEnding,
  sessionOutcome,
  toInstant,
} from "@gym-check/common";
import { createSlice } from "@reduxjs/toolkit";
import { z } from "zod";
import {
  exerciseOpened,
  itemAcknowledged,
  itemRefused,
  pointsGivenUp,
  retryRequested,
  sessionAbandoned,
  sessionDiscarded,
  sessionFinished,
  sessionStarted,
  sessionTimedOut,
  setDone,
  setEdited,
  setFocused,
  setUndone,
} from "./events";
import {
  draftSets,
  findSet,
  openSession,
  type OpenSession,
  positionOf,
  progressOf,
  type SetDraft,
} from "./openSession";
import {
  EMPTY_QUEUE,
  queue,
  withChange,
  withItemSetAside,
  withoutItem,
} from "./queue";

const endedSession = z.object({
  sessionId: z.string(),
  kind: z.enum(["finish", "abandon"]),
  body: sessionEnding,
});
export type EndedSession = z.infer<typeof endedSession>;

/** One slice, so that closing a session and queueing it are a single change on disk. */
export const savedTraining = z.object({
  open: openSession.nullable(),
  queue,
  /** Outlives its queue item, for the finished screen and for rotation without a connection. */
  lastEnded: endedSession
    .extend({ outcome: sessionOutcome.nullable() })
    .nullable(),
});
export type Training = z.infer<typeof savedTraining>;

const initialState: Training = {
  open: null,
  queue: EMPTY_QUEUE,
  lastEnded: null,
};

function queueProgress(state: Training): void {
  if (!state.open) return;
  state.queue = withChange(state.queue, state.open.id, {
    kind: "progress",
    body: progressOf(state.open),
  });
}

function endSession(
  state: Training,
  kind: EndedSession["kind"],
  finishedAtMs: number,
  distanceM?: number,
): void {
  if (!state.open) return;
  const body = {
    ...progressOf(state.open),
    finishedAt: toInstant(Math.max(finishedAtMs, state.open.startedAtMs)),
    distanceM,
  };
  state.queue = withChange(state.queue, state.open.id, { kind, body });
  state.lastEnded = { sessionId: state.open.id, kind, body, outcome: null };
  state.open = null;
}

function requeue(
  state: Training,
  sessionId: string,
  amendment: { kind?: "abandon"; distanceM?: number },
): void {
  const item = state.queue.items.find((each) => each.sessionId === sessionId);
  if (!item || item.refusal === null) return;
  const { change } = item;
  if (change.kind !== "finish" && change.kind !== "abandon") return;
  const kind = amendment.kind ?? change.kind;
  if (state.lastEnded?.sessionId === sessionId) state.lastEnded.kind = kind;
  state.queue = withChange(state.queue, sessionId, {
    kind,
    body: {
      ...change.body,
      distanceM: amendment.distanceM ?? change.body.distanceM,
    },
  });
}

/** Only sets that matched this one last time follow it, so a pyramid keeps its shape. */
function carryWeightForward(session: OpenSession, from: SetDraft): void {
  for (const set of session.sets) {
    if (
      set.exerciseIndex === from.exerciseIndex &&
      set.setIndex > from.setIndex &&
      set.lastTime?.weightKg === from.lastTime?.weightKg &&
      !set.done &&
      !set.weightTyped
    ) {
      set.weightKg = from.weightKg;
      set.weightText = from.weightText;
    }
  }
}

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        if (state.open) return;
        state.open = {
          id: payload.sessionId,
          sheetId: payload.sheet.id,
          sheetName: payload.sheet.name,
          exercises: payload.sheet.exercises,
          startedAtMs: payload.startedAtMs,
          sets: draftSets(payload.sheet, payload.lastSets),
          focus: { exerciseIndex: 0, setIndex: 0 },
        };
        queueProgress(state);
      })
      .addCase(setEdited, (state, { payload }) => {
        const set = findSet(state.open, payload.set);
        if (!set) return;
        if (payload.field === "weight") {
          set.weightText = payload.text;
          set.weightKg = parseWeightKg(payload.text).value ?? set.weightKg;
          set.weightTyped = true;
        } else {
          set.repsText = payload.text;
          set.reps = parseReps(payload.text).value ?? set.reps;
        }
        if (set.done) queueProgress(state);
      })
      .addCase(setDone, (state, { payload }) => {
        const set = findSet(state.open, payload.set);
        if (!state.open || !set) return;
        set.done = true;
        set.weightText = String(set.weightKg);
        set.repsText = String(set.reps);
        carryWeightForward(state.open, set);
        state.open.focus = positionOf(payload.next ?? set);
        queueProgress(state);
      })
      .addCase(setUndone, (state, { payload }) => {
        const set = findSet(state.open, payload.set);
        if (!state.open || !set) return;
        set.done = false;
        state.open.focus = positionOf(set);
        queueProgress(state);
      })
      .addCase(setFocused, (state, { payload }) => {
        if (state.open && findSet(state.open, payload)) {
          state.open.focus = positionOf(payload);
        }
      })
      .addCase(exerciseOpened, ({ open }, { payload }) => {
        const sets = open?.sets.filter((set) => set.exerciseIndex === payload);
        const target = sets?.find((set) => !set.done) ?? sets?.[0];
        if (open && target) open.focus = positionOf(target);
      })
      .addCase(sessionFinished, (state, { payload }) => {
        endSession(state, "finish", payload.finishedAtMs, payload.distanceM);
      })
      .addCase(sessionAbandoned, (state, { payload }) => {
        endSession(state, "abandon", payload.finishedAtMs);
      })
      .addCase(sessionTimedOut, (state) => {
        if (!state.open) return;
        const timeoutAtMs = state.open.startedAtMs + SESSION_TIMEOUT_MS;
        endSession(state, "abandon", timeoutAtMs);
      })
      .addCase(sessionDiscarded, (state) => {
        if (!state.open) return;
        // Sent even if nothing was acknowledged: a start whose reply was lost is on the server.
        state.queue = withChange(state.queue, state.open.id, {
          kind: "discard",
        });
        state.open = null;
      })
      .addCase(itemAcknowledged, (state, { payload }) => {
        const item = state.queue.items.find(
          (each) => each.revision === payload.revision,
        );
        if (state.lastEnded && state.lastEnded.sessionId === item?.sessionId) {
          state.lastEnded.outcome = payload.outcome ?? null;
        }
        state.queue = withoutItem(state.queue, payload.revision);
      })
      .addCase(itemRefused, (state, { payload }) => {
        state.queue = withItemSetAside(
          state.queue,
          payload.revision,
          payload.message,
        );
      })
      .addCase(retryRequested, (state, { payload }) => {
        requeue(state, payload.sessionId, { distanceM: payload.distanceM });
      })
      .addCase(pointsGivenUp, (state, { payload }) => {
        requeue(state, payload.sessionId, { kind: "abandon" });
      });
  },
});
