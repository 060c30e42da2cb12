import {
  chmodSync,
  copyFileSync,
  existsSync,
  readFileSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { describeTables } from "../../src/db/catalog.ts";
import { readInBatches } from "../../src/db/copy.ts";
import { createSampleGym } from "../../src/demo/index.ts";
import { setUpTestGym } from "../support/client.ts";
import { gymCheck, settingsFor } from "../support/command.ts";
import { scratchDatabase, scratchDir } from "../support/databases.ts";
import { openGym, startApp } from "../support/gym.ts";
import { startServerProcess } from "../support/serverProcess.ts";

const OLD_BACKUP = join(import.meta.dirname, "../fixtures/0.1.0/gym.sqlite");

async function everyRow(db, tables) {
  const contents = {};
  for (const table of tables.filter(({ name }) => name !== "revision")) {
    const rows = (await Array.fromAsync(readInBatches(db.read, table))).flat();
    // The engines order text differently.
    contents[table.name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return contents;
}

async function backUp(location) {
  const file = join(scratchDir(), "gym.backup");
  expect(await gymCheck(["backup", file], settingsFor(location))).toMatchObject(
    { code: 0, stderr: "" },
  );
  return file;
}

test("a SQLite gym restored on the engine under test has every row, comes back the same, and goes on working", async () => {
  const source = await startApp({
    engine: "sqlite",
    path: join(scratchDir(), "gym.sqlite"),
  });
  await createSampleGym(source.ctx);
  const tables = await describeTables(source.ctx.db.read);
  expect(tables.filter(({ primaryKey }) => primaryKey.length === 0)).toEqual(
    [],
  );
  const original = await everyRow(source.ctx.db, tables);
  expect(original.point_entry.length).toBeGreaterThan(100);

  const file = await backUp(source.location);
  expect(statSync(file).mode & 0o077).toBe(0);
  // This byte is 2 in a file written through a log, which a full disk leaves cut short with no error.
  expect(readFileSync(file)[18]).toBe(1);
  const location = await scratchDatabase({ onDisk: true });
  expect(
    (await gymCheck(["restore", file], settingsFor(location))).stdout,
  ).toContain("Restored Iron Works");
  const target = await startApp(location);
  expect(await everyRow(target.ctx.db, tables)).toEqual(original);

  const again = await startApp({
    engine: "sqlite",
    path: await backUp(location),
  });
  expect(await everyRow(again.ctx.db, tables)).toEqual(original);

  const signIn = async (email) =>
    target.as(
      (
        await target
          .as()
          .call("signIn", { body: { email, password: "demo-password" } })
      ).token,
    );
  const { code } = await (
    await signIn("olga@example.com")
  ).call("getCheckInCode");
  const ana = await signIn("ana@example.com");
  expect(
    (await ana.post("/checkins", { code, method: "code" })).body.awards[0]
      .amount,
  ).toBe(10);
});

test("a backup taken while members check in is whole", async () => {
  const gym = await openGym({ onDisk: true });
  let finished = false;
  const backingUp = backUp(gym.location).finally(() => (finished = true));
  do await gym.checkIn(await gym.addMember());
  while (!finished);

  const target = settingsFor(await scratchDatabase({ onDisk: true }));
  expect((await gymCheck(["restore", await backingUp], target)).code).toBe(0);
  expect(await gymCheck(["check-ledger"], target)).toMatchObject({ code: 0 });
});

test("restore replaces a gym only when asked, and a running server shows the restored one at once", async () => {
  const gym = await openGym({ onDisk: true });
  const ana = await gym.addMember("Ana");
  await gym.checkIn(ana);
  const file = await backUp(gym.location);
  const bruno = await gym.addMember("Bruno");
  await gym.checkIn(bruno);
  const names = async () =>
    (await ana.get("/ranking")).body.rows.map((row) => row.name);

  const refused = await gymCheck(["restore", file], settingsFor(gym.location));
  expect(refused).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("--replace"),
  });
  expect(await names()).toEqual(["Ana", "Bruno"]);
  expect((await bruno.get("/points")).status).toBe(200);

  expect(
    (await gymCheck(["restore", file, "--replace"], settingsFor(gym.location)))
      .code,
  ).toBe(0);
  expect(await names()).toEqual(["Ana"]);
  expect((await bruno.get("/points")).status).toBe(401);
});

test("a damaged, foreign or missing backup gets one line and changes nothing", async () => {
  const gym = await openGym({ onDisk: true });
  const file = await backUp(gym.location);
  const whole = readFileSync(file);
  for (const content of [
    whole.subarray(0, whole.length / 2),
    "name,email\n".repeat(200),
    "",
    undefined,
  ]) {
    const bad = join(scratchDir(), "bad.backup");
    if (content !== undefined) writeFileSync(bad, content);
    const { code, stderr } = await gymCheck(
      ["restore", bad, "--replace"],
      settingsFor(gym.location),
    );
    expect({ code, stderr }).toEqual({
      code: 1,
      stderr: expect.stringMatching(/^gym-check: .*bad\.backup.*\n$/),
    });
  }
  expect((await gym.admin.call("getGym")).name).toBe("Iron Works");
});

test("restoring a killed server's own file brings its latest writes too", async () => {
  const server = await startServerProcess();
  onTestFinished(server.stop);
  const gym = await setUpTestGym(server.send);
  const ana = await gym.addMember("Ana");
  await server.kill("SIGTERM");
  await server.restart();
  await gym.checkIn(ana);
  await server.kill("SIGKILL");

  const location = await scratchDatabase({ onDisk: true });
  await gymCheck(
    ["restore", join(server.dataDir, "gym.sqlite")],
    settingsFor(location),
  );
  const restored = await startApp(location);
  expect((await restored.as(ana.token).get("/points")).body.total).toBe(10);
});

test("an older version's write-protected backup is restored", async () => {
  const file = join(scratchDir(), "gym.backup");
  copyFileSync(OLD_BACKUP, file);
  chmodSync(file, 0o400);
  // Root writes to a file whatever its mode, unless it gives that up.
  const launcher =
    process.getuid?.() === 0
      ? ["setpriv", "--bounding-set=-dac_override", "--inh-caps=-dac_override"]
      : [];
  const target = settingsFor(await scratchDatabase({ onDisk: true }));
  expect(await gymCheck(["restore", file], target, launcher)).toEqual({
    code: 0,
    stdout: `Restored Iron Works from ${file}\n`,
    stderr: "",
  });
});

test("restore says whether the backup or the database is the damaged one", async () => {
  const location = { engine: "sqlite", path: join(scratchDir(), "gym.sqlite") };
  await gymCheck(["restore", OLD_BACKUP], settingsFor(location));
  const file = new Sqlite(location.path);
  const { pgoffset, pgsize } = file
    .prepare("select pgoffset, pgsize from dbstat where name = 'point_entry'")
    .get();
  file.close();
  writeFileSync(
    location.path,
    readFileSync(location.path).fill(0, pgoffset, pgoffset + pgsize),
  );

  expect(
    (
      await gymCheck(
        ["restore", OLD_BACKUP, "--replace"],
        settingsFor(location),
      )
    ).stderr,
  ).toBe(
    `gym-check: Nothing was changed. ${OLD_BACKUP} is sound, but the database did not take it: database disk image is malformed\n`,
  );
  const empty = settingsFor(await scratchDatabase({ onDisk: true }));
  expect((await gymCheck(["restore", location.path], empty)).stderr).toBe(
    `gym-check: Nothing was changed. ${location.path} is damaged: database disk image is malformed\n`,
  );
});

test("backup overwrites no file, and does not take a mistyped folder for an empty gym", async () => {
  const gym = await openGym({ onDisk: true });
  const file = await backUp(gym.location);
  expect(
    (await gymCheck(["backup", file], settingsFor(gym.location))).stderr,
  ).toContain("already exists");

  const missing = join(scratchDir(), "typo");
  const { stderr } = await gymCheck(["backup", `${file}2`], {
    DATA_DIR: missing,
    DATABASE_URL: "",
  });
  expect(stderr).toContain("There is no gym in");
  expect(existsSync(missing)).toBe(false);
});

test("a database from a newer version is refused untouched", async () => {
  const gym = await openGym({ onDisk: true });
  await gym.ctx.db.write((tx) =>
    tx.insertInto("migration").values({ name: "999_future" }).execute(),
  );
  await gym.close();
  const bytes = () =>
    gym.location.path && readFileSync(gym.location.path).toString("base64");
  const before = bytes();
  const { code, stderr } = await gymCheck(["serve"], {
    ...settingsFor(gym.location),
    PORT: "0",
  });
  expect({ code, stderr }).toEqual({
    code: 1,
    stderr: expect.stringMatching(/^gym-check: .*newer version.*\n$/),
  });
  expect(bytes()).toBe(before);
});
