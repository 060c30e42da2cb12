import type { ReactNode } from "react";
import { Platform } from "react-native";
import {
  ChoiceRow,
  Screen,
  SettingsGroup,
  Stack,
  SwitchRow,
} from "../../../components";
import { WarningNotice } from "../../../components/rest/AlertStatus";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import {
  restSettingsChanged,
  selectRestSettings,
  type RestSettings,
} from "../../../store/rest/restSettingsSlice";
import { selectRestStatus } from "../../../store/rest/restStatusSlice";
import { spacing } from "../../../theme";
import { AlertTest } from "./AlertTest";

function platformLimits(): string {
  if (Platform.OS === "ios") {
    return "A muted iPhone does not chime while it is locked, even through headphones; it can only vibrate. A Focus lets the alert through if it allows time-sensitive notifications.";
  }
  if (Platform.OS === "android") {
    return "A muted phone does not chime while it is locked; it can only vibrate. Force-stopping the app, or restricting its battery use, stops the alert.";
  }
  return "In a browser the alert rings only while this page is open, and not with the screen locked. For that, use the phone app.";
}

export function RestSettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { style, keepsScreenOn } = useAppSelector(selectRestSettings);
  const problems = useAppSelector((state) => selectRestStatus(state).problems);
  const warnings = problems === "unreadable" ? [problems] : (problems ?? []);
  const change = (changes: Partial<RestSettings>): void =>
    void dispatch(restSettingsChanged(changes));

  return (
    <Screen title="Rest settings">
      {warnings.map((warning) => (
        <WarningNotice key={warning} warning={warning} />
      ))}
      <Stack gap={spacing.section}>
        <SettingsGroup title="When a rest ends" footer={platformLimits()}>
          <ChoiceRow
            label="Sound and vibration"
            hint="Your music dips for the chime and plays on"
            selected={style === "sound"}
            onPress={() => change({ style: "sound" })}
          />
          <ChoiceRow
            label="Vibration only"
            hint="Nothing interrupts what you are listening to"
            selected={style === "vibration"}
            onPress={() => change({ style: "vibration" })}
          />
        </SettingsGroup>
        <SettingsGroup title="During a workout">
          <SwitchRow
            label="Keep the screen on"
            hint="Uses more battery"
            value={keepsScreenOn}
            onChange={(value) => change({ keepsScreenOn: value })}
          />
        </SettingsGroup>
        <AlertTest />
      </Stack>
    </Screen>
  );
}
