export interface UploadFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** React Native's FormData streams a file from its address. */
export function uploadForm(file: UploadFile): Promise<FormData> {
  const form = new FormData();
  const part = { uri: file.uri, name: file.name, type: file.mimeType };
  form.append("file", part as unknown as Blob);
  return Promise.resolve(form);
}
