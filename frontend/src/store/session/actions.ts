import {
  finishNeedsLocation,
  type Gym,
  hasTimedOut,
  type SetLog,
  type SetPosition,
  type Sheet,
  timeOrderedId,
} from "@gym-check/common";
import { randomUUID } from "expo-crypto";
import { gymApi } from "../../api/gymApi";
import {
  type LocationProblem,
  measureDistance,
  type Measurement,
} from "../../device/location";
import { serverNowMs } from "../clockSlice";
import type { AppThunk } from "../thunk";
import {
  finishPending,
  finishSettled,
  retryRequested,
  sessionAbandoned,
  sessionDiscarded,
  sessionFinished,
  sessionStarted,
  sessionTimedOut,
  setDone,
  setFocused,
  setUndone,
} from "./events";
import {
  findSet,
  type OpenSession,
  positionOf,
  problemWith,
  setAfter,
} from "./openSession";
import { selectOpenSession, type UnsyncedWorkout } from "./selectors";

export interface FinishRefusal {
  cause: "input" | LocationProblem;
  message: string;
}

export function startWorkout(
  sheet: Sheet,
  lastSets: readonly SetLog[],
): AppThunk {
  return (dispatch, getState) => {
    if (selectOpenSession(getState())) return;
    const startedAtMs = serverNowMs(getState());
    dispatch(
      sessionStarted({
        sessionId: timeOrderedId(startedAtMs, randomUUID()),
        sheet,
        lastSets,
        startedAtMs,
      }),
    );
  };
}

/** The open session, after closing it if its four hours are up. Timers stop in a sleeping phone. */
export function sessionUnlessTimedOut(): AppThunk<OpenSession | null> {
  return (dispatch, getState) => {
    const session = selectOpenSession(getState());
    if (!session) return null;
    if (!hasTimedOut(session.startedAtMs, serverNowMs(getState()))) {
      return session;
    }
    dispatch(sessionTimedOut());
    return null;
  };
}

/** Marks a set done, or takes that back. Returns why, if its numbers cannot be recorded. */
export function toggleSet(position: SetPosition): AppThunk<string | undefined> {
  return (dispatch) => {
    const session = dispatch(sessionUnlessTimedOut());
    const draft = findSet(session, position);
    const planned = session?.exercises[position.exerciseIndex];
    if (!session || !draft || !planned) return undefined;
    const set = positionOf(position);
    if (draft.done) return void dispatch(setUndone({ set }));

    const problem = problemWith(draft);
    if (problem) return problem;
    dispatch(
      setDone({
        sessionId: session.id,
        set,
        restSec: planned.restSec,
        at: Date.now(),
        next: setAfter(session, set),
      }),
    );
    return undefined;
  };
}

async function measureIfNeeded(
  gym: Gym | undefined,
  startedAtMs: number,
): Promise<Measurement> {
  return gym && finishNeedsLocation(gym, startedAtMs)
    ? measureDistance(gym)
    : {};
}

function focusUnrecordableSet(session: OpenSession): AppThunk<string | null> {
  return (dispatch) => {
    const set = session.sets.find((each) => each.done && problemWith(each));
    if (!set) return null;
    dispatch(setFocused(positionOf(set)));
    return `${set.exerciseName}, set ${set.setIndex + 1}: ${problemWith(set)}`;
  };
}

const selectGym = gymApi.endpoints.getGym.select(undefined);

/** Hands the workout to the queue. On a refusal the session stays open. */
export function finishWorkout(): AppThunk<Promise<FinishRefusal | undefined>> {
  return async (dispatch, getState) => {
    const session = dispatch(sessionUnlessTimedOut());
    if (!session) return undefined;
    const message = dispatch(focusUnrecordableSet(session));
    if (message) return { cause: "input", message };

    const finishedAtMs = serverNowMs(getState());
    const gym = selectGym(getState()).data;
    dispatch(finishPending());
    try {
      const place = await measureIfNeeded(gym, session.startedAtMs);
      // A fix can take 15 s, in which the session may close or the account change.
      if (selectOpenSession(getState())?.id !== session.id) return undefined;
      if (place.problem)
        return { cause: place.problem, message: place.message };
      dispatch(sessionFinished({ finishedAtMs, distanceM: place.distanceM }));
      return undefined;
    } finally {
      dispatch(finishSettled());
    }
  };
}

export function abandonWorkout(): AppThunk {
  return (dispatch, getState) => {
    if (!dispatch(sessionUnlessTimedOut())) return;
    dispatch(sessionAbandoned({ finishedAtMs: serverNowMs(getState()) }));
  };
}

export function discardWorkout(): AppThunk {
  return (dispatch) => void dispatch(sessionDiscarded());
}

/** Sends a refused workout again, with a new distance if the gym wants one. Returns why it could not. */
export function retryWorkout({
  sessionId,
  kind,
  body,
}: UnsyncedWorkout): AppThunk<Promise<string | undefined>> {
  return async (dispatch) => {
    // The refusal may be the first that this phone has heard of the location rule.
    const { data: gym } = await dispatch(
      gymApi.endpoints.getGym.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      }),
    );
    const place: Measurement =
      kind === "finish"
        ? await measureIfNeeded(gym, Date.parse(body.startedAt))
        : {};
    if (place.problem) return place.message;
    dispatch(retryRequested({ sessionId, distanceM: place.distanceM }));
    return undefined;
  };
}
