import {
  createAction,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";
import type { AlertProblem } from "../../device/alerts/types";
import { setDone } from "../session/events";

export const TEST_ALERT_SEC = 15;

export type AlertDestination = "Workout" | "RestSettings";

/** By alert id. An alert that is absent is still on its way to the system. */
export type AlertOutcomes = Record<string, "accepted" | "failed">;

interface RestStatus {
  sheetIsOpen: boolean;
  /** Null until the system has been asked. */
  problems: AlertProblem[] | "unreadable" | null;
  outcomes: AlertOutcomes;
  testEndsAtMs: number | null;
  /** Where a tapped alert leads, held until navigation is ready. */
  destination: AlertDestination | null;
}

const initialState: RestStatus = {
  sheetIsOpen: false,
  problems: null,
  outcomes: {},
  testEndsAtMs: null,
  destination: null,
};

/** Reads the system's settings again and arms every alert afresh. */
export const recheckRequested = createAction("restStatus/recheckRequested");

/** What is true of this run only, and so is never saved. */
export const restStatusSlice = createSlice({
  name: "restStatus",
  initialState,
  reducers: {
    sheetOpened: (state) => {
      state.sheetIsOpen = true;
    },
    sheetClosed: (state) => {
      state.sheetIsOpen = false;
    },
    problemsRead: (state, action: PayloadAction<RestStatus["problems"]>) => {
      state.problems = action.payload;
    },
    outcomesChanged: (state, action: PayloadAction<AlertOutcomes>) => {
      state.outcomes = action.payload;
    },
    testRequested: {
      prepare: () => ({ payload: Date.now() + TEST_ALERT_SEC * 1000 }),
      reducer: (state, action: PayloadAction<number>) => {
        state.testEndsAtMs = action.payload;
      },
    },
    testClosed: (state) => {
      state.testEndsAtMs = null;
    },
    alertOpened: (state, action: PayloadAction<AlertDestination>) => {
      state.destination = action.payload;
      state.sheetIsOpen = false;
    },
    destinationReached: (state) => {
      state.destination = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(setDone, (state, { payload }) => {
      // After the last set the next step is Finish, which the sheet would cover.
      state.sheetIsOpen = payload.next !== null;
      state.testEndsAtMs = null;
    });
  },
  selectors: { selectRestStatus: (state) => state },
});

export const {
  alertOpened,
  destinationReached,
  outcomesChanged,
  problemsRead,
  sheetClosed,
  sheetOpened,
  testClosed,
  testRequested,
} = restStatusSlice.actions;
export const { selectRestStatus } = restStatusSlice.selectors;
