#!/usr/bin/env node
// Checked before the bundle loads, since on an older Node it fails with no useful message.
if (Number.parseInt(process.versions.node) < 24) {
  console.error(
    `gym-check: Node 24 or newer is needed, and this is ${process.version}.`,
  );
  process.exit(1);
}
(await import("node:module")).enableCompileCache();
await import("../backend/dist/bin/main.js");
