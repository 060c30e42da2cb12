import { z } from "zod";
import { id, idParams } from "./fields.ts";
import { route } from "./route.ts";

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
/** The longer side of a stored photo. */
export const MAX_PHOTO_SIDE_PX = 1600;
export const MAX_AUDIO_BYTES = 5 * 1024 * 1024;
export const MAX_AUDIO_SEC = 120;

const uploadedMedia = z.object({ id, url: z.string() });
export type UploadedMedia = z.infer<typeof uploadedMedia>;

/** Where a file is served, relative to the server's address. */
export function mediaUrl(mediaId: string): string {
  return `/media/${mediaId}`;
}

export const mediaRoutes = {
  uploadMedia: route({
    method: "POST",
    path: "/media",
    summary:
      "Upload a photo (JPEG, PNG, WebP) or an audio clip (m4a, WebM); unless attached, it is removed after a day",
    access: "signedIn",
    upload: true,
    response: uploadedMedia,
  }),
  getMedia: route({
    method: "GET",
    path: "/media/:id",
    summary: "A file, for those who can see its post or thread; honours Range",
    access: "signedIn",
    params: idParams,
  }),
};
