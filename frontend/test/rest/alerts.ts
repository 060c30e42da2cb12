import { Platform } from "react-native";
import { hardware } from "../support/phone/hardware";
import { notifications } from "../support/phone/notifications";

export const isAndroid = Platform.OS === "android";

const isRest = (id) => id.includes(":rest:");

/** A request without text cannot ring. */
export const armedRests = () =>
  notifications
    .armed()
    .filter(({ id, request }) => isRest(id) && request.content.title);
export const restsInTray = () => [...notifications.tray.keys()].filter(isRest);
export const inAppAlerts = () =>
  hardware.haptics.filter(({ kind }) => kind === "warning");

/** Exactly one alert: never early, and less than a second late. */
export function expectOneAlertAt(deadlineMs) {
  expect(armedRests().map(({ firesAtMs }) => firesAtMs)).toEqual([
    Math.ceil(deadlineMs / 1000) * 1000,
  ]);
}
