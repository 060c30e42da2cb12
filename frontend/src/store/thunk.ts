import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";
import type { Documents } from "./persistence/documents";
import type { RootState } from "./rootReducer";

export interface Services {
  documents: Documents;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type Listen = TypedStartListening<RootState, AppDispatch, Services>;

/** Resolves to whether everything in the saved slices is now on the phone's storage. */
export function flushSaves(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { documents }) => documents.flush();
}
