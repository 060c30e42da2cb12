import { Platform } from "react-native";
import { system } from "./system";

const DEFAULT_ACTION = "expo.modules.notifications.actions.DEFAULT";
const IMPORTANCE = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
const FALLBACK_CHANNEL = { importance: IMPORTANCE.HIGH, enableVibrate: true };
const INEXACT_DELAY_MS = 300_000;
const MAKERS_DELAY_MS = 120_000;
const TIDY_UP_DELAY_MS = 50;

const isAndroid = Platform.OS === "android";
const tapListeners = new Set();
let handler;
let lastResponse;

const initialState = () => ({
  /** "granted", "undetermined" or "denied". */
  permission: "granted",
  /** What the member answers to the system's prompt. */
  acceptsPrompt: true,
  prompts: 0,
  /** iOS switches, such as `allowsSound`. */
  iosSettings: {},
  /** Android 14 denies this on a new install. */
  allowsExactAlarms: true,
  /** Focus on iOS, Do Not Disturb on Android. */
  doNotDisturb: false,
  /** The alarms that are held back are late for as long as this is set. */
  holdsAlarmsBack: false,
  channels: new Map(),
  categories: new Map(),
  /** The library's own list, by id. On Android an entry can outlive its alarm. */
  listed: new Map(),
  tray: new Map(),
  /** Every request as it was sent. */
  requests: [],
  /** Every alert that the member was shown, as `{id, atMs, title, body, sound, vibrates}`. */
  rung: [],
});

/** The system's notifications, with each platform's documented quirks. */
export const notifications = {
  ...initialState(),

  /** The alarms that will go off, as `{id, firesAtMs, request}`. */
  armed: () => [...notifications.listed.values()].filter((a) => a.isArmed),

  /** Taps an alert in the tray, or one of its buttons. Works with the app dead too. */
  tap(id, buttonTitle?) {
    const request = notifications.tray.get(id);
    const button = notifications.categories
      .get(request.content.categoryIdentifier)
      ?.find((action) => action.buttonTitle === buttonTitle);
    if (buttonTitle && !button) throw new Error(`No button "${buttonTitle}"`);
    // iOS, unlike the documentation, takes a missing option for false.
    if (button && !(button.options?.opensAppToForeground ?? isAndroid)) return;
    // Android leaves the alert in the tray after a tap on a button.
    if (!button || !isAndroid) notifications.tray.delete(id);
    lastResponse = {
      actionIdentifier: button?.identifier ?? DEFAULT_ACTION,
      notification: { request },
    };
    for (const listener of tapListeners) listener(lastResponse);
  },

  /** Force-stop, or exact-alarm access taken away: the alarms go, but stay listed. */
  deleteAlarms() {
    if (!isAndroid) return;
    for (const alarm of notifications.listed.values()) alarm.isArmed = false;
  },

  reset() {
    lastResponse = null;
    Object.assign(notifications, initialState());
  },
};

function androidPresentation({ content, trigger }) {
  const channel =
    notifications.channels.get(trigger?.channelId) ?? FALLBACK_CHANNEL;
  if (channel.importance === IMPORTANCE.NONE) return undefined;
  const isMute =
    (content.sound === false && !content.vibrate) ||
    channel.importance < IMPORTANCE.DEFAULT ||
    (notifications.doNotDisturb && !channel.bypassDnd);
  if (isMute) return { sound: null, vibrates: false };
  return {
    sound: channel.sound === undefined ? "default" : channel.sound,
    vibrates: channel.enableVibrate,
  };
}

function iosPresentation({ content }) {
  if (notifications.doNotDisturb) {
    if (content.interruptionLevel !== "timeSensitive") return undefined;
  }
  const hasSound =
    content.sound !== false && notifications.iosSettings.allowsSound !== false;
  const file = typeof content.sound === "string" ? content.sound : "default";
  return { sound: hasSound ? file : null, vibrates: hasSound };
}

async function deliver(request) {
  if (notifications.permission !== "granted") return;
  if (system.isOnScreen() && handler) {
    const behaviour = await handler.handleNotification({ request });
    if (!behaviour.shouldShowBanner && !behaviour.shouldShowList) return;
  }
  const { title, body } = request.content;
  const shown = (isAndroid ? androidPresentation : iosPresentation)(request);
  if (!shown || !(title || body)) return;
  const id = request.identifier;
  notifications.tray.set(id, request);
  notifications.rung.push({ id, atMs: Date.now(), title, body, ...shown });
}

