import { z } from "zod";
import { entry } from "./entry.ts";
import {
  acknowledged,
  distanceM,
  id,
  idParams,
  instant,
  next,
  pageQuery,
  text,
} from "./fields.ts";
import { route } from "./route.ts";

export const MAX_EVENT_POINTS = 100;
const POINTS_RANGE = `Points is a whole number from 0 to ${MAX_EVENT_POINTS}`;

export const eventContent = z.strictObject({
  title: text("Title", 80),
  at: instant,
  points: z
    .int(POINTS_RANGE)
    .min(0, POINTS_RANGE)
    .max(MAX_EVENT_POINTS, POINTS_RANGE),
});
export type EventContent = z.infer<typeof eventContent>;

const gymEvent = z.object({
  id,
  title: z.string(),
  at: instant,
  points: z.int(),
  attendeeCount: z.int(),
  /** The caller has said "I'm here". */
  attended: z.boolean(),
});
export type GymEvent = z.infer<typeof gymEvent>;

const attendee = z.object({
  memberId: id,
  name: z.string(),
  at: instant,
  distanceM: z.int().nullable(),
});
export type Attendee = z.infer<typeof attendee>;

const eventPeriod = z.enum(["upcoming", "past"]);
export type EventPeriod = z.infer<typeof eventPeriod>;

export const eventRoutes = {
  listEvents: route({
    method: "GET",
    path: "/events",
    summary: "Events not yet over, soonest first, or past ones, latest first",
    access: "signedIn",
    query: pageQuery.extend({ period: eventPeriod.default("upcoming") }),
    response: z.object({ events: z.array(gymEvent), next }),
  }),
  attendEvent: route({
    method: "POST",
    path: "/events/:id/attend",
    summary: `Say "I'm here", once, from 30 min before to 3 h after the start`,
    access: "member",
    params: idParams,
    body: z.strictObject({ distanceM: distanceM.nullish() }),
    response: z.object({ at: instant, awards: z.array(entry) }),
  }),
  createEvent: route({
    method: "POST",
    path: "/staff/events",
    summary: "Create an event and notify members",
    access: "staff",
    body: eventContent.extend({ points: eventContent.shape.points.default(0) }),
    response: gymEvent,
  }),
  getEvent: route({
    method: "GET",
    path: "/staff/events/:id",
    summary: "An event and who attended",
    access: "staff",
    params: idParams,
    response: gymEvent.extend({ attendees: z.array(attendee) }),
  }),
  updateEvent: route({
    method: "PATCH",
    path: "/staff/events/:id",
    summary: "Edit an event. Once someone has attended, only its title changes",
    access: "staff",
    params: idParams,
    body: eventContent.partial(),
    response: gymEvent,
  }),
  cancelEvent: route({
    method: "DELETE",
    path: "/staff/events/:id",
    summary: "Cancel an event that nobody has attended",
    access: "staff",
    params: idParams,
    response: acknowledged,
  }),
};
