import { readFileSync } from "node:fs";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { settingsFor } from "../support/command.ts";
import { postgresUrl } from "../support/databases.ts";
import { openGym, startApp } from "../support/gym.ts";
import { startServerProcess } from "../support/serverProcess.ts";
import { relayedDatabase } from "./relay.ts";

// As /proc/net/tcp numbers a connection's state and its timer.
const ESTABLISHED = 1;
const KEEP_ALIVE = 2;

test.runIf(postgresUrl)(
  "a stalled write is limited to 30 s, by no sign-in parameter that a pooler would refuse",
  async () => {
    const { ctx } = await openGym();
    const { rows } = await ctx.db.write((tx) =>
      sql`select setting, source from pg_settings
        where name = 'idle_in_transaction_session_timeout'`.execute(tx),
    );
    // The source of a sign-in parameter is "client".
    expect(rows).toEqual([{ setting: "30000", source: "session" }]);
  },
);

test.runIf(postgresUrl && process.platform === "linux")(
  "a quiet connection is probed within 10 s, the listening one too",
  async () => {
    const location = await relayedDatabase();
    await startApp(location);
    const port = Number(new URL(location.url).port);
    const hexPair = (field) =>
      field.split(":").map((part) => Number.parseInt(part, 16));
    const timers = () =>
      readFileSync("/proc/net/tcp", "utf8")
        .trim()
        .split("\n")
        .map((line) => line.trim().split(/ +/).map(hexPair))
        .filter(
          ([, , remote, [state]]) =>
            remote[1] === port && state === ESTABLISHED,
        )
        .map(([, , , , , [kind, hundredths]]) => ({
          isKeepAlive: kind === KEEP_ALIVE,
          isSoon: hundredths <= 1000,
        }));
    const probed = { isKeepAlive: true, isSoon: true };
    await expect.poll(timers).toEqual([probed, probed]);
  },
);

test.runIf(postgresUrl)(
  "a signal stops the server while PostgreSQL does not answer",
  async () => {
    const location = await relayedDatabase();
    const server = await startServerProcess({ env: settingsFor(location) });
    onTestFinished(server.stop);
    location.silence();
    await expect(
      fetch(`${server.origin}/health`, { signal: AbortSignal.timeout(2000) }),
    ).rejects.toThrow("timeout");

    expect(await server.kill("SIGTERM")).toBe(1);
    await expect
      .poll(server.output)
      .toMatch(
        /\ngym-check: Stopped without waiting any longer for the database\.\n$/,
      );
  },
);

test.runIf(postgresUrl)(
  "a read-only database, as after a failover, gives writes a 503",
  async () => {
    const { location, admin } = await openGym();
    const url = new URL(location.url);
    url.searchParams.set(
      "options",
      `${url.searchParams.get("options")} -c default_transaction_read_only=on`,
    );
    const standby = (await startApp({ ...location, url: url.href })).as(
      admin.token,
    );
    expect((await standby.get("/gym")).status).toBe(200);
    expect(await standby.patch("/admin/gym", { name: "New" })).toMatchObject({
      status: 503,
      body: { code: "database_unavailable" },
    });
  },
);

test.runIf(postgresUrl)(
  "a gym hears its other processes, and not a gym in another schema of the database",
  async () => {
    const [gym, neighbour] = [await openGym(), await openGym()];
    const second = await startApp(gym.location);
    const heard = [];
    gym.ctx.db.subscribe((event) => heard.push(event));
    const publish = ({ ctx }, id) =>
      ctx.db.write(async (tx) => tx.publish({ type: "notified", id }));

    // PostgreSQL delivers in the order of commits.
    await publish(neighbour, 1);
    await publish(second, 2);
    await expect
      .poll(() => heard, { timeout: 10_000 })
      .toEqual([{ type: "notified", id: 2 }]);
  },
);
