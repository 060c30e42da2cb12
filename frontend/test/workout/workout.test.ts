import { act, screen, waitFor } from "@testing-library/react-native";
import { appForegrounded } from "../../src/store/connectionSlice";
import { selectTimeoutAtPhoneMs } from "../../src/store/session/selectors";
import { fill, sees, tap } from "../support/actions";
import { setServerNow } from "../support/gym";
import { location } from "../support/phone/location";
import { network } from "../support/phone/network";
import {
  addSheet,
  finishEarly,
  markDone,
  NOW,
  openTrainingGym,
  openWorkoutTab,
  SQUAT,
  weightField,
} from "./support";

const GYM_POSITION = { lat: -23.55, lng: -46.63 };
const FAR_AWAY = { lat: -23.56, lng: -46.63 };

const doneWeights = ({ sets }) =>
  sets.filter((set) => set.done).map((set) => set.weightKg);

test("Acceptance check 5: three sets logged and finished offline earn 20 points once on reconnecting", async () => {
  const { ana, history, total } = await openTrainingGym();
  const first = await openWorkoutTab({ as: ana });
  await sees("Start workout");
  network.goOffline();
  await first.kill();

  const second = await openWorkoutTab();
  await tap("Start workout");
  await fill("Set 1 weight in kg", "62,5");
  for (const number of [1, 2, 3]) await markDone(number);
  await second.kill();

  await openWorkoutTab();
  await finishEarly();
  await sees(/Saved on this phone/);
  expect(await history()).toEqual([]);

  let repliesToLose = 1;
  network.intercept = async (request, forward) => {
    const reply = await forward();
    if (request.method === "PUT" && repliesToLose-- > 0)
      throw new Error("Lost");
    return reply;
  };
  network.goOnline();
  await sees("+20 points");
  expect(await total()).toBe(20);
  expect((await history()).map(doneWeights)).toEqual([[62.5, 62.5, 62.5]]);
});

test("a weight off the step is refused with the reason, at Done and at Finish", async () => {
  const { ana, history } = await openTrainingGym();
  await openWorkoutTab({ as: ana });
  await tap("Start workout");
  await fill("Set 1 weight in kg", "62,3");
  await tap("Set 1 done", "checkbox");
  await sees("Weight goes in steps of 0.5 kg");
  expect(
    screen.getByRole("checkbox", { name: "Set 1 done" }),
  ).not.toBeChecked();

  await fill("Set 1 weight in kg", "62.5");
  await markDone(1);
  await waitFor(async () =>
    expect((await history()).map(doneWeights)).toEqual([[62.5]]),
  );
  await fill("Set 1 weight in kg", "625");
  await finishEarly();
  await sees("Back squat, set 1: Weight goes from 0 to 500 kg");
});

test("sheets rotate and fields start with last time's numbers, also with no connection", async () => {
  const { gym, ana } = await openTrainingGym();
  await addSheet(gym, ana, "Sheet B");
  const { navigate } = await openWorkoutTab({ as: ana });
  await sees("Start workout");
  network.goOffline();
  await tap("Start workout");
  await fill("Set 1 weight in kg", "60");
  await markDone(1);
  await fill("Set 2 weight in kg", "70");
  await markDone(2);
  await finishEarly();
  await tap("Done");

  await navigate("Tabs", { screen: "Workout" });
  await screen.findByRole("heading", { name: "Sheet B" });
  await tap("Start workout");
  await sees("Last time 60 × 8");
  await fill("Set 1 weight in kg", "62.5");
  await markDone(1);
  expect([1, 2, 3].map((number) => weightField(number).props.value)).toEqual([
    "62.5",
    "70",
    "70",
  ]);
});

test("Finish asks while sets are left, and not once all are done", async () => {
  const { ana, total } = await openTrainingGym([{ ...SQUAT, sets: 2 }]);
  await openWorkoutTab({ as: ana });
  await tap("Start workout");
  await markDone(1);
  await tap("Finish Workout");
  await sees("1 set still to do");
  await tap("Keep training");

  await tap("Set 2 done", "checkbox");
  await tap("Finish Workout");
  await sees("+20 points");
  expect(await total()).toBe(20);
});

test("discarding asks first, then erases the workout from the server too", async () => {
  const { ana, history } = await openTrainingGym();
  await openWorkoutTab({ as: ana });
  await tap("Start workout");
  await waitFor(async () => expect(await history()).toHaveLength(1));
  await tap("Discard workout");
  await tap("Discard");
  await sees("Start workout");
  await waitFor(async () => expect(await history()).toEqual([]));
});

