import { createAction } from "@reduxjs/toolkit";

export const serverAnswered = createAction<{
  serverMs: number;
  phoneMs: number;
}>("request/serverAnswered");

export const serverMissed = createAction("request/serverMissed");

/** The server no longer accepts the token in use. */
export const tokenRefused = createAction("request/tokenRefused");
