import { request } from "node:http";
import { once } from "node:events";
import { DAY_MS, SOCKET_CLOSE } from "@gym-check/common";
import { expect, test } from "vitest";
import { setNow } from "../support/gym.ts";
import { openSocket } from "../support/socket.ts";
import { NOW, openChatGym, settle } from "./support.ts";

async function closeCodeAfter(origin, frame) {
  const socket = await openSocket(origin);
  socket.send(frame);
  return socket.closed;
}

test("a stranger, a wrong token and an unspent invite code get a close and nothing else", async () => {
  const { origin, ana, admin, anonymous } = await openChatGym();
  const email = "new@example.com";
  const { inviteCode } = await admin.call("createMember", {
    body: { firstName: "N", lastName: "N", email },
  });
  const invited = await anonymous.call("signIn", {
    body: { email, inviteCode },
  });
  for (const frame of [
    { type: "message.send", threadId: ana.id, text: "Hi" },
    { type: "auth", token: "wrong" },
    { type: "auth", token: invited.token },
  ]) {
    expect(await closeCodeAfter(origin, frame)).toBe(SOCKET_CLOSE.signedOut);
  }
  expect((await admin.call("listThreads")).threads).toEqual([]);
  await expect(
    openSocket(origin, `/socket?token=${ana.token}`),
  ).rejects.toThrow("did not open");
});

test("a socket that sends no token hears nothing and is closed", async () => {
  const { origin, ana, ivo, connect } = await openChatGym();
  const silent = await openSocket(origin);
  await settle(ivo, await connect(ana));
  expect(await silent.closed).toBe(SOCKET_CLOSE.noToken);
  expect(silent.frames).toEqual([]);
});

test("malformed frames close the socket, and log nothing", async () => {
  const { ana, connect, logs } = await openChatGym();
  const again = JSON.stringify({ type: "auth", token: ana.token });
  const nested = "[".repeat(8000) + "]".repeat(8000);
  for (const data of [
    "{",
    "null",
    '{"type":"other"}',
    nested,
    again,
    new TextEncoder().encode('{"type":"ping"}'),
  ]) {
    const socket = await connect(ana);
    socket.sendRaw(data);
    expect(await socket.closed).toBe(SOCKET_CLOSE.malformed);
  }
  expect(logs).toEqual([]);
});

test("a frame of 16 KiB is read, and one byte more closes the socket", async () => {
  const { ana, connect } = await openChatGym();
  const socket = await connect(ana);
  socket.sendRaw('{"type":"ping"}'.padEnd(16_384));
  await socket.next("pong");
  socket.sendRaw('{"type":"ping"}'.padEnd(16_385));
  expect(await socket.closed).toBe(SOCKET_CLOSE.tooLarge);
});

test("100 frames in ten seconds are answered, and the 101st closes the socket", async () => {
  const { ana, connect } = await openChatGym();
  const socket = await connect(ana);
  setNow(NOW + 10_000);
  for (let n = 0; n < 100; n++) {
    socket.send({ type: "ping" });
    await socket.next("pong");
  }
  socket.send({ type: "ping" });
  expect(await socket.closed).toBe(SOCKET_CLOSE.flooding);
});

test("an account has at most 20 sockets on a process", async () => {
  const { origin, ana, connect } = await openChatGym();
  await Promise.all(Array.from({ length: 20 }, () => connect(ana)));
  expect(await closeCodeAfter(origin, { type: "auth", token: ana.token })).toBe(
    SOCKET_CLOSE.flooding,
  );
});

test("signing out closes that device's socket and leaves the other", async () => {
  const { ana, ivo, connect, signIn } = await openChatGym();
  const [phone, tablet] = [
    await connect(ana),
    await connect(await signIn(ana.email)),
  ];
  await ana.call("signOut");
  await settle(ivo, tablet);
  expect(await phone.closed).toBe(SOCKET_CLOSE.signedOut);
  expect(phone.all("notification.new")).toEqual([]);
});

test("deactivation and deletion close the socket", async () => {
  const { ana, bia, admin, connect } = await openChatGym();
  const sockets = [await connect(ana), await connect(bia)];
  await admin.patch(`/admin/members/${ana.id}`, { status: "deactivated" });
  await bia.call("deleteMe", { body: { confirmation: "DELETE" } });
  for (const socket of sockets)
    expect(await socket.closed).toBe(SOCKET_CLOSE.signedOut);
});

test("an instructor made a member stops hearing other threads", async () => {
  const { ana, ivo, admin, connect } = await openChatGym();
  const [member, demoted] = [await connect(ana), await connect(ivo)];
  await admin.call("updateMember", {
    params: { id: ivo.id },
    body: { role: "member" },
  });
  await member.say(ana.id, "For staff only");
  await demoted.closed;
  expect(demoted.all("message.new")).toEqual([]);
});

test("a token that has expired cannot send on a socket that is still open", async () => {
  const { ana, connect } = await openChatGym();
  const socket = await connect(ana);
  setNow(NOW + 90 * DAY_MS);
  await expect(socket.say(ana.id, "Late")).rejects.toThrow(
    `closed with ${SOCKET_CLOSE.signedOut}`,
  );
});

test("each viewer gets their own Training now, when it changes", async () => {
  const { ana, bia, ivo, connect, checkIn } = await openChatGym();
  const [member, staff] = [await connect(bia), await connect(ivo)];
  const names = async (socket) =>
    (await socket.next("presence.training")).members.map(({ name }) => name);
  expect([await names(member), await names(staff)]).toEqual([[], []]);
  await checkIn(ana);
  expect([await names(member), await names(staff)]).toEqual([
    ["Ana"],
    ["Ana Souza"],
  ]);
  await bia.call("createBlock", { body: { memberId: ana.id } });
  expect(await names(member)).toEqual([]);
  expect(staff.all("presence.training")).toHaveLength(2);
});

test("an ordinary request that offers HTTP/2 is answered as usual", async () => {
  const { origin, ana } = await openChatGym();
  const headers = {
    connection: "Upgrade",
    upgrade: "h2c",
    authorization: `Bearer ${ana.token}`,
    "content-type": "application/json",
  };
  const call = request(`${origin}/me`, {
    method: "PATCH",
    headers,
    agent: false,
  }).end('{"allowTags":false}');
  const [response] = await once(call, "response");
  response.resume();
  expect((await ana.call("getMe")).allowTags).toBe(false);
});
