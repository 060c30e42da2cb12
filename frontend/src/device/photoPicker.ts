import { MAX_PHOTO_SIDE_PX } from "@gym-check/common";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { eraseTemporaryFile } from "./temporaryFile";

const JPEG_QUALITY = 0.9;

export interface Photo {
  uri: string;
  aspectRatio: number;
}

/**
 * Lets the member choose a photo; null if they cancel. Only the pixels are
 * copied into a new JPEG, so the place where it was taken never leaves the phone.
 */
export async function pickPhoto(): Promise<Photo | null> {
  // The system's picker needs no permission to read the library.
  const picked = await launchImageLibraryAsync({ mediaTypes: ["images"] });
  const original = picked.assets?.[0];
  if (!original) return null;

  const context = ImageManipulator.manipulate(original.uri, {
    maxWidth: MAX_PHOTO_SIDE_PX,
    maxHeight: MAX_PHOTO_SIDE_PX,
  });
  try {
    const image = await context.renderAsync();
    const { uri, width, height } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return { uri, aspectRatio: width / height };
  } finally {
    context.release();
    // The picker hands over a copy in the app's cache, with all its metadata.
    eraseTemporaryFile(original);
  }
}
