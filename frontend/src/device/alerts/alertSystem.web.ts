import { ringInApp } from "../chime";
import type { AlertListener, AlertSystem, PlannedAlert } from "./types";

// A page cannot schedule anything with the system, so these timers stand in
// for it while the page is open, also in a hidden tab.
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const shown = new Map<string, Notification>();
let currentListener: AlertListener | undefined;

if ("serviceWorker" in navigator) {
  navigator.serviceWorker.onmessage = ({
    data,
  }: MessageEvent<{ tappedAlertId: string }>) =>
    currentListener?.onTapped(data.tappedAlertId, false);
}

function permission(): NotificationPermission {
  return "Notification" in window ? Notification.permission : "denied";
}

async function workerRegistration(): Promise<
  ServiceWorkerRegistration | undefined
> {
  return "serviceWorker" in navigator
    ? navigator.serviceWorker.getRegistration()
    : undefined;
}

async function notify({ id, title, body }: PlannedAlert): Promise<void> {
  // The page has already chimed.
  const options = { body, tag: id, silent: true };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      currentListener?.onTapped(id, false);
    };
    shown.set(id, notification);
  } catch {
    // Browsers on phones show notifications only through a service worker.
    await (await workerRegistration())?.showNotification(title, options);
  }
}

function deliver(alert: PlannedAlert): void {
  timers.delete(alert.id);
  if (currentListener?.onDue(alert.id) === false) return;
  ringInApp(alert.style);
  if (permission() === "granted") notify(alert).catch(() => undefined);
}

function cancel(id: string): Promise<void> {
  clearTimeout(timers.get(id));
  timers.delete(id);
  return Promise.resolve();
}

export const alertSystem: AlertSystem = {
  ringsWhenLocked: false,
  cancel,
  prepare: () => Promise.resolve({ pendingIds: [], shownIds: [] }),

  async schedule(alert) {
    await cancel(alert.id);
    const waitMs = alert.firesAtMs - Date.now();
    timers.set(
      alert.id,
      setTimeout(() => deliver(alert), waitMs),
    );
  },

  async dismiss(id) {
    shown.get(id)?.close();
    shown.delete(id);
    if (permission() !== "granted") return;
    const registration = await workerRegistration();
    const viaWorker = await registration?.getNotifications({ tag: id });
    viaWorker?.forEach((notification) => notification.close());
  },

  findProblems() {
    if (permission() === "granted") return Promise.resolve([]);
    return Promise.resolve([
      permission() === "default" ? "browserNotAsked" : "browserBlocked",
    ]);
  },

  async fix() {
    await Notification.requestPermission();
  },

  listen(listener) {
    currentListener = listener;
    return () => {
      currentListener = undefined;
    };
  },
};
