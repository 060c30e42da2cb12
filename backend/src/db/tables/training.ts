import type { NoPointsReason, SessionState } from "@gym-check/common";
import type { Flag } from "../columns.ts";

export interface TrainingTables {
  /** Archived by clearing `active`, never deleted. */
  sheet: {
    id: string;
    accountId: string;
    createdBy: string | null;
    name: string;
    /** JSON: a list of exercises. */
    exercises: string;
    position: number;
    active: Flag;
    createdAt: number;
  };
  session: {
    /** Made by the phone, so that a resend is recognised. */
    id: string;
    accountId: string;
    sheetId: string | null;
    /** With `exercises`, the sheet as it was during this workout. */
    sheetName: string;
    exercises: string;
    /** Stays `in_progress` past the timeout, since a valid finish may still be on its way. */
    state: SessionState;
    day: string;
    startedAt: number;
    finishedAt: number | null;
    distanceM: number | null;
    /** JSON, through `packSets`: the sets, and each exercise's best weight among them. */
    sets: string;
    bests: string;
    doneSets: number;
    noPointsReason: NoPointsReason | null;
    /** JSON: the entries of the first result, which a repeated finish returns. */
    awards: string;
  };
}
