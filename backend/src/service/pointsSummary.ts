import {
  addDays,
  challengeGoal,
  dayAt,
  DAY_MS,
  isDayUsed,
  LATE_SYNC_LIMIT_MS,
  levelOf,
  monthOf,
  rangeCovering,
  stepsToward,
  streaksOf,
  weekOf,
  weekProgress,
  type LedgerLine,
  type MemberChallenge,
  type PointsSummary,
} from "@gym-check/common";
import type { Queries } from "../db/database.ts";
import {
  END_OF_TIME,
  findChallengesDuring,
  type ChallengeRow,
} from "../repository/challenges.ts";
import { findCompletedWeeks, findLines } from "../repository/entries.ts";
import { findScore } from "../repository/totals.ts";
import { requireAccount } from "./accounts.ts";
import { toChallenge } from "./challenges.ts";
import type { Context } from "./context.ts";

/** A queued workout can still score for a day this long ago: it may have started the day before it ended. */
const SCORABLE_DAYS = LATE_SYNC_LIMIT_MS / DAY_MS + 1;

function withProgress(
  row: ChallengeRow,
  ledger: readonly LedgerLine[],
  today: string,
): MemberChallenge {
  const steps = stepsToward(challengeGoal(row), ledger).length;
  return {
    ...toChallenge(row, today),
    progress: Math.min(steps, row.target),
    completed: steps >= row.target,
  };
}

async function summarize(
  db: Queries,
  accountId: string,
  timeZone: string,
): Promise<PointsSummary> {
  const today = dayAt(Date.now(), timeZone);
  const earliestDay = addDays(today, -SCORABLE_DAYS);
  const { points: total } = await requireAccount(db, accountId);
  const challenges = await findChallengesDuring(db, {
    from: earliestDay,
    to: END_OF_TIME,
  });
  const { from } = rangeCovering(
    weekOf(earliestDay),
    challenges.map(challengeGoal),
  );
  const recent = await findLines(db, accountId, { from, to: END_OF_TIME });
  const monthScore = await findScore(db, { accountId, month: monthOf(today) });
  return {
    total,
    level: levelOf(total),
    ...streaksOf(await findCompletedWeeks(db, accountId), today),
    today,
    monthPoints: monthScore?.points ?? 0,
    checkedInToday: isDayUsed("checkin", today, recent),
    week: weekProgress(recent, today),
    timeZone,
    challenges: challenges.map((row) => withProgress(row, recent, today)),
    recent,
  };
}

/** From one snapshot: the app adds waiting points to `total` unless `recent` already holds them. */
export function readPointsSummary(
  ctx: Context,
  accountId: string,
  timeZone: string,
): Promise<PointsSummary> {
  return ctx.db.snapshot((db) => summarize(db, accountId, timeZone));
}
