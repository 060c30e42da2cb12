import { randomUUID } from "node:crypto";
import { copyFileSync, existsSync } from "node:fs";
import { expoFileSystem } from "./files";

const toPath = (uri) => uri.replace("file://", "");
let copies = [];

function copyToCache(path) {
  const uri = `${expoFileSystem.Paths.cache}/${randomUUID()}.jpg`;
  copyFileSync(path, toPath(uri));
  copies.push(toPath(uri));
  return uri;
}

/** The phone's photo library: the path of what the member picks, or null to cancel. */
export const photos = {
  choice: null,
  /** The copies that the picker and the converter made, and that are still there. */
  cached: () => copies.filter((path) => existsSync(path)),
  reset() {
    photos.choice = null;
    copies = [];
  },
};

export const expoImagePicker = {
  launchImageLibraryAsync: async () => ({
    assets: photos.choice && [{ uri: copyToCache(photos.choice) }],
  }),
};

// Copies the file as it is; the browser tests run the real conversion.
export const expoImageManipulator = {
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: (uri) => ({
      release() {},
      renderAsync: async () => ({
        release() {},
        saveAsync: async () => ({
          uri: copyToCache(toPath(uri)),
          width: 1,
          height: 1,
        }),
      }),
    }),
  },
};
