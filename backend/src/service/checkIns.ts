import {
  dayAt,
  MINUTE_MS,
  normalizeCode,
  toInstant,
  type RouteRequest,
  type RouteResponse,
  type routes,
} from "@gym-check/common";
import { hasCheckedIn, insertCheckIn } from "../repository/checkIns.ts";
import type { GymRow } from "../repository/gym.ts";
import {
  assertNotPaused,
  recordStrike,
  type Limit,
} from "../security/throttle.ts";
import { payAction } from "./awards.ts";
import { withCurrentCode } from "./checkInCode.ts";
import type { Context } from "./context.ts";
import { acceptDistance } from "./gym.ts";
import { Refusal } from "./refusal.ts";

type CheckInRoute = typeof routes.createCheckIn;

const WRONG_CODES: Limit = {
  name: "check-in-code",
  max: 5,
  windowMs: 10 * MINUTE_MS,
  pauseMs: 10 * MINUTE_MS,
  message: "Too many wrong codes. Try again in 10 minutes",
};

export async function checkIn(
  ctx: Context,
  knownGym: GymRow,
  accountId: string,
  request: RouteRequest<CheckInRoute>["body"],
): Promise<RouteResponse<CheckInRoute>> {
  // Taken with the code, so that yesterday's code cannot pay for a day that begins before the write.
  const at = Date.now();
  const gym = await withCurrentCode(ctx, knownGym);
  const day = dayAt(at, gym.timeZone);

  const awards = await ctx.db.write(async (tx) => {
    if (await hasCheckedIn(tx, accountId, day)) {
      throw new Refusal(409, "already_checked_in", "Already checked in today");
    }
    await assertNotPaused(tx, WRONG_CODES, accountId);
    if (normalizeCode(request.code) !== gym.checkinCode) {
      await recordStrike(tx, WRONG_CODES, accountId);
      return undefined;
    }
    const distanceM = acceptDistance(gym, request.distanceM);
    await insertCheckIn(tx, {
      accountId,
      day,
      at,
      method: request.method,
      distanceM,
    });
    tx.publish({ type: "presence" });
    return payAction(tx, accountId, { reason: "checkin", day, atMs: at });
  });
  if (!awards) throw new Refusal(422, "wrong_code", "Code not valid");
  return { at: toInstant(at), awards };
}
