/** Every alert of the workout starts with this, which tells them from the gym's notifications. */
export const ALERT_ID_PREFIX = "workout-alert:";

export const ALERT_STYLES = ["sound", "vibration"] as const;
export type AlertStyle = (typeof ALERT_STYLES)[number];

export interface PlannedAlert {
  id: string;
  /** A test rings as a rest does, but without the "+15 s" button. */
  kind: "rest" | "test" | "reminder";
  /** A whole second, since iOS drops the fraction and would ring early. */
  firesAtMs: number;
  title: string;
  body: string;
  style: AlertStyle;
}

/** What keeps an alert from being noticed on time. */
export type AlertProblem =
  | "notificationsOff"
  | "channelOff"
  | "exactAlarmsOff"
  | "lockScreenOff"
  | "soundOff"
  | "vibrationOff"
  | "doNotDisturb"
  | "browserNotAsked"
  | "browserBlocked";

export interface AlertListener {
  /** An alert came due while the app runs. Returns whether the system should present it. */
  onDue: (id: string) => boolean;
  onTapped: (id: string, wantsMoreRest: boolean) => void;
}

/** The operating system's side of the timer. Any call may be slow, or reject. */
export interface AlertSystem {
  ringsWhenLocked: boolean;
  /** Sets up what scheduling relies on, and lists the alerts that an earlier run left behind. */
  prepare: () => Promise<{ pendingIds: string[]; shownIds: string[] }>;
  /** Replaces a pending alert of the same id. */
  schedule: (alert: PlannedAlert) => Promise<void>;
  /** Withdraws a pending alert, but leaves a delivered one in the tray. */
  cancel: (id: string) => Promise<void>;
  /** Clears a delivered alert, but leaves a pending one armed. */
  dismiss: (id: string) => Promise<void>;
  /** The worst comes first. */
  findProblems: (style: AlertStyle) => Promise<AlertProblem[]>;
  /** Shows the system's prompt, or the page of its settings, that cures the problem. */
  fix: (problem: AlertProblem, style: AlertStyle) => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that stops listening. */
  listen: (listener: AlertListener) => () => void;
}
