import type { Queries } from "../db/database.ts";
import { precompiled } from "../db/precompiled.ts";

/** Rises whenever standings change by anything but a new entry. */
export const STANDINGS_REVISION = "standings";

const selectRevision = precompiled((db, args: { name: string }) =>
  db.selectFrom("revision").select("value").where("name", "=", args.name),
);

export async function readRevision(db: Queries, name: string): Promise<number> {
  return (await selectRevision(db, { name }))[0]?.value ?? 0;
}

const incrementRevision = precompiled((db, { name }: { name: string }) =>
  db
    .insertInto("revision")
    .values({ name, value: 1 })
    .onConflict((conflict) =>
      conflict
        .column("name")
        .doUpdateSet((eb) => ({ value: eb("revision.value", "+", 1) })),
    ),
);

export async function bumpRevision(db: Queries, name: string): Promise<void> {
  await incrementRevision(db, { name });
}

export function listRevisions(
  db: Queries,
): Promise<{ name: string; value: number }[]> {
  return db.selectFrom("revision").selectAll().execute();
}

/** Leaves every counter above both its present value and its value in `earlier`. */
export async function raiseRevisionsPast(
  db: Queries,
  earlier: { name: string; value: number }[],
): Promise<void> {
  await db
    .updateTable("revision")
    .set((eb) => ({ value: eb("value", "+", 1) }))
    .execute();
  for (const { name, value } of earlier) {
    await db
      .insertInto("revision")
      .values({ name, value: value + 1 })
      .onConflict((conflict) =>
        conflict
          .column("name")
          .doUpdateSet((eb) => ({ value: eb("revision.value", "+", value) })),
      )
      .execute();
  }
}
