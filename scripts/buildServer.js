import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./shell.js";
import { buildIfChanged } from "./stamp.js";

const DIST = join(ROOT, "backend/dist");
const SOURCES = [
  "package-lock.json",
  "scripts/buildServer.js",
  "common/src",
  "backend/{package.json,src}",
];

async function bundle() {
  const { build, stop } = await import("esbuild");
  const { dependencies } = JSON.parse(
    readFileSync(join(ROOT, "package.json"), "utf8"),
  );
  rmSync(DIST, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: ["backend/src/cli/main.ts"],
    outdir: join(DIST, "bin"),
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node24",
    // V8 keeps the text in memory, at twice the size if one comment is not ASCII. Names stay, for stack traces.
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: "linked",
    // The root package lists what has native code, which cannot be bundled.
    external: Object.keys(dependencies),
    banner: {
      js: 'import { createRequire as createBundleRequire } from "node:module"; const require = createBundleRequire(import.meta.url);',
    },
  });
  // Its helper process would otherwise live as long as the server.
  await stop();
}

/** Node does not run TypeScript under node_modules, and the bundle starts in half the time of the source. */
export const buildServer = () => buildIfChanged(DIST, SOURCES, bundle);
