import { randomUUID } from "node:crypto";
import { openGym } from "../support/gym.ts";

const NOW = "2027-03-10T19:00:00-03:00";
const HOUR_MS = 3_600_000;

export const hoursFromNow = (hours, plusMs = 0) =>
  new Date(Date.now() + hours * HOUR_MS + plusMs).toISOString();

export const SQUAT = {
  exerciseName: "Back squat",
  sets: 3,
  targetReps: 8,
  restSec: 90,
};

export const aSet = (changes = {}) => ({
  exerciseIndex: 0,
  exerciseName: "Back squat",
  setIndex: 0,
  weightKg: 60,
  reps: 8,
  done: true,
  ...changes,
});

/** A gym in which Ana has one sheet. By default a workout is the last hour, with one set done. */
export async function openTrainingGym() {
  const gym = await openGym({ now: NOW });
  const ana = await gym.addMember("Ana");
  const addSheet = async (name, member = ana) =>
    (
      await gym.admin.post(`/staff/members/${member.id}/sheets`, {
        name,
        exercises: [SQUAT],
      })
    ).body;
  const sheet = await addSheet("Sheet A");
  const progress = () => ({
    sheetId: sheet.id,
    startedAt: hoursFromNow(-1),
    sets: [aSet()],
  });
  const end =
    (verb) =>
    ({ id = randomUUID(), as = ana, ...changes } = {}) =>
      as.put(`/sessions/${id}/${verb}`, {
        ...progress(),
        finishedAt: hoursFromNow(0),
        ...changes,
      });
  return {
    gym,
    ana,
    sheet,
    addSheet,
    start: ({ as = ana, ...changes } = {}) =>
      as.post("/sessions", { id: randomUUID(), ...progress(), ...changes }),
    finish: end("finish"),
    abandon: end("abandon"),
    history: async () => (await ana.get("/sessions")).body.sessions,
    total: async () => (await ana.get("/points")).body.total,
  };
}
