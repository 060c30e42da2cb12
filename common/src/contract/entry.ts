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

/** The session, challenge or event behind an entry, or a week's Monday. Null for a check-in. */
const sourceId = z.string().nullable();

/** One line of the points ledger. */
export const entry = z.object({
  id: z.string(),
  amount: z.int(),
  reason: pointReason,
  day,
  month,
  at: instant,
  voided: z.boolean(),
  voidReason: z.string().nullable(),
  /** Recorded after its month closed, so it counts for everything but the ranking. */
  late: z.boolean(),
  sourceId,
  /** The sheet's name, or the title of the challenge or event. */
  label: z.string().nullable(),
});
export type Entry = z.infer<typeof entry>;

/** As much of an entry as the rules read. */
export const ledgerLine = z.object({
  reason: pointReason,
  sourceId,
  day,
  atMs: z.int(),
  voided: z.boolean(),
});
export type LedgerLine = z.infer<typeof ledgerLine>;
