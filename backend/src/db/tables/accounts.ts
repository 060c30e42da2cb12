import type {
  AccountStatus,
  DisplayMode,
  KeyKind,
  Role,
} from "@gym-check/common";
import type { Generated } from "kysely";
import type { Flag } from "../columns.ts";

export interface AccountTables {
  /** One row. */
  gym: {
    id: string;
    name: string;
    timeZone: string;
    lat: number | null;
    lng: number | null;
    /** Null while location is not required. */
    locationRequiredSince: number | null;
    maxCheckinDistanceM: Generated<number>;
    checkinCode: string;
    codeRotatedAt: number;
    /** Keys the hashes in `erasedIdentity`. */
    secret: string;
    createdAt: number;
  };
  /** A row with status `deleted` is anonymous, and holds only points and medals. */
  account: {
    id: string;
    role: Role;
    status: Generated<AccountStatus>;
    firstName: string;
    lastName: string;
    searchName: string;
    email: string | null;
    externalId: string | null;
    nickname: string | null;
    birthDate: string | null;
    displayMode: Generated<DisplayMode>;
    allowTags: Generated<Flag>;
    assessmentConsent: Generated<Flag>;
    /** JSON of category to boolean; a missing category is on. */
    notifPrefs: Generated<string>;
    points: Generated<number>;
    passwordHash: string | null;
    inviteCodeHash: string | null;
    inviteExpiresAt: number | null;
    underage: Generated<Flag>;
    activatedAt: number | null;
    lastCheckInAt: number | null;
    createdAt: number;
  };
  token: {
    hash: string;
    accountId: string;
    /** Came from an invite code, and opens only the first sign-in. */
    invited: Flag;
    lastUsedAt: number;
  };
  accessKey: {
    id: string;
    kind: KeyKind;
    name: string;
    hash: string;
    createdAt: number;
  };
  erasedIdentity: { hash: string };
  throttle: {
    key: string;
    /** JSON list of instants. */
    strikes: string;
    pausedUntil: number;
    expiresAt: number;
  };
  /** Counters by which a process learns that its cache is stale. */
  revision: { name: string; value: number };
  migration: { name: string };
}
