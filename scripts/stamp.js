import { createHash } from "node:crypto";
import {
  existsSync,
  globSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from "node:fs";
import { join, relative } from "node:path";
import { ROOT } from "./shell.js";

/** Every start pays for this, and listing a folder is several times quicker than a `**` pattern. */
function listFiles(patterns) {
  return globSync(patterns, { cwd: ROOT, withFileTypes: true })
    .flatMap((entry) =>
      entry.isDirectory()
        ? readdirSync(join(entry.parentPath, entry.name), {
            recursive: true,
            withFileTypes: true,
          })
        : entry,
    )
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}

/** Runs `build`, unless `outputDir` was last built from the same `sources`, which are files or whole folders. */
export async function buildIfChanged(outputDir, sources, build) {
  const hash = createHash("sha256");
  for (const path of listFiles(sources))
    hash.update(relative(ROOT, path)).update(readFileSync(path));
  const fingerprint = hash.digest("hex");
  const stamp = join(outputDir, ".built-from");
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === fingerprint) return;
  await build();
  writeFileSync(stamp, fingerprint);
}
