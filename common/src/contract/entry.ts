import { z } from "zod";
import { day, instant, month } from "./fields.ts";

export const pointReason = z.enum([
  "checkin",
  "workout",
  "week",
  "challenge",
  "event",
]);
export type PointReason = z.infer<typeof pointReason>;

/** One line of the points ledger. */
export const entry = z.object({
  id: z.string(),
  amount: z.int(),
  reason: pointReason,
  day,
  month,
  at: instant,
  voided: z.boolean(),
});
export type Entry = z.infer<typeof entry>;
