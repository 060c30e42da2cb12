import { draftSets } from "../../src/store/session/openSession";
import {
  EMPTY_QUEUE,
  nextToSend,
  retryDelayMs,
  verdictOn,
  withChange,
  withItemSetAside,
  withoutItem,
} from "../../src/store/session/queue";

const change = { kind: "discard" };
const twoItems = withChange(withChange(EMPTY_QUEUE, "a", change), "b", change);

test("a newer change keeps its workout's place, and a reply to the older one does not remove it", () => {
  const sent = nextToSend(twoItems);
  const queue = withoutItem(withChange(twoItems, "a", change), sent.revision);
  expect(queue.items.map((item) => item.sessionId)).toEqual(["a", "b"]);
});

test("an item set aside stays, and the rest go on", () => {
  const queue = withItemSetAside(twoItems, nextToSend(twoItems).revision, "No");
  expect(queue.items).toHaveLength(2);
  expect(nextToSend(queue).sessionId).toBe("b");
});

test.each([
  [[undefined, 200, 408, 429, 500, 503], "retry"],
  [[401], "pause"],
  [[400, 403, 404, 422], "setAside"],
])("failures with status %j mean %s", (statuses, verdict) => {
  for (const status of statuses) expect(verdictOn(status)).toBe(verdict);
});

test("the wait doubles from a second to a minute, and never ends", () => {
  expect(
    [1, 2, 3, 7, 5000].map((failures) => retryDelayMs(failures, 0)),
  ).toEqual([1000, 2000, 4000, 60_000, 60_000]);
  expect(retryDelayMs(1, 1)).toBe(500);
});

test("an exercise that a sheet repeats starts from the matching appearance last time", () => {
  const squat = { exerciseName: "Squat", sets: 1, targetReps: 5, restSec: 60 };
  const lastSets = [
    {
      exerciseIndex: 1,
      exerciseName: "squat",
      setIndex: 0,
      weightKg: 100,
      reps: 3,
    },
    {
      exerciseIndex: 4,
      exerciseName: "squat",
      setIndex: 0,
      weightKg: 60,
      reps: 12,
    },
  ];
  const drafts = draftSets({ exercises: [squat, squat] }, lastSets);
  expect(drafts.map((set) => [set.weightText, set.repsText])).toEqual([
    ["100", "3"],
    ["60", "12"],
  ]);
});
