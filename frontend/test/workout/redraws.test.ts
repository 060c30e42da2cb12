import { waitFor } from "@testing-library/react-native";
import { fill, tap } from "../support/actions";
import { openTrainingGym, openWorkoutTab, SQUAT, weightField } from "./support";

const mockDrawn = { rows: [], texts: [] };

// Both wrappers run the real component, and only note that it was drawn.
jest.mock("../../src/navigation/screens/workout/components/SetRow", () => {
  const real = jest.requireActual(
    "../../src/navigation/screens/workout/components/SetRow",
  );
  return {
    SetRow(props) {
      mockDrawn.rows.push(props.setIndex + 1);
      return real.SetRow(props);
    },
  };
});
jest.mock("../../src/components/Text", () => {
  const real = jest.requireActual("../../src/components/Text");
  return {
    Text(props) {
      mockDrawn.texts.push(String(props.children));
      return real.Text(props);
    },
  };
});

const isClock = (text) => text.startsWith("Sheet A · 0:");

test("in a sheet of 60 sets, a tick redraws only the clock and a keystroke only its own row", async () => {
  const { ana, history } = await openTrainingGym(
    Array(3).fill({ ...SQUAT, sets: 20 }),
  );
  await openWorkoutTab({ as: ana });
  await tap("Start workout");
  await waitFor(async () => expect((await history())[0].sets).toHaveLength(60));
  expect(new Set(mockDrawn.rows).size).toBe(20);

  // What the launch set going has landed once a whole tick passes with nothing else drawn.
  await waitFor(
    () => {
      const texts = mockDrawn.texts.splice(0);
      expect(texts.length > 0 && texts.every(isClock)).toBe(true);
    },
    { interval: 1100 },
  );

  mockDrawn.rows.length = 0;
  for (const text of ["6", "62", "62,", "62,5"])
    await fill("Set 7 weight in kg", text);
  expect(weightField(7).props.value).toBe("62,5");
  expect(mockDrawn.rows).toEqual([7, 7, 7, 7]);
  expect(new Set(mockDrawn.texts.filter((text) => !isClock(text)))).toEqual(
    new Set(["7", "6", "62", "62,", "62,5", "kg", "8", "reps"]),
  );
});
