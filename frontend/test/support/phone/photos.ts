import { accessSync } from "node:fs";

/** The phone's photo library: the path of what the member picks, or null to cancel. */
export const photos = {
  choice: null,
  reset() {
    photos.choice = null;
  },
};

export const expoImagePicker = {
  launchImageLibraryAsync: async () => ({
    assets: photos.choice && [{ uri: `file://${photos.choice}` }],
  }),
};

// Passes the file through as it is; the browser tests run the real conversion.
export const expoImageManipulator = {
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: (uri) => ({
      release() {},
      async renderAsync() {
        accessSync(uri.replace("file://", ""));
        return {
          release() {},
          saveAsync: async () => ({ uri, width: 1, height: 1 }),
        };
      },
    }),
  },
};
