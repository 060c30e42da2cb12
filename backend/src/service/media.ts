import { DAY_MS, mediaUrl, type UploadedMedia } from "@gym-check/common";
import { randomUUID } from "node:crypto";
import type { Transaction } from "../db/database.ts";
import {
  attachUpload,
  deleteUnattachedUntil,
  findVisibleMedia,
  insertMedia,
  type MediaFile,
} from "../repository/media.ts";
import type { Viewer } from "../repository/visibility.ts";
import { spendAllowance } from "../security/throttle.ts";
import { requireAccount } from "./accounts.ts";
import { COMMUNITY_LIMITS } from "./communityLimits.ts";
import type { Context } from "./context.ts";
import { inspectMedia } from "./mediaInspection.ts";
import { notFound, Refusal } from "./refusal.ts";

/** An unattached file made at or before this instant is gone, whether or not it has been swept. */
function expiryMs(): number {
  return Date.now() - DAY_MS;
}

export async function storeMedia(
  ctx: Context,
  ownerId: string,
  file: Buffer,
): Promise<UploadedMedia> {
  // Counted before decoding, since a refused file costs as much work as a good one.
  await ctx.db.write(async (tx) => {
    await spendAllowance(tx, COMMUNITY_LIMITS.uploads, ownerId);
    await sweepUnattachedMedia(tx);
  });
  const media = await inspectMedia(file);
  const id = randomUUID();
  await ctx.db.write(async (tx) => {
    await requireAccount(tx, ownerId);
    await insertMedia(tx, { ...media, id, ownerId, createdAt: Date.now() });
  });
  return { id, url: mediaUrl(id) };
}

export async function readMedia(
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<MediaFile> {
  const file = await findVisibleMedia(ctx.db.read, viewer, id, expiryMs());
  if (!file) throw notFound("File");
  return file;
}

export async function attachPhoto(
  tx: Transaction,
  {
    mediaId,
    authorId,
    postId,
  }: Record<"mediaId" | "authorId" | "postId", string>,
): Promise<void> {
  const attached = await attachUpload(
    tx,
    { id: mediaId, ownerId: authorId, kind: "photo", sinceMs: expiryMs() },
    { postId },
  );
  if (!attached) throw unusable("photo");
}

/** From here on, the clip is visible to that thread's member and to staff. */
export async function attachAudio(
  tx: Transaction,
  {
    mediaId,
    senderId,
    threadMemberId,
  }: Record<"mediaId" | "senderId" | "threadMemberId", string>,
): Promise<{ durationMs: number }> {
  const attached = await attachUpload(
    tx,
    { id: mediaId, ownerId: senderId, kind: "audio", sinceMs: expiryMs() },
    { threadMemberId },
  );
  if (typeof attached?.durationMs !== "number") throw unusable("audio clip");
  return { durationMs: attached.durationMs };
}

export function sweepUnattachedMedia(tx: Transaction): Promise<void> {
  return deleteUnattachedUntil(tx, expiryMs());
}

function unusable(kind: string): Refusal {
  return new Refusal(
    400,
    "media_unusable",
    `That ${kind} was already used, or was not uploaded by you in the last day`,
  );
}
