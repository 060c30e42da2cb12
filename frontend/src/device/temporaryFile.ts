import { Directory, File, Paths } from "expo-file-system";
import { INVITE_CODES_FILE } from "../constants/fileNames";

/** Where Expo's recorder (Android, then iOS), pickers and converter put their files. */
const WORKING_FOLDERS = [
  "Audio",
  "ExpoAudio",
  "DocumentPicker",
  "ImagePicker",
  "ImageManipulator",
];

function erase(find: () => File | Directory): void {
  try {
    find().delete();
  } catch {
    // It was never made, or the system cleared its cache first.
  }
}

/** Erases a recording, or the app's own copy of a file. */
export function eraseTemporaryFile({ uri }: { uri: string }): void {
  // Android can also hand over a content address, which names the original.
  if (uri.startsWith("file:")) erase(() => new File(uri));
}

/** Leaves the rest of the cache, which holds the app's fonts and sounds. */
export function eraseAllTemporaryFiles(): void {
  erase(() => new File(Paths.cache, INVITE_CODES_FILE));
  for (const name of WORKING_FOLDERS)
    erase(() => new Directory(Paths.cache, name));
}
