import type { Insertable, Selectable, Updateable } from "kysely";
import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";
import { bumpRevision } from "./revisions.ts";

export type GymRow = Selectable<Tables["gym"]>;

/** Rises whenever the gym's row or what a token may do changes. */
export const ACCESS_REVISION = "access";

export function findGym(db: Queries): Promise<GymRow | undefined> {
  return db.selectFrom("gym").selectAll().executeTakeFirst();
}

/** For callers that run only once the gym is set up. */
export function readGym(db: Queries): Promise<GymRow> {
  return db.selectFrom("gym").selectAll().executeTakeFirstOrThrow();
}

export async function insertGym(
  db: Queries,
  gym: Insertable<Tables["gym"]>,
): Promise<void> {
  await db.insertInto("gym").values(gym).execute();
  await bumpRevision(db, ACCESS_REVISION);
}

export async function updateGym(
  db: Queries,
  changes: Updateable<Tables["gym"]>,
): Promise<GymRow> {
  await bumpRevision(db, ACCESS_REVISION);
  return db
    .updateTable("gym")
    .set(changes)
    .returningAll()
    .executeTakeFirstOrThrow();
}
