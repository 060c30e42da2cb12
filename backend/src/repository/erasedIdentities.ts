import type { Queries } from "../db/database.ts";

export async function listErasedIdentities(db: Queries): Promise<Set<string>> {
  const rows = await db.selectFrom("erasedIdentity").select("hash").execute();
  return new Set(rows.map((row) => row.hash));
}

export async function insertErasedIdentity(
  db: Queries,
  hash: string,
): Promise<void> {
  await db
    .insertInto("erasedIdentity")
    .values({ hash })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteErasedIdentity(
  db: Queries,
  hash: string,
): Promise<void> {
  await db.deleteFrom("erasedIdentity").where("hash", "=", hash).execute();
}
