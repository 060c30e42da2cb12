import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";

type ThrottleRow = Tables["throttle"];

export function findThrottle(
  db: Queries,
  key: string,
): Promise<ThrottleRow | undefined> {
  return db
    .selectFrom("throttle")
    .selectAll()
    .where("key", "=", key)
    .executeTakeFirst();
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
