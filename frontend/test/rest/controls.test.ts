import { act, fireEvent, screen } from "@testing-library/react-native";
import { acceptCredentials, signOut } from "../../src/store/authThunks";
import { toggleSet } from "../../src/store/session/actions";
import { audio } from "../support/phone/audio";
import { network } from "../support/phone/network";
import { notifications } from "../support/phone/notifications";
import { system } from "../support/phone/system";
import { redrawnDuring } from "./redraws";
import {
  armedRests,
  beginWorkout,
  button,
  closeSheet,
  eventually,
  expectOneAlertAt,
  expectShown,
  inAppAlerts,
  lock,
  finishEarly,
  markDone,
  openTab,
  press,
  restsInTray,
  unlock,
  wait,
} from "./support";

const DUCKING = {
  interruptionMode: "duckOthers",
  playsInSilentMode: true,
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

describe("+15 s and −15 s", () => {
  test("move the one alert with the deadline", async () => {
    await beginWorkout({ restSec: 90 });
    const doneAtMs = await markDone(1);
    await press("+15 s");
    expectShown("1:45");
    expectOneAlertAt(doneAtMs + 105_000);
    await press("−15 s");
    await press("−15 s");
    expectShown("1:15");
    expectOneAlertAt(doneAtMs + 75_000);
  });

  test.each([
    [600, "+15 s", "−15 s"],
    [15, "−15 s", "+15 s"],
  ])("on a rest of %i s, %s is disabled", async (restSec, stopped, other) => {
    await beginWorkout({ restSec });
    await markDone(1);
    expect(button(stopped)).toBeDisabled();
    await press(other);
    expect(button(stopped)).toBeEnabled();
  });

  test("−15 s with 10 s left ends the rest quietly and sends no past date", async () => {
    await beginWorkout({ restSec: 60 });
    await markDone(1);
    await wait(50);
    const sent = notifications.requests.length;
    await press("−15 s");
    expectShown("Rest over");
    expect(armedRests()).toEqual([]);
    await wait(15);
    expect(notifications.requests).toHaveLength(sent);
    expect([...inAppAlerts(), ...notifications.rung]).toEqual([]);
  });

  test("+15 s a minute past zero gives 15 s from now, and the old alert is cleared", async () => {
    await beginWorkout({ restSec: 30 });
    await markDone(1);
    await lock();
    await wait(90);
    expect(restsInTray()).toHaveLength(1);
    await unlock();
    expect(button("−15 s")).toBeDisabled();
    await press("+15 s");
    expectShown("0:15");
    expectOneAlertAt(Date.now() + 15_000);
    expect(restsInTray()).toEqual([]);
  });

  test("two sets 200 ms apart and five taps, with slow replies, leave one alert and one chime", async () => {
    await beginWorkout({ restSec: 30 });
    system.misbehave = () => ({ takesMs: 300, repliesAfterMs: 500 });
    await markDone(1);
    await closeSheet();
    const doneAtMs = await markDone(2);
    for (let tap = 0; tap < 5; tap += 1) {
      await press("+15 s");
      await wait(0.3);
      expect(armedRests().length).toBeLessThanOrEqual(1);
    }
    await wait(5);
    expectOneAlertAt(doneAtMs + 105_000);
    await wait(110);
    expect(audio.chimes).toHaveLength(1);
    expect(notifications.rung).toEqual([]);
  });
});

describe("the alert is withdrawn, even with its scheduling call in flight, by", () => {
  const endings = {
    Skip: () => press("Skip rest"),
    "undoing the set": () => markDone(1),
    Finish: finishEarly,
    async discard() {
      await press("Discard workout");
      await press("Discard");
    },
    "sign-out": ({ store }) => act(() => store.dispatch(signOut())),
    async "account deletion"({ navigate }) {
      network.goOnline();
      await navigate("Settings");
      await press("Delete account");
      const field = screen.getByLabelText("Type DELETE to confirm");
      await fireEvent.changeText(field, "DELETE");
      await wait(0);
      await press("Delete my account");
      await eventually(() => screen.getByText("Your account was deleted."));
    },
  };

  test.each(Object.keys(endings))("%s", async (name) => {
    const app = await beginWorkout();
    system.misbehave = (call) => ({ takesMs: call === "schedule" ? 2000 : 0 });
    await markDone(1);
    await closeSheet();
    await endings[name](app);
    await wait(3);
    expect(screen.queryByRole("timer", { name: /rest/i })).toBeNull();
    expect(armedRests()).toEqual([]);
    await lock();
    await wait(120);
    expect(notifications.rung).toEqual([]);
  });
});

test("Finish at 30 s leaves nothing pending, and a finished workout starts no timer", async () => {
  const { store } = await beginWorkout();
  await markDone(1);
  await closeSheet();
  await wait(30);
  await finishEarly();
  await act(() => store.dispatch(toggleSet({ exerciseIndex: 0, setIndex: 1 })));
  await wait(1);
  expect(notifications.armed()).toEqual([]);
  expect(screen.queryByRole("timer", { name: /rest/i })).toBeNull();
});

test("signing in again does not bring back the rest that sign-out ended", async () => {
  const { store, member } = await beginWorkout();
  await markDone(1);
  await act(() => store.dispatch(signOut()));
  await wait(1);
  const { token, user } = member;
  await act(() => store.dispatch(acceptCredentials({ token, user })));
  await wait(1);
  expect(store.getState().session.open).not.toBeNull();
  expect(armedRests()).toEqual([]);
});

test("the gym's own notifications are left in the tray", async () => {
  notifications.tray.set("news", { identifier: "news", content: {} });
  await beginWorkout();
  await markDone(1);
  await closeSheet("Skip");
  expect([...notifications.tray.keys()]).toEqual(["news"]);
});

test("undoing an earlier set leaves the running rest alone", async () => {
  await beginWorkout();
  await markDone(1);
  await closeSheet();
  const doneAtMs = await markDone(2);
  await closeSheet();
  await markDone(1);
  expectOneAlertAt(doneAtMs + 90_000);
});

test("closing the sheet keeps the timer in a bar on every tab, and the next set within reach", async () => {
  await beginWorkout();
  const doneAtMs = await markDone(1);
  await closeSheet();
  expect(screen.queryByRole("button", { name: "+15 s" })).toBeNull();
  await fireEvent.changeText(screen.getByLabelText("Set 2 weight in kg"), "60");
  expect(screen.getByLabelText("Set 2 weight in kg")).toHaveDisplayValue("60");
  for (const tab of ["Home", "Ranking", "Community", "Chat", "Workout"]) {
    await openTab(tab);
    expect(button("Open rest timer")).toBeOnTheScreen();
  }
  expectOneAlertAt(doneAtMs + 90_000);
  await press("Open rest timer");
  expect(button("+15 s")).toBeOnTheScreen();
});

test("after the last set the rest starts minimised, and its alert says to finish", async () => {
  await beginWorkout({ sets: 1 });
  await markDone(1);
  expectShown("Next: Leg press, set 1 of 1");
  await closeSheet();
  await markDone(1);
  expect(screen.queryByRole("button", { name: "+15 s" })).toBeNull();
  expect(armedRests()[0].request.content.body).toMatch(/All sets done/);
});

test("a tick redraws only the clocks", async () => {
  await beginWorkout();
  await markDone(1);
  await wait(1);
  const { origins } = await redrawnDuring(() => wait(1));
  expectShown("1:28");
  expect(new Set(origins)).toEqual(new Set(["RestClock", "ElapsedClock"]));
});

describe("with the app on screen", () => {
  test("there is one chime that ducks music and plays on silent, one haptic and no banner", async () => {
    await beginWorkout({ restSec: 15 });
    const doneAtMs = await markDone(1);
    await wait(30);
    expect(audio.chimes).toEqual([{ atMs: doneAtMs + 15_000, mode: DUCKING }]);
    expect(inAppAlerts()).toHaveLength(1);
    expect(notifications.rung).toEqual([]);
  });

  test("locking the phone as the rest ends does not ring twice, though cancelling is slow", async () => {
    await beginWorkout({ restSec: 15 });
    await markDone(1);
    system.misbehave = () => ({ takesMs: 2000 });
    await wait(15.3);
    await lock();
    await wait(10);
    await unlock();
    await wait(10);
    expect(inAppAlerts().length + notifications.rung.length).toBe(1);
  });

  test("a late alert that will not cancel does not ring after the chime", async () => {
    await beginWorkout({ restSec: 15 });
    await markDone(1);
    notifications.holdsAlarmsBack = true;
    system.misbehave = (call) => ({ fails: call === "cancel" });
    await wait(17);
    await lock();
    notifications.holdsAlarmsBack = false;
    await wait(10);
    expect([inAppAlerts().length, notifications.rung]).toEqual([1, []]);
  });

  test("an alert that will not cancel is silenced, and only the moved deadline rings", async () => {
    await beginWorkout({ restSec: 15 });
    const doneAtMs = await markDone(1);
    system.misbehave = (call) => ({ fails: call === "cancel" });
    await press("+15 s");
    await lock();
    await wait(40);
    expect(notifications.rung.map(({ atMs }) => atMs)).toEqual([
      doneAtMs + 30_750,
    ]);
  });

  test("during a voice recording there is a haptic only, and afterwards the chime ducks again", async () => {
    await beginWorkout({ restSec: 15 });
    await markDone(1);
    await closeSheet();
    network.goOnline();
    await openTab("Chat");
    await eventually(() => expect(button("Record audio")).toBeEnabled());
    await press("Record audio");
    await eventually(() => screen.getByText(/^Recording/));
    const { modeChanges } = audio;
    await wait(16);
    expect(inAppAlerts()).toHaveLength(1);
    expect(audio).toMatchObject({ chimes: [], modeChanges });

    await press("Discard audio");
    await press("Open rest timer");
    await press("+15 s");
    await wait(16);
    expect(audio.chimes).toMatchObject([{ mode: DUCKING }]);
  });

  test("a screen reader hears the start and the end, and no second in between", async () => {
    await beginWorkout({ restSec: 75 });
    await markDone(1);
    await wait(80);
    expect(system.announcements).toEqual([
      "Rest for 1 minute 15 seconds",
      "Rest over. Next: Back squat, set 2 of 4",
    ]);
  });
});
