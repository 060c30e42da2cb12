import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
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
    const uri = files.putInCache("DocumentPicker", name, content);
    files.picked = { uri, name, size: Buffer.byteLength(content) };
  },
  putInCache(subfolder: string, name: string, content: string | Buffer = "") {
    mkdirSync(join(folder(), subfolder), { recursive: true });
    writeFileSync(join(folder(), subfolder, name), content);
    return `file://${join(folder(), subfolder, name)}`;
  },
  cached: () =>
    readdirSync(folder(), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ name }) => name),
  reset() {
    if (madeFolder) rmSync(madeFolder, { recursive: true });
    madeFolder = undefined;
    files.picked = undefined;
    files.shared = [];
  },
};

afterAll(() => files.reset());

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
  Directory: class {
    constructor(...parts) {
      this.path = parts.join("/").replace("file://", "");
    }
    delete() {
      rmSync(this.path, { recursive: true });
    }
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
