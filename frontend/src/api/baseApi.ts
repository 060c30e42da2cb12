import type { Route } from "@gym-check/common";
import { createApi, type BaseQueryFn } from "@reduxjs/toolkit/query/react";
import type { ApiError } from "./apiError";
import type { RequestInput } from "./client";
import { sendRequest, type TokenState } from "./sendRequest";
import { TAGS } from "./tags";

export type RouteQuery = BaseQueryFn<
  { route: Route; input: unknown },
  unknown,
  ApiError
>;

const routeQuery: RouteQuery = ({ route, input }, api) =>
  sendRequest(
    route,
    input as RequestInput<Route>,
    api.signal,
  )(api.dispatch, api.getState as () => TokenState);

/** Each area injects its endpoints with the helpers in `endpoints.ts`. */
export const baseApi = createApi({
  baseQuery: routeQuery,
  tagTypes: TAGS,
  // Cached data is shown at once and fetched again behind it.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
