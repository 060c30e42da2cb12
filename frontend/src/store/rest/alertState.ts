import type { AlertProblem } from "../../device/alerts/types";
import type { RootState } from "../rootReducer";
import { selectRestStatus } from "./restStatusSlice";

/** A problem with the phone's settings, or a call to the system that failed. */
export type AlertWarning = AlertProblem | "notScheduled" | "unreadable";

/** "set" is a promise: the system has accepted the alert, and nothing known stands in its way. */
export type AlertState = "setting" | "set" | AlertWarning;

export function selectAlertState(state: RootState, id: string): AlertState {
  const { problems, outcomes } = selectRestStatus(state);
  const worst = problems === "unreadable" ? problems : problems?.[0];
  if (worst === "notificationsOff") return worst;
  if (outcomes[id] === "failed") return "notScheduled";
  if (worst) return worst;
  return problems && outcomes[id] === "accepted" ? "set" : "setting";
}
