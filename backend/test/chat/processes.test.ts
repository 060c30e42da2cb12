import { SOCKET_CLOSE } from "@gym-check/common";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createClient, setUpTestGym } from "../support/client.ts";
import {
  onPostgres,
  postgresUrl,
  scratchDatabase,
} from "../support/databases.ts";
import { startServerProcess } from "../support/serverProcess.ts";
import { connectAs } from "../support/socket.ts";
import { announce } from "./support.ts";

const PATIENTLY = { timeout: 30_000, interval: 100 };

/** Two real server processes on one database. People act on the first unless wrapped in `onSecond`. */
async function openTwoProcesses() {
  const { url, schema } = await scratchDatabase();
  const start = () =>
    startServerProcess({
      now: "2027-03-12T15:00:00Z",
      env: { DATABASE_URL: url },
    });
  // Together, so that both find the database empty and try to migrate it.
  const [first, second] = await Promise.all([start(), start()]);
  onTestFinished(
    async () => void (await Promise.all([first.stop(), second.stop()])),
  );
  const gym = await setUpTestGym(first.send);
  return {
    ...gym,
    first,
    second,
    schema,
    ana: await gym.addMember("Ana"),
    bia: await gym.addMember("Bia"),
    onSecond: (person) => createClient(second.send, person.token),
  };
}

describe.runIf(postgresUrl)("two processes on one PostgreSQL", () => {
  test("messages written on both at once reach both, each once and with no gap", async () => {
    const { first, second, ana, admin } = await openTwoProcesses();
    const sockets = [
      await connectAs(first.origin, ana),
      await connectAs(second.origin, admin),
    ];
    await Promise.all(
      sockets.flatMap((socket) =>
        Array.from({ length: 20 }, (_, n) => socket.say(ana.id, `${n}`)),
      ),
    );
    for (const socket of sockets) {
      await vi.waitFor(
        () => expect(socket.all("message.new")).toHaveLength(40),
        PATIENTLY,
      );
      const seqs = socket.all("message.new").map(({ message }) => message.seq);
      expect(seqs.sort((a, b) => a - b)).toEqual(
        Array.from({ length: 40 }, (_, n) => n + 1),
      );
    }
  });

  test("notifications, presence, new points and hiding made on one hold on the other", async () => {
    const { second, ana, bia, admin, checkIn, onSecond } =
      await openTwoProcesses();
    const socket = await connectAs(second.origin, bia);
    const ranking = async () => (await onSecond(bia).get("/ranking")).body.rows;
    const training = async () =>
      (await socket.next("presence.training")).members;
    expect([await ranking(), await training()]).toEqual([[], []]);

    await announce(admin, "gym_news", "Open late");
    expect((await socket.next("notification.new")).notification.title).toBe(
      "Open late",
    );

    await checkIn(ana);
    expect(await ranking()).toMatchObject([{ name: "Ana", points: 10 }]);
    expect(await training()).toEqual([{ name: "Ana" }]);

    await ana.call("updateMe", { body: { displayMode: "hidden" } });
    expect([await ranking(), await training()]).toEqual([[], []]);
  });

  test("sign-out, deactivation and deletion on one end tokens and sockets on the other", async () => {
    const { second, ana, bia, admin, addMember, onSecond } =
      await openTwoProcesses();
    const caio = await addMember("Caio");
    for (const [person, end] of [
      [ana, () => ana.call("signOut")],
      [
        bia,
        () =>
          admin.patch(`/admin/members/${bia.id}`, { status: "deactivated" }),
      ],
      [caio, () => caio.call("deleteMe", { body: { confirmation: "DELETE" } })],
    ]) {
      const socket = await connectAs(second.origin, person);
      expect((await onSecond(person).get("/me")).status).toBe(200);
      await end();
      expect((await onSecond(person).get("/me")).status).toBe(401);
      expect(await socket.closed).toBe(SOCKET_CLOSE.signedOut);
    }
  });

  test("throttles count across both", async () => {
    const { first, second, ana, checkInCode, onSecond } =
      await openTwoProcesses();
    for (const client of [ana, onSecond(ana), ana, onSecond(ana), ana]) {
      expect(
        (await client.post("/checkins", { code: "000000", method: "code" }))
          .body.message,
      ).toBe("Code not valid");
    }
    expect(
      (
        await onSecond(ana).post("/checkins", {
          code: await checkInCode(),
          method: "code",
        })
      ).status,
    ).toBe(429);

    const sockets = [
      await connectAs(first.origin, ana),
      await connectAs(second.origin, ana),
    ];
    const answers = await Promise.all(
      Array.from({ length: 61 }, (_, n) => sockets[n % 2].say(ana.id, `${n}`)),
    );
    expect(
      answers.filter(({ code }) => code === "too_many_requests"),
    ).toHaveLength(1);
  });

  test("after its database connections are dropped, each heals and has its sockets catch up", async () => {
    const { first, second, schema, ana, admin, onSecond } =
      await openTwoProcesses();
    const before = [
      await connectAs(first.origin, admin),
      await connectAs(second.origin, ana),
    ];
    await before[0].say(ana.id, "Before");
    await onPostgres(
      "select pg_terminate_backend(pid) from pg_stat_activity where application_name = $1",
      [schema],
    );
    for (const socket of before)
      expect(await socket.closed).toBe(SOCKET_CLOSE.resync);

    // As the app does: reconnect on a close, then fetch what was missed.
    await vi.waitFor(async () => {
      const staff = await connectAs(first.origin, admin);
      const member = await connectAs(second.origin, ana);
      const { message } = await staff.say(ana.id, "After");
      await member.next(
        "message.new",
        (frame) => frame.message.id === message.id,
      );
    }, PATIENTLY);
    const { messages } = await onSecond(ana).call("listMessages", {
      params: { id: ana.id },
      query: { after: 0 },
    });
    expect([messages[0].text, messages.at(-1).text]).toEqual([
      "Before",
      "After",
    ]);
  });
});
