import { File } from "expo-file-system";
import type { UploadFile } from "./uploadForm";

export function toClipFile(uri: string): UploadFile {
  return { uri, name: "clip.m4a", mimeType: "audio/mp4" };
}

export function eraseClipFile({ uri }: UploadFile): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
