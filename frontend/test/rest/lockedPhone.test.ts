import { act, screen } from "@testing-library/react-native";
import { navigationRef } from "../../src/navigation/navigationRef";
import { audio } from "../support/phone/audio";
import { notifications } from "../support/phone/notifications";
import { system } from "../support/phone/system";
import {
  armedRests,
  beginWorkout,
  closeSheet,
  expectOneAlertAt,
  expectShown,
  inAppAlerts,
  kill,
  lock,
  markDone,
  onAndroid,
  onIos,
  openTab,
  press,
  relaunch,
  restsInTray,
  unlock,
  wait,
} from "./support";

const HOUR_SEC = 3600;

test("Acceptance check 4: a set done with 90 s rest notifies the locked phone after about 90 s", async () => {
  await beginWorkout({ restSec: 90 });
  const doneAtMs = await markDone(1);
  expectShown("1:30");
  expectShown(/^Alert set for \d\d:\d\d:\d\d\. You can lock your phone\.$/);

  await wait(2);
  await lock();
  expectOneAlertAt(doneAtMs + 90_000);
  await wait(87.9);
  expect(notifications.rung).toEqual([]);

  await wait(600);
  expect(notifications.rung).toEqual([
    {
      id: expect.any(String),
      atMs: doneAtMs + 90_750,
      title: "Rest over",
      body: "Next: Back squat, set 2 of 4",
      sound: "rest_done.wav",
      vibrates: true,
    },
  ]);
});

test("Done during a rest replaces its alert without waiting for any reply", async () => {
  await beginWorkout();
  await markDone(1);
  await closeSheet();
  system.misbehave = () => ({ repliesAfterMs: 1000 });
  const doneAtMs = await markDone(2);
  await lock();
  expectOneAlertAt(doneAtMs + 90_000);
});

test("an app that keeps running behind the lock screen leaves the alert to the system", async () => {
  await beginWorkout({ restSec: 15 });
  await markDone(1);
  await lock({ frozen: false });
  await wait(20);
  expect(notifications.rung).toHaveLength(1);
  expect(inAppAlerts()).toEqual([]);
});

test("the request is an alarm clock on a channel that exists, and time-sensitive", async () => {
  await beginWorkout();
  const doneAtMs = await markDone(1);
  const [{ request }] = armedRests();
  expect(request.trigger).toEqual({
    type: "date",
    date: doneAtMs + 90_750,
    channelId: "rest-sound-v1",
    delivery: "alarmClock",
  });
  expect(request.content).toEqual({
    title: "Rest over",
    body: "Next: Back squat, set 2 of 4",
    sound: "rest_done.wav",
    vibrate: [0, 400, 200, 400, 200, 400],
    priority: "max",
    interruptionLevel: "timeSensitive",
    categoryIdentifier: "restOver",
  });
});

onAndroid("both rest channels have high importance", async () => {
  await beginWorkout();
  expect(Object.fromEntries(notifications.channels)).toMatchObject({
    "rest-sound-v1": { importance: 6, audioAttributes: { usage: 5 } },
    "rest-vibration-v1": { importance: 6, sound: null, enableVibrate: true },
  });
});

onIos("the alert gets through a Focus", async () => {
  notifications.doNotDisturb = true;
  await beginWorkout();
  await markDone(1);
  await lock();
  await wait(91);
  expect(notifications.rung).toHaveLength(1);
});

test("the countdown follows the clock through a freeze, and does not chime after the alert", async () => {
  await beginWorkout({ restSec: 120 });
  await markDone(1);
  await lock();
  await wait(100);
  await unlock();
  expectShown("0:20");

  await lock();
  await wait(30);
  await unlock();
  expectShown("Rest over");
  expectShown("+0:10");
  await wait(5);
  expect(notifications.rung).toHaveLength(1);
  expect(audio.chimes).toEqual([]);
  expect(restsInTray()).toEqual([]);
});

test("an alert that the phone held back is cancelled on return, and the clock is never negative", async () => {
  await beginWorkout({ restSec: 60 });
  await markDone(1);
  notifications.holdsAlarmsBack = true;
  await lock();
  await wait(75);
  await unlock();
  expectShown("Rest over");
  expectShown("+0:15");
  expect(armedRests()).toEqual([]);

  notifications.holdsAlarmsBack = false;
  await lock();
  await wait(60);
  expect(notifications.rung).toEqual([]);
});

