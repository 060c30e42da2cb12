import { OperatorError } from "../config/operatorError.ts";
import { databaseLocation, readSettings } from "../config/settings.ts";
import { backUp, restore } from "../service/backup.ts";
import { openContext, withGym } from "./withGym.ts";

export function backUpTo(path: string): Promise<void> {
  return withGym(async (ctx) => {
    await backUp(ctx, path).catch((cause: unknown) => {
      throw OperatorError.because(`Cannot write ${path}`, cause);
    });
    console.log(`Backed up to ${path}`);
  });
}

export async function restoreFrom(
  path: string,
  options: { replace?: boolean },
): Promise<void> {
  const ctx = await openContext(databaseLocation(readSettings(), "any"));
  try {
    console.log(`Restored ${await restore(ctx, path, options)} from ${path}`);
  } catch (cause) {
    throw OperatorError.because(
      `Nothing was changed. Cannot restore ${path}`,
      cause,
    );
  } finally {
    await ctx.db.close();
  }
}
