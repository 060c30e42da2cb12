import type { Insertable, Selectable, Updateable } from "kysely";
import type { Queries } from "../db/database.ts";
import { precompiled } from "../db/precompiled.ts";
import type { Tables } from "../db/tables/index.ts";
import { bumpRevision } from "./revisions.ts";

export type GymRow = Selectable<Tables["gym"]>;

/** Rises whenever the gym's row or what a token may do changes. */
export const ACCESS_REVISION = "access";

const selectGym = precompiled((db) => db.selectFrom("gym").selectAll());

export async function findGym(db: Queries): Promise<GymRow | undefined> {
  return (await selectGym(db, {}))[0];
}

/** For callers that run only once the gym is set up. */
export async function readGym(db: Queries): Promise<GymRow> {
  const gym = await findGym(db);
  if (!gym) throw new Error("The gym is not set up");
  return gym;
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
