import { DAY_MS } from "@gym-check/common";
import { act, screen } from "@testing-library/react-native";
import { sees } from "../support/actions";
import { openApp } from "../support/app";
import { openGym, setServerNow } from "../support/gym";
import { network } from "../support/phone/network";
import { system } from "../support/phone/system";
import { movePhoneClock } from "./phoneClock";

let ana;

beforeEach(async () => {
  const gym = await openGym({ now: "2027-03-29T21:00:00Z" });
  ana = await gym.addMember("Ana");
  await gym.checkIn(ana);
});

/** The app learns the time as it comes to the front, and nobody touches it afterwards. */
async function unlockJustBefore(instant) {
  await setServerNow(Date.parse(instant) - 2000);
  await act(() => system.unlock());
}

test("Home, left open, offers the new day's check-in at the gym's midnight", async () => {
  await openApp({ as: ana });
  await sees("Checked in today");

  await unlockJustBefore("2027-04-01T03:00:00Z");

  await sees("Thursday 1 April");
  expect(screen.getByRole("button", { name: "Check in · +10" })).toBeEnabled();
});

test("the ranking, left open, turns to the new month and shows the medals at noon", async () => {
  const { navigate } = await openApp({ as: ana });
  await navigate("Tabs", { screen: "Ranking" });
  await sees("2 days left");

  await unlockJustBefore("2027-04-01T03:00:00Z");
  await sees("Medals are being counted. March closes at 12:00 today.");
  await unlockJustBefore("2027-04-01T15:00:00Z");

  expect(await screen.findByLabelText("1st in March: Ana")).toBeOnTheScreen();
});

test.each([
  [2, "Last day"],
  [3, "Month ended"],
])(
  "after %i days with no connection, the ranking says %s",
  async (days, countdown) => {
    const { navigate } = await openApp({ as: ana });
    await navigate("Tabs", { screen: "Ranking" });
    await sees("2 days left");
    await act(() => network.goOffline());

    movePhoneClock(days * DAY_MS);
    await act(() => system.unlock());

    expect(await sees(countdown)).toBeOnTheScreen();
  },
);
