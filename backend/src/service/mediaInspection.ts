import {
  MAX_AUDIO_BYTES,
  MAX_AUDIO_SEC,
  MAX_PHOTO_PIXELS,
  MAX_PHOTO_SIDE_PX,
} from "@gym-check/common";
import { Refusal } from "./refusal.ts";

/** Recorders stop a little after they are told to. */
const AUDIO_SLACK_SEC = 3;
const JPEG_QUALITY = 82;

/** An upload as it is stored. */
export interface InspectedMedia {
  kind: "photo" | "audio";
  contentType: string;
  bytes: Buffer;
  widthPx: number | null;
  heightPx: number | null;
  durationMs: number | null;
}

/** Judges a file by its content; its name and declared type count for nothing. */
export function inspectMedia(file: Buffer): Promise<InspectedMedia> {
  return hasPhotoSignature(file) ? cleanPhoto(file) : cleanAudio(file);
}

// sharp also parses SVG, TIFF and more, so it is given only these three.
function hasPhotoSignature(file: Buffer): boolean {
  return /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s.test(
    file.toString("latin1", 0, 12),
  );
}

/** Re-encodes a photo upright and without any metadata. */
async function cleanPhoto(file: Buffer): Promise<InspectedMedia> {
  // Both media libraries load on first use, to keep the server's start fast.
  const { default: sharp } = await import("sharp");
  const photo = sharp(file, { limitInputPixels: false });
  const { width, height } = await photo.metadata().catch(refuseDamagedPhoto);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new Refusal(
      413,
      "photo_too_large",
      `A photo can have at most ${MAX_PHOTO_PIXELS / 1e6} megapixels`,
    );
  }
  const { data, info } = await photo
    .autoOrient()
    .resize(MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .flatten({ background: "white" })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseDamagedPhoto);
  return {
    kind: "photo",
    contentType: "image/jpeg",
    bytes: data,
    widthPx: info.width,
    heightPx: info.height,
    durationMs: null,
  };
}

async function cleanAudio(file: Buffer): Promise<InspectedMedia> {
  const { openClip } = await import("./audioClip.ts");
  const clip = await openClip(file).catch(refuseUnknownFile);
  if (file.length > MAX_AUDIO_BYTES) {
    throw new Refusal(
      413,
      "too_large",
      `An audio clip can be at most ${MAX_AUDIO_BYTES / 2 ** 20} MB`,
    );
  }
  if (clip.durationSec > MAX_AUDIO_SEC + AUDIO_SLACK_SEC) {
    throw new Refusal(
      413,
      "audio_too_long",
      `An audio clip can last at most ${MAX_AUDIO_SEC / 60} minutes`,
    );
  }
  return {
    kind: "audio",
    contentType: clip.contentType,
    bytes: await clip.copySound().catch(refuseUnknownFile),
    widthPx: null,
    heightPx: null,
    durationMs: Math.round(clip.durationSec * 1000),
  };
}

function refuseUnknownFile(): never {
  throw new Refusal(
    415,
    "unsupported_media",
    "Send a JPEG, PNG or WebP photo, or an m4a or WebM audio clip",
  );
}

function refuseDamagedPhoto(): never {
  throw new Refusal(
    415,
    "damaged_photo",
    "This photo is damaged and cannot be read",
  );
}
