import { existsSync, mkdirSync } from "node:fs";
import { join, resolve } from "node:path";
import { z } from "zod";
import type { DatabaseLocation } from "../db/database.ts";
import { newSecret } from "../security/secrets.ts";
import { OperatorError } from "./operatorError.ts";

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.literal("loopback"),
]);

const schema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z
    .string()
    .refine(
      (port) => /^\d+$/.test(port) && Number(port) <= 65_535,
      "must be a number from 0 to 65535",
    )
    .transform(Number)
    .default(3000),
  DATA_DIR: z.string().default("./data"),
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error:
        "must look like postgres://user:password@host/database, with any symbols in the password percent-encoded",
    })
    .optional(),
  SETUP_TOKEN: z
    .string()
    .max(500, "can have at most 500 characters")
    .default(newSecret),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) =>
        list.split(",").every((item) => proxy.safeParse(item.trim()).success),
      "must list the proxy's addresses, such as 127.0.0.1 or 10.0.0.0/8, separated by commas",
    )
    .refine(
      (list) => !/\/0\b/.test(list),
      "cannot hold a /0 range, which would let anyone forge their address",
    )
    .optional(),
});

export type Settings = z.infer<typeof schema>;

export function readSettings(env: NodeJS.ProcessEnv = process.env): Settings {
  const given = Object.entries(env).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `${issue.path.join()} ${issue.message}`,
  );
  throw new OperatorError(`${problems.join("; ")}.`);
}

/** With `existing`, a mistyped DATA_DIR is an error instead of a new, empty gym. */
export function databaseLocation(
  settings: Settings,
  expect: "existing" | "any",
): DatabaseLocation {
  if (settings.DATABASE_URL)
    return { engine: "postgres", url: settings.DATABASE_URL };
  const dir = resolve(settings.DATA_DIR);
  const path = join(dir, "gym.sqlite");
  if (expect === "existing" && !existsSync(path)) {
    throw new OperatorError(
      `There is no gym in ${dir}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
  try {
    mkdirSync(dir, { recursive: true, mode: 0o700 });
  } catch (cause) {
    throw OperatorError.because(`DATA_DIR ${dir} cannot be used`, cause);
  }
  return { engine: "sqlite", path };
}
