import {
  clientFrame,
  routes,
  serverFrame,
  SOCKET_CLOSE,
} from "@gym-check/common";
import { describe, expect, test } from "vitest";
import { settle } from "../chat/support.ts";
import { comment, post } from "../community/support.ts";
import { connectAs, openSocket } from "../support/socket.ts";
import { accessTable, CALLERS } from "./accessTable.ts";
import { findIn, openWorld, ZELDA } from "./world.ts";

const typesOf = (union) =>
  union.options.map(({ shape }) => shape.type.value).sort();

/** What must not reach a caller in the reply of a route, or in a socket's frames. */
function secretsFrom(caller, { zelda }, code, route?) {
  const { firstName, lastName, nickname, post, comment, ...alwaysPrivate } =
    ZELDA;
  const credentials = [zelda.token, "$argon2"];
  if (caller === "instructor") return credentials;
  const secrets = [...credentials, code, ...Object.values(alwaysPrivate)];

  // The tag list gives her id and full name, and an invitation repeats the name to its sender.
  const showsFullName =
    caller === "other" &&
    ["listTaggableMembers", "createInvite"].includes(route);
  if (!showsFullName) secrets.push(firstName, lastName);
  if (!showsFullName || route === "createInvite") secrets.push(zelda.id);
  // Blocks do not change the ranking.
  const seesHer =
    caller === "other"
      ? !showsFullName
      : caller === "blocked" && route === "getRanking";
  return seesHer ? secrets : [...secrets, nickname, post, comment];
}

async function privateViewOf({ zelda, posted, friendsPost }) {
  const urls = [
    "/me",
    "/sessions",
    "/sheets/active",
    "/points/entries",
    "/medals",
    "/assessments",
    "/blocks",
    "/threads",
    `/posts/${friendsPost.id}/comments`,
  ];
  const replies = await Promise.all(
    [...urls, posted.photoUrl].map((url) => zelda.get(url)),
  );
  expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 200));
  return replies.map(({ body }) => body);
}

describe("routes", () => {
  test("every route of the contract has its access stated in the table", async () => {
    const stated = new Set(
      accessTable(await openWorld()).map(([name]) => name),
    );
    expect([...stated].sort()).toEqual(Object.keys(routes).sort());
  });

  test.each(CALLERS)(
    "%s gets what the table states, and nothing private",
    async (caller) => {
      const world = await openWorld();
      const code = await world.gym.checkInCode();
      const before = await privateViewOf(world);
      let client = world[caller] ?? world.gym.anonymous;

      for (const [name, statuses, input] of accessTable(world, code)) {
        const { status, bytes } = await client.attempt(name, input);
        expect
          .soft(status, `${name}: ${bytes.subarray(0, 120)}`)
          .toBe(statuses[CALLERS.indexOf(caller)]);
        expect
          .soft(findIn(bytes, secretsFrom(caller, world, code, name)), name)
          .toEqual([]);
        if (name === "signOut" && caller !== "instructor") {
          // Before the caller's own deletion, which rightly removes them from her blocked list.
          expect(await privateViewOf(world)).toEqual(before);
        }
        if (name === "signOut" && client.email)
          client = await world.gym.signIn(client.email);
      }
    },
  );

  test("a key, or a token from an unspent invite code, opens only its own routes", async () => {
    const world = await openWorld();
    const { admin, anonymous, as } = world.gym;
    const email = "invited@example.com";
    const { inviteCode } = await admin.call("createMember", {
      body: { firstName: "In", lastName: "Vited", email },
    });
    const holders = {
      integrationKey: world.system,
      displayKey: as(
        (
          await admin.call("createKey", {
            body: { kind: "display", name: "Desk" },
          })
        ).secret,
      ),
      invited: as(
        (await anonymous.call("signIn", { body: { email, inviteCode } })).token,
      ),
    };
    for (const [kind, client] of Object.entries(holders)) {
      for (const [name, , input] of accessTable(world)) {
        if (["public", kind].includes(routes[name].access)) continue;
        expect
          .soft([401, 403], `${kind} at ${name}`)
          .toContain((await client.attempt(name, input)).status);
      }
    }
  });
});

describe("the socket", () => {
  const SENT = ["auth", "message.send", "ping"];
  const TO_MEMBERS = [
    "message.refused",
    "notification.new",
    "pong",
    "presence.training",
    "ready",
  ];
  const RECEIVED = {
    other: TO_MEMBERS,
    blocked: TO_MEMBERS,
    instructor: [
      "account.erased",
      "message.new",
      "notification.new",
      "pong",
      "presence.training",
      "ready",
      "thread.read",
    ],
  };

  test("every kind of frame has its access stated here", () => {
    expect(typesOf(clientFrame)).toEqual(SENT);
    expect(typesOf(serverFrame)).toEqual(
      [...new Set(Object.values(RECEIVED).flat())].sort(),
    );
  });

  test("a stranger is closed out by any frame, having received none", async () => {
    const { origin, zelda } = await openWorld();
    const frames = [
      { type: "auth", token: "made-up" },
      { type: "message.send", threadId: zelda.id, text: "Hi" },
      { type: "ping" },
    ];
    expect(frames.map(({ type }) => type)).toEqual(SENT);
    for (const frame of frames) {
      const socket = await openSocket(origin);
      socket.send(frame);
      expect([SOCKET_CLOSE.signedOut, SOCKET_CLOSE.malformed]).toContain(
        await socket.closed,
      );
      expect(socket.frames).toEqual([]);
    }
  });

  test.each(Object.keys(RECEIVED))(
    "%s receives only the stated frames, and nothing private",
    async (caller) => {
      const world = await openWorld();
      const { gym, zelda, friend, instructor } = world;
      const callersPost = await post(world[caller]);
      const socket = await connectAs(world.origin, world[caller]);

      socket.send({ type: "ping" });
      const answer = await socket.say(zelda.id, "Into her thread");
      expect(answer.type).toBe(
        caller === "instructor" ? "message.new" : "message.refused",
      );
      await world.socket.say(zelda.id, ZELDA.message);
      await zelda.call("markThreadRead", { params: zelda, body: { seq: 5 } });
      await instructor.call("markThreadRead", {
        params: zelda,
        body: { seq: 6 },
      });
      await comment(zelda, callersPost, ZELDA.comment).catch(
        () => "Refused for the member whom she blocked",
      );
      const leaver = await gym.addMember("Lea");
      await leaver.call("deleteMe", { body: { confirmation: "DELETE" } });
      await gym.checkIn(friend);
      const { members } = await socket.next(
        "presence.training",
        (frame) => findIn(JSON.stringify(frame), ["Frida"]).length > 0,
      );
      await (caller === "instructor"
        ? socket.next("thread.read")
        : settle(instructor, socket));

      expect(members).toHaveLength(caller === "blocked" ? 1 : 2);
      expect(
        [...new Set(socket.frames.map(({ type }) => type))].sort(),
      ).toEqual(RECEIVED[caller]);
      expect(
        findIn(
          JSON.stringify(socket.frames),
          secretsFrom(caller, world, await gym.checkInCode()),
        ),
      ).toEqual([]);
    },
  );
});
