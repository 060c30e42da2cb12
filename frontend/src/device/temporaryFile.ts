import { File } from "expo-file-system";

/** Erases a recording, or the app's own copy of a photo. */
export function eraseTemporaryFile({ uri }: { uri: string }): void {
  // Android can also hand over a content address, which names the original.
  if (!uri.startsWith("file:")) return;
  try {
    new File(uri).delete();
  } catch {
    // The system may have cleared its cache first.
  }
}
