import { routes } from "@gym-check/common";
import { isAnyOf } from "@reduxjs/toolkit";
import { baseApi } from "../api/baseApi";
import { sendRequest } from "../api/sendRequest";
import {
  appForegrounded,
  networkChanged,
  reconnected,
  selectIsOnline,
} from "./connectionSlice";
import type { Listen } from "./thunk";

const FIRST_PROBE_MS = 1000;
const SLOWEST_PROBE_MS = 15_000;

const mayHaveReconnected = isAnyOf(networkChanged, appForegrounded);

export function connectionEffects(listen: Listen): void {
  listen({
    predicate: (_action, state, before) =>
      selectIsOnline(before) && !selectIsOnline(state),
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      let waitMs = FIRST_PROBE_MS;
      while (!selectIsOnline(api.getState())) {
        await api.condition(mayHaveReconnected, waitMs);
        await api.dispatch(
          sendRequest(routes.getHealth, undefined, api.signal),
        );
        waitMs = Math.min(waitMs * 2, SLOWEST_PROBE_MS);
      }
    },
  });

  listen({
    predicate: (_action, state, before) =>
      !selectIsOnline(before) && selectIsOnline(state),
    effect: (_action, { dispatch }) => {
      dispatch(reconnected());
      dispatch(baseApi.internalActions.onOnline());
    },
  });

  listen({
    actionCreator: appForegrounded,
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.internalActions.onFocus());
    },
  });
}
