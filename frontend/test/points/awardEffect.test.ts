import {
  effectOf,
  momentsOf,
} from "../../src/navigation/screens/points/awardEffect";

const award = (reason, amount, sourceId = reason) => ({
  reason,
  amount,
  sourceId,
  day: "2027-03-12",
  atMs: 0,
  label: null,
  voided: false,
});
const awards = [award("workout", 20), award("week", 50)];
const summary = (fields) => ({ challenges: [], ...fields });

test("the totals are the same whether or not the summary has caught up", () => {
  const stale = effectOf(
    awards,
    summary({ total: 480, recent: [], weekStreak: 6 }),
  );
  const fresh = effectOf(
    awards,
    summary({ total: 550, recent: awards, weekStreak: 7 }),
  );

  const totals = { totalBefore: 480, totalAfter: 550 };
  expect(stale).toMatchObject({ ...totals, weekStreak: undefined });
  expect(fresh).toMatchObject({ ...totals, weekStreak: 7 });
});

test("a bonus earned again is not mistaken for its voided self", () => {
  const recent = [{ ...award("week", 50), voided: true }];

  expect(effectOf(awards, summary({ total: 40, recent })).totalAfter).toBe(110);
});

test.each([
  [479, []],
  [480, ["Level 2."]],
  [500, []],
])("from %i points, a workout's moments are %j", (total, moments) => {
  const workout = [award("workout", 20)];

  expect(
    momentsOf(workout, effectOf(workout, summary({ total, recent: [] }))),
  ).toEqual(moments);
});

test("several challenges share one moment", () => {
  const won = [award("challenge", 10, "a"), award("challenge", 10, "b")];

  expect(momentsOf(won)).toEqual(["2 challenges won."]);
});
