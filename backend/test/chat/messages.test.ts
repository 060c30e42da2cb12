import { randomUUID } from "node:crypto";
import { MAX_MESSAGE_LENGTH, MINUTE_MS } from "@gym-check/common";
import { expect, test } from "vitest";
import { sendMessage } from "../../src/service/messages.ts";
import { setNow } from "../support/gym.ts";
import { audioClip, uploadAs } from "../support/media.ts";
import { NOW, openChatGym, settle } from "./support.ts";

const messagesOf = (person, id, query = {}) =>
  person.call("listMessages", { params: { id }, query });

async function fill(gym, member, count) {
  for (let n = 1; n <= count; n++) {
    setNow(Date.now() + 2000);
    await sendMessage(gym.ctx, member.user, {
      threadId: member.id,
      text: `Message ${n}`,
    });
  }
}

test("a message reaches its member's devices and all staff, and no other member", async () => {
  const { ana, bia, ivo, admin, connect } = await openChatGym();
  const [phone, tablet, other, ...team] = await Promise.all(
    [ana, ana, bia, ivo, admin].map(connect),
  );
  // The spec's frame, which has no id.
  phone.send({ type: "message.send", threadId: ana.id, text: "Hello" });
  for (const socket of [phone, tablet, ...team]) {
    expect((await socket.next("message.new")).message).toMatchObject({
      threadId: ana.id,
      seq: 1,
      text: "Hello",
      fromStaff: false,
      authorName: "Ana Souza",
    });
  }
  await team[0].say(ana.id, "Hi Ana");
  const { message } = await phone.next("message.new");
  expect(message).toMatchObject({ seq: 2, fromStaff: true, authorName: "Ivo" });
  expect(JSON.stringify(phone.frames)).not.toContain(ivo.id);
  await settle(ivo, other);
  expect(other.all("message.new")).toEqual([]);
});

test("a member cannot read, mark or write in another's thread, and staff have no thread", async () => {
  const { ana, bia, ivo, admin, connect } = await openChatGym();
  await (await connect(ana)).say(ana.id, "Private");
  expect((await bia.get(`/threads/${ana.id}/messages`)).status).toBe(404);
  expect((await bia.get(`/threads/${ana.id}/messages?after=0`)).status).toBe(
    404,
  );
  expect((await bia.post(`/threads/${ana.id}/read`, { seq: 1 })).status).toBe(
    404,
  );
  expect(await (await connect(bia)).say(ana.id, "Hi")).toMatchObject({
    type: "message.refused",
    code: "not_found",
  });
  expect(await (await connect(ivo)).say(admin.id, "Hi")).toMatchObject({
    code: "not_found",
  });
  expect((await bia.call("listThreads")).threads).toEqual([
    { id: bia.id, memberName: "Bia Reis", lastMessage: null, unreadCount: 0 },
  ]);
});

test("a resend from any socket is stored once, and another person's id is refused", async () => {
  const { ana, bia, connect } = await openChatGym();
  const [first, second] = await Promise.all([connect(ana), connect(ana)]);
  const id = randomUUID();
  const answers = await Promise.all([
    first.say(ana.id, "Once", id),
    second.say(ana.id, "Once", id),
  ]);
  answers.push(await (await connect(ana)).say(ana.id, "Once", id));
  expect(answers.map(({ message }) => message.seq)).toEqual([1, 1, 1]);
  expect((await messagesOf(ana, ana.id)).messages).toHaveLength(1);
  expect(await (await connect(bia)).say(bia.id, "Mine", id)).toMatchObject({
    code: "id_taken",
  });
});

test("after a reconnect, `after` gives exactly what was missed, across pages", async () => {
  const gym = await openChatGym();
  const { ana, ivo, connect } = gym;
  const before = await connect(ana);
  const seen = [(await before.say(ana.id, "Going offline")).message.seq];
  await before.close();
  await fill(gym, ana, 100);

  const after = await connect(ana);
  const sizes = [];
  for (let next = "1"; next !== null;) {
    const page = await messagesOf(ana, ana.id, { after: next });
    seen.push(...page.messages.map(({ seq }) => seq));
    sizes.push(page.messages.length);
    next = page.next;
  }
  await (await connect(ivo)).say(ana.id, "Welcome back");
  seen.push((await after.next("message.new")).message.seq);
  expect(sizes).toEqual([50, 50]);
  expect(seen).toEqual(Array.from({ length: 102 }, (_, index) => index + 1));
});

test("history pages newest first, and refuses a cursor that it did not give", async () => {
  const gym = await openChatGym();
  const { ana } = gym;
  await fill(gym, ana, 51);
  const first = await messagesOf(ana, ana.id);
  const second = await messagesOf(ana, ana.id, { cursor: first.next });
  expect([first.messages.length, first.messages[0].seq]).toEqual([50, 51]);
  expect(second).toMatchObject({ messages: [{ seq: 1 }], next: null });
  for (const query of [
    "cursor=nonsense",
    "after=-1",
    "after=x",
    `after=1&cursor=${first.next}`,
  ]) {
    expect((await ana.get(`/threads/${ana.id}/messages?${query}`)).status).toBe(
      400,
    );
  }
});

