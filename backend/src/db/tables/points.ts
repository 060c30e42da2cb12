import type { ChallengeMetric, PointReason } from "@gym-check/common";
import type { Generated } from "kysely";
import type { Flag } from "../columns.ts";

export interface PointTables {
  checkIn: {
    accountId: string;
    day: string;
    at: number;
    method: "qr" | "code";
    distanceM: number | null;
  };
  /** The ledger. `account.points`, `monthlyTotal` and `medal` follow from it. */
  pointEntry: {
    id: Generated<number>;
    accountId: string;
    reason: PointReason;
    /** A session, challenge or event, or a week's Monday. No foreign key: an entry outlives its cause. */
    sourceId: string | null;
    label: string | null;
    amount: number;
    day: string;
    month: string;
    at: number;
    recordedAt: number;
    /** Recorded after its month closed. */
    late: Flag;
    /** Counts in its month's standings: it was recorded before the close, and not voided before it. */
    ranked: Flag;
    voidedAt: number | null;
    voidReason: string | null;
  };
  /** The sum of a member's ranked entries, for each month that has any. */
  monthlyTotal: {
    month: string;
    accountId: string;
    points: number;
    lastAt: number;
    lastEntryId: number;
    /** Was an active member at the close, and so holds a place in the final standings. */
    finalist: Generated<Flag>;
  };
  /** Every month up to the latest one listed is closed. */
  closedMonth: { month: string; closedAt: number };
  medal: {
    month: string;
    rank: number;
    accountId: string;
    announced: Generated<Flag>;
  };
  challenge: {
    id: string;
    title: string;
    metric: ChallengeMetric;
    target: number;
    startsAt: string;
    endsAt: string;
    bonus: number;
    cancelledAt: number | null;
  };
}
