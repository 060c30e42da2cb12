import {
  mediaUrl,
  toInstant,
  type Authored,
  type NewPost,
  type Post,
} from "@gym-check/common";
import { z } from "zod";
import type { Queries } from "../db/database.ts";
import { deleteNotificationsAbout } from "../repository/notifications.ts";
import {
  deleteOwnPost,
  findPosts,
  findTags,
  insertPost,
  type AuthoredRow,
  type PostRow,
} from "../repository/posts.ts";
import type { Viewer } from "../repository/visibility.ts";
import { spendAllowance } from "../security/throttle.ts";
import { COMMUNITY_LIMITS } from "./communityLimits.ts";
import type { Context } from "./context.ts";
import { idOfDraft } from "./drafts.ts";
import { nameFor, requireTaggable } from "./fellows.ts";
import { attachPhoto } from "./media.ts";
import { notify } from "./notify.ts";
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from "./paging.ts";
import { notFound } from "./refusal.ts";

export async function listPosts(
  ctx: Context,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<{ posts: Post[]; next: string | null }> {
  const rows = await findPosts(ctx.db.read, viewer, {
    beforeSeq: decodeCursor(cursor, z.int()),
    limit: PAGE_QUERY_LIMIT,
  });
  const { items, next } = toPage(rows, (row) => row.seq);
  if (items.length === 0) return { posts: [], next };
  const toPost = await loadDetails(ctx.db.read, viewer, items);
  return { posts: items.map(toPost), next };
}

export async function readPost(
  db: Queries,
  viewer: Viewer,
  id: string,
): Promise<Post> {
  const row = await requireVisiblePost(db, viewer, id);
  const toPost = await loadDetails(db, viewer, [row]);
  return toPost(row);
}

/** A hidden post, a blocked member's and one that never existed all look the same. */
export async function requireVisiblePost(
  db: Queries,
  viewer: Viewer,
  id: string,
): Promise<PostRow> {
  const [row] = await findPosts(db, viewer, { id });
  if (!row) throw notFound("Post");
  return row;
}

export function publishPost(
  ctx: Context,
  author: Viewer,
  draft: NewPost,
): Promise<Post> {
  const { text, mediaId, taggedIds = [] } = draft;
  const id = idOfDraft("post", author.id, draft);
  return ctx.db.write(async (tx) => {
    const [earlier] = await findPosts(tx, author, { id });
    if (earlier) return readPost(tx, author, id);
    await spendAllowance(tx, COMMUNITY_LIMITS.posts, author.id);
    const tagged = await requireTaggable(tx, author, taggedIds);
    const authorId = author.id;
    await insertPost(tx, { id, authorId, text, at: Date.now() }, tagged);
    if (mediaId) await attachPhoto(tx, { mediaId, authorId, postId: id });
    await notify(tx, {
      to: tagged,
      category: "community",
      actorId: authorId,
      title: "tagged you in a post",
      subject: { type: "post", id },
    });
    return readPost(tx, author, id);
  });
}

export function erasePost(
  ctx: Context,
  authorId: string,
  id: string,
): Promise<void> {
  return ctx.db.write(async (tx) => {
    if (!(await deleteOwnPost(tx, authorId, id))) throw notFound("Post");
    await deleteNotificationsAbout(tx, id);
  });
}

export function toAuthored(
  viewer: Viewer,
  row: Omit<AuthoredRow, "seq">,
): Authored {
  return {
    id: row.id,
    authorName: nameFor(viewer, row),
    byStaff: row.role !== "member",
    mine: row.authorId === viewer.id,
    text: row.text,
    at: toInstant(row.at),
    hidden: Boolean(row.hidden),
  };
}

/** One query, however many posts there are. */
async function loadDetails(
  db: Queries,
  viewer: Viewer,
  rows: PostRow[],
): Promise<(row: PostRow) => Post> {
  const seqs = rows.map((row) => row.seq);
  const tags = Map.groupBy(
    await findTags(db, viewer, {
      fromSeq: Math.min(...seqs),
      toSeq: Math.max(...seqs),
    }),
    (tag) => tag.seq,
  );
  return (row) => ({
    ...toAuthored(viewer, row),
    photoUrl: row.photoId && mediaUrl(row.photoId),
    photoAspectRatio: row.widthPx && row.heightPx && row.widthPx / row.heightPx,
    // Sorted as shown: the order of ids or real names would hint at who is who.
    taggedNames: (tags.get(row.seq) ?? [])
      .map((tag) => nameFor(viewer, tag))
      .sort(),
    commentCount: row.commentCount,
  });
}
