import { copyFileSync, statSync } from "node:fs";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test } from "vitest";
import { openDatabase } from "../../src/db/database.ts";
import { postgresUrl, scratchDatabase } from "../support/databases.ts";

const MB = 1024 * 1024;

async function open(location) {
  const db = await openDatabase(location);
  onTestFinished(() => db.close());
  return db;
}

const storeMegabyte = (db, text) =>
  db.write((tx) =>
    tx
      .insertInto("throttle")
      .values({
        key: text,
        strikes: text.padEnd(MB),
        pausedUntil: 0,
        expiresAt: 0,
      })
      .execute(),
  );

describe.skipIf(postgresUrl)("on SQLite", () => {
  test("the log is moved into the file while the gym is open, and then starts again", async () => {
    const location = await scratchDatabase({ onDisk: true });
    const db = await open(location);
    // With no gap between writes, the copying does not catch up by itself.
    const lengths = [];
    const hasRestarted = () => lengths.at(-1) < lengths.at(-2);
    while (!hasRestarted() && lengths.length < 300) {
      await storeMegabyte(db, `row ${lengths.length}`);
      const { rows } = await sql`pragma wal_checkpoint(NOOP)`.execute(db.read);
      lengths.push(rows[0].log);
    }
    expect(hasRestarted()).toBe(true);
    expect(statSync(location.path).size).toBeGreaterThan(
      (lengths.length - 1) * MB,
    );
  });

  test.each(["close", "scrub"])(
    "%s waits for a checkpoint in progress, and leaves everything in the one file",
    async (ending) => {
      const location = await scratchDatabase({ onDisk: true });
      const db = await open(location);
      for (let stored = 0; stored < 4; stored += 1)
        await storeMegabyte(db, `row ${stored}`);
      await db[ending]();

      const log = statSync(`${location.path}-wal`, { throwIfNoEntry: false });
      expect(log?.size ?? 0).toBe(0);
      const alone = await scratchDatabase({ onDisk: true });
      copyFileSync(location.path, alone.path);
      const { read } = await open(alone);
      expect(
        await read.selectFrom("throttle").select("key").execute(),
      ).toHaveLength(4);
    },
  );

  test("one member's check-ins are found without reading everyone's, also after a rebuild", async () => {
    const db = await open(await scratchDatabase({ onDisk: true }));
    await db.scrub();
    const { rows } = await sql`explain query plan
      select * from check_in where account_id = 'a' order by day desc`.execute(
      db.read,
    );
    expect(rows.map((row) => row.detail)).toEqual([
      "SEARCH check_in USING PRIMARY KEY (ANY(day) AND account_id=?)",
    ]);
  });
});
