import { screen, waitFor } from "@testing-library/react-native";
import { tap } from "../support/actions";
import { openApp } from "../support/app";
import { openGym } from "../support/gym";

export const NOW = "2027-03-10T18:00:00-03:00";
export const SQUAT = {
  exerciseName: "Back squat",
  sets: 3,
  targetReps: 8,
  restSec: 90,
};
const PRESS = {
  exerciseName: "Leg press",
  sets: 2,
  targetReps: 12,
  restSec: 60,
};

export function addSheet(gym, member, name, exercises = [SQUAT, PRESS]) {
  return gym.admin
    .post(`/staff/members/${member.id}/sheets`, { name, exercises })
    .then(({ body }) => body);
}

export async function openTrainingGym(exercises?) {
  const gym = await openGym({ now: NOW });
  const ana = await gym.addMember("Ana");
  return {
    gym,
    ana,
    sheet: await addSheet(gym, ana, "Sheet A", exercises),
    history: async () => (await ana.call("listSessions")).sessions,
    total: async () => (await ana.call("getPoints")).total,
  };
}

export async function openWorkoutTab(options?) {
  const app = await openApp(options);
  await app.navigate("Tabs", { screen: "Workout" });
  return app;
}

/** Marks a set done, and skips the rest that follows. */
export async function markDone(number) {
  await tap(`Set ${number} done`, "checkbox");
  await tap("Skip");
  await waitFor(() => expect(screen.queryByText("Skip")).toBeNull());
}

export const weightField = (number) =>
  screen.getByLabelText(`Set ${number} weight in kg`);

export async function finishEarly() {
  await tap("Finish Workout");
  await tap("Finish anyway");
}
