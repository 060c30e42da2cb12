import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, toInstant } from "@gym-check/common";
import { expect, onTestFinished } from "vitest";
import { setUpTestGym } from "../../backend/test/support/client.ts";
import { gymCheck, settingsFor } from "../../backend/test/support/command.ts";
import { startServerProcess } from "../../backend/test/support/serverProcess.ts";

const MEMBERS = 8;
const MAX_WORKOUTS_A_DAY = 40;
const FIRST_DAY = Date.parse("2027-03-01T15:00:00Z");

async function readAll(member, route, field) {
  const items = [];
  let cursor = "";
  do {
    const page = await member.call(route, { query: cursor ? { cursor } : {} });
    items.push(...page[field]);
    cursor = page.next;
  } while (cursor);
  return items;
}

/** A server process whose members write as the app does: a finish is sent again until it is acknowledged. */
export async function openBusyGym(location) {
  const server = await startServerProcess({
    now: toInstant(FIRST_DAY),
    env: settingsFor(location),
  });
  onTestFinished(server.stop);
  const gym = await setUpTestGym(server.send);
  const exercises = [
    { exerciseName: "Squat", sets: 5, targetReps: 5, restSec: 60 },
  ];
  const sets = [0, 1, 2, 3, 4].map((setIndex) => ({
    exerciseIndex: 0,
    exerciseName: "Squat",
    setIndex,
    weightKg: 60,
    reps: 5,
    done: true,
  }));
  const members = [];
  for (let count = 0; count < MEMBERS; count += 1) {
    const client = await gym.addMember();
    const sheet = await gym.admin.post(`/staff/members/${client.id}/sheets`, {
      name: "A",
      exercises,
    });
    members.push({
      client,
      sheetId: sheet.body.id,
      waiting: undefined,
      sessions: [],
      awards: [],
    });
  }
  /** Every status that was not a success; 0 is a dropped connection. */
  const failures = [];
  let nowMs = FIRST_DAY;
  let code;

  async function attempt(member, request) {
    const { status, body } = await request.catch(() => ({ status: 0 }));
    if (status === 200) member.awards.push(...body.awards);
    else failures.push(status);
    return status === 200;
  }

  async function sendWaiting(member) {
    const { id, body } = member.waiting;
    if (
      !(await attempt(
        member,
        member.client.put(`/sessions/${id}/finish`, body),
      ))
    )
      return false;
    member.sessions.push(id);
    member.waiting = undefined;
    return true;
  }

  async function train(member) {
    await attempt(
      member,
      member.client.post("/checkins", { code, method: "code" }),
    );
    for (let count = 0; count < MAX_WORKOUTS_A_DAY; count += 1) {
      member.waiting ??= {
        id: randomUUID(),
        body: {
          sheetId: member.sheetId,
          startedAt: toInstant(nowMs - HOUR_MS),
          finishedAt: toInstant(nowMs),
          sets,
        },
      };
      if (!(await sendWaiting(member))) return;
    }
  }

  return {
    server,
    failures,
    anyMember: members[0].client,
    async nextDay() {
      nowMs += DAY_MS;
      await server.setNow(nowMs);
      code = await gym.checkInCode();
    },
    /** Ends when every member has done the day's workouts or met a failure. */
    trainAll: () => Promise.all(members.map(train)),

    async expectNothingLostOrDoubled() {
      for (const member of members) {
        if (member.waiting) expect(await sendWaiting(member)).toBe(true);
        const sessions = await readAll(
          member.client,
          "listSessions",
          "sessions",
        );
        expect(sessions.map(({ id }) => id).sort()).toEqual(
          member.sessions.toSorted(),
        );
        expect(
          sessions.filter((session) => session.sets.length !== sets.length),
        ).toEqual([]);

        const entries = await readAll(member.client, "listEntries", "entries");
        expect(member.awards.length).toBeGreaterThan(0);
        expect(entries.map(({ id }) => id)).toEqual(
          expect.arrayContaining(member.awards.map(({ id }) => id)),
        );
        expect(
          new Set(entries.map(({ reason, day }) => `${reason} ${day}`)).size,
        ).toBe(entries.length);
        const { total } = await member.client.call("getPoints");
        expect(total).toBe(
          entries.reduce((sum, { amount }) => sum + amount, 0),
        );
      }
      expect(
        await gymCheck(["check-ledger"], settingsFor(location)),
      ).toMatchObject({ code: 0, stdout: "The ledger is clean.\n" });
    },
  };
}
