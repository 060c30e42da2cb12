import { z } from "zod";
import { day, id, text } from "./fields.ts";

export const role = z.enum(["member", "instructor", "admin"]);
export type Role = z.infer<typeof role>;

export const accountStatus = z.enum(["active", "deactivated", "deleted"]);
export type AccountStatus = z.infer<typeof accountStatus>;

export const displayMode = z.enum(["first", "full", "nickname", "hidden"]);
export type DisplayMode = z.infer<typeof displayMode>;

export const notificationCategory = z.enum([
  "chat",
  "workout",
  "challenges",
  "events",
  "community",
  "gym_news",
]);
export type NotificationCategory = z.infer<typeof notificationCategory>;

// Line breaks and direction overrides would garble the sentences that a name is set in.
function isReadableLine(name: string): boolean {
  return (
    /[^\s\p{Cf}]/u.test(name) &&
    !/[\p{Cc}\u2028-\u202e\u2066-\u2069]/u.test(name)
  );
}

export const firstName = text("First name", 80);
export const lastName = text("Last name", 80);
export const nickname = text("Nickname", 20)
  .min(2, "Nickname needs at least 2 characters")
  .refine(isReadableLine, "Nickname needs one line of visible characters");
export const email = z
  .string("E-mail is required")
  .trim()
  .toLowerCase()
  .max(254, "E-mail can have at most 254 characters")
  .regex(z.regexes.html5Email, "Enter an e-mail such as ana@example.com");
export const newPassword = z
  .string("Password is required")
  .min(8, "Password needs at least 8 characters")
  .max(200, "Password can have at most 200 characters");

/** An account as staff see it. */
export const account = z.object({
  id,
  role,
  status: accountStatus,
  firstName: z.string(),
  lastName: z.string(),
  email: z.string(),
  /** Has finished the first sign-in. */
  activated: z.boolean(),
  /** Gave a birth date under 18, and is blocked until an admin resets it. */
  underage: z.boolean(),
});
export type Account = z.infer<typeof account>;

/** An account as its owner sees it. */
export const user = account.extend({
  /** This token came from an invite code, so `POST /auth/activate` comes next. */
  needsActivation: z.boolean(),
  birthDate: day.nullable(),
  nickname: z.string().nullable(),
  displayMode,
  allowTags: z.boolean(),
  assessmentConsent: z.boolean(),
  notifPrefs: z.record(notificationCategory, z.boolean()),
  points: z.int(),
  level: z.int(),
});
export type User = z.infer<typeof user>;
