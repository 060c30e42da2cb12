import { entry, NO_POINTS_MESSAGES } from "@gym-check/common";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { itemAcknowledged } from "./session/events";

/** What synced workouts earned, or why they did not, until the member has been told. */
export const landedState = z.object({
  awards: z.array(entry),
  reasons: z.array(z.string()),
});
export type Landed = z.infer<typeof landedState>;

const initialState: Landed = { awards: [], reasons: [] };

export const landedSlice = createSlice({
  name: "landed",
  initialState,
  reducers: {
    landingSeen(state, { payload: seen }: PayloadAction<Landed>) {
      const ids = new Set(seen.awards.map(({ id }) => id));
      state.awards = state.awards.filter(({ id }) => !ids.has(id));
      state.reasons = state.reasons.filter(
        (reason) => !seen.reasons.includes(reason),
      );
    },
  },
  extraReducers: (builder) => {
    builder.addCase(itemAcknowledged, (state, { payload: { outcome } }) => {
      if (outcome?.state !== "finished") return;
      const known = new Set(state.awards.map(({ id }) => id));
      state.awards.push(...outcome.awards.filter(({ id }) => !known.has(id)));
      const reason =
        outcome.noPointsReason && NO_POINTS_MESSAGES[outcome.noPointsReason];
      if (reason && !state.reasons.includes(reason)) state.reasons.push(reason);
    });
  },
});

export const { landingSeen } = landedSlice.actions;