test("a killed app comes back with its sets, its countdown and one alert", async () => {
  const app = await beginWorkout({ restSec: 180 });
  const doneAtMs = await markDone(1);
  await wait(30);
  await kill(app);
  // A force-stop deletes the alarm, though the library still lists it.
  notifications.deleteAlarms();
  await wait(30);

  await relaunch();
  expectShown("2:00");
  expectOneAlertAt(doneAtMs + 180_000);
  await openTab("Workout");
  expect(screen.getByRole("checkbox", { name: "Set 1 done" })).toBeChecked();
});

test("a relaunch after four hours finds the workout abandoned and no timer", async () => {
  const app = await beginWorkout({ restSec: 180 });
  await markDone(1);
  await kill(app);
  await wait(4 * HOUR_SEC);

  const { store } = await relaunch();
  expect(store.getState().session.lastEnded.kind).toBe("abandon");
  expect(screen.queryByRole("timer", { name: /rest/i })).toBeNull();
  expect(notifications.armed()).toEqual([]);
  expect(notifications.tray.size).toBe(0);
});

test("a clock set back an hour leaves no more than the rest's own length", async () => {
  await beginWorkout({ restSec: 90 });
  await markDone(1);
  await lock();
  jest.setSystemTime(Date.now() - HOUR_SEC * 1000);
  await unlock();
  expectShown("1:30");
  expectOneAlertAt(Date.now() + 90_000);
});

describe("tapping the alert", () => {
  async function ringAwayFromTheSet() {
    const app = await beginWorkout({ restSec: 30 });
    await markDone(1);
    await closeSheet();
    await press(/Leg press/);
    await openTab("Home");
    return app;
  }

  function expectNextSetOpen() {
    expect(navigationRef.getCurrentRoute().name).toBe("Workout");
    expectShown("Set 2 of 4");
  }

  test("opens the next set", async () => {
    await ringAwayFromTheSet();
    await lock();
    await wait(40);
    await act(() => notifications.tap(restsInTray()[0]));
    await unlock();
    expectNextSetOpen();
  });

  test("opens the next set from a cold start", async () => {
    await kill(await ringAwayFromTheSet());
    await wait(40);
    notifications.tap(restsInTray()[0]);
    await relaunch();
    expectNextSetOpen();
    expect(armedRests()).toEqual([]);
  });

  test("+15 s from a cold start gives 15 s from now, once", async () => {
    await kill(await ringAwayFromTheSet());
    await wait(90);
    notifications.tap(restsInTray()[0], "+15 s");
    const app = await relaunch();
    const deadlineMs = Date.now() + 15_000;
    expectShown("0:15");
    expectOneAlertAt(deadlineMs);
    expect(restsInTray()).toEqual([]);

    await kill(app);
    await relaunch();
    expectOneAlertAt(deadlineMs);
  });

  test("+15 s the instant it rings survives Android's tidying up", async () => {
    await beginWorkout({ restSec: 30 });
    await markDone(1);
    await lock();
    await wait(30.75);
    await act(() => notifications.tap(restsInTray()[0], "+15 s"));
    await unlock();
    const deadlineMs = Date.now() + 15_000;
    await wait(1);
    expectOneAlertAt(deadlineMs);
  });

  test("+15 s on the alert of an earlier rest leaves the running one alone", async () => {
    await beginWorkout({ restSec: 30 });
    await markDone(1);
    await lock();
    await wait(40);
    const [staleId] = restsInTray();
    system.misbehave = (call) => ({ fails: call === "dismiss" });
    await unlock();
    await closeSheet();
    const doneAtMs = await markDone(2);
    await act(() => notifications.tap(staleId, "+15 s"));
    await wait(0);
    expectOneAlertAt(doneAtMs + 30_000);
  });
});

describe("the timeout reminder", () => {
  test("rings once, 30 minutes before the four hours are up, and opens the workout", async () => {
    const app = await beginWorkout();
    const startedAtMs = Date.now();
    await kill(app);
    await wait(3.75 * HOUR_SEC);
    expect(notifications.rung).toMatchObject([
      { title: "Your workout is still open" },
    ]);
    const afterMin = (notifications.rung[0].atMs - startedAtMs) / 60_000;
    // It falls on a whole minute, and some Android phones add two.
    expect(Math.abs(afterMin - 210)).toBeLessThanOrEqual(2);

    notifications.tap(notifications.rung[0].id);
    await relaunch();
    expect(navigationRef.getCurrentRoute().name).toBe("Workout");
    expect(notifications.armed()).toEqual([]);
  });

  test("is withdrawn when the workout ends", async () => {
    await beginWorkout();
    expect(notifications.armed()).toHaveLength(1);
    await press("Discard workout");
    await press("Discard");
    await wait(1);
    expect(notifications.armed()).toEqual([]);
  });
});
