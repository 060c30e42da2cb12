import { notificationCategory } from "@gym-check/common";
import { expect, test } from "vitest";
import { notify } from "../../src/service/notify.ts";
import { setNow } from "../support/gym.ts";
import {
  announce,
  inboxOf,
  NOW,
  openChatGym,
  pushedTitles,
  settle,
  titlesOf,
} from "./support.ts";

const tag = (gym, actor, ...people) =>
  gym.ctx.db.write((tx) =>
    notify(tx, {
      to: people.map(({ id }) => id),
      category: "community",
      actorId: actor.id,
      title: "tagged you",
    }),
  );

test("Acceptance check 9: with challenges off, a challenges notification is not pushed", async () => {
  const { ana, bia, ivo, connect } = await openChatGym();
  const [muted, listening] = [await connect(ana), await connect(bia)];
  await ana.call("updateMe", { body: { notifPrefs: { challenges: false } } });
  await announce(ivo, "challenges", "March challenge");
  await settle(ivo, muted, listening);
  expect(pushedTitles(muted)).toEqual(["Marker"]);
  expect(pushedTitles(listening)).toEqual(["March challenge", "Marker"]);
  expect(await titlesOf(ana)).toEqual(["Marker", "March challenge"]);
  expect([
    (await inboxOf(ana)).unreadCount,
    (await inboxOf(bia)).unreadCount,
  ]).toEqual([1, 2]);
});

test("each toggle mutes its own category and no other", async () => {
  const { ana, ivo, connect } = await openChatGym();
  const categories = notificationCategory.options;
  for (const off of categories) {
    await ana.call("updateMe", {
      body: {
        notifPrefs: Object.fromEntries(
          categories.map((one) => [one, one !== off]),
        ),
      },
    });
    const socket = await connect(ana);
    const wanted = categories.filter((one) => one !== off);
    for (const category of [off, ...wanted])
      await announce(ivo, category, category);
    await socket.next(
      "notification.new",
      ({ notification }) => notification.title === wanted.at(-1),
    );
    expect(pushedTitles(socket)).toEqual(wanted);
  }
});

test("with chat muted, messages still arrive", async () => {
  const { ana, ivo, connect } = await openChatGym();
  await ana.call("updateMe", { body: { notifPrefs: { chat: false } } });
  const socket = await connect(ana);
  await (await connect(ivo)).say(ana.id, "Still here");
  await settle(ivo, socket);
  expect(socket.all("message.new")).toHaveLength(1);
  expect(pushedTitles(socket)).toEqual(["Marker"]);
});

test("a thread keeps one notification, for the side that has not read it", async () => {
  const { ana, ivo, admin, connect } = await openChatGym();
  const [member, staff] = [await connect(ana), await connect(ivo)];
  await member.say(ana.id, "One");
  await member.say(ana.id, "🏋".repeat(81));
  expect((await inboxOf(admin)).notifications).toMatchObject([
    {
      title: "Ana Souza sent a message",
      body: `${"🏋".repeat(80)}…`,
      subject: { type: "thread", id: ana.id },
    },
  ]);
  await staff.say(ana.id, "Answer");
  expect((await member.next("notification.new")).notification).toMatchObject({
    category: "chat",
    body: "Answer",
  });
  expect(await titlesOf(admin)).toEqual([]);
  await ana.post(`/threads/${ana.id}/read`, { seq: 3 });
  expect(await titlesOf(ana)).toEqual([]);
});

test("a notification names its cause as that person now appears, and goes with the account", async () => {
  const gym = await openChatGym();
  const { ana, bia } = gym;
  await tag(gym, ana, ana, bia, bia);
  expect([await titlesOf(ana), await titlesOf(bia)]).toEqual([
    [],
    ["Ana tagged you"],
  ]);
  await ana.call("updateMe", { body: { displayMode: "hidden" } });
  expect(await titlesOf(bia)).toEqual(["Gym member tagged you"]);
  expect(JSON.stringify(await inboxOf(bia))).not.toContain(ana.id);
  await ana.call("deleteMe", { body: { confirmation: "DELETE" } });
  expect(await inboxOf(bia)).toEqual({
    notifications: [],
    next: null,
    unreadCount: 0,
  });
});

test("a block removes the notifications between two members and stops new ones, both ways", async () => {
  const gym = await openChatGym();
  const { ana, bia } = gym;
  const caio = await gym.addMember("Caio");
  const tagEachOther = () =>
    Promise.all([tag(gym, ana, bia, caio), tag(gym, bia, ana)]);
  await tagEachOther();
  await ana.call("createBlock", { body: { memberId: bia.id } });
  await tagEachOther();
  expect([await titlesOf(ana), await titlesOf(bia)]).toEqual([[], []]);
  expect(await titlesOf(caio)).toHaveLength(2);
});

test("a write that fails pushes nothing", async () => {
  const { ana, ivo, ctx, connect } = await openChatGym();
  const socket = await connect(ana);
  const write = ctx.db.write(async (tx) => {
    await notify(tx, { to: "members", category: "events", title: "Undone" });
    throw new Error("Refused");
  });
  await expect(write).rejects.toThrow("Refused");
  await settle(ivo, socket);
  expect(pushedTitles(socket)).toEqual(["Marker"]);
});

test("the inbox pages, starts at a member's first sign-in, and is read only up to what exists", async () => {
  const gym = await openChatGym();
  const { ana, ivo } = gym;
  for (let n = 1; n <= 51; n++) await announce(ivo, "gym_news", `News ${n}`);
  setNow(NOW + 1);
  expect([
    await titlesOf(await gym.addMember("Newcomer")),
    await titlesOf(ivo),
  ]).toEqual([[], []]);
  const first = await inboxOf(ana);
  expect([first.notifications.length, first.unreadCount]).toEqual([50, 51]);
  expect(
    await ana.call("listNotifications", { query: { cursor: first.next } }),
  ).toMatchObject({
    notifications: [{ title: "News 1", unread: true }],
    next: null,
  });

  await ana.post("/notifications/read", { upToId: 2_000_000_000 });
  await ana.post("/notifications/read", { upToId: first.notifications[9].id });
  await announce(ivo, "gym_news", "Later");
  expect((await inboxOf(ana)).unreadCount).toBe(1);
});

test("only staff announce, within the limits of title and message", async () => {
  const { ana, ivo } = await openChatGym();
  const send = async (person, changes) =>
    (
      await person.post("/staff/notifications", {
        category: "events",
        title: "T",
        body: "B",
        ...changes,
      })
    ).status;
  expect(await send(ana, {})).toBe(403);
  expect(
    await send(ivo, { title: "t".repeat(80), body: "b".repeat(500) }),
  ).toBe(200);
  for (const changes of [
    { title: "t".repeat(81) },
    { body: "b".repeat(501) },
    { title: " " },
    { category: "ads" },
  ]) {
    expect(await send(ivo, changes)).toBe(400);
  }
  expect(await titlesOf(ana)).toHaveLength(1);
});
