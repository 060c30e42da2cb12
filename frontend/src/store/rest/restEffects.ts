import { isAnyOf } from "@reduxjs/toolkit";
import { announce } from "../../device/announce";
import { preloadChime } from "../../device/chime";
import { launchedSignedOut, signedIn } from "../authSlice";
import { appBackgrounded, appForegrounded } from "../connectionSlice";
import { sessionStarted, setDone } from "../session/events";
import type { Listen } from "../thunk";
import { selectAlertPlan } from "./alertPlan";
import { lengthMs } from "./restMachine";
import { startRestRuntime, type RestRuntime } from "./restRuntime";
import { restSettingsChanged } from "./restSettingsSlice";
import { restSkipped, selectRest } from "./restSlice";
import { recheckRequested, testRequested } from "./restStatusSlice";
import { describeNext, spokenDuration } from "./restWording";

export function restEffects(listen: Listen): void {
  let runtime: RestRuntime | undefined;

  listen({
    actionCreator: signedIn,
    effect: (_action, { dispatch, getOriginalState }) => {
      // Signing out ended the rest, though the member's saved data still has it.
      if (getOriginalState().auth.phase === "signedOut") {
        dispatch(restSkipped());
      }
    },
  });

  // Until the saved data is read, nobody knows which of the system's alerts are leftovers.
  listen({
    matcher: isAnyOf(launchedSignedOut, signedIn),
    effect: async (_action, api) => {
      const isFirst = runtime === undefined;
      runtime ??= startRestRuntime(api.dispatch, api.getState);
      runtime.watchDeadline();
      runtime.sync.inspect();
      // Never met: this waits for the store to stop.
      if (isFirst) await api.condition(() => false).finally(runtime.stop);
    },
  });

  listen({
    predicate: (_action, state, before) =>
      selectAlertPlan(state) !== selectAlertPlan(before) ||
      selectRest(state) !== selectRest(before),
    effect: () => {
      runtime?.sync.update();
      runtime?.watchDeadline();
    },
  });

  listen({
    matcher: isAnyOf(
      sessionStarted,
      setDone,
      testRequested,
      restSettingsChanged,
    ),
    effect: () => runtime?.sync.inspect(),
  });
  listen({
    actionCreator: recheckRequested,
    effect: () => runtime?.sync.rearm(),
  });
  listen({
    actionCreator: appForegrounded,
    effect: () => runtime?.cameOnScreen(),
  });
  listen({
    actionCreator: appBackgrounded,
    effect: () => runtime?.leftScreen(),
  });

  listen({
    predicate: (_action, state, before) =>
      selectRest(state) !== selectRest(before),
    effect: (_action, { getState, getOriginalState }) => {
      const rest = selectRest(getState());
      const before = selectRest(getOriginalState());
      if (!rest) return;
      if (rest.isOver) {
        if (before?.isOver === false) {
          announce(`Rest over. ${describeNext(rest)}`);
        }
      } else if (rest.startedAtMs !== before?.startedAtMs) {
        announce(`Rest for ${spokenDuration(lengthMs(rest) / 1000)}`);
        preloadChime();
      }
    },
  });
}
