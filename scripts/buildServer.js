import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import { ROOT } from "./shell.js";

/** Bundles the server for the package, since Node does not run TypeScript under node_modules. */
export async function buildServer() {
  const { dependencies } = JSON.parse(
    readFileSync(join(ROOT, "package.json"), "utf8"),
  );
  rmSync(join(ROOT, "backend/dist"), { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: ["backend/src/cli/main.ts"],
    outdir: "backend/dist/bin",
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node24",
    // The root package lists what has native code, which cannot be bundled.
    external: Object.keys(dependencies),
    banner: {
      js: 'import { createRequire as createBundleRequire } from "node:module"; const require = createBundleRequire(import.meta.url);',
    },
  });
}