test("text comes back as typed, up to its limit", async () => {
  const { ana, connect } = await openChatGym();
  const socket = await connect(ana);
  for (const text of [
    `<script>alert("x")</script> '; -- 🏋️‍♀️\nمرحبا`,
    "\u0001".repeat(MAX_MESSAGE_LENGTH),
  ]) {
    expect((await socket.say(ana.id, text)).message.text).toBe(text);
  }
  const refusals = [
    [
      "x".repeat(MAX_MESSAGE_LENGTH + 1),
      "Message can have at most 2000 characters",
    ],
    ["  ", "Message is required"],
    ["a\0b", "Message has a character that cannot be stored"],
    [{}, "Send either text or a mediaId"],
    [{ text: "Both", mediaId: randomUUID() }, "Send either text or a mediaId"],
  ];
  for (const [content, message] of refusals) {
    expect(await socket.say(ana.id, content)).toMatchObject({
      type: "message.refused",
      message,
    });
  }
  expect((await messagesOf(ana, ana.id)).messages).toHaveLength(2);
});

test("the 61st message in a minute is refused, and accepted a minute later", async () => {
  const { ana, connect } = await openChatGym();
  const socket = await connect(ana);
  const answers = await Promise.all(
    Array.from({ length: 61 }, (_, n) => socket.say(ana.id, `${n}`)),
  );
  expect(answers.slice(0, 60).map(({ message }) => message.text)).toEqual(
    [...Array(60).keys()].map(String),
  );
  expect(answers[60]).toMatchObject({ code: "too_many_requests" });
  setNow(NOW + MINUTE_MS);
  expect((await socket.say(ana.id, "Again", answers[60].id)).message.seq).toBe(
    61,
  );
});

test("the inbox lists the latest thread first, with unread counts that the team shares", async () => {
  const gym = await openChatGym();
  const { ana, bia, ivo, admin, connect } = gym;
  await fill(gym, ana, 3);
  await fill(gym, bia, 1);
  expect(await ivo.call("listThreads")).toMatchObject({
    unreadCount: 4,
    threads: [
      { memberName: "Bia Reis", unreadCount: 1 },
      {
        memberName: "Ana Souza",
        unreadCount: 3,
        lastMessage: { text: "Message 3" },
      },
    ],
  });

  const desk = await connect(admin);
  await ivo.post(`/threads/${ana.id}/read`, { seq: 2 });
  await ivo.post(`/threads/${ana.id}/read`, { seq: 1 });
  expect(await desk.next("thread.read")).toMatchObject({ threadId: ana.id });
  expect((await admin.call("listThreads")).unreadCount).toBe(2);

  await desk.say(ana.id, "Answered");
  expect((await ivo.call("listThreads")).unreadCount).toBe(1);
  expect((await ana.call("listThreads")).unreadCount).toBe(1);
  await ana.post(`/threads/${ana.id}/read`, { seq: 999 });
  await desk.say(ana.id, "One more");
  expect((await ana.call("listThreads")).unreadCount).toBe(1);
});

test("deleting a member erases the thread; deleting an instructor leaves their answers unsigned", async () => {
  const { ana, bia, ivo, admin, connect, ctx } = await openChatGym();
  await (await connect(bia)).say(bia.id, "A secret");
  await (await connect(ivo)).say(ana.id, "Train well");
  for (const person of [bia, ivo])
    await person.call("deleteMe", { body: { confirmation: "DELETE" } });

  expect((await admin.call("listThreads")).threads).toMatchObject([
    { id: ana.id },
  ]);
  expect((await messagesOf(ana, ana.id)).messages).toMatchObject([
    { authorName: "Gym team", fromStaff: true },
  ]);
  for (const table of ["chatMessage", "notification"]) {
    expect(
      JSON.stringify(await ctx.db.read.selectFrom(table).selectAll().execute()),
    ).not.toMatch(/secret|Bia|Ivo/);
  }
});

test("a clip is heard by its thread alone, is sent once, and must be the sender's own audio", async () => {
  const { ana, bia, ivo, connect } = await openChatGym();
  const [member, staff] = [await connect(ana), await connect(ivo)];
  const clip = await uploadAs(ivo, await audioClip(3, "webm"));
  expect(await member.say(ana.id, { mediaId: clip.id })).toMatchObject({
    type: "message.refused",
  });
  expect(
    await member.say(ana.id, { mediaId: (await uploadAs(ana)).id }),
  ).toMatchObject({ type: "message.refused" });

  const { message } = await staff.say(ana.id, { mediaId: clip.id });
  expect(message).toMatchObject({
    seq: 1,
    text: null,
    clip: { url: clip.url, durationMs: expect.closeTo(3000, -2) },
  });
  expect([
    (await ana.get(clip.url)).status,
    (await bia.get(clip.url)).status,
  ]).toEqual([200, 404]);
  expect(await staff.say(bia.id, { mediaId: clip.id })).toMatchObject({
    type: "message.refused",
  });
});

test("a deleted instructor's clip is erased, and leaves a line that the member can mark as read", async () => {
  const { ana, ivo, connect } = await openChatGym();
  const clip = await uploadAs(ivo, await audioClip());
  await (await connect(ivo)).say(ana.id, { mediaId: clip.id });
  await ivo.call("deleteMe", { body: { confirmation: "DELETE" } });

  expect((await ana.get(clip.url)).status).toBe(404);
  expect((await messagesOf(ana, ana.id)).messages).toMatchObject([
    {
      seq: 1,
      authorName: "Gym team",
      text: "This audio was deleted.",
      clip: null,
    },
  ]);
  await ana.call("markThreadRead", {
    params: { id: ana.id },
    body: { seq: 1 },
  });
  expect((await ana.call("listThreads")).unreadCount).toBe(0);
});
