import { DAY_MS } from "@gym-check/common";
import {
  addNotificationResponseReceivedListener,
  AndroidNotificationPriority,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPresentedNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationHandler,
  type NotificationRequest,
  type NotificationRequestInput,
  type NotificationResponse,
} from "expo-notifications";
import { Platform } from "react-native";
import { findProblems, fix } from "./access";
import {
  CHIME_FILE,
  createChannels,
  REMINDER_CHANNEL_ID,
  REST_CHANNEL_IDS,
  VIBRATION_PATTERN_MS,
} from "./channels";
import {
  ALERT_ID_PREFIX,
  type AlertListener,
  type AlertSystem,
  type PlannedAlert,
} from "./types";

const SILENT_FILE = "rest_silent.wav";
const REST_CATEGORY = "restOver";
const MORE_REST_ACTION = "moreRest";

let currentListener: AlertListener | undefined;

// Set at load and answered from memory: with a missing or slow handler the system presents everything.
setNotificationHandler({
  handleNotification: ({ request }) => {
    const isDefused = !request.content.title;
    const show =
      !isDefused && (currentListener?.onDue(request.identifier) ?? true);
    return Promise.resolve({
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false,
    });
  },
});

function requestFor(alert: PlannedAlert): NotificationRequestInput {
  const { id, kind, firesAtMs, title, body, style } = alert;
  const trigger = {
    type: SchedulableTriggerInputTypes.DATE,
    date: firesAtMs,
  } as const;
  if (kind === "reminder") {
    // An alarm clock would sit in the status bar for hours, and a minute's delay does no harm here.
    return {
      identifier: id,
      content: { title, body, sound: true },
      trigger: { ...trigger, channelId: REMINDER_CHANNEL_ID },
    };
  }
  // An iPhone does not vibrate for an alert without a sound, so it plays silence.
  const noSound = Platform.OS === "ios" ? SILENT_FILE : false;
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: style === "sound" ? CHIME_FILE : noSound,
      // Without a pattern here, Android makes a soundless alert wholly silent.
      vibrate: VIBRATION_PATTERN_MS,
      priority: AndroidNotificationPriority.MAX,
      interruptionLevel: "timeSensitive",
      ...(kind === "rest" && { categoryIdentifier: REST_CATEGORY }),
    },
    trigger: {
      ...trigger,
      channelId: REST_CHANNEL_IDS[style],
      // Some makers delay even exact alarms by minutes, but leave alarm clocks alone.
      delivery: "alarmClock",
    },
  };
}

/**
 * For an alert that will not cancel. Scheduling its id again replaces it, and the system
 * presents nothing for a request without text. The next launch clears it as a leftover.
 */
async function defuse(id: string): Promise<void> {
  await scheduleNotificationAsync({
    identifier: id,
    content: { sound: false },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: Date.now() + DAY_MS,
    },
  });
}

function ownIds(requests: NotificationRequest[]): string[] {
  return requests
    .map(({ identifier }) => identifier)
    .filter((id) => id.startsWith(ALERT_ID_PREFIX));
}

export const alertSystem: AlertSystem = {
  ringsWhenLocked: true,
  findProblems,
  fix,
  cancel: (id) => cancelScheduledNotificationAsync(id).catch(() => defuse(id)),
  dismiss: (id) => dismissNotificationAsync(id),

  async prepare() {
    const [pending, shown] = await Promise.all([
      getAllScheduledNotificationsAsync(),
      getPresentedNotificationsAsync(),
      Platform.OS === "android" && createChannels(),
      setNotificationCategoryAsync(REST_CATEGORY, [
        {
          identifier: MORE_REST_ACTION,
          buttonTitle: "+15 s",
          // A button that leaves the app closed runs no JavaScript once the app is killed.
          options: { opensAppToForeground: true },
        },
      ]),
    ]);
    return {
      pendingIds: ownIds(pending),
      shownIds: ownIds(shown.map(({ request }) => request)),
    };
  },

  async schedule(alert) {
    await scheduleNotificationAsync(requestFor(alert));
  },

  listen(listener) {
    function report(response: NotificationResponse | null): void {
      const id = response?.notification.request.identifier;
      if (!id?.startsWith(ALERT_ID_PREFIX)) return;
      clearLastNotificationResponse();
      listener.onTapped(id, response?.actionIdentifier === MORE_REST_ACTION);
    }
    currentListener = listener;
    const subscription = addNotificationResponseReceivedListener(report);
    report(getLastNotificationResponse());
    return () => {
      subscription.remove();
      if (currentListener === listener) currentListener = undefined;
    };
  },
};
