import { routes, SOCKET_CLOSE } from "@gym-check/common";
import { readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { expect, test } from "vitest";
import { feedOf } from "../community/support.ts";
import { onPostgres, postgresUrl } from "../support/databases.ts";
import { accessTable } from "./accessTable.ts";
import { findIn, openWorld, ZELDA } from "./world.ts";

/** Tables that hold nothing of any one member's. Any other must have a row of Zelda's before she leaves. */
const IMPERSONAL = [
  "access_key",
  "challenge",
  "closed_month",
  "erased_identity",
  "event",
  "gym",
  "migration",
  "revision",
  "throttle",
];

const leave = ({ zelda }) =>
  zelda.call("deleteMe", { body: { confirmation: "DELETE" } });

function tracesOf({ zelda, photo, clip, answerClip, draft, open }) {
  return [
    ...Object.values(ZELDA),
    ...[zelda, photo, clip, answerClip, draft, open].map(({ id }) => id),
  ];
}

/** Every table's rows as text, by table name. */
async function dumpTables({ ctx, location }) {
  const names = postgresUrl
    ? (
        await onPostgres(
          "select tablename as name from pg_tables where schemaname = $1",
          [location.schema],
        )
      ).rows
    : await ctx.db.read.introspection.getTables();
  const dump = {};
  for (const { name } of names) {
    dump[name] = JSON.stringify(
      await ctx.db.read.selectFrom(name).selectAll().execute(),
    );
  }
  return dump;
}

test.each([
  ["by the member", leave],
  [
    "by an admin",
    ({ gym, zelda }) =>
      gym.admin.call("deleteMember", {
        params: zelda,
        body: { confirmation: "DELETE" },
      }),
  ],
])(
  "after a deletion %s, nothing of theirs is in any table, response or log, and their socket is closed",
  async (_who, erase) => {
    const world = await openWorld();
    const { gym, socket } = world;
    const traces = tracesOf(world);
    const before = await dumpTables(gym);
    expect(findIn(Object.values(before).join(), traces)).toEqual(traces);
    expect(
      Object.keys(before)
        .filter((name) => findIn(before[name], traces).length === 0)
        .sort(),
    ).toEqual(IMPERSONAL);

    await erase(world);

    expect(await socket.closed).toBe(SOCKET_CLOSE.signedOut);
    for (const [name, rows] of Object.entries(await dumpTables(gym))) {
      expect.soft(findIn(rows, traces), name).toEqual([]);
    }
    for (const [name, , input] of accessTable(world)) {
      if (routes[name].method !== "GET") continue;
      for (const reader of [
        world.friend,
        world.blocked,
        gym.admin,
        world.system,
      ]) {
        const { status, bytes } = await reader.attempt(name, input);
        expect.soft(status, name).toBeLessThan(500);
        expect.soft(findIn(bytes, traces), name).toEqual([]);
      }
    }
    expect(findIn(gym.logs.join(), traces)).toEqual([]);
  },
);

test("Acceptance check 12: sign-in fails and the posts are gone, while points and medals stay nameless", async () => {
  const world = await openWorld();
  const { gym, zelda, friend } = world;
  const ledger = () =>
    gym.ctx.db.read
      .selectFrom("pointEntry")
      .select(["amount", "day"])
      .orderBy("id")
      .execute();
  const earned = await ledger();
  await leave(world);

  await expect(gym.signIn(ZELDA.email)).rejects.toThrow("401");
  expect((await zelda.get("/me")).status).toBe(401);
  expect(await feedOf(friend)).toMatchObject([
    { text: "Hello", taggedNames: [], commentCount: 0 },
  ]);
  expect(await ledger()).toEqual(earned);
  const holders = await gym.ctx.db.read
    .selectFrom("medal")
    .innerJoin("account", "account.id", "accountId")
    .selectAll()
    .execute();
  expect(holders).toMatchObject([
    { rank: 1, status: "deleted", firstName: "", email: null, birthDate: null },
  ]);
});

// PostgreSQL's own files keep old bytes until it vacuums them; docs/privacy.md says so.
test.skipIf(postgresUrl)(
  "the bytes are erased from the SQLite files, while the server still runs",
  async () => {
    const world = await openWorld({ onDisk: true });
    const folder = dirname(world.gym.location.path);
    const onDisk = () =>
      Buffer.concat(
        readdirSync(folder).map((file) => readFileSync(join(folder, file))),
      );
    const files = await Promise.all(
      [world.photo, world.clip].map(({ url }) => world.zelda.get(url)),
    );
    const traces = [
      ...tracesOf(world),
      ...files.map(({ bytes }) => bytes.toString("latin1", 0, 48)),
    ];
    expect(findIn(onDisk(), traces)).toEqual(traces);

    await leave(world);
    expect(findIn(onDisk(), traces)).toEqual([]);
  },
);
