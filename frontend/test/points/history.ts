import { randomUUID } from "node:crypto";

// Shared with the browser tests, so it speaks only to the API.

const SQUATS = { exerciseName: "Squat", sets: 1, targetReps: 8, restSec: 60 };
const WORKOUT_MS = 45 * 60_000;

export function giveSheet(gym, member) {
  return gym.admin.call("createSheet", {
    params: { id: member.id },
    body: { name: "Sheet A", exercises: [SQUATS] },
  });
}

/** A workout with one set done, as if it had just been synced from the member's phone. */
export function train(member, sheet, startedAt) {
  const set = { exerciseIndex: 0, exerciseName: "Squat", setIndex: 0 };
  return member.call("finishSession", {
    params: { id: randomUUID() },
    body: {
      sheetId: sheet.id,
      startedAt,
      finishedAt: new Date(Date.parse(startedAt) + WORKOUT_MS).toISOString(),
      sets: [{ ...set, weightKg: 60, reps: 8, done: true }],
    },
  });
}

export function openChallenge(gym, terms = {}) {
  return gym.admin.call("createChallenge", {
    body: {
      title: "Show up",
      metric: "checkins",
      target: 1,
      startsAt: "2027-03-01",
      endsAt: "2027-03-31",
      bonus: 100,
      ...terms,
    },
  });
}

export const FRIDAY_EVENING = "2027-03-12T21:00:00Z";

/** Ana has trained on Monday and Wednesday of the week that ends on 14 March 2027. */
export async function oneDayFromTheWeek(gym) {
  const ana = await gym.addMember("Ana");
  const sheet = await giveSheet(gym, ana);
  await train(ana, sheet, "2027-03-08T10:00:00Z");
  await train(ana, sheet, "2027-03-10T10:00:00Z");
  return { ana, sheet };
}
