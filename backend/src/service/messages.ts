import { randomUUID } from "node:crypto";
import {
  messagePreview,
  MINUTE_MS,
  type ChatMessage,
  type SendFrame,
} from "@gym-check/common";
import type { Transaction } from "../db/database.ts";
import { deleteNotificationsAbout } from "../repository/notifications.ts";
import {
  findMessage,
  insertMessage,
  saveThread,
} from "../repository/threads.ts";
import { spendAllowance, type Limit } from "../security/throttle.ts";
import type { Context } from "./context.ts";
import { attachAudio } from "./media.ts";
import { notify } from "./notify.ts";
import { Refusal } from "./refusal.ts";
import {
  readMarkOf,
  requireThread,
  toMessage,
  type Participant,
} from "./threads.ts";

const MESSAGE_LIMIT: Limit = {
  name: "message",
  max: 60,
  windowMs: MINUTE_MS,
  message: "You can send 60 messages a minute. Wait a moment",
};

/**
 * Stores a message, which then reaches every socket in its thread. A resend
 * stores nothing, and resolves to the message that it repeats.
 */
export function sendMessage(
  ctx: Context,
  sender: Participant,
  { id = randomUUID(), threadId, text, mediaId }: Omit<SendFrame, "type">,
): Promise<{ repeats?: ChatMessage }> {
  return ctx.db.write(async (tx) => {
    const thread = await requireThread(tx, sender, threadId);
    const earlier = await findMessage(tx, id);
    if (earlier?.authorId === sender.id && earlier.threadId === threadId) {
      return { repeats: toMessage(earlier) };
    }
    if (earlier)
      throw new Refusal(409, "id_taken", "Another message has this id");

    await spendAllowance(tx, MESSAGE_LIMIT, sender.id);
    if (mediaId)
      await attachAudio(tx, {
        mediaId,
        senderId: sender.id,
        threadMemberId: threadId,
      });
    const seq = (thread.lastSeq ?? 0) + 1;
    const at = Date.now();
    await saveThread(tx, {
      id: threadId,
      lastSeq: seq,
      lastAt: at,
      [readMarkOf(sender)]: seq,
    });
    await insertMessage(tx, {
      id,
      threadId,
      seq,
      authorId: sender.id,
      text,
      mediaId,
      at,
    });
    tx.publish({ type: "messageSent", id });
    await notifyOtherSide(tx, sender, threadId, messagePreview(text));
    return {};
  });
}

// A thread keeps one notification, its latest, so a conversation does not fill the inbox.
async function notifyOtherSide(
  tx: Transaction,
  sender: Participant,
  threadId: string,
  body: string,
): Promise<void> {
  await deleteNotificationsAbout(tx, threadId);
  await notify(tx, {
    ...(sender.role === "member"
      ? { to: "staff", actorId: sender.id, title: "sent a message" }
      : { to: [threadId], title: "Message from the gym team" }),
    category: "chat",
    body,
    subject: { type: "thread", id: threadId },
  });
}
