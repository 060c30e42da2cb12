import { isAnyOf } from "@reduxjs/toolkit";
import { isAccountChange } from "../authSlice";
import { mayHaveMovedTheClock } from "../clockSlice";
import type { Listen } from "../thunk";
import { sessionUnlessTimedOut } from "./actions";
import {
  finishPending,
  finishSettled,
  isSessionClosed,
  sessionStarted,
} from "./events";
import { selectTimeoutAtPhoneMs } from "./selectors";
import { waitAtMost } from "../../utils/waitAtMost";

/** A timer cannot span more than about 24 days, which a wrong clock could ask of it. */
const LONGEST_WAIT_MS = 600_000;

export function timeoutEffects(listen: Listen): void {
  listen({
    matcher: isAnyOf(
      isAccountChange,
      sessionStarted,
      isSessionClosed,
      finishPending,
      finishSettled,
    ),
    effect: async (action, api) => {
      api.cancelActiveListeners();
      // A Finish pressed in time counts, however long its position takes.
      if (finishPending.match(action)) return;
      while (api.dispatch(sessionUnlessTimedOut())) {
        const leftMs =
          (selectTimeoutAtPhoneMs(api.getState()) ?? 0) - Date.now();
        await waitAtMost(
          Math.min(leftMs, LONGEST_WAIT_MS),
          api.take(mayHaveMovedTheClock),
        );
      }
    },
  });
}
