import { describe, expect, it } from "vitest";
import { brief, openPointsGym } from "./support.ts";

async function gymWithAna(options?) {
  const gym = await openPointsGym("2027-03-09 18:00", options);
  const ana = await gym.addAthlete();
  const stored = () =>
    gym.ctx.db.read.selectFrom("checkIn").selectAll().execute();
  const requireLocation = () =>
    gym.admin.call("updateGym", {
      body: { requireLocation: true, lat: -23.55, lng: -46.63 },
    });
  const guess = () => gym.checkIn(ana, { code: "000000" });
  return { gym, ana, stored, requireLocation, guess };
}

describe("checking in", () => {
  it("Acceptance check 1: the typed code stores a check-in and adds 10 points", async () => {
    const { gym, ana, stored } = await gymWithAna();
    const { body } = await gym.checkIn(ana);
    expect(body.at).toBe("2027-03-09T21:00:00.000Z");
    expect(body.awards.map(brief)).toEqual(["10 checkin 2027-03-09"]);
    expect(await stored()).toEqual([
      {
        accountId: ana.id,
        day: "2027-03-09",
        at: Date.now(),
        method: "code",
        distanceM: null,
      },
    ]);
    expect(await ana.points()).toMatchObject({
      total: 10,
      monthPoints: 10,
      checkedInToday: true,
    });
  });

  it("Acceptance check 2: scanning again says so and changes no points", async () => {
    const { gym, ana } = await gymWithAna();
    await gym.checkIn(ana);
    const again = await gym.checkIn(ana, { method: "qr" });
    expect(again).toMatchObject({
      status: 409,
      body: { message: "Already checked in today" },
    });
    expect((await ana.points()).total).toBe(10);
  });

  it("Acceptance check 3: 800 m is too far, and no coordinates are ever stored", async () => {
    const { gym, ana, stored, requireLocation } = await gymWithAna();
    await requireLocation();
    expect((await gym.checkIn(ana, { distanceM: 800 })).body.message).toBe(
      "Too far from the gym",
    );
    expect(
      (await gym.checkIn(ana, { distanceM: 20, lat: -23.5, lng: -46.6 }))
        .status,
    ).toBe(400);
    expect(await stored()).toEqual([]);

    await gym.checkIn(ana, { distanceM: 300 });
    expect(await stored()).toEqual([
      {
        accountId: ana.id,
        day: "2027-03-09",
        at: Date.now(),
        method: "code",
        distanceM: 300,
      },
    ]);
  });

  it("drops a distance that the gym did not ask for, and refuses a missing one that it did", async () => {
    const { gym, ana, stored, requireLocation } = await gymWithAna();
    await gym.checkIn(ana, { distanceM: 9000 });
    expect(await stored()).toMatchObject([{ distanceM: null }]);
    await requireLocation();
    expect((await gym.checkIn(await gym.addMember("Bruno"))).body.code).toBe(
      "location_required",
    );
  });

  it("refuses for the day first, then the code, then the distance", async () => {
    const { gym, ana, requireLocation } = await gymWithAna();
    await requireLocation();
    const allWrong = { code: "000000", distanceM: 800 };
    expect((await gym.checkIn(ana, allWrong)).body.message).toBe(
      "Code not valid",
    );
    await gym.checkIn(ana, { distanceM: 0 });
    expect((await gym.checkIn(ana, allWrong)).body.message).toBe(
      "Already checked in today",
    );
  });

  it("ignores case and spaces, and only the current code works", async () => {
    const { gym, ana } = await gymWithAna();
    const old = await gym.checkInCode();
    const { code } = await gym.admin.call("rotateCheckInCode");
    expect((await gym.checkIn(ana, { code: old })).body.message).toBe(
      "Code not valid",
    );
    expect(
      (
        await gym.checkIn(ana, {
          code: ` ${[...code.toLowerCase()].join(" ")}`,
        })
      ).status,
    ).toBe(200);
  });

  it("pauses one member for 10 minutes at the fifth wrong code", async () => {
    const { gym, ana, guess } = await gymWithAna();
    const replies = await Promise.all(Array.from({ length: 8 }, guess));
    expect(replies.map((reply) => reply.status).sort()).toEqual([
      422, 422, 422, 422, 422, 429, 429, 429,
    ]);
    expect((await gym.checkIn(await gym.addMember("Bruno"))).status).toBe(200);
    gym.goTo("2027-03-09 18:09:59");
    expect((await gym.checkIn(ana)).status).toBe(429);
    gym.goTo("2027-03-09 18:10");
    expect((await gym.checkIn(ana)).status).toBe(200);
  });

  it("forgets wrong codes after 10 minutes", async () => {
    const { gym, ana, guess } = await gymWithAna();
    await Promise.all(Array.from({ length: 4 }, guess));
    gym.goTo("2027-03-09 18:10");
    await Promise.all(Array.from({ length: 4 }, guess));
    expect((await gym.checkIn(ana)).status).toBe(200);
  });

  it("turns 50 simultaneous check-ins into one record and 49 refusals", async () => {
    const { gym, ana, stored } = await gymWithAna();
    const phones = await gym.phonesOf(ana);
    const body = { code: await gym.checkInCode(), method: "qr" };
    const replies = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        phones[index % phones.length].post("/checkins", body),
      ),
    );
    expect(replies.filter((reply) => reply.status === 200)).toHaveLength(1);
    expect(
      replies.filter(
        (reply) => reply.body.message === "Already checked in today",
      ),
    ).toHaveLength(49);
    expect(await stored()).toHaveLength(1);
    expect((await ana.points()).total).toBe(10);
  });
});
