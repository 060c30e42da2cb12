import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { setNow } from "../support/gym.ts";
import { aSet, hoursFromNow, openTrainingGym, SQUAT } from "./support.ts";

describe("finishing", () => {
  test("works without a start, and twenty copies at once pay once with one result", async () => {
    const { finish, history, total } = await openTrainingGym();
    const id = randomUUID();
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => finish({ id })),
    );
    expect(replies[0].body).toMatchObject({
      state: "finished",
      awards: [{ amount: 20 }],
    });
    for (const reply of replies) expect(reply.body).toEqual(replies[0].body);
    expect(await total()).toBe(20);
    expect(await history()).toMatchObject([{ id, sets: [aSet()] }]);
  });

  test("keeps every set of the largest workout", async () => {
    const { finish, history } = await openTrainingGym();
    const sets = Array.from({ length: 800 }, (_, index) =>
      aSet({
        exerciseIndex: Math.floor(index / 20),
        setIndex: index % 20,
        weightKg: index / 2,
      }),
    );
    await finish({ sets });
    expect((await history())[0].sets).toEqual(sets);
  });

  test("nothing that arrives later changes an ended workout", async () => {
    const { ana, start, finish, abandon, history } = await openTrainingGym();
    const id = randomUUID();
    const first = (await finish({ id })).body;
    const before = await history();
    expect((await start({ id, sets: [] })).body).toEqual(before[0]);
    expect((await finish({ id, sets: [] })).body).toEqual(first);
    expect((await abandon({ id })).body).toEqual(first);
    expect((await ana.delete(`/sessions/${id}`)).status).toBe(409);
    expect(await history()).toEqual(before);
  });

  test("each workout that earns nothing is saved and says why", async () => {
    const { finish, abandon, history, total } = await openTrainingGym();
    const late = {
      startedAt: hoursFromNow(-169),
      finishedAt: hoursFromNow(-168, -1),
    };
    const outcomes = [
      await finish({ sets: [aSet({ done: false })] }),
      await finish({ startedAt: hoursFromNow(-4) }),
      await finish(late),
      await abandon(),
      await finish({ startedAt: hoursFromNow(-4, 1) }),
      await finish(),
    ];
    expect(
      outcomes.map(({ body }) => [body.state, body.noPointsReason]),
    ).toEqual([
      ["finished", "no_sets_done"],
      ["abandoned", "timed_out"],
      ["finished", "synced_too_late"],
      ["abandoned", "abandoned"],
      ["finished", undefined],
      ["finished", "already_scored_that_day"],
    ]);
    expect(await history()).toHaveLength(6);
    expect(await total()).toBe(20);
  });

  test("a timeout shows after four hours, and gives way to a finish queued offline", async () => {
    const { start, finish, history } = await openTrainingGym();
    const times = { startedAt: hoursFromNow(0), finishedAt: hoursFromNow(1) };
    const { id } = (await start({ startedAt: times.startedAt })).body;
    setNow(hoursFromNow(4, -1));
    expect(await history()).toMatchObject([{ state: "in_progress" }]);
    setNow(hoursFromNow(0, 1));
    expect(await history()).toMatchObject([
      { state: "abandoned", sets: [aSet()] },
    ]);
    expect((await finish({ id, ...times })).body.awards).toHaveLength(1);
    expect(await history()).toMatchObject([{ state: "finished" }]);
  });

  test.each([
    ["5 minutes ahead is kept", [-1, 0], [0, 300_000], [-1, 0], [0, 300_000]],
    [
      "further ahead moves back whole",
      [-1, 300_001],
      [0, 300_001],
      [-1, 0],
      [0, 0],
    ],
    ["before its start ends at its start", [-1, 0], [-2, 0], [-1, 0], [-1, 0]],
  ])("a finish %s", async (_name, sentStart, sentEnd, keptStart, keptEnd) => {
    const { finish, history } = await openTrainingGym();
    await finish({
      startedAt: hoursFromNow(...sentStart),
      finishedAt: hoursFromNow(...sentEnd),
    });
    expect(await history()).toMatchObject([
      {
        startedAt: hoursFromNow(...keptStart),
        finishedAt: hoursFromNow(...keptEnd),
      },
    ]);
  });
});

