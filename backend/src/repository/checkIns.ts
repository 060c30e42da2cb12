import type { Queries } from "../db/database.ts";
import { precompiled, precompiledInsert } from "../db/precompiled.ts";
import type { Tables } from "../db/tables/index.ts";

export type CheckInRow = Tables["checkIn"];

const selectCheckIn = precompiled(
  (db, args: { accountId: string; day: string }) =>
    db
      .selectFrom("checkIn")
      .select("day")
      .where("accountId", "=", args.accountId)
      .where("day", "=", args.day),
);

export async function hasCheckedIn(
  db: Queries,
  accountId: string,
  day: string,
): Promise<boolean> {
  return (await selectCheckIn(db, { accountId, day })).length > 0;
}

const insertRow = precompiledInsert("checkIn");

const noteOnAccount = precompiled((db, { accountId, at }: CheckInRow) =>
  db
    .updateTable("account")
    .set({ lastCheckInAt: at })
    .where("id", "=", accountId),
);

export async function insertCheckIn(
  db: Queries,
  checkIn: CheckInRow,
): Promise<void> {
  await insertRow(db, checkIn);
  await noteOnAccount(db, checkIn);
}
