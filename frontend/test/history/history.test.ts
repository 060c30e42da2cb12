import { screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { layOutChart } from "../../src/navigation/screens/history/chartLayout";
import { sees, tap } from "../support/actions";
import { openApp } from "../support/app";
import { network } from "../support/phone/network";
import {
  finishEarly,
  markDone,
  openTrainingGym,
  openWorkoutTab,
} from "../workout/support";

async function openGymWithHistory() {
  const training = await openTrainingGym();
  for (const [day, verb, weightKg] of [
    ["2027-03-01", "finish", 60],
    ["2027-03-08", "abandon", 62.5],
  ]) {
    await training.ana.put(`/sessions/${randomUUID()}/${verb}`, {
      sheetId: training.sheet.id,
      startedAt: `${day}T18:00:00-03:00`,
      finishedAt: `${day}T18:52:08-03:00`,
      sets: [
        {
          exerciseIndex: 0,
          exerciseName: "Back squat",
          setIndex: 0,
          weightKg,
          reps: 8,
          done: true,
        },
      ],
    });
  }
  return training;
}

test("the calendar filters by day, and a workout opens to its sets and their chart", async () => {
  const { ana } = await openGymWithHistory();
  const { navigate } = await openApp({ as: ana });
  await navigate("History");
  await sees("Unfinished");
  await tap("Monday 1 March, trained", "checkbox");
  await waitFor(() => expect(screen.queryByText("Unfinished")).toBeNull());
  await tap(/Monday 1 March · 18:00/);
  await sees("60 kg × 8");
  await tap("Chart of Back squat");
  await screen.findByLabelText(
    /from 60 kg on 1 March 2027 to 62.5 kg on 8 March 2027/,
  );
});

test("a workout that has not synced is listed once, and marked", async () => {
  const { ana, history } = await openTrainingGym();
  const { navigate } = await openWorkoutTab({ as: ana });
  await tap("Start workout");
  await waitFor(async () => expect(await history()).toHaveLength(1));
  network.intercept = ({ method }, forward) =>
    method === "PUT" ? Promise.reject(new Error("Dropped")) : forward();
  await markDone(1);
  await finishEarly();
  await navigate("History");
  await sees("Not synced");
  await waitFor(() => expect(network.sent("GET", "/sessions")).not.toEqual([]));
  expect(screen.queryByText("In progress")).toBeNull();
  network.intercept = undefined;
  await waitFor(() => expect(screen.queryByText("Not synced")).toBeNull());
  await sees(/Wednesday 10 March · 18:0/);
});

test("staff see whose workout it is, its length and that there was no check-in", async () => {
  const { gym, ana } = await openGymWithHistory();
  const { navigate } = await openApp({ as: await gym.addInstructor() });
  await navigate("MemberWorkouts", { memberId: ana.id });
  await sees("Ana Silva");
  expect(await screen.findAllByText("No check-in that day")).toHaveLength(2);
  expect(screen.getAllByText("52:08")).toHaveLength(2);
});

test.each([[[60, 62.5, 70]], [[0, 0, 0]], [[0.5, 500, 250]]])(
  "the chart spaces %j by date and keeps them between its grid lines",
  (weights) => {
    const days = ["2027-03-01", "2027-03-02", "2027-03-11"];
    const { dots, gridLines } = layOutChart(
      days.map((day, index) => ({ day, weightKg: weights[index] })),
      300,
    );
    expect((dots[1].x - dots[0].x) / (dots[2].x - dots[0].x)).toBeCloseTo(0.1);
    for (const { y } of dots) {
      expect(y).toBeLessThanOrEqual(gridLines[0].y);
      expect(y).toBeGreaterThanOrEqual(gridLines.at(-1).y);
    }
  },
);
