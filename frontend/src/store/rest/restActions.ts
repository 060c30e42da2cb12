import { alertSystem } from "../../device/alerts/alertSystem";
import type { AlertProblem } from "../../device/alerts/types";
import { waitAtMost } from "../../utils/waitAtMost";
import { setFocused } from "../session/events";
import { positionOf } from "../session/openSession";
import { selectOpenSession } from "../session/selectors";
import { flushSaves, type AppThunk } from "../thunk";
import { idPrefix, restAlertId } from "./alertPlan";
import { selectRestSettings } from "./restSettingsSlice";
import { restAdjusted, selectRest } from "./restSlice";
import { alertOpened, recheckRequested, sheetOpened } from "./restStatusSlice";

const SAVE_WAIT_MS = 1000;

/** An alert from an earlier rest or workout changes nothing, so a tap reported twice counts once. */
export function openAlert(id: string, wantsMoreRest: boolean): AppThunk {
  return (dispatch, getState) => {
    if (id.startsWith(idPrefix("test"))) {
      return void dispatch(alertOpened("RestSettings"));
    }
    if (!selectOpenSession(getState())) return;
    const rest = selectRest(getState());
    if (!rest || restAlertId(rest) !== id) {
      return void dispatch(alertOpened("Workout"));
    }
    if (rest.next) dispatch(setFocused(positionOf(rest.next)));
    dispatch(alertOpened("Workout"));
    if (wantsMoreRest) {
      dispatch(restAdjusted("longer"));
      dispatch(sheetOpened());
    }
  };
}

/** Resolves to false if the system would not show its prompt or its settings. */
export function fixProblem(problem: AlertProblem): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    // A change in the system's settings can restart the app.
    await waitAtMost(SAVE_WAIT_MS, dispatch(flushSaves()));
    try {
      await alertSystem.fix(problem, selectRestSettings(getState()).style);
      return true;
    } catch {
      return false;
    } finally {
      dispatch(recheckRequested());
    }
  };
}
