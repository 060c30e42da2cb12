import { randomUUID } from "node:crypto";
import { daysBetween } from "@gym-check/common";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { checkLedger } from "../../src/service/ledgerCheck/index.ts";
import { openPointsGym, readAll } from "./support.ts";

const HOUR_MS = 3_600_000;
const NAMES = ["Ana", "Bruno", "Carla", "Davi"];

// Each starts some days before a month's end that comes with New Year or a clock change.
const SETTINGS = [
  ["America/Sao_Paulo", "2026-12-22 06:00"],
  ["Europe/Lisbon", "2027-03-22 06:00"],
  ["America/New_York", "2027-10-25 06:00"],
  ["Australia/Lord_Howe", "2027-03-26 06:00"],
  ["America/Santiago", "2027-08-26 06:00"],
  ["Pacific/Kiritimati", "2027-12-23 06:00"],
];

const who = fc.nat(NAMES.length - 1);
const weighted = (weight, action, fields) => ({
  weight,
  arbitrary: fc.record({ action: fc.constant(action), who, ...fields }),
});
const step = fc.oneof(
  weighted(7, "wait", { hours: fc.integer({ min: 1, max: 60 }) }),
  weighted(6, "checkIn", {}),
  // A negative age is a phone whose clock is ahead; over 168 is too late.
  weighted(16, "finish", {
    ageHours: fc.integer({ min: -20, max: 180 }),
    minutes: fc.integer({ min: -5, max: 250 }),
  }),
  weighted(2, "resend", { pick: fc.nat() }),
  weighted(3, "void", { pick: fc.nat() }),
  weighted(2, "challenge", {
    metric: fc.constantFrom("checkins", "workouts"),
    target: fc.integer({ min: 1, max: 4 }),
    days: fc.nat(20),
  }),
  weighted(1, "cancel", { pick: fc.nat() }),
  weighted(1, "toggleHidden", {}),
  weighted(1, "toggleStaff", {}),
);
const history = fc.array(step, { minLength: 90, maxLength: 110 });

function actionsIn(gym, timeZone) {
  const dayAt = (ms) => new Date(ms).toLocaleDateString("sv", { timeZone });
  const challenges = [];
  const choose = (list, pick) => list[pick % list.length];
  const answered = (reply) => expect(reply.status).toBeLessThan(500);
  return {
    challenges,
    wait: (_member, { hours }) => gym.goTo(Date.now() + hours * HOUR_MS),
    checkIn: async (member) => answered(await gym.checkIn(member)),
    async finish(member, { ageHours, minutes }) {
      const to = Date.now() - ageHours * HOUR_MS;
      const request = { id: randomUUID(), from: to - minutes * 60_000, to };
      const reply = await member.finish(request);
      answered(reply);
      if (reply.status === 200)
        member.sent.push({ request, result: reply.body });
    },
    async resend(member, { pick }) {
      const sent = choose(member.sent, pick);
      if (sent && !member.isStaff)
        expect((await member.finish(sent.request)).body).toEqual(sent.result);
    },
    async void(member, { pick }) {
      const entry = choose(await entriesOf(gym, member), pick);
      if (entry) answered(await gym.voidEntry(entry));
    },
    async challenge(_member, { metric, target, days }) {
      const startsAt = `${dayAt(Date.now()).slice(0, 7)}-01`;
      const endsAt = dayAt(Date.now() + days * 24 * HOUR_MS);
      challenges.push(
        await gym.openChallenge({
          metric,
          target: Math.min(target, daysBetween(startsAt, endsAt) + 1),
          startsAt,
          endsAt,
          bonus: 30,
        }),
      );
    },
    async cancel(_member, { pick }) {
      const [challenge] = challenges.splice(pick % challenges.length, 1);
      if (challenge)
        await gym.admin.call("cancelChallenge", {
          params: { id: challenge.id },
        });
    },
    async toggleHidden(member) {
      member.isHidden = !member.isHidden;
      await member.call("updateMe", {
        body: { displayMode: member.isHidden ? "hidden" : "first" },
      });
    },
    async toggleStaff(member) {
      member.isStaff = !member.isStaff;
      await gym.change(member, {
        role: member.isStaff ? "instructor" : "member",
      });
    },
  };
}

const entriesOf = (gym, { id }) =>
  readAll(gym.admin, "listMemberEntries", "entries", { params: { id } });
const sum = (entries) =>
  entries.reduce((total, entry) => total + entry.amount, 0);
const standingsOf = async (gym, month) =>
  (await gym.admin.call("getStaffRanking", { query: { month } })).rows.map(
    ({ memberId, points }) => ({ memberId, points }),
  );

// What follows restates the rules from the statement alone, without the server's own functions.
function mondayOf(day) {
  const date = new Date(day);
  while (date.getUTCDay() !== 1) date.setUTCDate(date.getUTCDate() - 1);
  return date.toISOString().slice(0, 10);
}

