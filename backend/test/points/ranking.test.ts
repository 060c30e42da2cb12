import { describe, expect, it } from "vitest";
import { newAccountRow } from "../../src/service/accounts.ts";
import { payAction } from "../../src/service/awards.ts";
import { startApp } from "../support/gym.ts";
import { briefMedals, briefRows, openPointsGym, readAll } from "./support.ts";

/** On 12 March Ana has 30 points, Bruno 20, and Carla and Davi 10 each, Carla first. */
async function fourMembers(options?) {
  const gym = await openPointsGym("2027-03-10 08:00", options);
  const [ana, bruno, carla, davi] = [
    await gym.addAthlete("Ana"),
    await gym.addAthlete("Bruno", { lastName: "Reis" }),
    await gym.addAthlete("Carla"),
    await gym.addAthlete("Davi"),
  ];
  await ana.train("2027-03-10");
  await bruno.train("2027-03-11");
  await carla.checkInAt("2027-03-12 07:00");
  await davi.checkInAt("2027-03-12 08:00");
  await ana.checkInAt("2027-03-12 09:00");
  return { gym, ana, bruno, carla, davi };
}

/** M0 to M119 check in on 12 March, in that order. Every tenth is hidden. */
async function addCrowd(gym) {
  await gym.ctx.db.write(async (tx) => {
    for (let index = 0; index < 120; index += 1) {
      const row = newAccountRow({
        firstName: `M${index}`,
        lastName: "",
        email: `m${index}@example.com`,
      });
      await tx
        .insertInto("account")
        .values({
          ...row,
          displayMode: index % 10 === 0 ? "hidden" : "first",
        })
        .execute();
      await payAction(tx, row.id, {
        reason: "checkin",
        day: "2027-03-12",
        atMs: Date.now(),
      });
    }
  });
}

const choose = (member, body) => member.call("updateMe", { body });
const MARCH = ["1 Ana 30", "2 Bruno 20", "3 Carla 10", "4 Davi 10"];
const MEDALS = ["1 Ana", "2 Bruno", "3 Carla"];

