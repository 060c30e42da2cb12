import { DAY_MS } from "@gym-check/common";
import { act, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { haptics } from "../../src/device/haptics";
import { sees, tap } from "../support/actions";
import { openApp } from "../support/app";
import { openGym, setServerNow } from "../support/gym";
import { network } from "../support/phone/network";
import {
  FRIDAY_EVENING,
  oneDayFromTheWeek,
  openChallenge,
  train,
} from "./history";
import { movePhoneClock } from "./phoneClock";

let gym, ana, sheet;

beforeEach(async () => {
  gym = await openGym({ now: FRIDAY_EVENING });
  ({ ana, sheet } = await oneDayFromTheWeek(gym));
});

async function finishFromHome() {
  await tap(/Today's sheet/);
  await tap("Set 1 done", "checkbox");
  await tap("Finish Workout");
}

async function openHomeThenLoseSignal() {
  const app = await openApp({ as: ana });
  await sees("One more day makes the week.");
  await sees("Sheet A");
  await act(() => network.goOffline());
  return app;
}

test("Home shows the total, the level, the week's days and the nearest gain", async () => {
  await openApp({ as: ana });

  await sees("One more day makes the week.");
  screen.getByRole("button", { name: "40 points" });
  screen.getByText("460 to level 2");
  screen.getByText("2 of 3 days · +50");
  screen.getByLabelText("0-week streak");
  screen.getByLabelText("Monday: trained");
  screen.getByLabelText("Tuesday: no workout");
  screen.getByLabelText("Friday, today: no workout");
  expect(screen.getByRole("button", { name: "Check in · +10" })).toBeEnabled();
});

test("a finish that completes the week, a challenge and a level celebrates each", async () => {
  const celebrate = jest.spyOn(haptics, "celebrate");
  await openChallenge(gym, { metric: "workouts", target: 3, bonus: 400 });
  await openApp({ as: ana });

  await finishFromHome();

  await sees("+470 points");
  for (const moment of ["Week complete.", "Challenge won.", "Level 2."]) {
    await sees(moment);
  }
  await sees("8 to 14 March · streak now 1 week");
  screen.getByText("New level · 490 to level 3");
  screen.getByLabelText("Friday, today: trained");
  expect(celebrate).toHaveBeenCalled();

  await tap("Done");
  await screen.findByRole("button", { name: "510 points" });
  screen.getByLabelText("1-week streak");
});

test("a challenge with no bonus has its moment too, on the workout that completes it", async () => {
  for (const target of [2, 3, 4]) {
    await openChallenge(gym, { metric: "workouts", target, bonus: 0 });
  }
  await openApp({ as: ana });

  await finishFromHome();

  await sees("+70 points");
  expect(await sees("Challenge won.")).toBeOnTheScreen();
});

test("points seen on the awards screen are not told again", async () => {
  const { store } = await openApp({ as: ana });

  await finishFromHome();

  await sees("+70 points");
  await waitFor(() => expect(store.getState().landed.awards).toEqual([]));
  expect(screen.queryByText(/^Synced/)).toBeNull();
});

test("a second workout in a day earns nothing and says why", async () => {
  await train(ana, sheet, "2027-03-12T10:00:00Z");
  await openApp({ as: ana });

  await finishFromHome();

  await sees("0 points");
  await sees(/Another workout already earned that day's points/);
  expect(screen.queryByText("Week complete.")).toBeNull();
});

test("a workout on a voided day earns nothing, and its reason covers the void", async () => {
  const { awards } = await train(ana, sheet, "2027-03-12T10:00:00Z");
  await gym.admin.call("voidEntry", {
    params: { entryId: awards[0].id },
    body: { reason: "Logged from home" },
  });
  await openApp({ as: ana });

  await finishFromHome();

  await sees("0 points");
  await sees(/A day scores once, even if its points are voided/);
  expect((await ana.call("getPoints")).total).toBe(40);
});

test("offline, the expected points wait outside the total, and the member is told when they land", async () => {
  await openHomeThenLoseSignal();

  await finishFromHome();
  await sees("+70 points waiting");
  expect(screen.queryByText("Week complete.")).toBeNull();
  await tap("Done");
  await screen.findByLabelText("Friday, today: waiting to sync");
  await tap("40 points · +70 · 1 workout waiting to sync");
  await sees("Waiting to sync");

  await act(() => network.goOnline());

  await sees("Synced: +70 points. Week complete.");
  await sees("Friday 12 March");
  expect(screen.queryByText("Waiting to sync")).toBeNull();
  await tap("OK");
  expect(screen.queryByText(/^Synced/)).toBeNull();
});

test("a level reached offline waits on Home, and is told when it lands", async () => {
  await openChallenge(gym, { metric: "workouts", target: 3, bonus: 400 });
  await openHomeThenLoseSignal();
  await finishFromHome();
  await sees("+470 points waiting");
  await tap("Done");
  await sees("Level 2 is waiting to sync.");

  await act(() => network.goOnline());

  expect(
    await sees("Synced: +470 points. Week complete. Challenge won. Level 2."),
  ).toBeOnTheScreen();
});

test("two workouts wait side by side, and the level that the first reaches is told when both land", async () => {
  await openChallenge(gym, { metric: "workouts", target: 2, bonus: 450 });
  await openHomeThenLoseSignal();
  await finishFromHome();
  await tap("Done");
  movePhoneClock(DAY_MS);
  await setServerNow("2027-03-13T21:05:00Z");
  await finishFromHome();
  await sees("+20 points waiting");
  screen.getByLabelText("Friday: waiting to sync");
  screen.getByLabelText("Saturday, today: waiting to sync");

  await act(() => network.goOnline());

  await sees("+20 points");
  expect(
    await sees("Synced: +90 points. Week complete. Level 2."),
  ).toBeOnTheScreen();
});

describe("points that land after their month closed", () => {
  const LATE = "March had closed, so the ranking leaves out 20 points.";

  beforeEach(async () => {
    await setServerNow("2027-03-31T21:00:00Z");
    await openApp({ as: ana });
    await sees("Wednesday 31 March");
    await sees("Sheet A");
    await act(() => network.goOffline());
    await finishFromHome();
    await sees("+20 points waiting");
    await setServerNow("2027-04-01T15:00:00Z");
  });

  test("are explained on the awards screen", async () => {
    await act(() => network.goOnline());

    expect(await sees(LATE)).toBeOnTheScreen();
  });

  test("are explained in the notice", async () => {
    await tap("Done");
    await tap(/^40 points/);

    await act(() => network.goOnline());

    expect(await sees(`Synced: +20 points. ${LATE}`)).toBeOnTheScreen();
  });
});

test("waiting points that come to nothing are explained", async () => {
  await openHomeThenLoseSignal();
  await finishFromHome();
  await sees("+70 points waiting");
  await tap("Done");
  await train(ana, sheet, "2027-03-12T10:00:00Z");

  await act(() => network.goOnline());

  await sees(/^Workout synced\. Another workout already earned/);
});

test("Home opens with no connection from what was last loaded", async () => {
  const { kill } = await openHomeThenLoseSignal();
  await kill();

  await openApp();

  await screen.findByRole("button", { name: "40 points" });
  expect(await sees("Sheet A")).toBeOnTheScreen();
});

test("a screen reader hears what was earned", async () => {
  await openApp({ as: ana });

  await finishFromHome();

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "70 points earned. Week complete.",
    ),
  );
});
