import { z } from "zod";
import { entry } from "./entry.ts";
import { distanceM, instant } from "./fields.ts";
import { route } from "./route.ts";

const checkInCode = z.object({ code: z.string(), expiresAt: instant });
export type CheckInCode = z.infer<typeof checkInCode>;

export const checkInRoutes = {
  createCheckIn: route({
    method: "POST",
    path: "/checkins",
    summary: "Check in with the code at reception. The QR code holds that code",
    access: "member",
    body: z.strictObject({
      code: z.string().max(2000),
      method: z.enum(["qr", "code"]),
      distanceM: distanceM.nullish(),
    }),
    response: z.object({ at: instant, awards: z.array(entry) }),
  }),
  getCheckInCode: route({
    method: "GET",
    path: "/staff/checkin-code",
    summary: "The current check-in code",
    access: "staff",
    response: checkInCode,
  }),
  rotateCheckInCode: route({
    method: "POST",
    path: "/admin/checkin-code",
    summary: "Replace the check-in code now",
    access: "admin",
    response: checkInCode,
  }),
  getReceptionCode: route({
    method: "GET",
    path: "/reception/code",
    summary: "What the reception page shows",
    access: "displayKey",
    response: checkInCode.extend({ gymName: z.string(), qrSvg: z.string() }),
  }),
};
