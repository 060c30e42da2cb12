import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";

export type AccessKeyRow = Tables["accessKey"];

export function listAccessKeys(db: Queries): Promise<AccessKeyRow[]> {
  return db
    .selectFrom("accessKey")
    .selectAll()
    .orderBy("createdAt", "desc")
    .execute();
}

export function findAccessKey(
  db: Queries,
  hash: string,
): Promise<AccessKeyRow | undefined> {
  return db
    .selectFrom("accessKey")
    .selectAll()
    .where("hash", "=", hash)
    .executeTakeFirst();
}

export async function insertAccessKey(
  db: Queries,
  key: AccessKeyRow,
): Promise<void> {
  await db.insertInto("accessKey").values(key).execute();
}

export async function deleteAccessKey(
  db: Queries,
  id: string,
): Promise<boolean> {
  const result = await db
    .deleteFrom("accessKey")
    .where("id", "=", id)
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}
