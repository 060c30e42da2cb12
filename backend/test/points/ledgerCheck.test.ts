import { spawnSync } from "node:child_process";
import { dirname } from "node:path";
import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { databaseFault } from "../../src/db/errors.ts";
import { enterAward, payAction } from "../../src/service/awards.ts";
import { checkLedger } from "../../src/service/ledgerCheck/index.ts";
import { CLI } from "../support/serverProcess.ts";
import { brief, openPointsGym } from "./support.ts";

/** March is closed, with a week, a challenge and one late workout. April is open. */
async function gymWithHistory(options?) {
  const gym = await openPointsGym("2027-03-22 07:00", options);
  const [ana, bruno] = [
    await gym.addAthlete("Ana"),
    await gym.addAthlete("Bruno"),
  ];
  await gym.openChallenge({
    target: 1,
    startsAt: "2027-03-01",
    endsAt: "2027-03-31",
  });
  await bruno.train("2027-03-22");
  await ana.checkInAt("2027-03-23 08:00");
  for (const day of ["23", "24", "25"]) await ana.train(`2027-03-${day}`);
  await ana.checkInAt("2027-04-02 08:00");
  await ana.finish({ from: "2027-03-31 18:00", to: "2027-03-31 19:00" });
  const view = async () => ({
    total: (await ana.points()).total,
    entries: (await ana.statement())
      .filter((entry) => !entry.voided)
      .map((entry) => `${brief(entry)} ${entry.late}`)
      .sort(),
    march: await ana.ranking("2027-03"),
    april: await ana.ranking("2027-04"),
  });
  return {
    gym,
    ana,
    view,
    damage: (statement) =>
      gym.ctx.db.write((tx) => sql.raw(statement).execute(tx)),
  };
}

const copyOf = (reason, changes) =>
  `insert into point_entry (account_id, recorded_at, late, ranked, at, amount, reason, source_id, day, month)
   select account_id, recorded_at, 0, 1, at, amount, reason, ${changes} from point_entry where reason = '${reason}' limit 1`;

describe("the ledger check", () => {
  it.for([
    [
      "update account set points = 7 where points > 100",
      "the total is 7, but the ledger adds up to 250",
    ],
    [
      "update monthly_total set points = 999 where month = '2027-04'",
      "2027-04 has 999 points",
    ],
    ["update monthly_total set last_at = 1", "the tie-break of 2027-03"],
    ["delete from monthly_total where points > 100", "2027-03 has 0 points"],
    ["delete from medal where rank = 1", "The medals of 2027-03"],
    [
      "delete from point_entry where reason = 'checkin'",
      "the checkin entry of 2027-04-02 is missing",
    ],
    [
      "delete from point_entry where day = '2027-03-25'",
      "the workout entry of 2027-03-25 is missing",
    ],
    [
      "delete from point_entry where late = 1",
      "the workout entry of 2027-03-31 is missing",
    ],
    [
      "delete from point_entry where reason = 'challenge'",
      "the challenge entry of 2027-03-23 is missing",
    ],
    [
      "update point_entry set amount = 500 where reason = 'week'",
      "pays 500 instead of 50",
    ],
    [
      copyOf("checkin", "null, '2027-03-02', '2027-03'"),
      "the checkin entry of 2027-03-02 was not earned",
    ],
    [
      copyOf("week", "'2027-03-29', '2027-04-01', '2027-04'"),
      "the week entry of 2027-04-01 was not earned",
    ],
  ])("finds and repairs: %s", async ([statement, finding]) => {
    const { gym, view, damage } = await gymWithHistory();
    const before = await view();
    await damage(statement);
    const found = await checkLedger(gym.ctx);
    expect(found).toContainEqual(expect.stringContaining(finding));
    expect(await checkLedger(gym.ctx)).toEqual(found);

    await checkLedger(gym.ctx, { repair: true });
    expect(await checkLedger(gym.ctx)).toEqual([]);
    expect(await view()).toEqual(before);
  });

  it.for([
    ["delete from point_entry where reason = 'event'", "is missing"],
    [
      "update point_entry set amount = 99 where reason = 'event'",
      "pays 99 instead of 30",
    ],
    [copyOf("event", "'no such event', day, month"), "was not earned"],
  ])("compares events with attendance: %s", async ([statement, finding]) => {
    const { gym, ana, view, damage } = await gymWithHistory();
    for (const points of [30, 0]) {
      const { id } = await gym.admin.call("createEvent", {
        body: { title: "Open day", at: "2027-04-02T11:00:00Z", points },
      });
      await ana.call("attendEvent", { params: { id }, body: {} });
    }
    expect(await checkLedger(gym.ctx)).toEqual([]);
    const before = await view();
    await damage(statement);
    expect(await checkLedger(gym.ctx, { repair: true })).toContainEqual(
      expect.stringContaining(`the event entry of 2027-04-02 ${finding}`),
    );
    expect(await checkLedger(gym.ctx)).toEqual([]);
    expect(await view()).toEqual(before);
  });

  it("accepts the entries that a deleted account leaves", async () => {
    const { gym, ana } = await gymWithHistory();
    await ana.call("deleteMe", { body: { confirmation: "DELETE" } });
    await gym.openChallenge({
      target: 1,
      startsAt: "2027-04-01",
      endsAt: "2027-04-30",
    });
    expect(await checkLedger(gym.ctx)).toEqual([]);
  });

  it("is a command that fails until the difference is repaired", async () => {
    const { gym, damage } = await gymWithHistory({ onDisk: true });
    const { url = "", path = "" } = gym.location;
    const env = { ...process.env, DATABASE_URL: url, DATA_DIR: dirname(path) };
    const run = (...options) =>
      spawnSync(process.execPath, [CLI, "check-ledger", ...options], {
        env,
        encoding: "utf8",
      });
    await damage("update account set points = 7 where points > 100");
    expect(run()).toMatchObject({
      status: 1,
      stdout: expect.stringContaining("Differences found: 1."),
    });
    expect(run("--repair")).toMatchObject({
      status: 0,
      stdout: expect.stringContaining("Differences repaired: 1."),
    });
    expect(run()).toMatchObject({
      status: 0,
      stdout: "The ledger is clean.\n",
    });
  }, 60_000);
});

describe("the database itself", () => {
  it("refuses a second entry for a day, week, challenge or event", async () => {
    const { gym, ana } = await gymWithHistory();
    const event = {
      reason: "event",
      sourceId: "open day",
      amount: 30,
      day: "2027-04-02",
      atMs: Date.now(),
    };
    const [paid] = await gym.ctx.db.write((tx) => payAction(tx, ana.id, event));
    await gym.voidEntry(paid);
    expect(
      await gym.ctx.db.write((tx) =>
        payAction(tx, ana.id, { ...event, day: "2027-04-03" }),
      ),
    ).toEqual([]);

    const entries = await ana.statement();
    expect(new Set(entries.map(({ reason }) => reason)).size).toBe(5);
    for (const entry of entries) {
      const isDaily = ["checkin", "workout"].includes(entry.reason);
      const twin = {
        ...entry,
        atMs: 0,
        ...(isDaily ? { sourceId: "another" } : { day: "2027-04-09" }),
      };
      expect(
        await gym.ctx.db
          .write((tx) => enterAward(tx, ana.id, twin, false))
          .catch(databaseFault),
      ).toBe("conflict");
    }
  });
});
