import { OperatorError } from "../config/operatorError.ts";
import { databaseLocation, readSettings } from "../config/settings.ts";
import { openDatabase, type DatabaseLocation } from "../db/database.ts";
import { databaseFault, isMissingPassword } from "../db/errors.ts";
import type { MigrationOptions } from "../db/migrate.ts";
import { findGym } from "../repository/gym.ts";
import type { Context } from "../service/context.ts";

/** Upgrades only when asked: the older version may still be serving this database. */
export async function openContext(
  location: DatabaseLocation,
  { upgrade = false }: MigrationOptions = {},
): Promise<Context> {
  try {
    return { db: await openDatabase(location, { upgrade }) };
  } catch (cause) {
    if (isMissingPassword(cause))
      throw new OperatorError(
        "PostgreSQL asks for a password, and DATABASE_URL has none.",
      );
    const name = location.engine === "sqlite" ? location.path : "DATABASE_URL";
    throw OperatorError.because(`Cannot open ${name}`, cause);
  }
}

/** Runs a command on the gym that the settings name. The server may be running. */
export async function withGym(
  work: (ctx: Context) => Promise<void>,
): Promise<void> {
  const ctx = await openContext(databaseLocation(readSettings(), "existing"));
  try {
    if (!(await findGym(ctx.db.read)))
      throw new OperatorError(
        "This database has no gym yet. Start the server and set one up.",
      );
    await work(ctx);
  } catch (cause) {
    throw databaseFault(cause)
      ? OperatorError.because("The database stopped this command", cause)
      : cause;
  } finally {
    await ctx.db.close();
  }
}
