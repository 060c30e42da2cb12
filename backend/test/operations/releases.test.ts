import { copyFileSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { checkLedger } from "../../src/service/ledgerCheck/index.ts";
import { gymCheck, settingsFor } from "../support/command.ts";
import { scratchDatabase } from "../support/databases.ts";
import { setNow, startApp } from "../support/gym.ts";

// One folder for each release, never edited: the sample gym's database, and what that release answered from it.
const FIXTURES = join(import.meta.dirname, "../fixtures");

test.each(readdirSync(FIXTURES))(
  "the database of release %s opens whole",
  async (release) => {
    const file = join(FIXTURES, release, "gym.sqlite");
    const { savedAt, replies, photo } = JSON.parse(
      readFileSync(join(FIXTURES, release, "replies.json"), "utf8"),
    );
    const location = await scratchDatabase({ onDisk: true });
    if (location.engine === "sqlite") copyFileSync(file, location.path);
    else
      expect(
        (await gymCheck(["restore", file], settingsFor(location))).code,
      ).toBe(0);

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
