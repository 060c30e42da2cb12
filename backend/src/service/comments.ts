import type { Authored, NewComment } from "@gym-check/common";
import { z } from "zod";
import { deleteNotificationsAbout } from "../repository/notifications.ts";
import {
  deleteOwnComment,
  findComments,
  insertComment,
} from "../repository/posts.ts";
import type { Viewer } from "../repository/visibility.ts";
import { spendAllowance } from "../security/throttle.ts";
import { requireAccount } from "./accounts.ts";
import { COMMUNITY_LIMITS } from "./communityLimits.ts";
import type { Context } from "./context.ts";
import { idOfDraft } from "./drafts.ts";
import { notify } from "./notify.ts";
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from "./paging.ts";
import { requireVisiblePost, toAuthored } from "./posts.ts";
import { notFound } from "./refusal.ts";

export async function listComments(
  ctx: Context,
  viewer: Viewer,
  postId: string,
  cursor: string | undefined,
): Promise<{ comments: Authored[]; next: string | null }> {
  await requireVisiblePost(ctx.db.read, viewer, postId);
  const rows = await findComments(ctx.db.read, viewer, postId, {
    beforeSeq: decodeCursor(cursor, z.int()),
    limit: PAGE_QUERY_LIMIT,
  });
  const { items, next } = toPage(rows, (row) => row.seq);
  return { comments: items.map((row) => toAuthored(viewer, row)), next };
}

export function writeComment(
  ctx: Context,
  author: Viewer,
  postId: string,
  draft: NewComment,
): Promise<Authored> {
  const request = { ...draft, postId };
  const id = idOfDraft("comment", author.id, request);
  return ctx.db.write(async (tx) => {
    const [earlier] = await findComments(tx, author, postId, { id });
    if (earlier) return toAuthored(author, earlier);
    await spendAllowance(tx, COMMUNITY_LIMITS.comments, author.id);
    const post = await requireVisiblePost(tx, author, postId);
    const account = await requireAccount(tx, author.id);
    const comment = {
      id,
      authorId: author.id,
      text: draft.text,
      at: Date.now(),
    };
    await insertComment(tx, { ...comment, postId });
    await notify(tx, {
      to: [post.authorId],
      category: "community",
      actorId: author.id,
      title: "commented on your post",
      subject: { type: "post", id: postId },
    });
    return toAuthored(author, { ...account, ...comment, hidden: false });
  });
}

export function eraseComment(
  ctx: Context,
  authorId: string,
  id: string,
): Promise<void> {
  return ctx.db.write(async (tx) => {
    const comment = await deleteOwnComment(tx, authorId, id);
    if (!comment) throw notFound("Comment");
    await deleteNotificationsAbout(tx, comment.postId, authorId);
  });
}
