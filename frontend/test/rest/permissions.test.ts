import { fireEvent, screen } from "@testing-library/react-native";
import { audio } from "../support/phone/audio";
import { hardware } from "../support/phone/hardware";
import { notifications } from "../support/phone/notifications";
import { system } from "../support/phone/system";
import {
  armedRests,
  beginWorkout,
  button,
  closeSheet,
  expectOneAlertAt,
  expectShown,
  inAppAlerts,
  isAndroid,
  kill,
  lock,
  finishEarly,
  markDone,
  onAndroid,
  onIos,
  openTab,
  openWorkoutTab,
  press,
  relaunch,
  unlock,
  wait,
} from "./support";

const ALERT_IS_SET = /^Alert set for/;
const EXPLANATION = "Hear when your rest is over";

async function changeInSettings(change, seconds = 3) {
  await lock();
  change();
  await wait(seconds);
  await unlock();
}

function expectWarning(message) {
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText(ALERT_IS_SET)).toBeNull();
}

describe("at the first workout", () => {
  test("permission is explained, and only then asked for", async () => {
    notifications.permission = "undetermined";
    await openWorkoutTab();
    expect(screen.queryByText(EXPLANATION)).toBeNull();
    await press("Start workout");
    expectShown(EXPLANATION);
    expect(notifications.prompts).toBe(0);

    await closeSheet("Continue");
    expect(notifications.prompts).toBe(1);
    expectOneAlertAt((await markDone(1)) + 90_000);
    expectShown(ALERT_IS_SET);
  });

  test("Not now is remembered, and the sheet offers the prompt instead", async () => {
    notifications.permission = "undetermined";
    const app = await beginWorkout();
    await closeSheet("Not now");
    await kill(app);
    await relaunch();
    await openTab("Workout");
    expect(screen.queryByText(EXPLANATION)).toBeNull();

    const doneAtMs = await markDone(1);
    expectWarning(/^Notifications are off/);
    await press("Turn on");
    expect(notifications.prompts).toBe(1);
    expectOneAlertAt(doneAtMs + 90_000);
  });

  onAndroid(
    "exact alarms are explained once; granted at 20 s, the alert is armed again on time",
    async () => {
      notifications.permission = "undetermined";
      notifications.allowsExactAlarms = false;
      await beginWorkout();
      await closeSheet("Continue");
      expectShown("Make the alert ring on time");
      await closeSheet("Not now");

      const doneAtMs = await markDone(1);
      expectWarning(/may be late/);
      await press("Allow");
      expect(system.openedSettings).toEqual(["exact alarms"]);
      await changeInSettings(
        () => (notifications.allowsExactAlarms = true),
        20,
      );
      expectOneAlertAt(doneAtMs + 90_000);
      expectShown(ALERT_IS_SET);
      expect(screen.queryByText(/may be late/)).toBeNull();
    },
  );
});

