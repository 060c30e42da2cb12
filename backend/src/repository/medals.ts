import type { NameChoice } from "@gym-check/common";
import type { Selectable } from "kysely";
import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";
import { NAME_COLUMNS } from "./totals.ts";

export type MedalHolder = NameChoice & { rank: number; accountId: string };

/** `winnerIds` are in order of rank. */
export async function replaceMedals(
  db: Queries,
  month: string,
  winnerIds: string[],
): Promise<void> {
  await db.deleteFrom("medal").where("month", "=", month).execute();
  if (winnerIds.length === 0) return;
  await db
    .insertInto("medal")
    .values(
      winnerIds.map((accountId, index) => ({
        month,
        accountId,
        rank: index + 1,
      })),
    )
    .execute();
}

export function findMedalHolders(
  db: Queries,
  month: string,
): Promise<MedalHolder[]> {
  return db
    .selectFrom("medal")
    .innerJoin("account", "account.id", "medal.accountId")
    .select(["rank", "accountId", ...NAME_COLUMNS])
    .where("month", "=", month)
    .orderBy("rank")
    .execute();
}

export function findMedalsOf(
  db: Queries,
  accountId: string,
): Promise<Selectable<Tables["medal"]>[]> {
  return db
    .selectFrom("medal")
    .selectAll()
    .where("accountId", "=", accountId)
    .orderBy("month", "desc")
    .execute();
}

/** False when the member has no medal for that month. */
export async function setMedalAnnounced(
  db: Queries,
  accountId: string,
  month: string,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("medal")
    .set({ announced: 1 })
    .where("accountId", "=", accountId)
    .where("month", "=", month)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
