import { describe, expect, it } from "vitest";
import { checkLedger } from "../../src/service/ledgerCheck/index.ts";
import { brief, briefRows, openPointsGym, readAll } from "./support.ts";

const MARCH = { startsAt: "2027-03-01", endsAt: "2027-03-31" };

async function gymWithAna() {
  const gym = await openPointsGym("2027-03-08 07:00");
  return {
    gym,
    ana: await gym.addAthlete(),
    edit: ({ id }, body) => gym.admin.patch(`/staff/challenges/${id}`, body),
    cancel: ({ id }) => gym.admin.post(`/admin/challenges/${id}/cancel`),
  };
}

describe("challenges", () => {
  it("show progress, pay once, and are announced to members", async () => {
    const { gym, ana } = await gymWithAna();
    await gym.openChallenge(MARCH);
    const progress = async () => (await ana.call("listChallenges")).challenges;
    await ana.checkInAt("2027-03-08 08:00");
    await ana.train("2027-03-08");
    expect(await progress()).toMatchObject([
      { title: "Show up", state: "running", progress: 1, completed: false },
    ]);
    expect((await ana.checkInAt("2027-03-09 08:00"))[1]).toMatchObject({
      amount: 100,
      label: "Show up",
    });
    expect(await ana.checkInAt("2027-03-10 08:00")).toHaveLength(1);
    expect(await progress()).toMatchObject([{ progress: 2, completed: true }]);
    expect(
      (await gym.admin.call("listStaffChallenges")).challenges,
    ).toMatchObject([{ winners: 1 }]);
    expect((await ana.call("listNotifications")).notifications).toContainEqual(
      expect.objectContaining({
        category: "challenges",
        title: "New challenge: Show up",
        body: "Check in on 2 days for 100 points.",
      }),
    );
  });

  it("count earlier activity at once, dated by the step that met the target and keeping a tie's order", async () => {
    const { gym, ana } = await gymWithAna();
    const members = [
      ana,
      await gym.addAthlete("Bruno"),
      await gym.addAthlete("Carla"),
      await gym.addAthlete("Davi"),
    ];
    for (const day of ["08", "09"]) {
      for (const member of members)
        await member.checkInAt(`2027-03-${day} 08:00`);
    }
    gym.goTo("2027-03-20 10:00");
    expect((await gym.openChallenge(MARCH)).winners).toBe(4);
    expect((await ana.statement())[0]).toMatchObject({
      reason: "challenge",
      day: "2027-03-09",
      at: "2027-03-09T11:00:00.000Z",
    });
    expect(briefRows(await ana.ranking())).toEqual([
      "1 Ana 120",
      "2 Bruno 120",
      "3 Carla 120",
      "4 Davi 120",
    ]);
  });

  it("pay a workout that syncs after they ended", async () => {
    const { gym, ana } = await gymWithAna();
    await gym.openChallenge({ ...MARCH, metric: "workouts", target: 1 });
    gym.goTo("2027-04-02 09:00");
    const { body } = await ana.finish({
      from: "2027-03-31 18:00",
      to: "2027-03-31 19:00",
    });
    expect(body.awards).toMatchObject([
      { amount: 20, late: true },
      { amount: 100, month: "2027-03", late: true },
    ]);
    expect((await ana.ranking("2027-03")).me).toBeNull();
  });

  it.for([
    [
      { startsAt: "2027-02-28" },
      "A challenge can start on the 1st of this month at the earliest",
    ],
    [{ startsAt: "2027-04-01" }, "The last day cannot be before the first"],
    [{ endsAt: "2027-04-31" }, "Use a date such as 2027-03-12"],
    [{ bonus: 1001 }, "Bonus is a whole number from 0 to 1000"],
    [
      { target: 32 },
      "Only one counts each day, so these dates allow at most 31",
    ],
    [{ target: 0 }, "Target is a whole number from 1 to 1000"],
  ])("refuse %j", async ([terms, message]) => {
    const { gym } = await gymWithAna();
    await expect(gym.openChallenge({ ...MARCH, ...terms })).rejects.toThrow(
      message,
    );
    expect((await gym.admin.call("listStaffChallenges")).challenges).toEqual(
      [],
    );
  });

  it("are limited to 50 open at once, and listed in pages", async () => {
    const { gym, cancel } = await gymWithAna();
    const [first] = await Promise.all(
      Array.from({ length: 50 }, () =>
        gym.openChallenge({ ...MARCH, bonus: 1000 }),
      ),
    );
    await expect(gym.openChallenge(MARCH)).rejects.toThrow(
      "At most 50 challenges",
    );
    await cancel(first);
    await gym.openChallenge(MARCH);
    expect(
      new Set(
        (await readAll(gym.admin, "listStaffChallenges", "challenges")).map(
          ({ id }) => id,
        ),
      ).size,
    ).toBe(51);
  });

  it("change freely until they start, and then only in title", async () => {
    const { gym, ana, edit } = await gymWithAna();
    await ana.checkInAt("2027-03-08 08:00");
    const challenge = await gym.openChallenge({
      ...MARCH,
      startsAt: "2027-03-09",
    });
    expect((await edit(challenge, { endsAt: "2027-03-02" })).status).toBe(400);
    expect(
      (await edit(challenge, { startsAt: "2027-03-08", target: 1 })).body,
    ).toMatchObject({ state: "running", winners: 1 });
    expect((await edit(challenge, { bonus: 5 })).body.code).toBe(
      "challenge_started",
    );
    expect(
      (await edit(challenge, { title: "Come in", bonus: 100 })).status,
    ).toBe(200);
    expect((await ana.statement())[0]).toMatchObject({
      label: "Come in",
      amount: 100,
    });
  });

  it("cannot be edited out of reach, though one stored so is still listed, renamed and cancelled", async () => {
    const { gym, edit, cancel } = await gymWithAna();
    const challenge = await gym.openChallenge({
      ...MARCH,
      startsAt: "2027-03-30",
    });
    for (const change of [{ target: 3 }, { endsAt: "2027-03-30" }])
      expect((await edit(challenge, change)).body.message).toMatch(
        /allow at most/,
      );

    await gym.ctx.db.write((tx) =>
      tx.updateTable("challenge").set({ target: 40 }).execute(),
    );
    expect(
      (await gym.admin.call("listStaffChallenges")).challenges,
    ).toMatchObject([{ target: 40 }]);
    expect((await edit(challenge, { title: "Too far" })).status).toBe(200);
    expect((await cancel(challenge)).status).toBe(200);
  });

  it("and events keep their one notification true when edited, and only new terms are news", async () => {
    const { gym, ana, edit } = await gymWithAna();
    const challenge = await gym.openChallenge({
      ...MARCH,
      startsAt: "2027-03-20",
    });
    const event = await gym.admin.call("createEvent", {
      body: { title: "event", at: "2027-03-20T12:00:00Z" },
    });
    const inbox = async () =>
      (await ana.call("listNotifications")).notifications.filter(
        ({ category }) => category !== "workout",
      );
    const [ofEvent, ofChallenge] = await inbox();

    await edit(challenge, { title: "Come in" });
    await gym.admin.patch(`/staff/events/${event.id}`, { title: "Open day" });
    expect(await inbox()).toEqual([
      { ...ofEvent, title: "New event: Open day" },
      { ...ofChallenge, title: "New challenge: Come in" },
    ]);

    await edit(challenge, { target: 5, bonus: 30 });
    expect(await inbox()).toMatchObject([
      {
        title: "Challenge changed: Come in",
        body: "Check in on 5 days for 30 points.",
      },
      { id: ofEvent.id },
    ]);
  });

  it("void their bonuses when cancelled, and pay no more", async () => {
    const { gym, ana, cancel, edit } = await gymWithAna();
    const challenge = await gym.openChallenge({ ...MARCH, target: 1 });
    await ana.checkInAt("2027-03-08 08:00");
    expect((await cancel(challenge)).body).toMatchObject({
      state: "cancelled",
      winners: 0,
    });
    expect((await ana.statement())[0]).toMatchObject({
      voided: true,
      voidReason: "The gym cancelled this challenge",
    });
    expect(await ana.checkInAt("2027-03-09 08:00")).toHaveLength(1);
    expect(await ana.points()).toMatchObject({
      total: 20,
      monthPoints: 20,
      challenges: [],
    });
    expect([
      (await cancel(challenge)).status,
      (await edit(challenge, { title: "Back" })).status,
    ]).toEqual([409, 409]);
  });

  it("and the week pay once when simultaneous finishes each complete them", async () => {
    const { gym, ana } = await gymWithAna();
    await gym.openChallenge({ ...MARCH, metric: "workouts", target: 3 });
    await ana.train("2027-03-08");
    await ana.train("2027-03-09");
    gym.goTo("2027-03-14 20:00");
    const phones = await gym.phonesOf(ana);
    const replies = await Promise.all(
      Array.from({ length: 20 }, (_, index) => {
        const day = `2027-03-${10 + (index % 5)}`;
        return ana.finish({
          from: `${day} 18:00`,
          to: `${day} 19:00`,
          via: phones[index % phones.length],
        });
      }),
    );
    const paid = replies
      .flatMap((reply) => reply.body.awards)
      .map((award) => brief(award).slice(0, -11));
    expect(paid.sort()).toEqual([
      "100 challenge",
      ...Array(5).fill("20 workout"),
      "50 week",
    ]);
    expect((await ana.points()).total).toBe(7 * 20 + 150);
    expect(await checkLedger(gym.ctx)).toEqual([]);
  });
});
