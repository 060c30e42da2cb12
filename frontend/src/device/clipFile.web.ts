import type { UploadFile } from "./uploadForm";

export function toClipFile(uri: string): UploadFile {
  return { uri, name: "clip.webm", mimeType: "audio/webm" };
}
