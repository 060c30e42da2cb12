import { spawn } from "node:child_process";
import { once } from "node:events";
import { isAbsolute } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

const SIGNALS = ["SIGINT", "SIGTERM"];

/** Runs a program to its end, passing signals on. If it fails, this process ends with its exit code. */
export async function run(command, args, { cwd = ROOT, env } = {}) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: "inherit",
    // On Windows, npm and the tools it installs are .cmd files.
    shell: process.platform === "win32" && !isAbsolute(command),
  });
  const passOn = (signal) => child.kill(signal);
  for (const signal of SIGNALS) process.on(signal, passOn);
  const [code] = await once(child, "exit");
  for (const signal of SIGNALS) process.off(signal, passOn);
  if (code !== 0) process.exit(code ?? 1);
}
