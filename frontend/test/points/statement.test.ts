import { screen } from "@testing-library/react-native";
import { fill, sees, tap } from "../support/actions";
import { openApp } from "../support/app";
import { openGym, setServerNow } from "../support/gym";
import { network } from "../support/phone/network";
import {
  FRIDAY_EVENING,
  oneDayFromTheWeek,
  openChallenge,
  train,
} from "./history";

let gym, ana, sheet;

beforeEach(async () => {
  gym = await openGym({ now: FRIDAY_EVENING });
  ({ ana, sheet } = await oneDayFromTheWeek(gym));
});

async function openStatementAs(staff) {
  const { navigate } = await openApp({ as: staff });
  await navigate("MemberPoints", { memberId: ana.id });
}

test("the statement lists entries by day on the gym's clock, and explains a voided one", async () => {
  const { entries } = await ana.call("listEntries");
  await gym.admin.call("voidEntry", {
    params: { entryId: entries[0].id },
    body: { reason: "Logged from home" },
  });
  await openApp({ as: ana });

  await tap("20 points");

  await sees("Wednesday 10 March");
  screen.getByText("Monday 8 March");
  screen.getByText("Voided: Logged from home");
  expect(screen.getAllByText("Sheet A · 07:45")).toHaveLength(2);
});

test("a workout that arrived after its month closed is marked late", async () => {
  await setServerNow("2027-04-02T15:00:00Z");
  await train(ana, sheet, "2027-03-31T20:00:00Z");
  await openApp({ as: ana });

  await tap("60 points");

  expect(await sees(/^Late: it arrived after March closed/)).toBeOnTheScreen();
});

test("How points work gives the amounts and the gym's clock", async () => {
  await openApp({ as: await gym.addMember("Bia") });
  await tap("0 points");
  await sees("No points yet");

  await tap("How points work");

  await sees("Workouts on 3 different days, Monday to Sunday");
  screen.getByText("+50");
  screen.getByText(/voided check-in or workout cannot be redone that day/);
  expect(await sees(/America\/Sao Paulo/)).toBeOnTheScreen();
});

test("a level can start a post", async () => {
  await openChallenge(gym, { bonus: 500 });
  await gym.checkIn(ana);
  await openApp({ as: ana });
  await tap("550 points");

  await tap("Post about level 2");

  await screen.findByDisplayValue("Reached level 2.");
});

test("an instructor sees the facts behind each workout, and cannot void", async () => {
  await gym.checkIn(ana);
  await train(ana, sheet, "2027-03-12T10:00:00Z");

  await openStatementAs(await gym.addInstructor());

  await sees(/45:00 long · 1 set · checked in$/);
  expect(screen.getAllByText(/no check-in that day$/)).toHaveLength(2);
  expect(screen.queryByText("Void")).toBeNull();
});

test("an admin voids a workout with a reason, and its week goes with it", async () => {
  await train(ana, sheet, "2027-03-12T10:00:00Z");
  await openStatementAs(gym.admin);

  await tap("Void the workout of Wednesday 10 March");
  await sees(/^The member cannot earn this entry again\./);
  await tap("Void entry");
  await sees("Reason is required");
  await fill("Reason", "Logged from home");
  await tap("Void entry");

  await sees("Voided 70 points, including 1 bonus.");
  await sees("Voided: Logged from home");
  expect((await ana.call("getPoints")).total).toBe(40);
});

test("a void that cannot be sent keeps its reason", async () => {
  await openStatementAs(gym.admin);
  await tap("Void the workout of Monday 8 March");
  await fill("Reason", "Logged from home");
  network.isUp = false;

  await tap("Void entry");

  await sees(/cannot be reached/);
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue(
    "Logged from home",
  );
});
