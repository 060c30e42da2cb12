import {
  chmod,
  copyFile,
  mkdtemp,
  rename,
  rm,
  writeFile,
} from "node:fs/promises";
import { existsSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "kysely";
import { OperatorError } from "../config/operatorError.ts";
import { describeTables } from "../db/catalog.ts";
import { copyTables } from "../db/copy.ts";
import { openDatabase, type Database } from "../db/database.ts";
import { findGym } from "../repository/gym.ts";
import { listRevisions, raiseRevisionsPast } from "../repository/revisions.ts";
import type { Context } from "./context.ts";

async function withFile<T>(
  path: string,
  work: (file: Database) => Promise<T>,
): Promise<T> {
  // A log is moved into the file on closing, and SQLite does not report it if the disk fills then.
  const file = await openDatabase({
    engine: "sqlite",
    path,
    journal: "DELETE",
  });
  try {
    return await work(file);
  } finally {
    await file.close();
  }
}

/** Writes the whole gym, as it is at one instant, to a new SQLite file. */
export async function backUp(ctx: Context, path: string): Promise<void> {
  if (existsSync(path))
    throw new OperatorError(`${path} already exists. Choose a new name.`);
  // A file under the asked-for name is always whole.
  const partial = `${path}.${process.pid}.partial`;
  await writeFile(partial, "", { mode: 0o600 });
  try {
    await withFile(partial, async (file) => {
      const tables = await describeTables(file.read);
      await ctx.db.snapshot((gym) =>
        file.write((tx) => copyTables(tables, gym, tx, "sqlite")),
      );
    });
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

/** A server's own file, taken from a machine that died, has its latest writes in a log beside it. */
async function copyWithLog(from: string, to: string): Promise<void> {
  for (const suffix of existsSync(`${from}-wal`) ? ["", "-wal"] : [""]) {
    await copyFile(from + suffix, to + suffix);
    // The copy has the original's mode, and backups are often write-protected.
    await chmod(to + suffix, 0o600);
  }
}

async function isSound(file: Database): Promise<boolean> {
  const { rows } = await sql<{
    quickCheck: string;
  }>`pragma quick_check(1)`.execute(file.read);
  return rows[0]?.quickCheck === "ok";
}

async function load(
  ctx: Context,
  file: Database,
  replace: boolean,
): Promise<void> {
  const tables = await describeTables(file.read);
  await ctx.db.write(async (tx) => {
    const existing = await findGym(tx);
    if (existing && !replace) {
      throw new OperatorError(
        `This database already holds ${existing.name}. Add --replace to erase it and restore the backup.`,
      );
    }
    const revisions = await listRevisions(tx);
    await copyTables(tables, file.read, tx, ctx.db.engine);
    // A running server must drop what it has cached of the gym that was here.
    await raiseRevisionsPast(tx, revisions);
    tx.publish({ type: "eventsMissed" });
  });
}

/** Puts a backup into the database in one transaction, and returns the gym's name. */
export async function restore(
  ctx: Context,
  path: string,
  { replace = false }: { replace?: boolean },
): Promise<string> {
  // An older backup is migrated as it opens, so a copy is opened and the backup stays as it is.
  const scratch = await mkdtemp(join(tmpdir(), "gym-check-"));
  try {
    const copy = join(scratch, "backup.sqlite");
    await copyWithLog(path, copy);
    return await withFile(copy, async (file) => {
      const gym = await findGym(file.read);
      if (!gym) throw new OperatorError(`${path} is not a backup of a gym.`);
      await load(ctx, file, replace).catch(async (cause: unknown) => {
        if (cause instanceof OperatorError) throw cause;
        // Not checked beforehand: a file with a damaged index may still give every row.
        const verdict = (await isSound(file))
          ? "is sound, but the database did not take it"
          : "is damaged";
        throw OperatorError.because(
          `Nothing was changed. ${path} ${verdict}`,
          cause,
        );
      });
      return gym.name;
    });
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