function expectPaidExactlyOnce(entries, challenges) {
  const live = (reason) =>
    entries.filter((entry) => entry.reason === reason && !entry.voided);
  const days = entries
    .filter(({ reason }) => ["checkin", "workout"].includes(reason))
    .map(({ reason, day }) => reason + day);
  expect(new Set(days).size).toBe(days.length);

  const weeks = [
    ...Map.groupBy(live("workout"), ({ day }) => mondayOf(day)),
  ].filter(([, workouts]) => workouts.length >= 3);
  expect(
    live("week")
      .map(({ day }) => mondayOf(day))
      .sort(),
  ).toEqual(weeks.map(([monday]) => monday).sort());

  const met = challenges.filter(
    ({ metric, target, startsAt, endsAt }) =>
      live(metric.slice(0, -1)).filter(
        ({ day }) => startsAt <= day && day <= endsAt,
      ).length >= target,
  );
  expect(
    live("challenge")
      .map(({ sourceId }) => sourceId)
      .sort(),
  ).toEqual(met.map(({ id }) => id).sort());
}

function expectedStandings(members, month) {
  const latestFirst = (a, b) => b.at.localeCompare(a.at) || b.id - a.id;
  return members
    .filter((member) => !member.isStaff)
    .map(({ id, entries }) => {
      const counted = entries.filter(
        (entry) => entry.month === month && !entry.voided && !entry.late,
      );
      return {
        memberId: id,
        points: sum(counted),
        last: counted.sort(latestFirst)[0],
      };
    })
    .filter(({ points }) => points > 0)
    .sort((a, b) => b.points - a.points || latestFirst(b.last, a.last))
    .map(({ memberId, points }) => ({ memberId, points }));
}

async function expectViewsAgree(members, month, standings, medalsShownIn?) {
  const places = standings.map(({ memberId, points }, index) => ({
    position: index + 1,
    points,
    member: members.find(({ id }) => id === memberId),
  }));
  const listed = places
    .filter(({ member }) => !member.isHidden)
    .map(({ position, points, member }) => ({
      position,
      points,
      name: member.user.firstName,
    }));
  for (const member of members) {
    const { rows, me } = await member.ranking(month);
    const own = places.find((place) => place.member === member);
    expect(rows).toEqual(listed);
    expect([me?.position, me?.points]).toEqual([own?.position, own?.points]);
  }
  if (medalsShownIn) {
    const podium = listed
      .filter(({ position }) => position <= 3)
      .map(({ position, name }) => ({ rank: position, name }));
    expect((await members[0].ranking(medalsShownIn)).medals).toEqual(podium);
  }
}

async function live(timeZone, start, steps) {
  const gym = await openPointsGym(start, { timeZone });
  const members = [];
  for (const name of NAMES)
    members.push({ ...(await gym.addAthlete(name)), sent: [], entries: [] });
  const actions = actionsIn(gym, timeZone);
  const month = start.slice(0, 7);
  const nextMonth = new Date(Date.parse(`${month}-28`) + 96 * HOUR_MS)
    .toISOString()
    .slice(0, 7);
  const closesAt = gym.instant(`${nextMonth}-01 12:00`);
  let final;

  for (const [index, { action, who, ...details }] of [
    ...steps,
    { action: "wait", who: 0, hours: 240 },
  ].entries()) {
    await actions[action](members[who], details);
    // Only waiting moves the clock, so these are the statements as they stood at noon.
    const closesNow = !final && Date.now() >= closesAt;
    if (closesNow) {
      for (const member of members)
        member.entries = await entriesOf(gym, member);
      final = expectedStandings(members, month);
    }
    // Not at every step, so that writes too get to be the first request after the close.
    if (index % 3 === 0 && !closesNow) {
      const standings = await standingsOf(gym, month);
      if (final) expect(standings).toEqual(final);
      else await standingsOf(gym, nextMonth);
    }
    if (index % 25 !== 24 && index !== steps.length) continue;

    for (const member of members) {
      member.entries = await entriesOf(gym, member);
      expect((await member.call("getMe")).points).toBe(
        sum(member.entries.filter((entry) => !entry.voided)),
      );
      expectPaidExactlyOnce(member.entries, actions.challenges);
    }
    await expectViewsAgree(
      members,
      month,
      final ?? expectedStandings(members, month),
      final && nextMonth,
    );
    if (
      index < steps.length &&
      (await members[0].ranking(nextMonth)).state !== "closed"
    ) {
      await expectViewsAgree(
        members,
        nextMonth,
        expectedStandings(members, nextMonth),
      );
    }
  }
  expect(await checkLedger(gym.ctx)).toEqual([]);
  await gym.close();
}

describe("random histories", () => {
  // HISTORY_RUNS=100 searches further from the same seeds.
  const numRuns = Number(process.env.HISTORY_RUNS ?? 2);
  it.for(SETTINGS)(
    "in %s keep totals equal to the ledger, pay once, freeze the closed month, and agree across list, own row and medals",
    { timeout: numRuns * 60_000 },
    ([timeZone, start]) =>
      fc.assert(
        fc.asyncProperty(history, (steps) => live(timeZone, start, steps)),
        {
          seed: Date.parse(start.slice(0, 10)) / HOUR_MS,
          numRuns,
          endOnFailure: true,
        },
      ),
  );
});
