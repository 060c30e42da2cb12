import { execFileSync } from "node:child_process";
import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { gymCheck, settingsFor } from "../../backend/test/support/command.ts";
import {
  onPostgres,
  postgresUrl,
  scratchDatabase,
  scratchDir,
} from "../../backend/test/support/databases.ts";
import { openBusyGym } from "./busyGym.ts";

const sqliteFile = () => ({
  engine: "sqlite",
  path: join(scratchDir(), "gym.sqlite"),
});

/** Spreads the faults over the first 120 ms of a day's writes, the same way in every run. */
const delayFor = (round) => 5 + ((round * 37) % 115);

async function killUnderWrites(location, kills) {
  const gym = await openBusyGym(location);
  for (let round = 0; round < kills; round += 1) {
    await gym.nextDay();
    await Promise.all([
      gym.trainAll(),
      sleep(delayFor(round)).then(() => gym.server.kill()),
    ]);
    await gym.server.restart();
  }
  expect(new Set(gym.failures)).toEqual(new Set([0]));
  await gym.nextDay();
  await gym.trainAll();
  await gym.expectNothingLostOrDoubled();
}

test("100 kills under writes on SQLite", () =>
  killUnderWrites(sqliteFile(), 100));

test.runIf(postgresUrl)("20 kills under writes on PostgreSQL", async () =>
  killUnderWrites(await scratchDatabase(), 20),
);

test.runIf(process.platform === "linux")(
  "a database that cannot grow refuses writes, still reads, and recovers with no restart",
  async () => {
    const location = sqliteFile();
    const gym = await openBusyGym(location);
    const limitFiles = (bytes) =>
      execFileSync("prlimit", [
        `--pid=${gym.server.pid()}`,
        `--fsize=${bytes}:`,
      ]);
    await gym.nextDay();
    limitFiles(statSync(`${location.path}-wal`).size + 200_000);
    await gym.trainAll();
    expect(gym.failures.length).toBeGreaterThan(0);
    expect(
      gym.failures.filter((status) => status !== 503 && status !== 507),
    ).toEqual([]);
    for (const path of ["/points", "/ranking", "/sheets/active"])
      expect((await gym.anyMember.get(path)).status).toBe(200);

    const backupDir = scratchDir();
    for (const command of [
      ["backup", join(backupDir, "gym.backup")],
      ["recover-admin", "owner@example.com"],
    ]) {
      expect(
        await gymCheck(command, settingsFor(location), [
          "prlimit",
          "--fsize=100000",
        ]),
      ).toEqual({
        code: 1,
        stdout: "",
        stderr: expect.stringMatching(/^gym-check: .*disk.*\n$/),
      });
    }
    expect(readdirSync(backupDir)).toEqual([]);

    limitFiles("unlimited");
    await gym.nextDay();
    await gym.trainAll();
    await gym.expectNothingLostOrDoubled();
  },
);

test.runIf(postgresUrl)(
  "20 drops of every PostgreSQL connection under writes",
  async () => {
    const location = await scratchDatabase();
    const gym = await openBusyGym(location);
    const dropConnections = () =>
      onPostgres(
        "select pg_terminate_backend(pid) from pg_stat_activity where application_name = $1",
        [location.schema],
      );
    for (let round = 0; round < 20; round += 1) {
      await gym.nextDay();
      const training = gym.trainAll();
      await sleep(delayFor(round));
      await dropConnections();
      await training;
      await vi.waitFor(
        async () =>
          expect((await gym.anyMember.get("/points")).status).toBe(200),
        10_000,
      );
    }
    expect(new Set(gym.failures)).toEqual(new Set([503]));
    await gym.expectNothingLostOrDoubled();
  },
);
