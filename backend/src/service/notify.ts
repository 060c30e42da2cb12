import type {
  NotificationCategory,
  NotificationSubject,
} from "@gym-check/common";
import type { Transaction } from "../db/database.ts";
import { findBlocksInvolving } from "../repository/blocks.ts";
import { insertNotification } from "../repository/notifications.ts";

export interface NewNotification {
  /** Account ids, or a whole audience. */
  to: readonly string[] | "members" | "staff";
  category: NotificationCategory;
  /** With an actor, only what follows the name: "commented on your post". */
  title: string;
  body?: string;
  /** Who caused it. The row keeps no name, and is erased with this account. */
  actorId?: string;
  subject?: NotificationSubject;
}

/** Lists a notification in inboxes, and after the commit pushes it to those with its category on. */
export async function notify(
  tx: Transaction,
  { to, category, title, body = "", actorId, subject }: NewNotification,
): Promise<void> {
  const addresses =
    typeof to === "string"
      ? [{ audience: to }]
      : (await reachable(tx, to, actorId)).map((id) => ({ recipientId: id }));
  for (const address of addresses) {
    const id = await insertNotification(tx, {
      ...address,
      category,
      title,
      body,
      actorId,
      subjectType: subject?.type,
      subjectId: subject?.id,
      at: Date.now(),
    });
    tx.publish({ type: "notified", id });
  }
}

async function reachable(
  tx: Transaction,
  ids: readonly string[],
  actorId: string | undefined,
): Promise<string[]> {
  const blocks = actorId ? await findBlocksInvolving(tx, [actorId]) : [];
  const skipped = new Set([
    actorId,
    ...blocks.flatMap((block) => [block.blockerId, block.blockedId]),
  ]);
  return [...new Set(ids)].filter((id) => !skipped.has(id));
}
