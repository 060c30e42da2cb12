import { z } from "zod";
import { baseApi } from "../../api/baseApi";
import { offlineEndpoints } from "../../api/endpoints";
import type { RootState } from "../rootReducer";
import type { AppThunk } from "../thunk";
import { parseJson } from "./parseJson";

const MAX_SAVED_REPLIES = 40;
/** Android cannot read back a value much over 2 MB. */
const MAX_CACHE_CHARS = 900_000;

const cacheDocument = z.array(
  z.object({
    endpointName: z.string(),
    arg: z.unknown().optional(),
    value: z.unknown(),
  }),
);

/**
 * The replies of the endpoints marked `offline`. Those without an argument come first, so that
 * browsing many days or months cannot crowd out the sheets; then the most recently fetched.
 */
export function serializeCache(state: RootState): string {
  let room = MAX_CACHE_CHARS;
  const replies = Object.values(state.api.queries)
    .flatMap((entry) =>
      entry?.data !== undefined &&
      offlineEndpoints.has(entry.endpointName ?? "")
        ? [entry]
        : [],
    )
    .sort(
      (a, b) =>
        Number(a.originalArgs !== undefined) -
          Number(b.originalArgs !== undefined) ||
        (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0),
    )
    .slice(0, MAX_SAVED_REPLIES)
    .map(({ endpointName, originalArgs, data }) =>
      JSON.stringify({ endpointName, arg: originalArgs, value: data }),
    )
    .filter((reply) => {
      if (reply.length > room) return false;
      room -= reply.length;
      return true;
    });
  return `[${replies.join()}]`;
}

/** Also ends the reads under way, which would otherwise go on retrying. */
export function emptyCache(): AppThunk {
  return (dispatch) => {
    for (const read of dispatch(baseApi.util.getRunningQueriesThunk())) {
      read.abort();
    }
    dispatch(baseApi.util.resetApiState());
  };
}

/** Replaces the cache. A reply that no longer fits the contract is dropped: the server has it. */
export function restoreCache(text: string | null): AppThunk {
  return (dispatch) => {
    const replies = (parseJson(cacheDocument, text) ?? []).flatMap((reply) => {
      const parsed = offlineEndpoints
        .get(reply.endpointName)
        ?.safeParse(reply.value);
      return parsed?.success ? { ...reply, value: parsed.data } : [];
    });
    dispatch(emptyCache());
    // The base API's type knows none of the endpoints injected into it.
    dispatch(baseApi.util.upsertQueryEntries(replies as never[]));
  };
}
