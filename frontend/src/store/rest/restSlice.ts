import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { isSessionClosed, setDone, setUndone } from "../session/events";
import { isSameSet } from "../session/openSession";
import {
  adjustRest,
  observeClock,
  rest,
  startRest,
  type Rest,
  type RestDirection,
} from "./restMachine";

export const savedRest = z.object({ current: rest.nullable() });

const initialState: z.infer<typeof savedRest> = { current: null };

export const restSlice = createSlice({
  name: "rest",
  initialState,
  reducers: {
    restAdjusted: {
      prepare: (direction: RestDirection) => ({
        payload: { direction, nowMs: Date.now() },
      }),
      reducer: (
        state,
        action: PayloadAction<{ direction: RestDirection; nowMs: number }>,
      ) => {
        const { direction, nowMs } = action.payload;
        state.current &&= adjustRest(state.current, direction, nowMs);
      },
    },
    clockRead: (state, { payload: nowMs }: PayloadAction<number>) => {
      state.current &&= observeClock(state.current, nowMs);
    },
    restSkipped: () => initialState,
  },
  extraReducers: (builder) => {
    builder
      .addCase(setDone, (state, { payload }) => {
        state.current = startRest(payload, payload.restSec, payload.at);
      })
      .addCase(setUndone, (state, { payload }) => {
        if (state.current && isSameSet(state.current.set, payload.set)) {
          state.current = null;
        }
      })
      .addMatcher(isSessionClosed, () => initialState);
  },
  selectors: { selectRest: (state): Rest | null => state.current },
});

export const { clockRead, restAdjusted, restSkipped } = restSlice.actions;
export const { selectRest } = restSlice.selectors;