test("after four hours the workout is abandoned, keeping its sets", async () => {
  const { ana, history, total } = await openTrainingGym();
  const { store } = await openWorkoutTab({ as: ana });
  await tap("Start workout");
  await markDone(1);
  await setServerNow(Date.parse(NOW) + 4.1 * 3_600_000);
  await act(() => store.dispatch(appForegrounded()));
  await sees(/open for 4 hours, so it ended/);
  await waitFor(async () =>
    expect((await history())[0].finishedAt).not.toBeNull(),
  );
  expect(await history()).toMatchObject([
    { state: "abandoned", noPointsReason: "timed_out" },
  ]);
  expect(doneWeights((await history())[0])).toEqual([0]);
  expect(await total()).toBe(0);
});

test("where location is required, Finish is refused until the member is at the gym", async () => {
  const { gym, ana } = await openTrainingGym();
  await gym.admin.patch("/admin/gym", {
    requireLocation: true,
    ...GYM_POSITION,
  });
  await openWorkoutTab({ as: ana });
  await tap("Start workout");
  await markDone(1);
  expect(location.timesAsked).toBe(0);

  location.isAllowed = false;
  await finishEarly();
  await sees(/Allow location/);
  Object.assign(location, { isAllowed: true, position: FAR_AWAY });
  await finishEarly();
  await sees("Too far from the gym");
  await sees("Save without points");
  location.position = GYM_POSITION;
  await finishEarly();
  await sees("+20 points");
  const { body } = network.requests.find(({ method }) => method === "PUT");
  expect(body.distanceM).toBe(0);
  expect(JSON.stringify(body)).not.toContain("46.63");
});

describe("Finish is pressed within the four hours, and the position comes after them", () => {
  async function finishWithSlowFixAt(position) {
    const training = await openTrainingGym();
    await training.gym.admin.patch("/admin/gym", {
      requireLocation: true,
      ...GYM_POSITION,
    });
    const { store } = await openWorkoutTab({ as: training.ana });
    await tap("Start workout");
    await markDone(1);
    const fix = Promise.withResolvers();
    location.position = fix.promise;
    await finishEarly();
    await setServerNow(Date.parse(NOW) + 4.1 * 3_600_000);
    await act(() => store.dispatch(appForegrounded()));
    await waitFor(() =>
      expect(selectTimeoutAtPhoneMs(store.getState())).toBeLessThan(Date.now()),
    );
    await act(async () => fix.resolve(position));
    return training;
  }

  test("at the gym, the workout is paid", async () => {
    const { total } = await finishWithSlowFixAt(GYM_POSITION);
    await sees("+20 points");
    expect(await total()).toBe(20);
  });

  test("elsewhere, it times out", async () => {
    const { total } = await finishWithSlowFixAt(FAR_AWAY);
    await sees(/open for 4 hours, so it earns no points/);
    expect(await total()).toBe(0);
  });
});

describe("a finish that the server refuses is set aside", () => {
  async function finishUnawareOfLocation() {
    const training = await openTrainingGym();
    await openWorkoutTab({ as: training.ana });
    await sees("Start workout");
    await training.gym.admin.patch("/admin/gym", {
      requireLocation: true,
      ...GYM_POSITION,
    });
    // The phone's idea of the server's time lags by a reply's journey.
    await new Promise((resolve) => setTimeout(resolve, 1500));
    await tap("Start workout");
    await markDone(1);
    await finishEarly();
    await sees(/needs your location/);
    return training;
  }

  test("Retry sends it again with a distance", async () => {
    const { total } = await finishUnawareOfLocation();
    location.position = GYM_POSITION;
    await tap("Retry");
    await sees("+20 points");
    expect(await total()).toBe(20);
  });

  test("Save without points keeps its sets", async () => {
    const { history, total } = await finishUnawareOfLocation();
    await tap("Save without points");
    await waitFor(async () =>
      expect(await history()).toMatchObject([{ state: "abandoned" }]),
    );
    expect(doneWeights((await history())[0])).toEqual([0]);
    expect(await total()).toBe(0);
  });
});

test("with no sheet, the tab says to ask the instructor", async () => {
  const { gym } = await openTrainingGym();
  await openWorkoutTab({ as: await gym.addMember("Bruno") });
  await sees(/Ask your instructor for a workout sheet/);
  expect(screen.getByRole("button", { name: "Ask in chat" })).toBeEnabled();
});

test("a finish that alone cannot get through backs off, although the server answers all else", async () => {
  const { ana } = await openTrainingGym();
  await openWorkoutTab({ as: ana });
  await tap("Start workout");
  await markDone(1);
  network.intercept = ({ method }, forward) =>
    method === "PUT" ? new Response("Bad gateway", { status: 502 }) : forward();
  await finishEarly();
  await new Promise((resolve) => setTimeout(resolve, 3000));
  const tries = network.requests.filter(({ method }) => method === "PUT");
  expect(tries.length).toBeLessThanOrEqual(4);
  network.intercept = undefined;
  await sees("+20 points");
});
