import { TIMEOUT_REMINDER_LEAD_MS } from "@gym-check/common";
import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { ALERT_ID_PREFIX, type PlannedAlert } from "../../device/alerts/types";
import type { RootState } from "../rootReducer";
import {
  selectOpenSession,
  selectTimeoutAtPhoneMs,
} from "../session/selectors";
import type { Rest } from "./restMachine";
import { selectRestSettings } from "./restSettingsSlice";
import { selectRest } from "./restSlice";
import { selectRestStatus } from "./restStatusSlice";
import { describeNext } from "./restWording";

const MINUTE_MS = 60_000;

/** Ids go on from the prefix with the alert's kind. */
export function idPrefix(kind: PlannedAlert["kind"]): string {
  return `${ALERT_ID_PREFIX}${kind}:`;
}

/** Each deadline has its own id: Android tidies up a fired alert by id, late enough to erase its successor. */
export function restAlertId(rest: Rest): string {
  return `${idPrefix("rest")}${rest.sessionId}:${rest.startedAtMs}:${rest.endsAtMs}`;
}

/** Whether two ids differ in their last part only, as two deadlines of one rest do. */
export function isSameSeries(oneId: string, otherId: string): boolean {
  return otherId.startsWith(oneId.slice(0, oneId.lastIndexOf(":") + 1));
}

export function testAlertId(endsAtMs: number): string {
  return `${idPrefix("test")}${endsAtMs}`;
}

export function alertTimeFor(deadlineMs: number): number {
  return Math.ceil(deadlineMs / 1000) * 1000;
}

/** A whole minute, so that the small clock correction in each server reply does not move it. */
function selectRemindAtMs(state: RootState): number | null {
  const timeoutAtMs = selectTimeoutAtPhoneMs(state);
  if (timeoutAtMs === null) return null;
  const remindAtMs = timeoutAtMs - TIMEOUT_REMINDER_LEAD_MS;
  return Math.floor(remindAtMs / MINUTE_MS) * MINUTE_MS;
}

export function selectIsForbidden(state: RootState): boolean {
  const { problems } = selectRestStatus(state);
  return Array.isArray(problems) && problems.includes("notificationsOff");
}

/** Every alert that the system should hold now, the most urgent first. */
export const selectAlertPlan = createSelector(
  selectIsForbidden,
  selectRest,
  (state: RootState) => selectRestStatus(state).testEndsAtMs,
  (state: RootState) => selectOpenSession(state)?.id,
  selectRemindAtMs,
  (state: RootState) => selectRestSettings(state).style,
  (isForbidden, rest, testEndsAtMs, sessionId, remindAtMs, style) => {
    const plan: PlannedAlert[] = [];
    if (isForbidden) return plan;
    if (rest && !rest.isOver) {
      plan.push({
        id: restAlertId(rest),
        kind: "rest",
        firesAtMs: alertTimeFor(rest.endsAtMs),
        title: "Rest over",
        body: describeNext(rest),
        style,
      });
    } else if (testEndsAtMs !== null) {
      plan.push({
        id: testAlertId(testEndsAtMs),
        kind: "test",
        firesAtMs: alertTimeFor(testEndsAtMs),
        title: "Test alert",
        body: "This is how the end of a rest reaches you.",
        style,
      });
    }
    if (sessionId && remindAtMs !== null) {
      plan.push({
        id: `${idPrefix("reminder")}${sessionId}`,
        kind: "reminder",
        firesAtMs: remindAtMs,
        title: "Your workout is still open",
        body: `Finish it in the next ${TIMEOUT_REMINDER_LEAD_MS / MINUTE_MS} minutes, or it ends without points.`,
        style,
      });
    }
    return plan;
  },
  // The default keeps a result for every id and time that it has ever seen.
  { memoize: lruMemoize },
);
