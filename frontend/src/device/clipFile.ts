import type { UploadFile } from "./uploadForm";

export function toClipFile(uri: string): UploadFile {
  return { uri, name: "clip.m4a", mimeType: "audio/mp4" };
}
