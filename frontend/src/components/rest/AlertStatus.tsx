import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { alertSystem } from "../../device/alerts/alertSystem";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { alertTimeFor } from "../../store/rest/alertPlan";
import {
  selectAlertState,
  type AlertWarning,
} from "../../store/rest/alertState";
import { fixProblem } from "../../store/rest/restActions";
import { recheckRequested } from "../../store/rest/restStatusSlice";
import { Icon } from "../Icon";
import { Row } from "../Layout";
import { Notice } from "../Notice";
import { Text } from "../Text";
import { ALERT_WARNINGS } from "./alertWarnings";

interface Props {
  alertId: string;
  deadlineMs: number;
}

/** Says that the alert is set, or what stands in its way. */
export function AlertStatus({ alertId, deadlineMs }: Props): ReactNode {
  const state = useAppSelector((root) => selectAlertState(root, alertId));
  const warning = state === "set" || state === "setting" ? null : state;
  const notice = warning && ALERT_WARNINGS[warning].fixLabel && (
    <WarningNotice key={warning} warning={warning} />
  );
  if (!alertSystem.ringsWhenLocked) {
    return (
      <>
        <StatusLine icon="volume-medium-outline">
          Keep this page open to hear the alert.
        </StatusLine>
        {notice}
      </>
    );
  }
  if (warning) return notice;
  if (state === "setting") {
    return <StatusLine icon="time-outline">Setting the alert…</StatusLine>;
  }
  const time = new Date(alertTimeFor(deadlineMs)).toTimeString().slice(0, 8);
  return (
    <StatusLine icon="lock-closed-outline">
      {`Alert set for ${time}. You can lock your phone.`}
    </StatusLine>
  );
}

export function WarningNotice({
  warning,
}: {
  warning: AlertWarning;
}): ReactNode {
  const dispatch = useAppDispatch();
  const [couldNotOpen, setCouldNotOpen] = useState(false);
  const { message, fixLabel, isMild } = ALERT_WARNINGS[warning];

  function fix(): void {
    if (warning === "notScheduled" || warning === "unreadable") {
      dispatch(recheckRequested());
    } else {
      void dispatch(fixProblem(warning)).then((ok) => setCouldNotOpen(!ok));
    }
  }

  return (
    <Notice
      tone={isMild ? "info" : "error"}
      message={
        couldNotOpen
          ? `${message} The settings did not open from here; look for this app in them.`
          : message
      }
      action={fixLabel ? { label: fixLabel, onPress: fix } : undefined}
    />
  );
}

interface LineProps {
  icon: "lock-closed-outline" | "time-outline" | "volume-medium-outline";
  children: string;
}

export function StatusLine({ icon, children }: LineProps): ReactNode {
  return (
    <Row style={styles.line}>
      <Icon name={icon} size={15} tone="secondary" />
      <Text variant="caption" style={styles.words}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "center", minHeight: 24 },
  words: { flexShrink: 1 },
});
