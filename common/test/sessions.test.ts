import { expect, test } from "vitest";
import { id, timeOrderedId } from "../src/index.ts";

const RANDOM = "ffffffff-ffff-4cc3-98c4-dc0c0c07398f";

test("a workout's id matches the version 7 example of RFC 9562", () => {
  expect(timeOrderedId(Date.parse("2022-02-22T19:22:22Z"), RANDOM)).toBe(
    "017f22e2-79b0-7cc3-98c4-dc0c0c07398f",
  );
});

test.each([-1, 0, 1_800_000_000_000.5, 8.64e15])(
  "a clock that reads %d still gives an id that the server accepts",
  (atMs) => {
    expect(id.safeParse(timeOrderedId(atMs, RANDOM)).success).toBe(true);
  },
);
