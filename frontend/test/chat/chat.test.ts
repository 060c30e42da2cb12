import { screen, waitFor } from "@testing-library/react-native";
import { retryDelayMs } from "../../src/api/socket";
import { fill, sees, tap } from "../support/actions";
import { network } from "../support/phone/network";
import {
  connected,
  gone,
  messagesOf,
  openLive,
  openTeam,
  writeAs,
} from "./support";

const typed = () => screen.getByLabelText("Message").props.value;

test("a member writes to the team and sees the answer arrive, read and without a banner", async () => {
  const { ana, ivo } = await openTeam();
  await openLive(ana);
  await sees("No messages yet");
  await fill("Message", "<b>Knee</b> hurts 🦵");
  await tap("Send");
  await sees("<b>Knee</b> hurts 🦵");
  await waitFor(() => expect(typed()).toBe(""));

  await writeAs(ivo, ana.id, "Go lighter");
  await sees("Go lighter");
  await sees(/^Ivo · \d\d:\d\d$/);
  await waitFor(async () =>
    expect((await ana.call("listThreads")).unreadCount).toBe(0),
  );
  expect(screen.queryByText("Message from the gym team")).toBeNull();
});

test("offline, the text stays; back online, what was missed appears in order and once", async () => {
  const { ana, ivo } = await openTeam();
  await writeAs(ivo, ana.id, "Note 1");
  await openLive(ana);
  await sees("Note 1");

  network.goOffline();
  await sees("Connecting…");
  await fill("Message", "Note 5");
  await tap("Send");
  await sees(/cannot be reached/);
  expect(typed()).toBe("Note 5");
  await writeAs(ivo, ana.id, "Note 2", "Note 3");

  // The catch-up is held back, so that a live message overtakes the missed ones.
  const { promise: released, resolve: release } = Promise.withResolvers();
  network.intercept = (request, forward) =>
    request.path.endsWith("/messages") ? released.then(forward) : forward();
  network.goOnline();
  await connected();
  await writeAs(ivo, ana.id, "Note 4");
  await sees("Note 4");
  release();
  await sees("Note 2");
  await tap("Send");
  await sees("Note 5");
  expect(
    screen.getAllByText(/^Note \d$/).map((text) => text.props.children),
  ).toEqual([5, 4, 3, 2, 1].map((n) => `Note ${n}`));
});

test("a message whose answer was lost is not stored twice when sent again", async () => {
  const { ana } = await openTeam();
  await openLive(ana);
  const { send } = WebSocket.prototype;
  jest
    .spyOn(WebSocket.prototype, "send")
    .mockImplementationOnce(function (frame) {
      send.call(this, frame);
      this.onmessage = () => this.close();
    });
  await fill("Message", "Only once");
  await tap("Send");
  await sees(/cannot be reached/);
  await connected();
  await tap("Send");
  await waitFor(() => expect(typed()).toBe(""));
  expect(await messagesOf(ana)).toMatchObject([{ text: "Only once" }]);
});

test("staff see unread counts live, and answering clears them", async () => {
  const { ana, ivo } = await openTeam();
  await openLive(ivo, "ChatInbox");
  await sees("No conversations yet");
  await writeAs(ana, ana.id, "Hello", "Anyone there?");
  await sees("2 new");
  await tap(/2 new/);
  await sees("Hello");
  await fill("Message", "Here");
  await tap("Send");
  await sees("Here");
  await tap("Back");
  await sees("Ivo: Here");
  await gone("2 new");
});

test("deactivation closes the socket, which returns the app to sign-in", async () => {
  const { ana, admin } = await openTeam();
  await openLive(ana);
  await sees("No messages yet");
  await admin.patch(`/admin/members/${ana.id}`, { status: "deactivated" });
  expect(
    await screen.findByRole("button", { name: "Sign in" }),
  ).toBeOnTheScreen();
});

test("reconnection backs off from half a second to at most 30 seconds", () => {
  for (const [failures, ceilingMs] of [
    [0, 500],
    [3, 4000],
    [6, 30_000],
    [5000, 30_000],
  ]) {
    expect(retryDelayMs(failures)).toBeGreaterThanOrEqual(ceilingMs / 2);
    expect(retryDelayMs(failures)).toBeLessThanOrEqual(ceilingMs);
  }
});
