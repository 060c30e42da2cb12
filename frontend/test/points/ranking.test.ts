import { act, screen, waitFor } from "@testing-library/react-native";
import { sees, tap } from "../support/actions";
import { openApp } from "../support/app";
import { openGym, setServerNow } from "../support/gym";
import { network } from "../support/phone/network";
import { FRIDAY_EVENING, giveSheet, openChallenge, train } from "./history";

let gym, ana, hugo, tomas, eva;

// March: Hugo 30 (hidden), Tomás 20, then Eva and Ana with 10 each, in that order.
beforeEach(async () => {
  gym = await openGym({ now: FRIDAY_EVENING });
  hugo = await gym.addMember("Hugo", { displayMode: "hidden" });
  tomas = await gym.addMember("Tomás", {
    displayMode: "nickname",
    nickname: "Tank",
  });
  eva = await gym.addMember("Eva", { lastName: "Lopes", displayMode: "full" });
  ana = await gym.addMember("Ana");
  for (const member of [hugo, tomas]) {
    await train(member, await giveSheet(gym, member), "2027-03-10T10:00:00Z");
  }
  for (const member of [hugo, eva, ana]) await gym.checkIn(member);
});

async function openRankingAs(member) {
  const app = await openApp({ as: member });
  await app.navigate("Tabs", { screen: "Ranking" });
  return app;
}

const place = (label) => screen.findByLabelText(label);

test("Acceptance check 6: the ranking shows a member's nickname, and never their name", async () => {
  await openRankingAs(ana);

  await place("2nd, Tank, 20 points");
  expect(screen.queryByText(/Tomás/)).toBeNull();
});

test("the own row is pinned with its tie explained, and a hidden member leaves a gap", async () => {
  await openRankingAs(ana);

  await place("4th, You, 10 points, Tied, 3rd got there first");
  await place("3rd, Eva Lopes, 10 points");
  await sees("19 days left");
  expect(screen.queryByLabelText(/^1st/)).toBeNull();
});

test.each([
  [
    "the gap to the next place",
    () => eva,
    "3rd, You, 10 points, 10 behind 2nd",
  ],
  [
    "a hidden member their place",
    () => hugo,
    "1st, You, 30 points, In the lead · hidden from others",
  ],
  [
    "a newcomer how to join",
    () => gym.addMember("Nina"),
    "You, 0 points, Check in to join",
  ],
])("the pinned row tells %s", async (_what, member, label) => {
  await openRankingAs(await member());

  expect(await place(label)).toBeOnTheScreen();
});

test("the pinned row agrees with a page that loads after the member was overtaken", async () => {
  for (let index = 0; index < 47; index += 1)
    await gym.checkIn(await gym.addMember("Mia"));
  const zoe = await gym.addMember("Zoe");
  await gym.checkIn(zoe);
  await openRankingAs(zoe);
  await place("52nd, You, 10 points, Tied, 51st got there first");
  const nina = await gym.addMember("Nina");
  await train(nina, await giveSheet(gym, nina), "2027-03-12T10:00:00Z");

  await tap("Show more");

  expect(
    await place("53rd, You, 10 points, Tied, 52nd got there first"),
  ).toBeOnTheScreen();
});

test("challenges show the member's progress", async () => {
  await openChallenge(gym, { title: "Regular", target: 4 });
  await openChallenge(gym, { title: "First step", bonus: 5 });

  await openRankingAs(ana);

  await sees("1 of 4 · +100");
  await sees("Won · +5");
  expect(
    screen.getByRole("progressbar", { name: "Regular" }),
  ).toHaveAccessibilityValue({ now: 25 });
});

test("running challenges come first, and dates outside this year name theirs", async () => {
  for (const [title, startsAt, endsAt] of [
    ["Over", "2027-03-01", "2027-03-12"],
    ["Next winter", "2028-01-01", "2028-01-31"],
    ["Long haul", "2027-03-01", "2028-03-31"],
  ]) {
    await openChallenge(gym, { title, startsAt, endsAt, target: 4 });
  }
  await setServerNow("2027-03-13T21:00:00Z");

  await openRankingAs(ana);

  const terms = await screen.findAllByText(/4 check-ins/);
  expect(terms.map(({ children }) => children.join(""))).toEqual([
    "4 check-ins · 1 March 2027 to 31 March 2028",
    "Upcoming · 4 check-ins · 1 to 31 January 2028",
    "Ended · 4 check-ins · 1 to 12 March",
  ]);
});

test("on the morning of the 1st, medals are being counted", async () => {
  await setServerNow("2027-04-01T12:00:00Z");

  await openRankingAs(ana);

  await sees("Medals are being counted. March closes at 12:00 today.");
  expect(screen.queryByLabelText(/in March/)).toBeNull();
});

