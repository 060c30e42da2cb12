import { expect, test } from "vitest";
import { setNow } from "../support/gym.ts";
import { aSet, hoursFromNow, openTrainingGym } from "./support.ts";

test("today's sheet is the one after the last finished, going round", async () => {
  const { gym, ana, sheet, addSheet, finish, abandon } =
    await openTrainingGym();
  const second = await addSheet("Sheet B");
  const todayId = async () => (await ana.get("/sheets/active")).body.todayId;
  expect(await todayId()).toBe(sheet.id);
  await finish();
  expect(await todayId()).toBe(second.id);

  setNow(hoursFromNow(24));
  await abandon({ sheetId: second.id });
  await finish({
    sheetId: second.id,
    startedAt: hoursFromNow(-49),
    finishedAt: hoursFromNow(-48),
  });
  expect(await todayId()).toBe(second.id);
  await finish({ sheetId: second.id });
  expect(await todayId()).toBe(sheet.id);

  const bruno = await gym.addMember("Bruno");
  expect((await bruno.get("/sheets/active")).body).toMatchObject({
    sheets: [],
    todayId: null,
  });
});

test("last time's numbers are the done sets of the latest workout that has any", async () => {
  const { ana, finish } = await openTrainingGym();
  const latest = aSet({ exerciseName: "BACK SQUAT", weightKg: 62.5 });
  for (const sets of [
    [aSet(), aSet({ setIndex: 1 })],
    [latest, aSet({ setIndex: 1, done: false })],
    [aSet({ weightKg: 90, done: false })],
  ]) {
    setNow(hoursFromNow(24));
    await finish({ sets });
  }
  expect((await ana.get("/sheets/active")).body.lastSets).toEqual([latest]);
});

test("last time's numbers reach back past any number of other workouts", async () => {
  const { ana, finish } = await openTrainingGym();
  await finish();
  for (let day = 0; day < 10; day += 1) {
    setNow(hoursFromNow(24));
    await finish({ sets: [aSet({ exerciseName: "Row" })] });
  }
  expect((await ana.get("/sheets/active")).body.lastSets).toEqual([aSet()]);
});

test("spellings of an exercise share one history, under the latest", async () => {
  const { ana, finish } = await openTrainingGym();
  await finish({ sets: [aSet({ exerciseName: "ELEVACAO", weightKg: 20 })] });
  setNow(hoursFromNow(2));
  await finish({ sets: [aSet({ exerciseName: "Elevação", weightKg: 0 })] });
  expect((await ana.call("listTrainedExercises")).exercises).toEqual([
    { exerciseName: "Elevação", bestKg: 20 },
  ]);
  const query = { exerciseName: "elevacao" };
  expect((await ana.call("listBestWeights", { query })).bests).toEqual([
    { day: "2027-03-10", weightKg: 20 },
  ]);
});

test("history pages by 50, newest first, through workouts that share an instant", async () => {
  const { ana, finish } = await openTrainingGym();
  await Promise.all(Array.from({ length: 51 }, () => finish()));
  await finish({
    startedAt: "2027-03-01T23:30:00-03:00",
    finishedAt: "2027-03-02T00:30:00-03:00",
  });
  const first = await ana.call("listSessions");
  const second = await ana.call("listSessions", {
    query: { cursor: first.next },
  });
  expect([first.sessions.length, second.sessions.length, second.next]).toEqual([
    50,
    2,
    null,
  ]);
  expect(
    new Set([...first.sessions, ...second.sessions].map(({ id }) => id)).size,
  ).toBe(52);

  const oneDay = await ana.call("listSessions", {
    query: { day: "2027-03-01" },
  });
  expect(oneDay.sessions).toEqual([second.sessions[1]]);
  expect(
    await ana.call("listTrainedDays", { query: { month: "2027-03" } }),
  ).toEqual({
    days: ["2027-03-01", "2027-03-10"],
  });
});

test("a day's best weight counts only the member's own sets that were lifted", async () => {
  const { gym, ana, finish, abandon } = await openTrainingGym();
  await finish({
    sets: [
      aSet(),
      aSet({ setIndex: 1, weightKg: 100, done: false }),
      aSet({ setIndex: 2, weightKg: 110, reps: 0 }),
    ],
  });
  setNow(hoursFromNow(72));
  await abandon({ sets: [aSet({ weightKg: 62.5 })] });
  const query = { exerciseName: "back squat" };
  expect((await ana.call("listBestWeights", { query })).bests).toEqual([
    { day: "2027-03-10", weightKg: 60 },
    { day: "2027-03-13", weightKg: 62.5 },
  ]);
  expect((await ana.call("listTrainedExercises")).exercises).toEqual([
    { exerciseName: "Back squat", bestKg: 62.5 },
  ]);
  const bruno = await gym.addMember("Bruno");
  expect((await bruno.call("listBestWeights", { query })).bests).toEqual([]);
});

test("staff see a workout's times, its sets and whether the member checked in that day", async () => {
  const { gym, ana, finish } = await openTrainingGym();
  await gym.checkIn(ana);
  await finish();
  setNow(hoursFromNow(24));
  await finish();
  const ivo = await gym.addInstructor();
  const { sessions } = await ivo.call("listMemberSessions", {
    params: { id: ana.id },
  });
  expect(sessions).toMatchObject([
    {
      checkedIn: false,
      startedAt: hoursFromNow(-1),
      finishedAt: hoursFromNow(0),
      sets: [aSet()],
    },
    { checkedIn: true },
  ]);
});
