import {
  fullName,
  toInstant,
  type Block,
  type Pointer,
} from "@gym-check/common";
import { randomUUID } from "node:crypto";
import type { Queries } from "../db/database.ts";
import {
  deleteBlock,
  findBlocks,
  findPointedAt,
  insertBlock,
} from "../repository/blocks.ts";
import type { FellowRow } from "../repository/fellows.ts";
import { declinePending } from "../repository/invites.ts";
import { deleteNotificationsBetween } from "../repository/notifications.ts";
import { deleteTags } from "../repository/posts.ts";
import type { Viewer } from "../repository/visibility.ts";
import type { Context } from "./context.ts";
import { nameFor } from "./fellows.ts";
import {
  decodeCursor,
  instantAndId,
  PAGE_QUERY_LIMIT,
  toPage,
} from "./paging.ts";
import { notFound, Refusal } from "./refusal.ts";

/** The other person behind a post, comment, invitation or entry of the tag list. */
export async function requirePointedAt(
  db: Queries,
  viewer: Viewer,
  pointer: Pointer,
): Promise<FellowRow> {
  const person = await findPointedAt(db, viewer, pointer);
  if (!person) {
    if (pointer.postId) throw notFound("Post");
    if (pointer.commentId) throw notFound("Comment");
    throw notFound(pointer.inviteId ? "Invitation" : "Member");
  }
  if (person.id === viewer.id) {
    throw new Refusal(
      400,
      "own_content",
      "You cannot block or report yourself",
    );
  }
  return person;
}

export function blockMember(
  ctx: Context,
  blocker: Viewer,
  pointer: Pointer,
): Promise<void> {
  return ctx.db.write(async (tx) => {
    const blocked = await requirePointedAt(tx, blocker, pointer);
    if (blocked.role !== "member") {
      throw new Refusal(
        400,
        "staff_not_blockable",
        "The gym team cannot be blocked",
      );
    }
    await insertBlock(tx, {
      id: randomUUID(),
      blockerId: blocker.id,
      blockedId: blocked.id,
      shownName: pointer.memberId
        ? fullName(blocked)
        : nameFor(blocker, blocked),
      at: Date.now(),
    });
    for (const [from, to] of [
      [blocker, blocked],
      [blocked, blocker],
    ] as const) {
      await deleteTags(tx, from.id, to.id);
      // To the sender this looks like any other refusal.
      await declinePending(tx, from.id, to.id);
    }
    await deleteNotificationsBetween(tx, blocker.id, blocked.id);
    tx.publish({ type: "presence" });
  });
}

export function unblockMember(
  ctx: Context,
  blockerId: string,
  blockId: string,
): Promise<void> {
  return ctx.db.write(async (tx) => {
    if (!(await deleteBlock(tx, blockerId, blockId))) throw notFound("Block");
    tx.publish({ type: "presence" });
  });
}

export async function listBlocks(
  ctx: Context,
  blockerId: string,
  cursor: string | undefined,
): Promise<{ blocks: Block[]; next: string | null }> {
  const before = decodeCursor(cursor, instantAndId);
  const rows = await findBlocks(
    ctx.db.read,
    blockerId,
    before,
    PAGE_QUERY_LIMIT,
  );
  const { items, next } = toPage(rows, (row) => [row.at, row.id]);
  const blocks = items.map(({ id, shownName, at }) => ({
    id,
    name: shownName,
    at: toInstant(at),
  }));
  return { blocks, next };
}
