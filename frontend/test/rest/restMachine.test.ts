import {
  adjustRest,
  canAdjust,
  lengthMs,
  observeClock,
  remainingMs,
  startRest,
} from "../../src/store/rest/restMachine";

const T = 1_800_000_000_250;
const cause = {
  sessionId: "s",
  set: { exerciseIndex: 0, setIndex: 0 },
  next: null,
};
const restOf = (seconds) => startRest(cause, seconds, T);

test.each([
  [5, 15],
  [15, 15],
  [600, 600],
  [900, 600],
])("a rest of %i s lasts %i s", (asked, given) =>
  expect(lengthMs(restOf(asked))).toBe(given * 1000),
);

test.each([
  [29, "shorter", false],
  [30, "shorter", true],
  [585, "longer", true],
  [586, "longer", false],
])("a rest of %i s can be made %s: %s", (seconds, direction, isAllowed) => {
  const rest = restOf(seconds);
  expect(canAdjust(rest, direction)).toBe(isAllowed);
  expect(adjustRest(rest, direction, T) !== rest).toBe(isAllowed);
});

test("a rest is over from its deadline on", () => {
  expect(observeClock(restOf(90), T + 89_999).isOver).toBe(false);
  expect(observeClock(restOf(90), T + 90_000).isOver).toBe(true);
});

test("−15 s ends a rest that it would leave under a second, too close to schedule", () => {
  expect(adjustRest(restOf(90), "shorter", T + 74_000)).toMatchObject({
    endsAtMs: T + 75_000,
    isOver: false,
  });
  expect(adjustRest(restOf(90), "shorter", T + 74_001)).toMatchObject({
    endsAtMs: T + 74_001,
    isOver: true,
  });
});

test("+15 s after a 600 s rest has ended gives 15 s, though nobody saw it end", () => {
  const nowMs = T + 700_000;
  const extended = adjustRest(restOf(600), "longer", nowMs);
  expect(remainingMs(extended, nowMs)).toBe(15_000);
});

test("a clock set back neither lengthens a rest nor revives one that is over", () => {
  const earlierMs = T - 3_600_000;
  expect(remainingMs(restOf(90), earlierMs)).toBe(90_000);
  const over = observeClock(restOf(90), T + 90_000);
  expect(remainingMs(observeClock(over, earlierMs), earlierMs)).toBe(0);
});
