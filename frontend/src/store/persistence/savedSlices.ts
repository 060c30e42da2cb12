import type { z } from "zod";
import { clockState } from "../clockSlice";
import { collectedMedalsState } from "../collectedMedalsSlice";
import { landedState } from "../landedSlice";
import { restSettings } from "../rest/restSettingsSlice";
import { savedRest } from "../rest/restSlice";
import { savedTraining } from "../session/sessionSlice";

export interface SavedSlice {
  /** The slice's key in the store. */
  name: string;
  /** Raise it, and add `migrate`, when the saved shape changes. */
  version: number;
  schema: z.ZodType;
  migrate?: (state: unknown, fromVersion: number) => unknown;
}

/** Kept per member, also across a sign-out, and written together so that they always agree. */
export const memberSlices: SavedSlice[] = [
  { name: "collectedMedals", version: 1, schema: collectedMedalsState },
  { name: "landed", version: 1, schema: landedState },
  { name: "rest", version: 1, schema: savedRest },
  { name: "session", version: 1, schema: savedTraining },
];

/** Kept for the phone, whoever is signed in. */
export const deviceSlices: SavedSlice[] = [
  { name: "clock", version: 1, schema: clockState },
  { name: "restSettings", version: 1, schema: restSettings },
];
