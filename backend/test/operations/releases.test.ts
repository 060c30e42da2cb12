import { once } from "node:events";
import { copyFileSync, readdirSync, readFileSync } from "node:fs";
import { createServer } from "node:net";
import { join } from "node:path";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { describeTables } from "../../src/db/catalog.ts";
import { engineColumns } from "../../src/db/columns.ts";
import { copyTables } from "../../src/db/copy.ts";
import { migrations } from "../../src/db/migration/index.ts";
import { openPostgres } from "../../src/db/postgres.ts";
import { openSqlite } from "../../src/db/sqlite.ts";
import { checkLedger } from "../../src/service/ledgerCheck/index.ts";
import { gymCheck, settingsFor } from "../support/command.ts";
import { scratchDatabase, scratchDir } from "../support/databases.ts";
import { setNow, startApp } from "../support/gym.ts";

// One folder for each release, never edited: the sample gym's database, and what that release answered from it.
const FIXTURES = join(import.meta.dirname, "../fixtures");

/** The database as that release left it, so that the later migrations meet its rows on this engine. */
async function inPlace(file, location) {
  if (location.engine === "sqlite") return copyFileSync(file, location.path);
  const copy = join(scratchDir(), "gym.sqlite");
  copyFileSync(file, copy);
  const [old, gym] = [openSqlite(copy), openPostgres(location.url)];
  await sql`create table migration (name text primary key)`.execute(gym.read);
  for (const { name } of await old.read
    .selectFrom("migration")
    .select("name")
    .orderBy("name")
    .execute()) {
    await migrations[name](gym.read, engineColumns.postgres);
    await gym.read.insertInto("migration").values({ name }).execute();
  }
  await copyTables(
    await describeTables(old.read),
    old.read,
    gym.read,
    "postgres",
  );
  await Promise.all([old.close(), gym.close()]);
}

async function fromBackup(file, location) {
  expect((await gymCheck(["restore", file], settingsFor(location))).code).toBe(
    0,
  );
}

test.each(
  readdirSync(FIXTURES).flatMap((release) => [
    [release, "in place", inPlace],
    [release, "from a backup", fromBackup],
  ]),
)(
  "the database of release %s opens whole, %s",
  async (release, _way, install) => {
    const file = join(FIXTURES, release, "gym.sqlite");
    const { savedAt, replies, photo } = JSON.parse(
      readFileSync(join(FIXTURES, release, "replies.json"), "utf8"),
    );
    const location = await scratchDatabase({ onDisk: true });
    await install(file, location);

    setNow(savedAt);
    const server = await startApp(location);
    const { token } = await server.as().call("signIn", {
      body: { email: "ana@example.com", password: "demo-password" },
    });
    const ana = server.as(token);
    for (const [path, body] of Object.entries(replies))
      expect((await ana.get(path)).body, path).toMatchObject(body);
    expect((await ana.get(photo.url)).bytes.toString("base64")).toBe(
      photo.base64,
    );
    expect(await checkLedger(server.ctx, { repair: false })).toEqual([]);
  },
);

test("only a server that can listen upgrades a database, since the older one may still be serving it", async () => {
  const file = join(FIXTURES, "0.1.0", "gym.sqlite");
  const location = await scratchDatabase({ onDisk: true });
  await inPlace(file, location);
  const backups = scratchDir();

  for (const command of [
    ["backup", join(backups, "gym.backup")],
    ["restore", file],
    ["check-ledger"],
    ["recover-admin", "olga@example.com"],
  ]) {
    expect(await gymCheck(command, settingsFor(location))).toEqual({
      code: 1,
      stdout: "",
      stderr:
        "gym-check: This database is from an older version of gym-check and was left untouched. Run this command with that version, or start the server to upgrade it.\n",
    });
  }
  expect(readdirSync(backups)).toEqual([]);

  const older = createServer().listen(0, "127.0.0.1");
  await once(older, "listening");
  onTestFinished(() => void older.close());
  const PORT = String(older.address().port);
  expect(
    (await gymCheck([], { ...settingsFor(location), PORT })).stderr,
  ).toContain(`Port ${PORT} is in use`);

  const gym =
    location.engine === "sqlite"
      ? openSqlite(location.path)
      : openPostgres(location.url);
  const applied = await gym.read.selectFrom("migration").selectAll().execute();
  await gym.close();
  expect(applied).toHaveLength(6);
});
