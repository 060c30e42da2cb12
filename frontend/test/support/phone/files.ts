import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expoFileSystem as clipFiles } from "./microphone";

let madeFolder: string | undefined;
const folder = () =>
  (madeFolder ??= mkdtempSync(join(tmpdir(), "gym-check-files-")));

/** The phone's file picker and share sheet. */
export const files = {
  picked: undefined,
  /** The text of each file handed to the share sheet. */
  shared: [] as string[],
  /** What the picker returns next. Until this is called, it is cancelled. */
  offer(name: string, content: string) {
    writeFileSync(join(folder(), name), content);
    const size = Buffer.byteLength(content);
    files.picked = { uri: `file://${join(folder(), name)}`, name, size };
  },
  reset() {
    files.picked = undefined;
    files.shared = [];
  },
};

afterAll(() => madeFolder && rmSync(madeFolder, { recursive: true }));

export const expoDocumentPicker = {
  getDocumentAsync: async () =>
    files.picked
      ? { canceled: false, assets: [files.picked] }
      : { canceled: true, assets: null },
};

export const expoSharing = {
  shareAsync: async (uri: string) =>
    void files.shared.push(readFileSync(uri.replace("file://", ""), "utf8")),
};

export const expoFileSystem = {
  Paths: {
    get cache() {
      return `file://${folder()}`;
    },
  },
  File: class extends clipFiles.File {
    constructor(...parts) {
      super(parts.join("/"));
      this.uri = parts.join("/");
    }
    create({ overwrite = false } = {}) {
      writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
    }
    write(content) {
      return writeFile(this.path, content);
    }
  },
};