describe("location", () => {
  test("covers workouts started after it was switched on, and a refusal keeps the sets", async () => {
    const { gym, finish, abandon, history } = await openTrainingGym();
    await gym.admin.patch("/admin/gym", {
      requireLocation: true,
      lat: 0,
      lng: 0,
    });
    expect((await finish({ distanceM: 900 })).body.awards).toHaveLength(1);

    setNow(hoursFromNow(24));
    const id = randomUUID();
    expect((await finish({ id })).body.code).toBe("location_required");
    expect((await finish({ id, distanceM: 301 })).body.message).toBe(
      "Too far from the gym",
    );
    expect((await history())[0]).toMatchObject({
      id,
      state: "in_progress",
      sets: [aSet()],
    });
    expect((await finish({ id, distanceM: 300 })).body.awards).toHaveLength(1);
    expect((await abandon()).body.state).toBe("abandoned");
  });
});

describe("a workout in progress", () => {
  test("takes each newer copy of its sets, and can be discarded twice", async () => {
    const { ana, start, history } = await openTrainingGym();
    const { id } = (await start()).body;
    const sets = [aSet({ done: false }), aSet({ setIndex: 1, weightKg: 62.5 })];
    await start({ id, sets });
    expect(await history()).toMatchObject([{ id, sets }]);
    expect((await ana.delete(`/sessions/${id}`)).status).toBe(200);
    expect((await ana.delete(`/sessions/${id}`)).status).toBe(200);
    expect(await history()).toEqual([]);
  });

  test("keeps the sheet that the phone showed, even once that is archived", async () => {
    const { gym, sheet, start, finish, history } = await openTrainingGym();
    const { id } = (
      await start({ sheet: { name: "Old name", exercises: [SQUAT] } })
    ).body;
    await gym.admin.call("archiveSheet", { params: { id: sheet.id } });
    expect((await finish({ id })).body.awards).toHaveLength(1);
    expect(await history()).toMatchObject([{ sheetName: "Old name" }]);
  });

  test("is out of another member's reach, and so is its sheet", async () => {
    const { gym, addSheet, start, finish, abandon, history } =
      await openTrainingGym();
    const bruno = await gym.addMember("Bruno");
    const { id } = (await start()).body;
    const before = await history();
    const own = { id, as: bruno, sheetId: (await addSheet("His", bruno)).id };
    const replies = [
      await start(own),
      await finish(own),
      await abandon(own),
      await bruno.delete(`/sessions/${id}`),
      await start({ as: bruno }),
      await finish({ as: bruno }),
    ];
    expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(404));
    expect(await history()).toEqual(before);
  });

  test("can be saved without points when the server does not know its sheet", async () => {
    const { abandon, history } = await openTrainingGym();
    await abandon({ sheetId: randomUUID() });
    expect(await history()).toMatchObject([{ sheetId: null, sets: [aSet()] }]);
  });
});

describe("input", () => {
  test("a bad set, time or coordinate is refused with the reason, and nothing is stored", async () => {
    const { finish, history } = await openTrainingGym();
    for (const [changes, reason] of [
      [{ sets: [aSet({ weightKg: 62.3 })] }, /steps of 0.5/],
      [{ sets: [aSet({ weightKg: 500.5 })] }, /0 to 500/],
      [{ sets: [aSet({ weightKg: -0.5 })] }, /0 to 500/],
      [{ sets: [aSet({ reps: 101 })] }, /0 to 100/],
      [{ sets: [aSet(), aSet()] }, /same exercise position/],
      [{ sets: [aSet({ setIndex: 20 })] }, /setIndex/],
      [{ startedAt: "0001-01-01T00:00:00Z" }, /1969/],
      [{ lat: 1, lng: 2 }, /lat/],
    ]) {
      const { status, body } = await finish(changes);
      expect([status, body.message]).toEqual([
        400,
        expect.stringMatching(reason),
      ]);
    }
    expect(await history()).toEqual([]);
  });

  test("the largest sheet, with the longest names, goes through whole", async () => {
    const { finish, history } = await openTrainingGym();
    const exerciseName = "深".repeat(80);
    const sets = Array.from({ length: 800 }, (_, n) =>
      aSet({
        exerciseName,
        exerciseIndex: Math.floor(n / 20),
        setIndex: n % 20,
        weightKg: 500,
        reps: 100,
      }),
    );
    const sheet = {
      name: "Big",
      exercises: Array(40).fill({ ...SQUAT, exerciseName, sets: 20 }),
    };
    expect((await finish({ sets, sheet })).status).toBe(200);
    expect((await history())[0].sets).toEqual(sets);
  });
});
