import { randomUUID } from "node:crypto";
import { timeOnDay } from "@gym-check/common";
import { openGym, setNow, startApp } from "../support/gym.ts";

export const brief = ({ amount, reason, day }) => `${amount} ${reason} ${day}`;
export const briefRows = ({ rows }) =>
  rows.map(({ position, name, points }) => `${position} ${name} ${points}`);
export const briefMedals = ({ medals }) =>
  medals.map(({ rank, name }) => `${rank} ${name}`);

/** Every page of a list. */
export async function readAll(
  person,
  routeName,
  field,
  { params, query }: Record<string, object> = {},
) {
  const items = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await person.call(routeName, {
      params,
      query: { ...query, cursor },
    });
    items.push(...page[field]);
    cursor = page.next;
  }
  return items;
}

/** A gym whose tests speak in its own wall clock, as "2027-03-08 19:00", and whose members can train. */
export async function openPointsGym(
  start,
  { timeZone = "America/Sao_Paulo", ...options } = {},
) {
  const instant = (time) =>
    typeof time === "number"
      ? time
      : timeOnDay(time.slice(0, 10), timeZone, time.slice(11));
  const iso = (time) => new Date(instant(time)).toISOString();
  const gym = await openGym({ now: instant(start), timeZone, ...options });

  async function addAthlete(name?, details?) {
    const member = await gym.addMember(name, details);
    const { body: sheet } = await gym.admin.post(
      `/staff/members/${member.id}/sheets`,
      {
        name: "Sheet A",
        exercises: [
          { exerciseName: "Squat", sets: 1, targetReps: 8, restSec: 60 },
        ],
      },
    );
    const progress = (from, doneSets) => ({
      sheetId: sheet.id,
      startedAt: iso(from),
      sets: [
        {
          exerciseIndex: 0,
          exerciseName: "Squat",
          setIndex: 0,
          weightKg: 60,
          reps: 8,
          done: doneSets > 0,
        },
      ],
    });
    const finish = ({
      id = randomUUID(),
      from,
      to,
      doneSets = 1,
      distanceM,
      via = member,
    }) =>
      via.put(`/sessions/${id}/finish`, {
        ...progress(from, doneSets),
        finishedAt: iso(to),
        distanceM,
      });
    return {
      ...member,
      finish,
      start: (id) =>
        member.post("/sessions", { id, ...progress(Date.now(), 0) }),
      /** Moves the clock to the evening of `day`, and returns the awards of an hour's workout. */
      async train(day) {
        setNow(instant(`${day} 19:00`));
        return (await finish({ from: `${day} 18:00`, to: `${day} 19:00` })).body
          .awards;
      },
      async checkInAt(time) {
        setNow(instant(time));
        return (await gym.checkIn(member)).body.awards;
      },
      points: () => member.call("getPoints"),
      statement: () => readAll(member, "listEntries", "entries"),
      ranking: (month?) =>
        member.call("getRanking", { query: month && { month } }),
    };
  }

  return {
    ...gym,
    instant,
    addAthlete,
    /** One client for each API process: two on PostgreSQL, and the one that SQLite allows. */
    phonesOf: async (person) =>
      gym.location.engine === "postgres"
        ? [person, (await startApp(gym.location)).as(person.token)]
        : [person],
    goTo: (time) => setNow(instant(time)),
    openChallenge: (terms) =>
      gym.admin.call("createChallenge", {
        body: {
          title: "Show up",
          metric: "checkins",
          target: 2,
          bonus: 100,
          ...terms,
        },
      }),
    voidEntry: ({ id }, reason = "Nobody saw this") =>
      gym.admin.post(`/admin/points/${id}/void`, { reason }),
    change: ({ id }, body) =>
      gym.admin.call("updateMember", { params: { id }, body }),
  };
}