test("last month's medals are shown, and its final ranking is one tap away", async () => {
  await setServerNow("2027-04-02T15:00:00Z");
  await openRankingAs(ana);

  await place("2nd in March: Tank");
  await tap("Earlier month");

  await sees("Final ranking");
  await place("2nd, Tank, 20 points");
  expect(screen.getByRole("button", { name: "Earlier month" })).toBeDisabled();
  await tap("Later month");
  await sees("28 days left");
  expect(screen.getByRole("button", { name: "Later month" })).toBeDisabled();
});

test("until it closes, a month has a leader and no winner", async () => {
  await setServerNow("2027-04-01T12:00:00Z");
  await openRankingAs(hugo);

  await tap("Earlier month");

  await place("1st, You, 30 points, In the lead · hidden from others");
  await sees("Medals are being counted. March closes at 12:00 today.");
  expect(screen.queryByLabelText(/in March/)).toBeNull();
});

test.each([
  ["a member", () => ana, []],
  ["its hidden winner", () => hugo, ["1st in March: You"]],
])(
  "a final ranking shows its own month's medals to %s",
  async (_who, member, first) => {
    await setServerNow("2027-04-02T15:00:00Z");
    await openRankingAs(member());

    await tap("Earlier month");

    await sees("Final ranking");
    expect(
      screen
        .getAllByLabelText(/ in \w+: /)
        .map(({ props }) => props["aria-label"]),
    ).toEqual([...first, "2nd in March: Tank", "3rd in March: Eva Lopes"]);
  },
);

test("a new medal is announced once, and stays in the profile", async () => {
  await setServerNow("2027-04-02T15:00:00Z");
  const first = await openApp({ as: hugo });
  await sees("March 2027 medal");
  await tap("Collect medal");
  await waitFor(async () =>
    expect((await hugo.call("listMedals")).medals[0].announced).toBe(true),
  );
  await first.kill();

  const { navigate } = await openApp();
  await screen.findByRole("button", { name: "30 points" });
  expect(screen.queryByText("March 2027 medal")).toBeNull();
  await navigate("Medals");
  await sees("March 2027");
  await navigate("Tabs", { screen: "Ranking" });
  await place("1st in March: You");
});

test("a medal is not announced again when the server did not hear, and the server is told later", async () => {
  await setServerNow("2027-04-02T15:00:00Z");
  const reports = () => network.sent("POST", "/medals/2027-03/announced");
  network.intercept = (request, forward) =>
    request.path.endsWith("/announced")
      ? Response.json({}, { status: 503 })
      : forward();
  const first = await openApp({ as: hugo });
  await tap("Collect medal");
  await waitFor(() => expect(reports()).toHaveLength(1));
  await first.kill();
  expect((await hugo.call("listMedals")).medals[0].announced).toBe(false);

  network.intercept = undefined;
  await openApp();

  await waitFor(async () =>
    expect((await hugo.call("listMedals")).medals[0].announced).toBe(true),
  );
  await screen.findByRole("button", { name: "30 points" });
  expect(screen.queryByText("March 2027 medal")).toBeNull();
});

test("with no connection, a relaunch shows the last ranking and says that it is old", async () => {
  await openChallenge(gym, { title: "Regular", target: 4 });
  const { kill } = await openRankingAs(eva);
  await place("2nd, Tank, 20 points");
  await sees("1 of 4 · +100");
  await act(() => network.goOffline());
  await kill();

  const { navigate } = await openApp();
  await navigate("Tabs", { screen: "Ranking" });

  await place("2nd, Tank, 20 points");
  await sees("You · 10 behind 2nd");
  await sees("1 of 4 · +100");
  expect(
    await sees("Offline. This is what was last loaded."),
  ).toBeOnTheScreen();
});

test("a medal can start a post", async () => {
  await setServerNow("2027-04-02T15:00:00Z");
  const { navigate } = await openApp({ as: tomas });
  await navigate("Medals");

  await tap(/March 2027 2nd place/);

  await screen.findByDisplayValue("2nd place in the ranking for March 2027.");
});

test("staff see real names, hidden members and who to hand medals to", async () => {
  await setServerNow("2027-04-02T15:00:00Z");
  const { navigate } = await openApp({ as: await gym.addInstructor() });
  await navigate("StaffRanking");

  await place("1st in March: Hugo Silva (hidden)");
  await tap("Earlier month");
  await sees("Final ranking");
  await place("1st in March: Hugo Silva (hidden)");
  await tap("2nd, Tomás Silva, 20 points");

  expect(await sees("Wednesday 10 March")).toBeOnTheScreen();
});
