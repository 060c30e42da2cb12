import { execFile } from "node:child_process";
import { dirname } from "node:path";
import { CLI } from "./serverProcess.ts";

/** The settings that lead a process to a database on disk. */
export function settingsFor(location) {
  return location.engine === "postgres"
    ? { DATABASE_URL: location.url }
    : { DATABASE_URL: "", DATA_DIR: dirname(location.path) };
}

/** Runs the `gym-check` command to its end. */
export function gymCheck(args, env = {}) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [CLI, ...args],
      { env: { ...process.env, ...env } },
      (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}
