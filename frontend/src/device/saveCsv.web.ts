const DOWNLOAD_START_MS = 60_000;

/** A download leaves no copy with the app. */
export function csvCopyUri(): undefined {
  return undefined;
}

export function saveCsv(name: string, content: string): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: "text/csv" }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return Promise.resolve();
}
