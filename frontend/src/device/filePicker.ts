import { getDocumentAsync } from "expo-document-picker";
import type { UploadFile } from "./uploadForm";

/** Offers every file: systems disagree on a CSV's type, and the server explains a wrong choice. */
export async function pickFile(): Promise<
  (UploadFile & { size?: number }) | undefined
> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return undefined;
  const { uri, name, mimeType, size } = asset;
  return { uri, name, size, mimeType: mimeType || "application/octet-stream" };
}
