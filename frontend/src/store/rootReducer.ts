import { combineSlices, type UnknownAction } from "@reduxjs/toolkit";
import { baseApi } from "../api/baseApi";
import { authSlice, isAccountChange, signedIn } from "./authSlice";
import { clockSlice } from "./clockSlice";
import { collectedMedalsSlice } from "./collectedMedalsSlice";
import { connectionSlice } from "./connectionSlice";
import { landedSlice } from "./landedSlice";
import { deviceSlices } from "./persistence/savedSlices";
import { restSettingsSlice } from "./rest/restSettingsSlice";
import { restSlice } from "./rest/restSlice";
import { restStatusSlice } from "./rest/restStatusSlice";
import { sessionSlice } from "./session/sessionSlice";
import { deviceRestored, storageSlice } from "./storageSlice";

const combined = combineSlices(
  authSlice,
  baseApi,
  clockSlice,
  collectedMedalsSlice,
  connectionSlice,
  landedSlice,
  restSettingsSlice,
  restSlice,
  restStatusSlice,
  sessionSlice,
  storageSlice,
);

export type RootState = ReturnType<typeof combined>;

// Every other slice starts afresh with each account, so a new slice cannot leak by omission.
// RTK Query's cache is emptied through its own action, which also ends its subscriptions.
const OUTLIVES_ACCOUNT = new Set([
  authSlice.name,
  baseApi.reducerPath,
  connectionSlice.name,
  storageSlice.name,
  ...deviceSlices.map(({ name }) => name),
]);

function startingPoint(state: RootState, action: UnknownAction): object {
  if (deviceRestored.match(action)) return { ...state, ...action.payload };
  if (!isAccountChange(action)) return state;
  const kept = Object.entries(state).filter(([name]) =>
    OUTLIVES_ACCOUNT.has(name),
  );
  const restored = signedIn.match(action) ? action.payload.restored : {};
  return { ...Object.fromEntries(kept), ...restored };
}

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  return combined(state && startingPoint(state, action), action);
}
