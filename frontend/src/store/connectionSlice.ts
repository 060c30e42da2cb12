import {
  createAction,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";
import { serverAnswered, serverMissed } from "../api/requestEvents";

/** The server answers again after a time offline. */
export const reconnected = createAction("connection/reconnected");
export const appForegrounded = createAction("app/foregrounded");
export const appBackgrounded = createAction("app/backgrounded");

/** Only an answer proves a connection: a phone can be on a Wi-Fi that leads nowhere. */
export const connectionSlice = createSlice({
  name: "connection",
  initialState: { isOnline: true },
  reducers: {
    networkChanged: (state, action: PayloadAction<{ connected: boolean }>) => {
      if (!action.payload.connected) state.isOnline = false;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(serverAnswered, (state) => {
        state.isOnline = true;
      })
      .addCase(serverMissed, (state) => {
        state.isOnline = false;
      });
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { networkChanged } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
