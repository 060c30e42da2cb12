import Constants from "expo-constants";
import {
  AndroidImportance,
  getExactAlarmPermissionsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from "expo-notifications";
import { Linking, Platform } from "react-native";
import { createChannels, REST_CHANNEL_IDS } from "./channels";
import type { AlertProblem, AlertStyle } from "./types";

// Values of Android's NotificationManager.getCurrentInterruptionFilter().
const FILTER_ALLOWS_ALL = 1;
const FILTER_PRIORITY_ONLY = 2;

type Findings = Partial<Record<AlertProblem, boolean>>;

function iosFindings({ ios }: NotificationPermissionsStatus): Findings {
  return {
    lockScreenOff: ios?.allowsDisplayOnLockScreen === false,
    // An iPhone vibrates only for an alert with a sound, so both styles need this switch.
    soundOff: ios?.allowsSound === false,
  };
}

async function androidFindings(
  { android }: NotificationPermissionsStatus,
  style: AlertStyle,
): Promise<Findings> {
  const [exactAlarms, channel] = await Promise.all([
    getExactAlarmPermissionsAsync(),
    getNotificationChannelAsync(REST_CHANNEL_IDS[style]),
  ]);
  // Android 7 has no channels.
  const importance = channel?.importance ?? AndroidImportance.HIGH;
  if (importance === AndroidImportance.NONE) {
    return { channelOff: true, exactAlarmsOff: !exactAlarms.granted };
  }
  const isSilenced = importance < AndroidImportance.DEFAULT;
  const filter = android?.interruptionFilter ?? FILTER_ALLOWS_ALL;
  const passesFilter =
    filter <= FILTER_ALLOWS_ALL ||
    (filter === FILTER_PRIORITY_ONLY && channel?.bypassDnd === true);
  return {
    exactAlarmsOff: !exactAlarms.granted,
    soundOff: style === "sound" && (isSilenced || channel?.sound === null),
    vibrationOff:
      style === "vibration" && (isSilenced || channel?.enableVibrate === false),
    doNotDisturb: !passesFilter,
  };
}

export async function findProblems(style: AlertStyle): Promise<AlertProblem[]> {
  const permission = await getPermissionsAsync();
  // Unlike `granted`, `status` also reflects Android's app-wide switch.
  if (permission.status !== PermissionStatus.GRANTED) {
    return ["notificationsOff"];
  }
  const findings =
    Platform.OS === "android"
      ? await androidFindings(permission, style)
      : iosFindings(permission);
  return (Object.keys(findings) as AlertProblem[]).filter(
    (problem) => findings[problem],
  );
}

async function askForNotifications(): Promise<void> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted || !canAskAgain) return Linking.openSettings();
  // Android 13 shows its prompt only once a channel exists.
  if (Platform.OS === "android") await createChannels();
  await requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
}

function openChannelSettings(style: AlertStyle): Promise<void> {
  const appId = Constants.expoConfig?.android?.package;
  if (Platform.OS !== "android" || !appId) return Linking.openSettings();
  return Linking.sendIntent("android.settings.CHANNEL_NOTIFICATION_SETTINGS", [
    { key: "android.provider.extra.APP_PACKAGE", value: appId },
    {
      key: "android.provider.extra.CHANNEL_ID",
      value: REST_CHANNEL_IDS[style],
    },
  ]).catch(() => Linking.openSettings());
}

export async function fix(
  problem: AlertProblem,
  style: AlertStyle,
): Promise<void> {
  if (problem === "notificationsOff") await askForNotifications();
  else if (problem === "exactAlarmsOff") {
    await requestExactAlarmPermissionsAsync();
  } else await openChannelSettings(style);
}
