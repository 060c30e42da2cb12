import type { UploadFile } from "./uploadForm";

/** Browsers hand over picked and recorded files as blob: or data: addresses. */
export async function uploadForm(file: UploadFile): Promise<FormData> {
  const content = await (await fetch(file.uri)).blob();
  const form = new FormData();
  form.append("file", new File([content], file.name, { type: file.mimeType }));
  return form;
}
