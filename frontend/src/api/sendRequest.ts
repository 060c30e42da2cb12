import type { Route, RouteResponse } from "@gym-check/common";
import type { Dispatch } from "@reduxjs/toolkit";
import { CANCELLED, type ApiResult } from "./apiError";
import { callRoute, type RequestInput, type RequestParts } from "./client";
import { serverAnswered, serverMissed, tokenRefused } from "./requestEvents";

export interface TokenState {
  auth: { token: string | null };
}

type RequestThunk<R extends Route> = (
  dispatch: Dispatch,
  getState: () => TokenState,
) => Promise<ApiResult<RouteResponse<R>>>;

/** A thunk that calls a route as whoever is signed in at that moment. Never throws. */
export function sendRequest<R extends Route>(
  route: R,
  input: RequestInput<R>,
  signal?: AbortSignal,
): RequestThunk<R> {
  return async (dispatch, getState) => {
    const isPublic = route.access === "public";
    const token = isPublic ? null : getState().auth.token;
    if (!isPublic && !token) return { error: CANCELLED };

    const result = await callRoute(route, (input ?? {}) as RequestParts, {
      token,
      signal,
      onServerTime: (serverMs) =>
        dispatch(serverAnswered({ serverMs, phoneMs: Date.now() })),
    });

    // A late reply must not reach the next person who signs in on this phone.
    if (token && token !== getState().auth.token) return { error: CANCELLED };
    if (result.error?.kind === "network") dispatch(serverMissed());
    if (token && result.error?.status === 401) dispatch(tokenRefused());
    return result;
  };
}
