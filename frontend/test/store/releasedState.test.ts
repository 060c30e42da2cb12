import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { screen, waitFor } from "@testing-library/react-native";
import { network } from "../support/phone/network";
import { storage } from "../support/phone/storage";
import {
  openTrainingGym,
  openWorkoutTab,
  weightField,
} from "../workout/support";

// One file for each released format, never edited: a phone that went offline, finished a
// workout of two sets at 62.5 kg, and was killed resting after a set at 70 kg.
const FIXTURES = join(__dirname, "../fixtures");

afterEach(() => jest.restoreAllMocks());

test.each(readdirSync(FIXTURES))(
  "what a phone stored in %s opens whole, and its queue is paid",
  async (file) => {
    const { ana, sheet, history, total } = await openTrainingGym();
    const text = readFileSync(join(FIXTURES, file), "utf8");
    const { memberId, sheetId, token, savedAt } = JSON.parse(text);
    const { items, keychain } = JSON.parse(
      text
        .replaceAll(memberId, ana.id)
        .replaceAll(sheetId, sheet.id)
        .replaceAll(token, ana.token),
    );
    for (const [key, value] of Object.entries(items))
      storage.items.set(key, value);
    for (const [key, value] of Object.entries(keychain))
      storage.keychain.set(key, value);
    const realNow = Date.now;
    const shiftMs = savedAt - realNow();
    jest.spyOn(Date, "now").mockImplementation(() => realNow() + shiftMs);

    network.goOffline();
    const { store } = await openWorkoutTab();
    expect(
      await screen.findByRole("checkbox", { name: "Set 1 done" }),
    ).toBeChecked();
    expect(weightField(1)).toHaveDisplayValue("70");
    expect(store.getState().rest.current.next).toMatchObject({
      exerciseName: "Back squat",
      setIndex: 1,
    });

    network.goOnline();
    await waitFor(async () => expect(await total()).toBe(20));
    const finished = (await history()).find(
      ({ state }) => state === "finished",
    );
    expect(
      finished.sets.filter((set) => set.done).map((set) => set.weightKg),
    ).toEqual([62.5, 62.5]);
  },
);
