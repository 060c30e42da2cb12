import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Where `saveCsv` leaves its copy. On Android the chosen app may read it after the sheet has closed. */
export function csvCopyUri(name: string): string | undefined {
  return new File(Paths.cache, name).uri;
}

/** Opens the share sheet, from which the file can be saved or sent. */
export async function saveCsv(name: string, content: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  });
}
