import type { Queries, Transaction } from "../../db/database.ts";
import {
  END_OF_TIME,
  findChallengesDuring,
  type ChallengeRow,
} from "../../repository/challenges.ts";
import type { CheckInRow } from "../../repository/checkIns.ts";
import { findEntriesOf, type EntryRow } from "../../repository/entries.ts";
import { readGym } from "../../repository/gym.ts";
import {
  findLedgerOwners,
  type LedgerOwner,
} from "../../repository/ledgerOwner.ts";
import {
  findCheckInsOf,
  findPaidAttendanceOf,
  findScoringWorkoutsOf,
  type PaidAttendance,
  type WorkoutFacts,
} from "../../repository/ledgerSources.ts";
import {
  findMonthlyTotalsOf,
  readClosing,
  type MonthlyTotalRow,
} from "../../repository/totals.ts";

/** Everything stored about one account's points. */
export interface Books {
  owner: LedgerOwner;
  entries: EntryRow[];
  checkIns: CheckInRow[];
  workouts: WorkoutFacts[];
  attendance: PaidAttendance[];
  totals: MonthlyTotalRow[];
  challenges: ChallengeRow[];
  closedThrough: string;
  timeZone: string;
}

export interface Difference {
  description: string;
  repair(tx: Transaction): Promise<unknown>;
}

export type Audit = (books: Books) => Difference[];

function byAccount<Row extends { accountId: string }>(
  rows: Row[],
): (id: string) => Row[] {
  const groups = Map.groupBy(rows, (row) => row.accountId);
  return (id) => groups.get(id) ?? [];
}

export async function readBooks(
  db: Queries,
  accountIds: string[],
): Promise<Books[]> {
  const { closedThrough } = await readClosing(db);
  const { timeZone } = await readGym(db);
  const challenges = await findChallengesDuring(db, {
    from: "",
    to: END_OF_TIME,
  });
  const entries = byAccount(await findEntriesOf(db, accountIds));
  const checkIns = byAccount(await findCheckInsOf(db, accountIds));
  const workouts = byAccount(await findScoringWorkoutsOf(db, accountIds));
  const attendance = byAccount(await findPaidAttendanceOf(db, accountIds));
  const totals = byAccount(await findMonthlyTotalsOf(db, accountIds));
  return (await findLedgerOwners(db, accountIds)).map((owner) => ({
    owner,
    entries: entries(owner.id),
    checkIns: checkIns(owner.id),
    workouts: workouts(owner.id),
    attendance: attendance(owner.id),
    totals: totals(owner.id),
    challenges,
    closedThrough,
    timeZone,
  }));
}
