import { z } from "zod";
import { acknowledged, id, instant, next, pageQuery, text } from "./fields.ts";
import { route } from "./route.ts";
import { notificationCategory } from "./user.ts";

/** What a notification is about, and so what tapping it opens. */
export const notificationSubject = z.object({
  type: z.enum(["thread", "post", "invite", "sheet", "challenge", "event"]),
  id,
});
export type NotificationSubject = z.infer<typeof notificationSubject>;

const notificationId = z.int().min(0).max(2_000_000_000);

export const gymNotification = z.object({
  /** Grows with time. */
  id: notificationId,
  category: notificationCategory,
  title: z.string(),
  body: z.string(),
  subject: notificationSubject.nullable(),
  at: instant,
  unread: z.boolean(),
});
export type GymNotification = z.infer<typeof gymNotification>;

export const announcement = z.strictObject({
  category: notificationCategory,
  title: text("Title", 80),
  body: text("Message", 500),
});
export type Announcement = z.infer<typeof announcement>;

export const notificationRoutes = {
  listNotifications: route({
    method: "GET",
    path: "/notifications",
    summary: "The inbox, which also lists categories that are switched off",
    access: "signedIn",
    query: pageQuery,
    response: z.object({
      notifications: z.array(gymNotification),
      next,
      /** Counts only the categories that are switched on. */
      unreadCount: z.int(),
    }),
  }),
  markNotificationsRead: route({
    method: "POST",
    path: "/notifications/read",
    summary: "Mark the inbox read up to a notification",
    access: "signedIn",
    body: z.strictObject({ upToId: notificationId }),
    response: acknowledged,
  }),
  sendAnnouncement: route({
    method: "POST",
    path: "/staff/notifications",
    summary: "Notify every member; it is pushed to those with the category on",
    access: "staff",
    body: announcement,
    response: acknowledged,
  }),
};
