import { addDays, previewWorkouts } from "@gym-check/common";
import { describe, expect, it } from "vitest";
import { brief, briefRows, openPointsGym } from "./support.ts";

async function anaTrained(...days) {
  const gym = await openPointsGym("2027-03-01 07:00");
  const ana = await gym.addAthlete();
  const workouts = [];
  for (const day of days) workouts.push((await ana.train(`2027-03-${day}`))[0]);
  return { gym, ana, workouts };
}

describe("the summary and the statement", () => {
  it("keep the best streak after the current one breaks", async () => {
    const { ana } = await anaTrained(
      "01",
      "02",
      "03",
      "08",
      "10",
      "14",
      "22",
      "23",
      "24",
      "30",
    );
    const summary = await ana.points();
    expect(summary).toMatchObject({
      total: 350,
      weekStreak: 1,
      bestStreak: 2,
      today: "2027-03-30",
      checkedInToday: false,
    });
    expect(summary.week.days.filter((day) => day.scored)).toEqual([
      { day: "2027-03-30", scored: true },
    ]);
  });

  it("give the app enough to preview what the oldest queued workout then earns", async () => {
    const { gym, ana } = await anaTrained("01", "08", "09");
    await gym.openChallenge({
      metric: "workouts",
      target: 4,
      startsAt: "2027-03-01",
      endsAt: "2027-03-14",
    });
    gym.goTo("2027-03-22 00:30");
    const [from, to] = ["2027-03-14 23:30", "2027-03-15 00:30"];
    const queued = {
      sessionId: "queued",
      startedAtMs: gym.instant(from),
      finishedAtMs: gym.instant(to),
      sets: [{ done: true }],
    };
    const [preview] = previewWorkouts(await ana.points(), [queued], Date.now());
    expect(preview.awards).toHaveLength(3);
    expect((await ana.finish({ from, to })).body.awards.map(brief)).toEqual(
      preview.awards.map(brief),
    );
  });

  it("page by day without a gap, also where a page ends inside one", async () => {
    const { ana } = await anaTrained();
    const paid = [];
    for (let index = 0; index < 26; index += 1) {
      const day = addDays("2027-03-01", index);
      paid.push(
        ...(await ana.checkInAt(`${day} 08:00`)),
        ...(await ana.train(day)),
      );
    }
    expect((await ana.call("listEntries")).entries).toHaveLength(50);
    expect(await ana.statement()).toEqual(paid.toReversed());
  });

  it("show staff each workout's length and sets, and whether there was a check-in", async () => {
    const { gym, ana } = await anaTrained("01");
    await ana.checkInAt("2027-03-02 17:50");
    await ana.train("2027-03-02");
    const { entries } = await (
      await gym.addInstructor()
    ).call("listMemberEntries", { params: { id: ana.id } });
    expect(entries.map((entry) => entry.workout)).toEqual([
      { durationSec: 3600, doneSets: 1, checkedIn: true },
      null,
      { durationSec: 3600, doneSets: 1, checkedIn: false },
    ]);
  });
});

describe("voiding", () => {
  it("takes the bonuses with it, tells the member why, and leaves the day used", async () => {
    const { gym, ana, workouts } = await anaTrained("01", "02", "03");
    await gym.openChallenge({
      metric: "workouts",
      target: 3,
      startsAt: "2027-03-01",
      endsAt: "2027-03-31",
    });
    const { body } = await gym.voidEntry(workouts[2], "The gym was shut");
    expect(body.voided.map(({ reason }) => reason)).toEqual([
      "workout",
      "week",
      "challenge",
    ]);
    expect(
      (await ana.statement()).find(({ id }) => id === workouts[2].id),
    ).toMatchObject({ voided: true, voidReason: "The gym was shut" });
    expect(await ana.train("2027-03-03")).toEqual([]);
    expect((await ana.train("2027-03-04")).map(brief)).toEqual([
      "20 workout 2027-03-04",
      "50 week 2027-03-04",
      "100 challenge 2027-03-04",
    ]);
  });

  it("leaves a bonus that is still met where it was", async () => {
    const { gym, ana, workouts } = await anaTrained("01", "02", "03", "04");
    await gym.voidEntry(workouts[2]);
    expect(
      (await ana.statement()).filter(({ reason }) => reason === "week"),
    ).toMatchObject([{ day: "2027-03-03", voided: false }]);
  });

  it("restores the earlier tie-break, and drops a member left without points", async () => {
    const { gym, ana, workouts } = await anaTrained("01");
    await (await gym.addAthlete("Bruno")).train("2027-03-02");
    await gym.voidEntry((await ana.checkInAt("2027-03-03 08:00"))[0]);
    expect((await gym.checkIn(ana)).body.message).toBe(
      "Already checked in today",
    );
    expect(briefRows(await ana.ranking())).toEqual(["1 Ana 20", "2 Bruno 20"]);
    await gym.voidEntry(workouts[0]);
    expect(briefRows(await ana.ranking())).toEqual(["1 Bruno 20"]);
  });

  it("refuses a bonus, an unknown entry, a blank reason and all but one of simultaneous voids", async () => {
    const { gym, ana, workouts } = await anaTrained("01", "02", "03");
    expect((await gym.voidEntry((await ana.statement())[0])).body.code).toBe(
      "bonus_not_voidable",
    );
    for (const id of ["999", "x", "9".repeat(30)])
      expect((await gym.voidEntry({ id })).status).toBe(404);
    expect((await gym.voidEntry(workouts[0], " ")).body.message).toBe(
      "Reason is required",
    );
    const replies = await Promise.all(
      [1, 2, 3].map(() => gym.voidEntry(workouts[0])),
    );
    expect(replies.map((reply) => reply.status).sort()).toEqual([
      200, 409, 409,
    ]);
    expect((await ana.points()).total).toBe(40);
  });
});
