import {
  addDays,
  CHECK_IN_CODE_LENGTH,
  dayAt,
  timeOnDay,
  toInstant,
  type CheckInCode,
} from "@gym-check/common";
import type { Transaction } from "../db/database.ts";
import { readGym, updateGym, type GymRow } from "../repository/gym.ts";
import { newCode } from "../security/secrets.ts";
import type { Context } from "./context.ts";

function isCurrent(gym: GymRow): boolean {
  return (
    dayAt(gym.codeRotatedAt, gym.timeZone) === dayAt(Date.now(), gym.timeZone)
  );
}

function rotate(tx: Transaction): Promise<GymRow> {
  return updateGym(tx, {
    checkinCode: newCode(CHECK_IN_CODE_LENGTH),
    codeRotatedAt: Date.now(),
  });
}

/** The gym with today's code. The first request of a day rotates it, so downtime cannot keep an old one alive. */
export async function withCurrentCode(
  ctx: Context,
  gym: GymRow,
): Promise<GymRow> {
  if (isCurrent(gym)) return gym;
  return ctx.db.write(async (tx) => {
    const latest = await readGym(tx);
    return isCurrent(latest) ? latest : rotate(tx);
  });
}

function describe({
  checkinCode,
  codeRotatedAt,
  timeZone,
}: GymRow): CheckInCode {
  const nextDay = addDays(dayAt(codeRotatedAt, timeZone), 1);
  return {
    code: checkinCode,
    expiresAt: toInstant(timeOnDay(nextDay, timeZone)),
  };
}

export async function currentCheckInCode(
  ctx: Context,
  gym: GymRow,
): Promise<CheckInCode> {
  return describe(await withCurrentCode(ctx, gym));
}

export async function rotateCheckInCode(ctx: Context): Promise<CheckInCode> {
  return describe(await ctx.db.write(rotate));
}

export async function receptionView(
  ctx: Context,
  gym: GymRow,
): Promise<CheckInCode & { gymName: string; qrSvg: string }> {
  const current = await currentCheckInCode(ctx, gym);
  const { default: qr } = await import("qrcode");
  const qrSvg = await qr.toString(current.code, {
    type: "svg",
    errorCorrectionLevel: "H",
  });
  return { ...current, gymName: gym.name, qrSvg };
}
