import type { Queries } from "../db/database.ts";

/** All of them, or those `among` some hashes. */
export async function listErasedIdentities(
  db: Queries,
  among?: string[],
): Promise<Set<string>> {
  const all = db.selectFrom("erasedIdentity").select("hash");
  const rows = await (among ? all.where("hash", "in", among) : all).execute();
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
