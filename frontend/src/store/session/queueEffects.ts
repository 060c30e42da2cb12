import { routes, type SessionOutcome } from "@gym-check/common";
import { isAnyOf, type ListenerEffectAPI } from "@reduxjs/toolkit";
import type { ApiError } from "../../api/apiError";
import { baseApi } from "../../api/baseApi";
import { sendRequest } from "../../api/sendRequest";
import type { Tag } from "../../api/tags";
import { isAccountChange, signedIn } from "../authSlice";
import {
  appForegrounded,
  networkChanged,
  reconnected,
} from "../connectionSlice";
import type { RootState } from "../rootReducer";
import {
  type AppDispatch,
  type AppThunk,
  flushSaves,
  type Listen,
} from "../thunk";
import {
  isSessionClosed,
  itemAcknowledged,
  itemRefused,
  pointsGivenUp,
  retryRequested,
} from "./events";
import { nextToSend, type QueueItem, retryDelayMs, verdictOn } from "./queue";
import { waitAtMost } from "../../utils/waitAtMost";

/** Storage that hangs must not also keep a workout from the server. */
const SAVE_WAIT_MS = 2000;

const CHANGED_BY_AN_ENDING: Tag[] = [
  "Challenges",
  "Me",
  "Points",
  "Ranking",
  "Sessions",
  "Sheets",
];

const isWorthTryingNow = isAnyOf(
  networkChanged,
  appForegrounded,
  isSessionClosed,
  retryRequested,
  pointsGivenUp,
);

type Listener = ListenerEffectAPI<RootState, AppDispatch>;

interface Delivery {
  outcome?: SessionOutcome;
  error?: ApiError;
}

function deliver(
  { sessionId: id, change }: QueueItem,
  signal: AbortSignal,
): AppThunk<Promise<Delivery>> {
  return async (dispatch) => {
    const params = { id };
    if (change.kind === "discard") {
      return dispatch(sendRequest(routes.discardSession, { params }, signal));
    }
    if (change.kind === "progress") {
      const body = { id, ...change.body };
      return dispatch(sendRequest(routes.saveSession, { body }, signal));
    }
    const route =
      change.kind === "finish" ? routes.finishSession : routes.abandonSession;
    const { data, error } = await dispatch(
      sendRequest(route, { params, body: change.body }, signal),
    );
    return { outcome: data, error };
  };
}

/** Saves, then sends, one item at a time, until the listener is cancelled or the token refused. */
async function runQueue(api: Listener): Promise<void> {
  const waitingItem = (): QueueItem | undefined =>
    nextToSend(api.getState().session.queue);
  let failures = 0;
  let justReconnected = false;
  for (;;) {
    const item = waitingItem();
    if (!item) {
      await api.condition(() => waitingItem() !== undefined);
      continue;
    }
    await waitAtMost(SAVE_WAIT_MS, api.pause(api.dispatch(flushSaves())));
    // Cancelled during that wait, it would send this member's item with the next one's token.
    if (api.signal.aborted) return;
    const { outcome, error } = await api.pause(
      api.dispatch(deliver(item, api.signal)),
    );
    if (api.signal.aborted) return;

    const verdict = error && verdictOn(error.status);
    if (verdict === "pause") return;
    if (verdict === "retry") {
      failures += 1;
      // Where only this request fails, each failure is followed by a reconnection: heeding all would spin.
      const wakes = justReconnected
        ? isWorthTryingNow
        : isAnyOf(isWorthTryingNow, reconnected);
      const delayMs = retryDelayMs(failures, Math.random());
      const cause = await waitAtMost(delayMs, api.take(wakes));
      justReconnected = reconnected.match(cause?.[0]);
      continue;
    }
    failures = 0;
    justReconnected = false;
    const { revision } = item;
    // A refused discard holds no sets, so there is nothing to set aside.
    if (error && item.change.kind !== "discard") {
      api.dispatch(itemRefused({ revision, message: error.message }));
      continue;
    }
    api.dispatch(itemAcknowledged({ revision, outcome }));
    if (item.change.kind !== "progress") {
      api.dispatch(baseApi.util.invalidateTags(CHANGED_BY_AN_ENDING));
    }
  }
}

export function queueEffects(listen: Listen): void {
  listen({
    matcher: isAccountChange,
    effect: async (action, api) => {
      api.cancelActiveListeners();
      if (signedIn.match(action)) await runQueue(api);
    },
  });
}
