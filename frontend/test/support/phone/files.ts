import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

let folder: string | undefined;

/** The phone's file picker and share sheet. */
export const files = {
  picked: undefined,
  shared: [] as string[],
  /** What the picker returns next. Until this is called, it is cancelled. */
  offer(name: string, content: string) {
    folder ??= mkdtempSync(join(tmpdir(), "gym-check-picked-"));
    writeFileSync(join(folder, name), content);
    const size = Buffer.byteLength(content);
    files.picked = { uri: `file://${join(folder, name)}`, name, size };
  },
  reset() {
    files.picked = undefined;
    files.shared = [];
  },
};

afterAll(() => folder && rmSync(folder, { recursive: true }));

export const expoDocumentPicker = {
  getDocumentAsync: async () =>
    files.picked
      ? { canceled: false, assets: [files.picked] }
      : { canceled: true, assets: null },
};

export const expoSharing = {
  shareAsync: async (uri: string) => void files.shared.push(uri),
};