describe("a warning with its fix", () => {
  test("notifications denied: the countdown runs, and on return from Settings the rest is armed", async () => {
    notifications.permission = "denied";
    await beginWorkout();
    await closeSheet("Not now");
    const doneAtMs = await markDone(1);
    await wait(10);
    expectShown("1:20");
    expectWarning(/^Notifications are off/);
    expect(armedRests()).toEqual([]);
    expect(button(/the alert needs attention/)).toBeOnTheScreen();

    await press("Turn on");
    expect(system.openedSettings).toEqual(["app"]);
    await changeInSettings(() => (notifications.permission = "granted"));
    expectOneAlertAt(doneAtMs + 90_000);
    expectShown(ALERT_IS_SET);
  });

  const channel = () => notifications.channels.get("rest-sound-v1");
  const switches = isAndroid
    ? [
        ["the channel is off", channel, "importance", 2, /is turned off/],
        ["the channel is silenced", channel, "importance", 4, /^Sound is off/],
        ["the channel has no sound", channel, "sound", null, /^Sound is off/],
        [
          "Do Not Disturb is on",
          () => notifications,
          "doNotDisturb",
          true,
          /^Do Not Disturb/,
        ],
      ]
    : [
        [
          "sound is off",
          () => notifications.iosSettings,
          "allowsSound",
          false,
          /^Sound is off/,
        ],
        [
          "the lock screen is off",
          () => notifications.iosSettings,
          "allowsDisplayOnLockScreen",
          false,
          /lock screen/,
        ],
      ];

  test.each(switches)("%s", async (_name, owner, key, value, message) => {
    await beginWorkout();
    const doneAtMs = await markDone(1);
    const original = { ...owner() }[key] ?? true;
    await changeInSettings(() => (owner()[key] = value));
    expectWarning(message);

    await press("Open settings");
    expect(system.openedSettings).toEqual([
      isAndroid
        ? "android.settings.CHANNEL_NOTIFICATION_SETTINGS rest-sound-v1"
        : "app",
    ]);
    await changeInSettings(() => (owner()[key] = original));
    expectShown(ALERT_IS_SET);
    expectOneAlertAt(doneAtMs + 90_000);
  });

  test("scheduling failed: Try again arms it", async () => {
    await beginWorkout();
    system.misbehave = (call) => ({ fails: call === "schedule" });
    const doneAtMs = await markDone(1);
    expectWarning(/did not accept the alert/);
    system.misbehave = undefined;
    await press("Try again");
    expectShown(ALERT_IS_SET);
    expectOneAlertAt(doneAtMs + 90_000);
  });

  test("a moved deadline is not armed beside an old one that can be neither cancelled nor replaced", async () => {
    await beginWorkout();
    const doneAtMs = await markDone(1);
    let calls = 0;
    system.misbehave = () => ({ fails: calls++ < 2 });
    await press("+15 s");
    expectWarning(/did not accept the alert/);
    expect(armedRests()).toHaveLength(1);
    system.misbehave = undefined;
    await wait(1);
    expectOneAlertAt(doneAtMs + 105_000);
  });

  test("the alert is called set only once the system has accepted it", async () => {
    await beginWorkout();
    system.misbehave = (call) => ({ takesMs: call === "schedule" ? 2000 : 0 });
    await markDone(1);
    await wait(1.9);
    expectWarning("Setting the alert…");
    await wait(0.1);
    expectShown(ALERT_IS_SET);
  });

  test("a call that never answers is reported, then retried by itself", async () => {
    await beginWorkout();
    system.misbehave = () => ({ takesMs: Infinity });
    const doneAtMs = await markDone(1);
    system.misbehave = undefined;
    await wait(5);
    expectWarning(/did not accept the alert/);
    await wait(1);
    expectShown(ALERT_IS_SET);
    expectOneAlertAt(doneAtMs + 90_000);
  });

  test("a call that takes effect after it was given up on leaves no stray alert", async () => {
    await beginWorkout();
    system.misbehave = () => ({ takesMs: 8000 });
    await markDone(1);
    system.misbehave = undefined;
    await closeSheet("Skip");
    await wait(10);
    expect(armedRests()).toEqual([]);
  });
});

describe("Rest settings", () => {
  test("vibration only, chosen at 30 s, keeps the deadline and makes no sound", async () => {
    await beginWorkout({ restSec: 45 });
    const doneAtMs = await markDone(1);
    await closeSheet();
    await wait(30);
    await press("Rest settings");
    await press(/Vibration only/, "radio");
    expectOneAlertAt(doneAtMs + 45_000);
    await lock();
    await wait(20);
    expect(notifications.rung).toMatchObject([
      { sound: isAndroid ? null : "rest_silent.wav", vibrates: true },
    ]);

    await unlock();
    await press("Back");
    await markDone(2);
    await wait(46);
    expect(inAppAlerts()).toHaveLength(1);
    expect(audio.chimes).toEqual([]);
  });

  test("the screen stays on during a workout if asked, also after a relaunch", async () => {
    const app = await beginWorkout();
    await press("Rest settings");
    expect(hardware.keepAwakeTags.size).toBe(0);
    await fireEvent(
      screen.getByLabelText("Keep the screen on"),
      "valueChange",
      true,
    );
    await kill(app);
    await relaunch();
    expect(hardware.keepAwakeTags.size).toBe(1);

    await openTab("Workout");
    await markDone(1);
    await closeSheet();
    await finishEarly();
    expect(hardware.keepAwakeTags.size).toBe(0);
  });

  test("Test my alert rings the locked phone in 15 s, as a rest would", async () => {
    await openWorkoutTab();
    await press("Rest settings");
    await press("Test my alert");
    const dueAtMs = Math.ceil(Date.now() / 1000 + 15) * 1000;
    expectShown("Lock your phone now. It rings in 15 s.");
    await lock();
    await wait(20);
    expect(notifications.rung).toMatchObject([
      { title: "Test alert", atMs: dueAtMs, sound: "rest_done.wav" },
    ]);
    await unlock();
    expectShown(/If nothing rang/);
    await press("Back");
    expect(notifications.tray.size).toBe(0);
  });

  test("the test waits for a running rest", async () => {
    await beginWorkout();
    await markDone(1);
    await closeSheet();
    await press("Rest settings");
    expect(button("Test my alert")).toBeDisabled();
  });

  onIos("the page says that a muted iPhone does not chime", async () => {
    await openWorkoutTab();
    await press("Rest settings");
    expectShown(/A muted iPhone does not chime while it is locked/);
  });
});
