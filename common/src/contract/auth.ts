import { z } from "zod";
import { acknowledged, day, id } from "./fields.ts";
import { gymName, timeZone } from "./gym.ts";
import { route } from "./route.ts";
import {
  displayMode,
  email,
  firstName,
  lastName,
  newPassword,
  nickname,
  notificationCategory,
  user,
} from "./user.ts";

const credentials = z.object({ token: z.string(), user });
export type Credentials = z.infer<typeof credentials>;

const birthDate = day.refine(
  (value) => value >= "1900-01-01",
  "Check the year of birth",
);

export const MAX_IDS_ASKED = 100;

export const authRoutes = {
  setUp: route({
    method: "POST",
    path: "/setup",
    summary:
      "Create the gym and its first admin, with the token from /app/setup?token=",
    access: "public",
    body: z.strictObject({
      setupToken: z.string().max(500),
      gymName,
      timeZone,
      admin: z.strictObject({
        firstName,
        lastName,
        email,
        password: newPassword,
        birthDate,
      }),
    }),
    response: credentials,
  }),
  signIn: route({
    method: "POST",
    path: "/auth/sign-in",
    summary: "Sign in with a password or an invite code",
    access: "public",
    body: z
      .strictObject({
        email,
        password: z.string().min(1, "Enter your password").max(200).optional(),
        inviteCode: z.string().min(1, "Enter your code").max(40).optional(),
      })
      .refine(
        (body) =>
          (body.password === undefined) !== (body.inviteCode === undefined),
        "Send either a password or an invite code",
      ),
    response: credentials,
  }),
  activate: route({
    method: "POST",
    path: "/auth/activate",
    summary: "Spend the invite code: confirm being 18 and choose a password",
    access: "invited",
    body: z.strictObject({
      confirmsAdult: z
        .boolean()
        .refine(Boolean, "Confirm that you are 18 or over"),
      birthDate,
      password: newPassword,
    }),
    response: credentials,
  }),
  signOut: route({
    method: "POST",
    path: "/auth/sign-out",
    summary: "End this token",
    access: "invited",
    response: acknowledged,
  }),
  changePassword: route({
    method: "POST",
    path: "/auth/password",
    summary: "Change the password and sign out every other device",
    access: "signedIn",
    body: z.strictObject({
      currentPassword: z.string().min(1, "Enter your password").max(200),
      newPassword,
    }),
    response: acknowledged,
  }),
  getMe: route({
    method: "GET",
    path: "/me",
    summary: "The signed-in account",
    access: "invited",
    response: user,
  }),
  updateMe: route({
    method: "PATCH",
    path: "/me",
    summary: "Change privacy and notification choices",
    access: "signedIn",
    body: z
      .strictObject({
        displayMode,
        nickname: nickname.nullable(),
        allowTags: z.boolean(),
        assessmentConsent: z.boolean(),
        notifPrefs: z.partialRecord(notificationCategory, z.boolean()),
      })
      .partial(),
    response: user,
  }),
  pickErasedAccounts: route({
    method: "POST",
    path: "/auth/erased",
    summary:
      "Which of these accounts were deleted, so that a phone can erase what it keeps for them",
    access: "public",
    body: z.strictObject({ ids: z.array(id).min(1).max(MAX_IDS_ASKED) }),
    response: z.object({ ids: z.array(id) }),
  }),
  deleteMe: route({
    method: "DELETE",
    path: "/me",
    summary: "Erase the account",
    access: "signedIn",
    body: z.strictObject({
      confirmation: z.literal("DELETE", "Type DELETE to confirm"),
    }),
    response: acknowledged,
  }),
};
