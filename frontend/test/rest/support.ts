import { setTimeout as sleep } from "node:timers/promises";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { openApp } from "../support/app";
import { openGym } from "../support/gym";
import { network } from "../support/phone/network";
import { system } from "../support/phone/system";
import { passTime, stopTheClock } from "../support/phone/time";
import { isAndroid } from "./alerts";

export * from "./alerts";

export const onAndroid = isAndroid ? test : () => {};
export const onIos = isAndroid ? () => {} : test;

const SHEET_SLIDE_MS = 200;

let gym;
beforeAll(async () => {
  gym = await openGym();
});
beforeEach(() => stopTheClock());
afterAll(() => jest.useRealTimers());

export const wait = (seconds) => passTime(Math.round(seconds * 1000), act);

/** For what depends on the real server, which does not follow the stopped clock. */
export async function eventually(find) {
  for (let tries = 0; ; tries += 1) {
    try {
      return find();
    } catch (error) {
      if (tries === 400) throw error;
      await sleep(50);
      await wait(0.02);
    }
  }
}

export const button = (name) => screen.getByRole("button", { name });

/** Takes no time on the phone's clock. */
export async function press(name, role = "button") {
  await fireEvent.press(screen.getByRole(role, { name }));
  await wait(0);
}

export async function closeSheet(withButton = "Dismiss") {
  await press(withButton);
  await wait(SHEET_SLIDE_MS / 1000);
}

export async function finishEarly() {
  await press("Finish Workout");
  await press("Finish anyway");
}

export async function openTab(name) {
  await fireEvent.press(await eventually(() => screen.getByLabelText(name)));
  await wait(0);
}

/** Signs in a new member, whose sheet has four sets of squats and then one of leg press. */
export async function openWorkoutTab({ restSec = 90, sets = 4 } = {}) {
  const member = await gym.addMember("Ana");
  const exercises = [
    { exerciseName: "Back squat", sets, targetReps: 8, restSec },
    { exerciseName: "Leg press", sets: 1, targetReps: 12, restSec: 60 },
  ];
  await gym.admin.call("createSheet", {
    params: { id: member.id },
    body: { name: "Legs", exercises },
  });
  const app = await openApp({ as: member });
  await openTab("Workout");
  await eventually(() => button("Start workout"));
  return { ...app, member };
}

/** The workout goes on in a basement, from a quarter past a whole second so that rounding shows. */
export async function beginWorkout(options?) {
  const app = await openWorkoutTab(options);
  network.goOffline();
  await press("Start workout");
  await wait((1250 - (Date.now() % 1000)) / 1000);
  return app;
}

/** Returns the moment of the tap. */
export async function markDone(setNumber) {
  await press(`Set ${setNumber} done`, "checkbox");
  return Date.now();
}

export const lock = (options?) => act(() => system.lock(options));

export async function unlock() {
  await act(() => system.unlock());
  await wait(0);
}

export async function kill(app) {
  await app.kill();
  system.appDied();
  system.lock();
}

export async function relaunch() {
  system.unlock();
  const app = await openApp();
  await wait(0);
  return app;
}

/** The bar and the sheet both show it while the sheet is open. */
export function expectShown(text) {
  expect(screen.getAllByText(text).length).toBeGreaterThan(0);
}
