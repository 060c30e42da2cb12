import { isFulfilled, type UnknownAction } from "@reduxjs/toolkit";
import { offlineEndpoints } from "../../api/endpoints";
import { selectUser, signedIn } from "../authSlice";
import { deviceRestored } from "../storageSlice";
import type { Listen } from "../thunk";
import { serializeCache } from "./cacheDocument";
import { DEVICE_KEY, memberKeys } from "./keys";
import { deviceSlices, memberSlices } from "./savedSlices";
import { serializeSlices, slicesDiffer } from "./sliceDocument";

function isOfflineReply(action: UnknownAction): boolean {
  if (!isFulfilled(action)) return false;
  const request = action.meta.arg as { endpointName?: string } | undefined;
  return offlineEndpoints.has(request?.endpointName ?? "");
}

export function persistenceEffects(listen: Listen): void {
  listen({
    predicate: (action, state, before) =>
      deviceRestored.match(action) ||
      (state.storage.deviceIsRestored &&
        state.auth.phase !== "inAnotherTab" &&
        slicesDiffer(deviceSlices, state, before)),
    effect: (_action, { getState, extra }) => {
      extra.documents.write(
        DEVICE_KEY,
        serializeSlices(deviceSlices, getState()),
      );
    },
  });

  listen({
    predicate: (_action, state) => selectUser(state) !== null,
    effect: (action, { getState, getOriginalState, extra: { documents } }) => {
      // The key and the content come from one state, so they cannot belong to two people.
      const state = getState();
      const before = getOriginalState();
      const user = selectUser(state);
      if (!user) return;
      const keys = memberKeys(user.id);
      // Signing in always writes, which replaces a migrated or set-aside document.
      if (signedIn.match(action) || slicesDiffer(memberSlices, state, before)) {
        documents.write(keys.slices, serializeSlices(memberSlices, state));
      }
      if (user !== selectUser(before)) {
        documents.write(keys.profile, JSON.stringify(user));
      }
      if (isOfflineReply(action)) {
        documents.write(keys.cache, serializeCache(state));
      }
    },
  });
}
