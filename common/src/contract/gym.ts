import { z } from "zod";
import { isTimeZone } from "../rules/calendar.ts";
import {
  acknowledged,
  id,
  idParams,
  instant,
  text,
  wholeNumber,
} from "./fields.ts";
import { route } from "./route.ts";

export const gymName = text("Gym name", 80);
export const timeZone = z
  .string()
  .trim()
  .max(64)
  .refine(isTimeZone, "Use a time zone name such as America/Sao_Paulo");

/** Members get `lat` and `lng` only while location is required. */
export const gym = z.object({
  name: z.string(),
  timeZone: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  requireLocation: z.boolean(),
  /** Workouts started before this instant finish without location. */
  locationRequiredSince: instant.nullable(),
  maxCheckinDistanceM: z.int(),
});
export type Gym = z.infer<typeof gym>;

function degrees(label: string, limit: number): z.ZodNumber {
  const message = `${label} is a number from -${limit} to ${limit}`;
  return z.number(message).min(-limit, message).max(limit, message);
}

export const gymChanges = z
  .strictObject({
    name: gymName,
    timeZone,
    lat: degrees("Latitude", 90).nullable(),
    lng: degrees("Longitude", 180).nullable(),
    requireLocation: z.boolean(),
    maxCheckinDistanceM: wholeNumber("The distance in metres", 10, 100_000),
  })
  .partial();
export type GymChanges = z.infer<typeof gymChanges>;

/** `display` opens the reception page; `integration` is for the management system. */
export const keyKind = z.enum(["display", "integration"]);
export type KeyKind = z.infer<typeof keyKind>;

const accessKey = z.object({
  id,
  kind: keyKind,
  name: z.string(),
  createdAt: instant,
});
export type AccessKey = z.infer<typeof accessKey>;

export const gymRoutes = {
  getHealth: route({
    method: "GET",
    path: "/health",
    summary: "Whether the server and its database answer",
    access: "public",
    response: z.object({ status: z.literal("ok"), setUp: z.boolean() }),
  }),
  getGym: route({
    method: "GET",
    path: "/gym",
    summary: "The gym's name, time zone and location rule",
    access: "signedIn",
    response: gym,
  }),
  updateGym: route({
    method: "PATCH",
    path: "/admin/gym",
    summary: "Change the gym's rules",
    access: "admin",
    body: gymChanges,
    response: gym,
  }),
  listKeys: route({
    method: "GET",
    path: "/admin/keys",
    summary: "The reception and integration keys in use",
    access: "admin",
    response: z.object({ keys: z.array(accessKey) }),
  }),
  createKey: route({
    method: "POST",
    path: "/admin/keys",
    summary: "Make a key, shown once. A display key opens /reception#<secret>",
    access: "admin",
    body: z.strictObject({ kind: keyKind, name: text("Name", 60) }),
    response: accessKey.extend({ secret: z.string() }),
  }),
  revokeKey: route({
    method: "DELETE",
    path: "/admin/keys/:id",
    summary: "Revoke a key",
    access: "admin",
    params: idParams,
    response: acknowledged,
  }),
};