describe("the ranking", () => {
  it("gives the list, the own place with its gap, and the days left", async () => {
    const { gym, ana, carla, davi } = await fourMembers();
    const ranking = await carla.ranking();
    expect(briefRows(ranking)).toEqual(MARCH);
    expect(ranking).toMatchObject({
      month: "2027-03",
      state: "open",
      daysLeft: 19,
      firstMonth: "2027-03",
      next: null,
      me: { position: 3, points: 10, gap: 10 },
    });
    expect((await ana.ranking()).me.gap).toBeNull();
    expect((await davi.ranking()).me.gap).toBe(0);
    gym.goTo("2027-03-13 00:00");
    expect((await carla.ranking()).daysLeft).toBe(18);
  });

  it("Acceptance check 6: shows a nickname, and no id or unchosen name", async () => {
    const { ana, bruno } = await fourMembers();
    await choose(bruno, { displayMode: "nickname", nickname: '"Tank" 💪' });
    const ranking = await ana.ranking();
    expect(ranking.rows[1]).toEqual({
      position: 2,
      name: '"Tank" 💪',
      points: 20,
    });
    expect(JSON.stringify(ranking)).not.toMatch(
      new RegExp(`Bruno|Reis|Silva|${bruno.id}`),
    );
  });

  it("shows a hidden winner's place and medal only to them and to staff", async () => {
    const { gym, ana, bruno } = await fourMembers();
    await choose(ana, { displayMode: "hidden" });
    gym.goTo("2027-04-01 12:00");
    expect(briefRows(await bruno.ranking("2027-03"))).toEqual(MARCH.slice(1));
    expect(briefMedals(await bruno.ranking())).toEqual(MEDALS.slice(1));
    expect((await ana.ranking()).myMedal).toBe(1);
    const winner = { memberId: ana.id, name: "Ana Silva", hidden: true };
    expect((await gym.admin.call("getStaffRanking")).medals[0]).toEqual({
      rank: 1,
      ...winner,
    });
    expect(
      (await gym.admin.call("getStaffRanking", { query: { month: "2027-03" } }))
        .rows[0],
    ).toEqual({ position: 1, points: 30, ...winner });
  });

  it("pages 50 visible rows at a time", async () => {
    const { gym, ana } = await fourMembers();
    await addCrowd(gym);
    expect((await ana.ranking()).rows).toHaveLength(50);
    const positions = (await readAll(ana, "getRanking", "rows")).map(
      (row) => row.position,
    );
    expect(positions).toEqual(
      Array.from({ length: 124 }, (_, index) => index + 1).filter(
        (place) => place % 10 !== 5,
      ),
    );
    expect(await readAll(gym.admin, "getStaffRanking", "rows")).toHaveLength(
      124,
    );
  });

  it.each([
    ["getRanking", "56 M51 10", "58 M52 10", "56 M52 10"],
    ["getStaffRanking", "50 M45 10", "52 M46 10", "50 M46 10"],
  ])(
    "%s goes on after the last row read, however the places above it have moved",
    async (route, lastRead, afterClimb, afterLeaving) => {
      const { gym, ana, davi } = await fourMembers();
      await addCrowd(gym);
      const reader = route === "getRanking" ? ana : gym.admin;
      const first = await reader.call(route);
      const nextRow = async () =>
        briefRows(
          await reader.call(route, { query: { cursor: first.next } }),
        )[0];
      expect(briefRows(first).at(-1)).toBe(lastRead);

      const eva = await gym.addAthlete("Eva");
      await eva.train("2027-03-12");
      expect(await nextRow()).toBe(afterClimb);

      for (const member of [eva, davi])
        await gym.change(member, { status: "deactivated" });
      expect(await nextRow()).toBe(afterLeaving);
    },
  );

  it("reads a blank month as the current one", async () => {
    const { ana } = await fourMembers();
    const { body } = await ana.get("/ranking?month=&cursor=");
    expect(briefRows(body)).toEqual(MARCH);
  });

  it("refuses a malformed month or cursor, and is empty for months without points", async () => {
    const { ana } = await fourMembers();
    expect(await ana.get("/ranking?month=2027-13")).toMatchObject({
      status: 400,
      body: { message: "Use a month such as 2027-03" },
    });
    expect((await ana.get("/ranking?cursor=x")).body.code).toBe(
      "invalid_cursor",
    );
    for (const month of ["1000-01", "2026-01", "2999-12"]) {
      expect(await ana.ranking(month)).toMatchObject({
        rows: [],
        me: null,
        medals: [],
        medalsPending: false,
      });
    }
  });

  it("shows each change made by another process at the very next request", async () => {
    const { gym, ana, bruno, carla, davi } = await fourMembers({
      onDisk: true,
    });
    const elsewhere = (await startApp(gym.location)).as(davi.token);
    const seen = async () => briefRows(await elsewhere.call("getRanking"));
    expect(await seen()).toEqual(MARCH);

    const [workout] = await davi.train("2027-03-12");
    expect(await seen()).toEqual([
      "1 Ana 30",
      "2 Davi 30",
      "3 Bruno 20",
      "4 Carla 10",
    ]);
    await gym.voidEntry(workout);
    expect(await seen()).toEqual(MARCH);
    await choose(ana, { displayMode: "hidden" });
    expect(await seen()).toEqual(MARCH.slice(1));
    await gym.change(carla, { firstName: "Carlota" });
    expect(await seen()).toContain("3 Carlota 10");
    await gym.change(carla, { role: "instructor" });
    await gym.change(bruno, { status: "deactivated" });
    expect(await seen()).toEqual(["2 Davi 10"]);
    await gym.change(bruno, { status: "active" });
    await ana.call("deleteMe", { body: { confirmation: "DELETE" } });
    expect(await seen()).toEqual(["1 Bruno 20", "2 Davi 10"]);
    await davi.call("signOut");
    expect((await elsewhere.attempt("getRanking")).status).toBe(401);
  });
});

