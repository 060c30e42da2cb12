import { globSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { ROOT, run } from "./shell.js";
import { buildIfChanged } from "./stamp.js";

const DIST = join(ROOT, "frontend/dist");
const SOURCES = [
  "package-lock.json",
  "scripts/buildWeb.js",
  "common/src",
  "frontend/*.{js,ts,tsx}",
  "frontend/{assets,public,src}",
];

export function expo(args, env) {
  return run("expo", args, {
    cwd: join(ROOT, "frontend"),
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });
}

/** The server sends these copies as they are, and so never compresses while members wait. */
async function precompress(name) {
  const path = join(DIST, name);
  const bytes = await readFile(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(bytes, { params }),
  );
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

async function exportWeb() {
  console.log("Building the web app");
  // The web app always calls the origin that serves it.
  await expo(["export", "--platform", "web"], {
    SERVER_URL: "",
    APP_VARIANT: "",
  });
  await Promise.all(
    globSync("**/*.{js,css,ttf,wasm}", { cwd: DIST }).map(precompress),
  );
}

export const buildWeb = () => buildIfChanged(DIST, SOURCES, exportWeb);
