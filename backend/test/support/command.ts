import { execFile } from "node:child_process";
import { dirname } from "node:path";
import { CLI } from "./serverProcess.ts";

/** The settings that lead a process to a database on disk. */
export function settingsFor(location) {
  return location.engine === "postgres"
    ? { DATABASE_URL: location.url }
    : { DATABASE_URL: "", DATA_DIR: dirname(location.path) };
}

/** Runs the `gym-check` command to its end, through the `launcher` command if one is given. */
export function gymCheck(args, env = {}, launcher = []) {
  const [program, ...words] = [...launcher, process.execPath, CLI, ...args];
  return new Promise((resolve) => {
    execFile(
      program,
      words,
      { env: { ...process.env, ...env } },
      (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}
