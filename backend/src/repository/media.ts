import { sql, type Insertable, type SqlBool } from "kysely";
import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";
import { isVisible, reportIsOpen, type Viewer } from "./visibility.ts";

type Media = Tables["media"];
export type MediaFile = Pick<Media, "contentType" | "bytes">;

/** An upload that is not attached yet, and was made after `sinceMs`. */
export interface LooseUpload {
  id: string;
  ownerId: string;
  kind: Media["kind"];
  sinceMs: number;
}

const isUnattached = sql<SqlBool>`(media.thread_member_id is null and media.post_id is null)`;

export async function insertMedia(
  db: Queries,
  media: Insertable<Media>,
): Promise<void> {
  await db.insertInto("media").values(media).execute();
}

export function attachUpload(
  db: Queries,
  { sinceMs, ...upload }: LooseUpload,
  place: { postId: string } | { threadMemberId: string },
): Promise<Pick<Media, "durationMs"> | undefined> {
  return db
    .updateTable("media")
    .set(place)
    .where((where) => where.and(upload))
    .where(isUnattached)
    .where("createdAt", ">", sinceMs)
    .returning("durationMs")
    .executeTakeFirst();
}

export function findVisibleMedia(
  db: Queries,
  viewer: Viewer,
  id: string,
  looseSinceMs: number,
): Promise<MediaFile | undefined> {
  const isStaff = viewer.role !== "member";
  return db
    .selectFrom("media")
    .leftJoin("post", "post.id", "media.postId")
    .leftJoin("account", "account.id", "post.authorId")
    .select(["media.contentType", "media.bytes"])
    .where("media.id", "=", id)
    .where((where) => {
      const ownDraft = where.and([
        isUnattached,
        where("media.ownerId", "=", viewer.id),
        where("media.createdAt", ">", looseSinceMs),
      ]);
      const inVisiblePost = where.and([
        where("post.id", "is not", null),
        isVisible("post", viewer),
      ]);
      const inThread = isStaff
        ? where("media.threadMemberId", "is not", null)
        : where("media.threadMemberId", "=", viewer.id);
      const awaitingReview = where.exists(
        where
          .selectFrom("report")
          .select("report.seq")
          .whereRef("report.targetId", "=", "post.id")
          .where(reportIsOpen),
      );
      return where.or([
        ownDraft,
        inVisiblePost,
        inThread,
        ...(isStaff ? [awaitingReview] : []),
      ]);
    })
    .executeTakeFirst();
}

export async function deleteUnattachedUntil(
  db: Queries,
  untilMs: number,
): Promise<void> {
  await db
    .deleteFrom("media")
    .where(isUnattached)
    .where("createdAt", "<=", untilMs)
    .execute();
}
