import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";
import { overHttp, SETUP_TOKEN } from "./client.ts";

// Not from import.meta, which Jest lacks.
const backendDir = dirname(
  createRequire(join(process.cwd(), "index.js")).resolve(
    "@gym-check/backend/package.json",
  ),
);
export const CLI = join(backendDir, "src/cli/main.ts");

/** The real server as a process of its own, on a free port and an empty data folder. Its clock starts at `now`, and runs. */
export async function startServerProcess({
  command = "serve",
  now,
  env = {},
} = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), "gym-check-"));
  const clock = pathToFileURL(
    join(backendDir, "test/support/movableClock.js"),
  ).href;
  let child;
  let output = "";

  function launch(port) {
    child = spawn(process.execPath, ["--import", clock, CLI, command], {
      env: {
        ...process.env,
        HOST: "",
        DATABASE_URL: "",
        DATA_DIR: dataDir,
        PORT: port,
        SETUP_TOKEN,
        TEST_NOW: now ?? "",
        ...env,
      },
      stdio: ["ignore", "pipe", "pipe", "ipc"],
    });
    child.stderr.on("data", (chunk) => (output += chunk));
    return new Promise((resolve, reject) => {
      child.stdout.on("data", (chunk) => {
        output += chunk;
        const address = /listening on (\S+)/.exec(String(chunk))?.[1];
        if (address) resolve(address);
      });
      child.once("exit", () =>
        reject(new Error(`The server exited: ${output}`)),
      );
    });
  }

  /** Returns the exit code. */
  async function kill(signal = "SIGKILL") {
    if (child.exitCode === null && child.signalCode === null) {
      child.kill(signal);
      await once(child, "exit");
    }
    return child.exitCode;
  }

  const origin = await launch("0");
  return {
    origin,
    dataDir,
    send: overHttp(origin),
    output: () => output,
    pid: () => child.pid,
    kill,
    /** Kills it if it is running, and starts it on the same port and data. */
    async restart() {
      await kill();
      await launch(new URL(origin).port);
    },
    async setNow(instant) {
      now = new Date(instant).toISOString();
      child.send({ nowMs: Date.parse(now) });
      await once(child, "message");
    },
    async stop() {
      await kill();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
