import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { onTestFinished } from "vitest";

/** Set to run the tests on PostgreSQL. Each gym gets a schema of its own there. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

export function scratchDir() {
  const dir = mkdtempSync(join(tmpdir(), "gym-check-"));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

export async function onPostgres(statement, values?) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** An empty database on the engine under test, removed when the test ends. */
export async function scratchDatabase({ onDisk = false } = {}) {
  if (!postgresUrl) {
    return {
      engine: "sqlite",
      path: onDisk ? join(scratchDir(), "gym.sqlite") : ":memory:",
    };
  }
  const schema = `test_${randomUUID().replaceAll("-", "")}`;
  await onPostgres(`create schema ${schema}`);
  onTestFinished(
    async () => void (await onPostgres(`drop schema ${schema} cascade`)),
  );
  const url = new URL(postgresUrl);
  url.searchParams.set("options", `-c search_path=${schema}`);
  url.searchParams.set("application_name", schema);
  return { engine: "postgres", url: url.href, schema };
}
