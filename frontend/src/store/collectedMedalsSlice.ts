import { month } from "@gym-check/common";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

/** The months whose medal was announced on this phone, whether or not the server has heard. */
export const collectedMedalsState = z.array(month);

const initialState: z.infer<typeof collectedMedalsState> = [];

export const collectedMedalsSlice = createSlice({
  name: "collectedMedals",
  initialState,
  reducers: {
    medalCollected(state, { payload }: PayloadAction<string>) {
      state.push(payload);
    },
  },
});

export const { medalCollected } = collectedMedalsSlice.actions;