function firingTime({ date, delivery }) {
  if (!isAndroid) return Math.floor(date / 1000) * 1000;
  if (!notifications.allowsExactAlarms) return date + INEXACT_DELAY_MS;
  return delivery === "alarmClock" ? date : date + MAKERS_DELAY_MS;
}

function goOff(alarm) {
  const { listed } = notifications;
  if (listed.get(alarm.id) !== alarm || !alarm.isArmed) return;
  if (notifications.holdsAlarmsBack) {
    return system.later(Date.now() + 1000, () => goOff(alarm));
  }
  alarm.isArmed = false;
  // Android removes the request by id a moment later, whichever request has that id by then.
  if (isAndroid) {
    system.later(Date.now() + TIDY_UP_DELAY_MS, () => listed.delete(alarm.id));
  } else listed.delete(alarm.id);
  void deliver(alarm.request);
}

function schedule(request) {
  const { identifier: id, trigger } = request;
  if (trigger?.type !== "date") return void deliver(request);
  const firesAtMs = firingTime(trigger);
  if (isAndroid && trigger.date < Date.now()) {
    return void notifications.listed.delete(id);
  }
  if (!isAndroid && firesAtMs <= Date.now()) {
    throw new Error("ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE");
  }
  const alarm = { id, firesAtMs, request, isArmed: true };
  notifications.listed.set(id, alarm);
  system.later(firesAtMs, () => goOff(alarm));
}

function permissionStatus() {
  const status = notifications.permission;
  const granted = status === "granted";
  const details = isAndroid
    ? { android: { interruptionFilter: notifications.doNotDisturb ? 2 : 1 } }
    : {
        ios: {
          allowsSound: granted,
          allowsDisplayOnLockScreen: granted,
          ...notifications.iosSettings,
        },
      };
  return { status, granted, canAskAgain: status !== "denied", ...details };
}

function prompt() {
  const lacksChannel = isAndroid && notifications.channels.size === 0;
  if (notifications.permission === "undetermined" && !lacksChannel) {
    notifications.prompts += 1;
    notifications.permission = notifications.acceptsPrompt
      ? "granted"
      : "denied";
  }
  return permissionStatus();
}

const exactAlarmStatus = () => ({
  granted: !isAndroid || notifications.allowsExactAlarms,
});

const callable =
  (name, effect) =>
  (...args) =>
    system.call(name, () => effect(...args));

export const expoNotifications = {
  AndroidAudioContentType: { SONIFICATION: 4 },
  AndroidAudioUsage: { ALARM: 4, NOTIFICATION: 5 },
  AndroidImportance: IMPORTANCE,
  AndroidNotificationPriority: { MAX: "max" },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  PermissionStatus: { GRANTED: "granted" },
  SchedulableTriggerInputTypes: { DATE: "date" },

  scheduleNotificationAsync(request) {
    notifications.requests.push(request);
    return system.call("schedule", () => schedule(request));
  },
  cancelScheduledNotificationAsync: callable("cancel", (id) => {
    notifications.listed.delete(id);
  }),
  dismissNotificationAsync: callable("dismiss", (id) => {
    notifications.tray.delete(id);
  }),
  getAllScheduledNotificationsAsync: callable("list", () =>
    [...notifications.listed.values()].map(({ request }) => request),
  ),
  getPresentedNotificationsAsync: callable("listTray", () =>
    [...notifications.tray.values()].map((request) => ({ request })),
  ),
  setNotificationCategoryAsync: callable("setCategory", (id, actions) => {
    notifications.categories.set(id, actions);
  }),
  // Once a channel exists, the app can change only its name.
  setNotificationChannelAsync: callable("setChannel", (id, channel) => {
    const existing = notifications.channels.get(id);
    notifications.channels.set(id, {
      ...(existing ?? channel),
      name: channel.name,
    });
  }),
  getNotificationChannelAsync: callable(
    "getChannel",
    (id) => notifications.channels.get(id) ?? null,
  ),
  getPermissionsAsync: callable("getPermission", permissionStatus),
  requestPermissionsAsync: callable("askPermission", prompt),
  getExactAlarmPermissionsAsync: callable("getExactAlarms", exactAlarmStatus),
  requestExactAlarmPermissionsAsync: callable("askExactAlarms", () => {
    system.openedSettings.push("exact alarms");
    return exactAlarmStatus();
  }),

  setNotificationHandler(next) {
    handler = next;
  },
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse() {
    lastResponse = null;
  },
};
