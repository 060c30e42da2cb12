import {
  toInstant,
  type Gym,
  type GymChanges,
  type Role,
} from "@gym-check/common";
import { readGym, updateGym, type GymRow } from "../repository/gym.ts";
import type { Context } from "./context.ts";
import { closeDueMonths } from "./monthClose.ts";
import { Refusal } from "./refusal.ts";

export function toGym(gym: GymRow, viewer: Role): Gym {
  const since = gym.locationRequiredSince;
  const showPosition = since !== null || viewer !== "member";
  return {
    name: gym.name,
    timeZone: gym.timeZone,
    lat: showPosition ? gym.lat : null,
    lng: showPosition ? gym.lng : null,
    requireLocation: since !== null,
    locationRequiredSince: since === null ? null : toInstant(since),
    maxCheckinDistanceM: gym.maxCheckinDistanceM,
  };
}

export function changeGymRules(
  ctx: Context,
  { requireLocation, ...changes }: GymChanges,
): Promise<GymRow> {
  return ctx.db.write(async (tx) => {
    // A new time zone moves noon, which must not reopen a month that is due.
    await closeDueMonths(tx);
    const since = (await readGym(tx)).locationRequiredSince;
    const required = requireLocation ?? since !== null;
    const gym = await updateGym(tx, {
      ...changes,
      locationRequiredSince: required ? (since ?? Date.now()) : null,
    });
    if (required && (gym.lat === null || gym.lng === null)) {
      throw new Refusal(
        400,
        "position_required",
        "Set the gym's latitude and longitude to require location",
      );
    }
    return gym;
  });
}

/**
 * Applies the location rule, and returns the distance to store: null when the rule
 * does not apply. A workout passes its start, since the rule covers only later ones.
 */
export function acceptDistance(
  gym: GymRow,
  distanceM: number | null | undefined,
  startedAtMs = Infinity,
): number | null {
  const since = gym.locationRequiredSince;
  if (since === null || startedAtMs < since) return null;
  if (distanceM === undefined || distanceM === null) {
    throw new Refusal(
      400,
      "location_required",
      "This gym needs your location to confirm that you are there",
    );
  }
  if (distanceM > gym.maxCheckinDistanceM)
    throw new Refusal(422, "too_far", "Too far from the gym");
  return distanceM;
}
