import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { z } from "zod";
import { serverAnswered } from "../api/requestEvents";
import { appForegrounded } from "./connectionSlice";

export const clockState = z.object({
  offsetMs: z.number(),
  lastServerMs: z.number(),
});
type ClockState = z.infer<typeof clockState>;

export const clockSlice = createSlice({
  name: "clock",
  initialState: { offsetMs: 0, lastServerMs: 0 },
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(serverAnswered, (_state, { payload }) => ({
      offsetMs: payload.serverMs - payload.phoneMs,
      lastServerMs: payload.serverMs,
    }));
  },
});

/** The phone's clock corrected by the last offset seen, and never before the last server time seen. */
export function serverNowMs({ clock }: { clock: ClockState }): number {
  return Math.max(Date.now() + clock.offsetMs, clock.lastServerMs);
}

export const mayHaveMovedTheClock = isAnyOf(appForegrounded, serverAnswered);
