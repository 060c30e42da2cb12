import type { AlertWarning } from "../../store/rest/alertState";

interface Wording {
  message: string;
  fixLabel?: string;
  /** The alert still rings on the open page, so this is an offer and not a fault. */
  isMild?: boolean;
}

export const ALERT_WARNINGS: Record<AlertWarning, Wording> = {
  notificationsOff: {
    message: "Notifications are off, so a locked phone will not ring.",
    fixLabel: "Turn on",
  },
  channelOff: {
    message:
      "The “Rest over” notification is turned off, so a locked phone will not ring.",
    fixLabel: "Open settings",
  },
  exactAlarmsOff: {
    message: "Alerts may be late: “Alarms & reminders” is off for this app.",
    fixLabel: "Allow",
  },
  lockScreenOff: {
    message: "This app's alerts are hidden from the lock screen.",
    fixLabel: "Open settings",
  },
  soundOff: {
    message: "Sound is off for this app's alerts, so you may miss this one.",
    fixLabel: "Open settings",
  },
  vibrationOff: {
    message: "Vibration is off for this alert, so you will not feel it.",
    fixLabel: "Open settings",
  },
  doNotDisturb: {
    message: "Do Not Disturb is on. Let this alert override it.",
    fixLabel: "Open settings",
  },
  notScheduled: {
    message: "The phone did not accept the alert. Keep the app open for now.",
    fixLabel: "Try again",
  },
  unreadable: {
    message:
      "The phone's notification settings could not be checked, so the alert may not ring.",
    fixLabel: "Try again",
  },
  browserNotAsked: {
    message: "This browser can also notify you while you are in another tab.",
    fixLabel: "Allow",
    isMild: true,
  },
  browserBlocked: {
    message:
      "This browser shows no notifications for this site. You can allow them in its site settings.",
    isMild: true,
  },
};