describe("the month's close", () => {
  it("counts until noon on the 1st, then issues medals that are announced once", async () => {
    const { gym, ana, davi } = await fourMembers();
    gym.goTo("2027-04-01 11:59:59");
    expect(await ana.ranking()).toMatchObject({
      medalsPending: true,
      medals: [],
    });
    expect(await ana.ranking("2027-03")).toMatchObject({
      state: "counting",
      daysLeft: null,
    });
    gym.goTo("2027-04-01 12:00");
    expect((await ana.call("listMedals")).medals).toEqual([
      { month: "2027-03", rank: 1, announced: false },
    ]);
    expect((await ana.ranking("2027-03")).state).toBe("closed");
    expect((await ana.ranking()).medalsPending).toBe(false);

    await ana.call("markMedalAnnounced", { params: { month: "2027-03" } });
    expect((await ana.call("listMedals")).medals).toMatchObject([
      { announced: true },
    ]);
    expect((await davi.post("/medals/2027-03/announced")).status).toBe(404);
  });

  it("closes every month that ended while the server was down", async () => {
    const { gym, ana, davi } = await fourMembers();
    await davi.checkInAt("2027-04-01 08:00");
    gym.goTo("2027-06-05 08:00");
    expect(briefMedals(await ana.ranking("2027-04"))).toEqual(MEDALS);
    expect(briefMedals(await ana.ranking("2027-05"))).toEqual(["1 Davi"]);
    expect(briefMedals(await ana.ranking())).toEqual([]);
  });

  it.for([
    [
      "a deactivation",
      ({ gym, ana }) => gym.change(ana, { status: "deactivated" }),
    ],
    [
      "a change of role",
      ({ gym, ana }) => gym.change(ana, { role: "instructor" }),
    ],
    [
      "a void",
      async ({ gym, ana }) => gym.voidEntry((await ana.statement())[1]),
    ],
    [
      "a move to a zone where it is still March",
      ({ gym }) =>
        gym.admin.call("updateGym", {
          body: { timeZone: "Pacific/Pago_Pago" },
        }),
    ],
  ])(
    "is not altered by %s as the first request after noon",
    async ([, act]) => {
      const members = await fourMembers({ timeZone: "Pacific/Kiritimati" });
      members.gym.goTo("2027-04-01 12:00");
      await act(members);
      await members.davi.finish({
        from: "2027-03-31 18:00",
        to: "2027-03-31 19:00",
      });
      expect(briefRows(await members.davi.ranking("2027-03"))).toEqual(MARCH);
      expect(briefMedals(await members.davi.ranking("2027-04"))).toEqual(
        MEDALS,
      );
    },
  );

  it("gives no place to someone reactivated after noon", async () => {
    const { gym, ana, bruno } = await fourMembers();
    await gym.change(ana, { status: "deactivated" });
    gym.goTo("2027-04-01 12:00");
    await gym.change(ana, { status: "active" });
    expect(briefMedals(await bruno.ranking())).toEqual([
      "1 Bruno",
      "2 Carla",
      "3 Davi",
    ]);
  });

  it("keeps a deleted winner's entries, place and medal on an anonymous row", async () => {
    const { gym, ana, bruno } = await fourMembers();
    gym.goTo("2027-04-01 12:00");
    await ana.call("deleteMe", { body: { confirmation: "DELETE" } });
    expect(briefRows(await bruno.ranking("2027-03"))).toEqual(MARCH.slice(1));
    const [winner] = (await gym.admin.call("getStaffRanking")).medals;
    expect(winner).toMatchObject({ rank: 1, name: "Gym member" });
    expect(winner.memberId).not.toBe(ana.id);
    const entries = await gym.ctx.db.read
      .selectFrom("pointEntry")
      .select(["amount", "label"])
      .where("accountId", "=", winner.memberId)
      .orderBy("id")
      .execute();
    expect(entries).toEqual([
      { amount: 20, label: null },
      { amount: 10, label: null },
    ]);
  });

  it("issues one set of medals to simultaneous requests", async () => {
    const { gym, ana } = await fourMembers();
    const phones = await gym.phonesOf(ana);
    gym.goTo("2027-04-01 12:00");
    const rankings = await Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        phones[index % phones.length].call(
          index % 3 ? "getRanking" : "listMedals",
        ),
      ),
    );
    expect(rankings.map(({ medals }) => medals.length)).toEqual(
      rankings.map((_, index) => (index % 3 ? 3 : 1)),
    );
    expect(
      await gym.ctx.db.read.selectFrom("medal").selectAll().execute(),
    ).toHaveLength(3);
  });
});
