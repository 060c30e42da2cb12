import { join } from "node:path";
import { buildServer } from "./buildServer.js";
import { buildWeb, expo } from "./buildWeb.js";
import { ROOT, run } from "./shell.js";

const node = (...args) => run(process.execPath, args);

/** In this process, so that a signal to it reaches the server. */
async function gymCheck(args) {
  await buildServer();
  process.argv.splice(2, Infinity, ...args);
  await import("../bin/gym-check.js");
}

function afterBuildingWeb(task) {
  return async (args) => {
    await buildWeb();
    await task(args);
  };
}

const vitest = (project) => (args) =>
  run("vitest", ["run", `--project=${project}`, ...args]);
const testServer = vitest("server");
const testApp = (args) => run("jest", args, { cwd: join(ROOT, "frontend") });

export const tasks = {
  start: afterBuildingWeb(() => gymCheck(["serve"])),
  demo: afterBuildingWeb(() => gymCheck(["demo"])),
  server: () => gymCheck(["serve"]),
  "gym-check": gymCheck,
  phone: afterBuildingWeb(async (args) => {
    console.log(
      "Opening the API and Expo's development server to your local network, without encryption.",
    );
    process.env.HOST = "0.0.0.0";
    await gymCheck(["serve"]);
    if (process.exitCode) return;
    await expo(["start", "--host", "lan", ...args], {
      APP_VARIANT: "development",
    });
    process.kill(process.pid, "SIGTERM");
  }),

  async test() {
    await testServer([]);
    await testApp([]);
  },
  "test:server": testServer,
  "test:app": testApp,
  "test:browser": afterBuildingWeb((args) =>
    run("playwright", ["test", ...args]),
  ),
  "test:package": vitest("package"),
  faults: vitest("faults"),
  "bench:app": (args) =>
    testApp(["--runInBand", "--testMatch=**/bench/*.bench.ts", ...args]),
  bench: (args) => node("bench/main.ts", ...args),
  "bench:screens": afterBuildingWeb((args) =>
    node("bench/main.ts", "--only", "everyScreen", ...args),
  ),
  screenshots: afterBuildingWeb(() => node("scripts/screenshots.ts")),

  format: () => run("prettier", ["--write", "--log-level=warn", "."]),
  async lint() {
    await run("prettier", ["--check", "."]);
    await run("eslint", ["--max-warnings=0", "."]);
    for (const project of ["common", "backend", "frontend", "bench"])
      await run("tsc", ["-p", project]);
    await run("knip", []);
    await run("knip", ["--cycles"]);
  },

  "build:web": buildWeb,
  "export:phone": () =>
    // Hermes' compiler is not published for Linux on Arm.
    expo([
      "export",
      "--platform=ios",
      "--platform=android",
      "--output-dir=.expo/phone-bundles",
      ...(process.platform === "linux" && process.arch === "arm64"
        ? ["--no-bytecode"]
        : []),
    ]),
  package: afterBuildingWeb(buildServer),
};
