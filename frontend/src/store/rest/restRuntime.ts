import { AppState } from "react-native";
import { shallowEqual } from "react-redux";
import { alertSystem } from "../../device/alerts/alertSystem";
import { ringInApp } from "../../device/chime";
import type { RootState } from "../rootReducer";
import type { AppDispatch } from "../thunk";
import {
  alertTimeFor,
  idPrefix,
  restAlertId,
  selectAlertPlan,
} from "./alertPlan";
import { createAlertSync, type AlertSync } from "./alertSync";
import { openAlert } from "./restActions";
import { remainingMs, type Rest } from "./restMachine";
import { selectRestSettings } from "./restSettingsSlice";
import { clockRead, selectRest } from "./restSlice";
import {
  outcomesChanged,
  problemsRead,
  selectRestStatus,
} from "./restStatusSlice";

export interface RestRuntime {
  sync: AlertSync;
  /** Call after any change to the rest. */
  watchDeadline: () => void;
  cameOnScreen: () => void;
  leftScreen: () => void;
  stop: () => void;
}

/**
 * Decides who rings. A deadline that passes with the app on screen is the
 * app's to announce; any other belongs to the system, and the app stays quiet
 * about it afterwards.
 */
export function startRestRuntime(
  dispatch: AppDispatch,
  getState: () => RootState,
): RestRuntime {
  let isOnScreen = AppState.currentState !== "background";
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  let chimeTimer: ReturnType<typeof setTimeout> | undefined;
  let owedChime: Rest | undefined;

  const sync = createAlertSync(alertSystem, {
    plan: () => selectAlertPlan(getState()),
    style: () => selectRestSettings(getState()).style,
    onProblems: (problems) => {
      if (!shallowEqual(problems, selectRestStatus(getState()).problems)) {
        dispatch(problemsRead(problems));
      }
    },
    onOutcomes: (outcomes) => {
      if (!shallowEqual(outcomes, selectRestStatus(getState()).outcomes)) {
        dispatch(outcomesChanged(outcomes));
      }
      if (owedChime && !sync.mayStillFire(restAlertId(owedChime))) chime();
    },
  });

  function forgetChime(): void {
    owedChime = undefined;
    clearTimeout(chimeTimer);
  }

  function chime(): void {
    forgetChime();
    ringInApp(selectRestSettings(getState()).style);
  }

  // The system's alert is up to a second behind the deadline. The chime waits
  // until that alert is withdrawn or due, or locking the phone now would ring twice.
  function checkDeadline(): void {
    const rest = selectRest(getState());
    if (!isOnScreen || !rest || rest.isOver) return;
    const nowMs = Date.now();
    if (remainingMs(rest, nowMs) === 0) {
      forgetChime();
      owedChime = rest;
      chimeTimer = setTimeout(chime, alertTimeFor(rest.endsAtMs) - nowMs);
    }
    dispatch(clockRead(nowMs));
    watchDeadline();
  }

  function watchDeadline(): void {
    clearTimeout(deadlineTimer);
    const rest = selectRest(getState());
    if (!rest?.isOver) forgetChime();
    if (!isOnScreen || !rest || rest.isOver) return;
    deadlineTimer = setTimeout(checkDeadline, remainingMs(rest, Date.now()));
  }

  function cameOnScreen(): void {
    // On iOS this also follows Control Centre, during which the app never left.
    checkDeadline();
    isOnScreen = true;
    dispatch(clockRead(Date.now()));
    watchDeadline();
    sync.rearm();
  }

  function leftScreen(): void {
    isOnScreen = false;
    forgetChime();
    watchDeadline();
  }

  if (isOnScreen) dispatch(clockRead(Date.now()));
  const stopListening = alertSystem.listen({
    onTapped: (id, wantsMoreRest) => dispatch(openAlert(id, wantsMoreRest)),
    onDue: (id) => {
      if (!isOnScreen || !id.startsWith(idPrefix("rest"))) return true;
      checkDeadline();
      return false;
    },
  });

  return {
    sync,
    watchDeadline,
    cameOnScreen,
    leftScreen,
    stop: () => {
      leftScreen();
      stopListening();
      sync.stop();
    },
  };
}
