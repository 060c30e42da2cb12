import { z } from "zod";
import { chatMessage, messageText } from "./chat.ts";
import { trainingNow } from "./fellows.ts";
import { id, refusal } from "./fields.ts";
import { gymNotification } from "./notifications.ts";

export const SOCKET_PATH = "/socket";

/** Why the server closed a socket. After `signedOut` the token is of no more use. */
export const SOCKET_CLOSE = {
  tooLarge: 1009,
  /** The server may have missed events, so the client reconnects and catches up. */
  resync: 1012,
  malformed: 4400,
  signedOut: 4401,
  noToken: 4408,
  flooding: 4429,
} as const;

export const sendFrame = z
  .strictObject({
    type: z.literal("message.send"),
    /** Made by the client, so that a resend is not a duplicate. */
    id: id.optional(),
    threadId: id,
    text: messageText.optional(),
    mediaId: id.optional(),
  })
  .refine(
    (frame) => (frame.text === undefined) !== (frame.mediaId === undefined),
    "Send either text or a mediaId",
  );
export type SendFrame = z.infer<typeof sendFrame>;

export const clientFrame = z.discriminatedUnion("type", [
  // The token is the first frame because URLs end up in logs.
  z.strictObject({ type: z.literal("auth"), token: z.string().max(500) }),
  // Apps cannot see the protocol's own pings, so they ask in a frame.
  z.strictObject({ type: z.literal("ping") }),
  sendFrame,
]);
export type ClientFrame = z.infer<typeof clientFrame>;

export const serverFrame = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("pong") }),
  z.object({ type: z.literal("message.new"), message: chatMessage }),
  refusal.extend({ type: z.literal("message.refused"), id: id.optional() }),
  z.object({ type: z.literal("account.erased"), accountId: id }),
  z.object({ type: z.literal("thread.read"), threadId: id }),
  z.object({
    type: z.literal("notification.new"),
    notification: gymNotification,
  }),
  trainingNow.extend({ type: z.literal("presence.training") }),
]);
export type ServerFrame = z.infer<typeof serverFrame>;
export type ServerFrameOf<T extends ServerFrame["type"]> = Extract<
  ServerFrame,
  { type: T }
>;
