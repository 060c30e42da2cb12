import { z } from "zod";
import {
  acknowledged,
  id,
  idParams,
  instant,
  next,
  pageQuery,
  text,
} from "./fields.ts";
import { route } from "./route.ts";

export const MAX_MESSAGE_LENGTH = 2000;
export const messageText = text("Message", MAX_MESSAGE_LENGTH);

/** A message's place in its thread, counted from 1. */
const seq = z.int().min(0).max(2_000_000_000);

export const chatMessage = z.object({
  id,
  threadId: id,
  seq,
  fromStaff: z.boolean(),
  authorName: z.string(),
  text: z.string().nullable(),
  clip: z.object({ url: z.string(), durationMs: z.number() }).nullable(),
  at: instant,
});
export type ChatMessage = z.infer<typeof chatMessage>;

/** A member's conversation with the gym team. Its id is that member's id. */
const thread = z.object({
  id,
  memberName: z.string(),
  lastMessage: chatMessage.nullable(),
  unreadCount: z.int(),
});
export type Thread = z.infer<typeof thread>;

const messagePage = z.object({
  memberName: z.string(),
  messages: z.array(chatMessage),
  next,
});
export type MessagePage = z.infer<typeof messagePage>;

export const chatRoutes = {
  listThreads: route({
    method: "GET",
    path: "/threads",
    summary: "A member's one thread, or for staff the inbox, latest first",
    access: "signedIn",
    query: pageQuery,
    response: z.object({
      threads: z.array(thread),
      next,
      /** Unread messages in all of the caller's threads, not only on this page. */
      unreadCount: z.int(),
    }),
  }),
  listMessages: route({
    method: "GET",
    path: "/threads/:id/messages",
    summary:
      "Messages, newest first. With `after` (a `seq`), the later ones oldest first, and `next` is the following `after`",
    access: "signedIn",
    params: idParams,
    query: pageQuery
      .extend({ after: z.coerce.number<number>().pipe(seq).optional() })
      .refine(
        (query) => query.after === undefined || query.cursor === undefined,
        "Send either after or cursor",
      ),
    response: messagePage,
  }),
  markThreadRead: route({
    method: "POST",
    path: "/threads/:id/read",
    summary: "Mark a thread read up to a message, for the member or all staff",
    access: "signedIn",
    params: idParams,
    body: z.strictObject({ seq }),
    response: acknowledged,
  }),
};
