import { screen } from "@testing-library/react-native";
import { fill, pickDate, sees, tap } from "../support/actions";
import { openApp } from "../support/app";
import { openGym } from "../support/gym";
import { FRIDAY_EVENING, oneDayFromTheWeek, openChallenge } from "./history";

let gym;

beforeEach(async () => {
  gym = await openGym({ now: FRIDAY_EVENING });
});

async function openChallengesAs(staff) {
  const { navigate } = await openApp({ as: staff });
  await navigate("StaffChallenges");
}

test("an instructor opens a challenge from the 1st, and earlier workouts count at once", async () => {
  const { ana } = await oneDayFromTheWeek(gym);
  await openChallengesAs(await gym.addInstructor());
  await sees("No challenges yet");

  await tap("New challenge");
  await fill("Title", "Two in March");
  await tap("Workouts", "radio");
  await fill("Target", "2");
  await pickDate("First day", "2027-03-01");
  await fill("Bonus points", "100");
  await tap("Create challenge");

  await sees("2 workouts · 1 to 31 March");
  await sees("Running · 1 winner");
  expect((await ana.call("getPoints")).total).toBe(140);
});

test("each mistake is named beside its field, and leaving asks first", async () => {
  await openChallengesAs(gym.admin);
  await tap("New challenge");
  await fill("Target", "2,5");
  await fill("Bonus points", "1001");

  await tap("Create challenge");

  await sees("Title is required");
  await sees("Target is a whole number from 1 to 1000");
  await sees("Bonus is a whole number from 0 to 1000");
  await tap("Back");
  await tap("Keep editing");
  expect(screen.getByLabelText("Target")).toHaveDisplayValue("2,5");

  await fill("Bonus points", "100");
  await fill("Target", "40");
  await sees(/^Only one counts each day, so these dates allow at most \d+$/);
});

test("once a challenge has started, an instructor changes only its title", async () => {
  await openChallenge(gym);
  await openChallengesAs(await gym.addInstructor());
  await tap(/Show up/);
  await sees("Once a challenge has started, only its title changes.");
  expect(screen.queryByLabelText("Target")).toBeNull();
  expect(screen.queryByText("Cancel challenge")).toBeNull();

  await fill("Title", "Turn up");
  await tap("Save challenge");

  await screen.findByRole("button", { name: /Turn up/ });
});

test("a challenge with no bonus does not claim that nobody won it", async () => {
  await openChallenge(gym, { bonus: 0 });
  await gym.checkIn(await gym.addMember());
  await openChallengesAs(gym.admin);

  await tap(/Show up/);

  await sees("1 to 31 March");
  expect(screen.queryByText("Winners")).toBeNull();
});

test("an admin cancels a challenge after being told who loses its bonus", async () => {
  const ana = await gym.addMember();
  await openChallenge(gym);
  await gym.checkIn(ana);
  await openChallengesAs(gym.admin);
  await tap(/Show up/);

  await tap("Cancel challenge");
  await sees(/^1 member will lose the bonus/);
  await tap("Cancel it for everyone");

  await screen.findByRole("button", { name: /Cancelled/ });
  expect((await ana.call("getPoints")).total).toBe(10);
});
