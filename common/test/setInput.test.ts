import * as fc from "fast-check";
import { expect, test } from "vitest";
import { parseReps, parseWeightKg, setLog } from "../src/index.ts";

test.each([
  ["62,5", 62.5],
  ["62.5", 62.5],
  [" 62.50 ", 62.5],
  ["62,", 62],
  [",5", 0.5],
  ["", 0],
  ["500", 500],
])("the weight %j is %d kg", (typed, value) => {
  expect(parseWeightKg(typed)).toEqual({ value });
});

test.each([
  ["62,3", /steps of 0.5/],
  ["62.05", /steps of 0.5/],
  ["62.500000000000000001", /steps of 0.5/],
  ["1,000", /steps of 0.5/],
  ["500.5", /0 to 500/],
  ["-1", /0 to 500/],
  ["1e2", /a number/],
  ["6 2", /a number/],
  ["6.2.5", /a number/],
])("the weight %j is refused with the reason", (typed, reason) => {
  expect(parseWeightKg(typed).problem).toMatch(reason);
});

test("repetitions are whole, from 0 to 100", () => {
  expect(["", "0", "100"].map((typed) => parseReps(typed).value)).toEqual([
    0, 0, 100,
  ]);
  for (const typed of ["101", "8.5", "-1", "x"]) {
    expect(parseReps(typed).problem).toMatch(/0 to 100/);
  }
});

test("the server accepts whatever the fields accept", () => {
  const typed = fc.string({
    unit: fc.constantFrom(..."0001555239.,- "),
    maxLength: 5,
  });
  fc.assert(
    fc.property(typed, (text) => {
      setLog.shape.weightKg.parse(parseWeightKg(text).value ?? 0);
      setLog.shape.reps.parse(parseReps(text).value ?? 0);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
