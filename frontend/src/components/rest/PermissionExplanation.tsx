import { useState, type ReactNode } from "react";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { fixProblem } from "../../store/rest/restActions";
import {
  restSettingsChanged,
  selectRestSettings,
} from "../../store/rest/restSettingsSlice";
import { selectRest } from "../../store/rest/restSlice";
import { selectRestStatus } from "../../store/rest/restStatusSlice";
import type { RootState } from "../../store/rootReducer";
import { selectOpenSession } from "../../store/session/selectors";
import { ConfirmDialog } from "../ConfirmDialog";

const EXPLANATIONS = {
  notificationsOff: {
    flag: "explainedNotifications",
    title: "Hear when your rest is over",
    message:
      "Lock your phone between sets and it rings when it is time for the next one, even with no signal. That needs your permission to send notifications.",
    confirmLabel: "Continue",
  },
  exactAlarmsOff: {
    flag: "explainedExactAlarms",
    title: "Make the alert ring on time",
    message:
      "To save battery, Android can hold an alert back for minutes. Turn on “Alarms & reminders” for this app on the next screen, then come back.",
    confirmLabel: "Open settings",
  },
} as const;

type Topic = keyof typeof EXPLANATIONS;
const TOPICS = Object.keys(EXPLANATIONS) as Topic[];

/** Never during a rest: its sheet has the same warning, and iOS shows one sheet at a time. */
function selectTopic(state: RootState): Topic | undefined {
  const { problems } = selectRestStatus(state);
  if (!Array.isArray(problems)) return undefined;
  if (!selectOpenSession(state) || selectRest(state)) return undefined;
  const settings = selectRestSettings(state);
  return TOPICS.find(
    (topic) => problems.includes(topic) && !settings[EXPLANATIONS[topic].flag],
  );
}

/** Says why before the system asks, once for each permission, as a workout starts. */
export function PermissionExplanation(): ReactNode {
  const dispatch = useAppDispatch();
  const topic = useAppSelector(selectTopic);
  // The last topic stays drawn while the dialog fades.
  const [drawn, setDrawn] = useState(topic);
  if (topic && topic !== drawn) setDrawn(topic);
  if (!drawn) return null;

  const { flag, ...wording } = EXPLANATIONS[drawn];
  const markExplained = (): void =>
    void dispatch(restSettingsChanged({ [flag]: true }));
  return (
    <ConfirmDialog
      {...wording}
      visible={topic !== undefined}
      cancelLabel="Not now"
      onCancel={markExplained}
      onConfirm={() => {
        markExplained();
        void dispatch(fixProblem(drawn));
      }}
    />
  );
}
