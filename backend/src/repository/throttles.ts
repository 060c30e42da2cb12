import type { Queries } from "../db/database.ts";
import { precompiled } from "../db/precompiled.ts";
import type { Tables } from "../db/tables/index.ts";

type ThrottleRow = Tables["throttle"];

const selectThrottle = precompiled((db, args: { key: string }) =>
  db.selectFrom("throttle").selectAll().where("key", "=", args.key),
);

export async function findThrottle(
  db: Queries,
  key: string,
): Promise<ThrottleRow | undefined> {
  return (await selectThrottle(db, { key }))[0];
}

export async function saveThrottle(
  db: Queries,
  row: ThrottleRow,
): Promise<void> {
  await db
    .insertInto("throttle")
    .values(row)
    .onConflict((conflict) => conflict.column("key").doUpdateSet(row))
    .execute();
}

export async function deleteThrottle(db: Queries, key: string): Promise<void> {
  await db.deleteFrom("throttle").where("key", "=", key).execute();
}

export async function deleteExpiredThrottles(
  db: Queries,
  nowMs: number,
): Promise<void> {
  await db.deleteFrom("throttle").where("expiresAt", "<", nowMs).execute();
}
