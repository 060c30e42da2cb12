export default {
  rules: { cycles: "error" },
  // Programs of the system, and one that scripts/tasks.js starts by name.
  ignoreBinaries: ["micromamba", "prlimit"],
  ignoreDependencies: ["prettier"],
  workspaces: {
    ".": {
      entry: ["bench/*.ts", "e2e/screens/*.ts", "scripts/*.ts"],
      // The bundled server loads these from the installed package.
      ignoreDependencies: ["@node-rs/argon2"],
    },
    backend: {
      entry: [
        "src/cli/main.ts",
        "reception/reception.js",
        "test/support/movableClock.js",
      ],
      // The types of @fastify/websocket need them.
      ignoreDependencies: ["@types/ws"],
    },
    common: { includeEntryExports: true, ignoreExportsUsedInFile: true },
    frontend: { entry: ["bench/*.ts", "public/sw.js"] },
  },
};
