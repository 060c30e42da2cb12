import {
  baseAward,
  bonusesDue,
  challengeGoal,
  dayAt,
  monthOf,
  stepsToward,
  weekGoal,
  weekOf,
  type Award,
  type Goal,
} from "@gym-check/common";
import { toFlag } from "../../db/columns.ts";
import type { Queries } from "../../db/database.ts";
import {
  sumRankedEntries,
  toLine,
  updateEntry,
  type EntryRow,
} from "../../repository/entries.ts";
import { findScore } from "../../repository/totals.ts";
import { enterAward } from "../awards.ts";
import type { Books, Difference } from "./books.ts";

const VOID_REASON = "Removed by the gym's ledger check";

function name({ reason, day }: Pick<Award, "reason" | "day">): string {
  return `the ${reason} entry of ${day}`;
}

/** A closed month's total is the witness of what was in the ledger at its close. */
async function pointsMissingFromMonth(
  db: Queries,
  accountId: string,
  month: string,
): Promise<number> {
  const frozen = await findScore(db, { accountId, month });
  return (
    (frozen?.points ?? 0) -
    (await sumRankedEntries(db, accountId, month)).points
  );
}

function missing({ owner, closedThrough }: Books, award: Award): Difference {
  const month = monthOf(award.day);
  return {
    description: `${name(award)} is missing`,
    async repair(tx) {
      const late =
        month <= closedThrough &&
        (await pointsMissingFromMonth(tx, owner.id, month)) < award.amount;
      await enterAward(tx, owner.id, award, late);
    },
  };
}

function unearned({ closedThrough }: Books, entry: EntryRow): Difference {
  return {
    description: `${name(entry)} was not earned`,
    async repair(tx) {
      const isFrozenIn =
        entry.ranked === 1 &&
        entry.month <= closedThrough &&
        (await pointsMissingFromMonth(tx, entry.accountId, entry.month)) >= 0;
      await updateEntry(tx, entry.id, {
        voidedAt: Date.now(),
        voidReason: VOID_REASON,
        ranked: toFlag(isFrozenIn),
      });
    },
  };
}

/** `amount` is what the entry is worth, or undefined when nothing earned it. */
function compare(
  books: Books,
  entry: EntryRow,
  amount: number | undefined,
): Difference[] {
  if (entry.voidedAt !== null || entry.amount === amount) return [];
  if (!amount) return [unearned(books, entry)];
  return [
    {
      description: `${name(entry)} pays ${entry.amount} instead of ${amount}`,
      repair: (tx) => updateEntry(tx, entry.id, { amount }),
    },
  ];
}

/** What pays only once: a day of each activity, and an event. */
function occasion(line: Pick<Award, "reason" | "day" | "sourceId">): string {
  return `${line.reason} ${line.reason === "event" ? line.sourceId : line.day}`;
}

function isBonus({ reason }: EntryRow): boolean {
  return reason === "week" || reason === "challenge";
}

/** Check-in, workout and event entries against the check-ins, sessions and attendance. */
export function auditActivities(books: Books): Difference[] {
  // A deletion erases the activity and keeps its entries.
  if (books.owner.status === "deleted") return [];
  const earned = [
    ...books.checkIns.map(({ day, at }) =>
      baseAward({ reason: "checkin", day, atMs: at }),
    ),
    ...books.workouts.map(({ id, day, sheetName, startedAt, finishedAt }) =>
      baseAward({
        reason: "workout",
        sourceId: id,
        label: sheetName,
        day,
        atMs: finishedAt ?? startedAt,
      }),
    ),
    ...books.attendance.map(({ eventId, at, title, points }) =>
      baseAward({
        reason: "event",
        sourceId: eventId,
        label: title,
        amount: points,
        day: dayAt(at, books.timeZone),
        atMs: at,
      }),
    ),
  ];
  const unmatched = new Map(earned.map((award) => [occasion(award), award]));
  const wrong = books.entries
    .filter((entry) => !isBonus(entry))
    .flatMap((entry) => {
      const award = unmatched.get(occasion(entry));
      unmatched.delete(occasion(entry));
      return compare(books, entry, award?.amount);
    });
  return [
    ...wrong,
    ...unmatched.values().map((award) => missing(books, award)),
  ];
}

/** Week and challenge entries against the check-in and workout entries. */
export function auditBonuses(books: Books): Difference[] {
  if (books.owner.status === "deleted") return [];
  const ledger = books.entries.map(toLine);
  const weeks = new Set(
    ledger
      .filter(({ reason }) => reason === "workout")
      .map(({ day }) => weekOf(day)),
  );
  const met: Goal[] = [
    ...weeks.values().map(weekGoal),
    ...books.challenges.map(challengeGoal),
  ].filter((goal) => stepsToward(goal, ledger).length >= goal.target);
  const wrong = books.entries
    .filter(isBonus)
    .flatMap((entry) =>
      compare(
        books,
        entry,
        met.find((goal) => goal.sourceId === entry.sourceId)?.bonus,
      ),
    );
  return [
    ...wrong,
    ...bonusesDue(met, ledger).map((award) => missing(books, award)),
  ];
}
