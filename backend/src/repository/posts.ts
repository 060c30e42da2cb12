import type { NameChoice, Role } from "@gym-check/common";
import {
  sql,
  type Insertable,
  type SelectQueryBuilder,
  type SqlBool,
} from "kysely";
import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";
import {
  acceptsTags,
  isHidden,
  isUnblocked,
  isVisible,
  NAME_COLUMNS,
  precompiledForViewer,
  type AuthoredTable,
  type Viewer,
} from "./visibility.ts";

export type NamedRow = NameChoice & { role: Role };

export interface AuthoredRow extends NamedRow {
  seq: number;
  id: string;
  authorId: string;
  text: string;
  at: number;
  hidden: SqlBool;
}

export interface PostRow extends AuthoredRow {
  photoId: string | null;
  widthPx: number | null;
  heightPx: number | null;
  commentCount: number;
}

/** One row by its id, or the newest rows before a place in the list. */
export type Selection = { id: string } | { beforeSeq?: number; limit: number };

function visiblePosts(
  db: Queries,
  viewer: Viewer,
): SelectQueryBuilder<Tables, "post", PostRow> {
  const commentCount = sql<number>`(select count(*) from comment
    join account on account.id = comment.author_id
    where comment.post_id = post.id and ${isVisible("comment", viewer)})`;
  return db
    .selectFrom("post")
    .innerJoin("account", "account.id", "post.authorId")
    .leftJoin("media", "media.postId", "post.id")
    .select(["post.seq", "post.id", "post.authorId", "post.text", "post.at"])
    .select(["media.id as photoId", "media.widthPx", "media.heightPx"])
    .select([...NAME_COLUMNS, isHidden("post").as("hidden")])
    .select(commentCount.as("commentCount"))
    .where(isVisible("post", viewer));
}

const selectPost = precompiledForViewer((db, viewer, args: { id: string }) =>
  visiblePosts(db, viewer).where("post.id", "=", args.id),
);

const selectPosts = precompiledForViewer(
  (db, viewer, args: { beforeSeq: number; limit: number }) =>
    visiblePosts(db, viewer)
      .where("post.seq", "<", args.beforeSeq)
      .orderBy("post.seq", "desc")
      .limit(args.limit),
);

export function findPosts(
  db: Queries,
  viewer: Viewer,
  selection: Selection,
): Promise<PostRow[]> {
  if ("id" in selection) return selectPost(db, viewer, selection);
  const { beforeSeq = Number.MAX_SAFE_INTEGER, limit } = selection;
  return selectPosts(db, viewer, { beforeSeq, limit });
}

export function findComments(
  db: Queries,
  viewer: Viewer,
  postId: string,
  selection: Selection,
): Promise<AuthoredRow[]> {
  const comments = db
    .selectFrom("comment")
    .innerJoin("account", "account.id", "comment.authorId")
    .select(["comment.seq", "comment.id", "authorId", "text", "comment.at"])
    .select([...NAME_COLUMNS, isHidden("comment").as("hidden")])
    .where("postId", "=", postId)
    .where(isVisible("comment", viewer));
  if ("id" in selection) {
    return comments.where("comment.id", "=", selection.id).execute();
  }
  return comments
    .where("comment.seq", "<", selection.beforeSeq ?? Number.MAX_SAFE_INTEGER)
    .orderBy("comment.seq", "desc")
    .limit(selection.limit)
    .execute();
}

/** The tags of a stretch of posts. Turning tags off also takes a member out of earlier posts. */
export const findTags = precompiledForViewer(
  (db, viewer, args: { fromSeq: number; toSeq: number }) =>
    db
      .selectFrom("post")
      .innerJoin("postTag", "postTag.postId", "post.id")
      .innerJoin("account", "account.id", "postTag.accountId")
      .select(["post.seq", ...NAME_COLUMNS])
      .where("post.seq", ">=", args.fromSeq)
      .where("post.seq", "<=", args.toSeq)
      .where(acceptsTags)
      .where(isUnblocked(viewer)),
);

export async function insertPost(
  db: Queries,
  post: Insertable<Tables["post"]>,
  taggedIds: string[],
): Promise<void> {
  await db.insertInto("post").values(post).execute();
  if (taggedIds.length === 0) return;
  const tags = taggedIds.map((accountId) => ({ postId: post.id, accountId }));
  await db.insertInto("postTag").values(tags).execute();
}

export async function insertComment(
  db: Queries,
  comment: Insertable<Tables["comment"]>,
): Promise<void> {
  await db.insertInto("comment").values(comment).execute();
}

export function deleteOwnPost(
  db: Queries,
  authorId: string,
  id: string,
): Promise<{ id: string } | undefined> {
  return db
    .deleteFrom("post")
    .where((where) => where.and({ id, authorId }))
    .returning("id")
    .executeTakeFirst();
}

export function deleteOwnComment(
  db: Queries,
  authorId: string,
  id: string,
): Promise<{ postId: string } | undefined> {
  return db
    .deleteFrom("comment")
    .where((where) => where.and({ id, authorId }))
    .returning("postId")
    .executeTakeFirst();
}

export async function markHidden(
  db: Queries,
  table: AuthoredTable,
  id: string,
): Promise<void> {
  await db
    .updateTable(table)
    .set({ hiddenByStaff: 1 })
    .where("id", "=", id)
    .execute();
}

export async function deleteTags(
  db: Queries,
  authorId: string,
  taggedId: string,
): Promise<void> {
  await db
    .deleteFrom("postTag")
    .where("accountId", "=", taggedId)
    .where(
      "postId",
      "in",
      db.selectFrom("post").select("id").where("authorId", "=", authorId),
    )
    .execute();
}
