import { screen } from "@testing-library/react-native";
import { pushGateway } from "../../src/api/push";
import { fill, sees, tap } from "../support/actions";
import { network } from "../support/phone/network";
import { openLive, openTeam, writeAs } from "./support";

const announce = (staff, category, title) =>
  staff.call("sendAnnouncement", {
    body: { category, title, body: "Details" },
  });

test("Acceptance check 9: a category that is off reaches the inbox, but not the push gateway", async () => {
  const { addMember, ivo } = await openTeam();
  await openLive(
    await addMember("Bia", { notifPrefs: { challenges: false } }),
    "Tabs",
    { screen: "Home" },
  );
  const pushed = [];
  const stop = pushGateway.onReceive(({ title }) => pushed.push(title));
  await announce(ivo, "challenges", "March challenge");
  await announce(ivo, "gym_news", "Open late");
  await sees("Open late");
  stop();
  expect(pushed).toEqual(["Open late"]);

  await tap("Dismiss notification");
  await tap("Notifications, 1 unread");
  await sees("March challenge");
  expect(screen.getAllByText("New")).toHaveLength(2);
  await tap("Back");
  await screen.findByRole("button", { name: "Notifications" });
});

test("tapping the banner of a chat message opens the conversation", async () => {
  const { ana, ivo } = await openTeam();
  await openLive(ana, "Events");
  await writeAs(ivo, ana.id, "New sheet is ready");
  await tap(/Message from the gym team/);
  await sees("Gym team");
  expect(await sees("New sheet is ready")).toBeOnTheScreen();
});

test("staff send a notification; the form names what is missing and keeps its text offline", async () => {
  const { ana, ivo } = await openTeam();
  await openLive(ivo, "SendNotification");
  await sees(/only members who have the app open/);
  await tap("Send to all members");
  await sees("Title is required");
  await fill("Title", "Pool closed");
  await fill("Message", "Until Monday");
  await tap("Events", "radio");

  network.goOffline();
  await tap("Send to all members");
  await sees(/cannot be reached/);
  network.goOnline();
  await tap("Send to all members");
  await sees("Sent: Pool closed");
  expect((await ana.call("listNotifications")).notifications).toMatchObject([
    { category: "events", title: "Pool closed", body: "Until Monday" },
  ]);
});
