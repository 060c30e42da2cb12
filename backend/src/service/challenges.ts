import { randomUUID } from "node:crypto";
import {
  bonusesDue,
  challengeContent,
  challengeGoal,
  day,
  dayAt,
  id,
  MAX_OPEN_CHALLENGES,
  monthOf,
  stepsToward,
  type Award,
  type Challenge,
  type ChallengeChanges,
  type ChallengeContent,
  type StaffChallenge,
} from "@gym-check/common";
import { z } from "zod";
import type { Queries, Transaction } from "../db/database.ts";
import {
  END_OF_TIME,
  findChallenge,
  findChallengePage,
  findChallengesDuring,
  saveChallenge,
  type ChallengeRow,
} from "../repository/challenges.ts";
import {
  countChallengeWinners,
  findChallengeBonuses,
  findLines,
  relabelChallengeBonuses,
} from "../repository/entries.ts";
import { readGym } from "../repository/gym.ts";
import {
  accountIdBatches,
  findLedgerOwners,
} from "../repository/ledgerOwner.ts";
import {
  deleteNotificationsAbout,
  renameInNotifications,
} from "../repository/notifications.ts";
import { recordAwards } from "./awards.ts";
import type { Context } from "./context.ts";
import { notify } from "./notify.ts";
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from "./paging.ts";
import { notFound, Refusal } from "./refusal.ts";
import { takeBack } from "./voiding.ts";

const ACCOUNTS_PER_BATCH = 200;
const PAYS_MANY = { alone: true };
const TERMS = ["metric", "target", "startsAt", "endsAt", "bonus"] as const;
const startAndId = z.tuple([day, id]);

export function toChallenge(
  { cancelledAt, ...terms }: ChallengeRow,
  today: string,
): Challenge {
  if (cancelledAt !== null) return { ...terms, state: "cancelled" };
  if (today < terms.startsAt) return { ...terms, state: "upcoming" };
  return { ...terms, state: today <= terms.endsAt ? "running" : "ended" };
}

async function gymToday(db: Queries): Promise<string> {
  return dayAt(Date.now(), (await readGym(db)).timeZone);
}

async function forStaff(
  db: Queries,
  row: ChallengeRow,
): Promise<StaffChallenge> {
  const winners = await countChallengeWinners(db, [row.id]);
  return {
    ...toChallenge(row, await gymToday(db)),
    winners: winners.get(row.id) ?? 0,
  };
}

export async function listStaffChallenges(
  ctx: Context,
  cursor: string | undefined,
): Promise<{ challenges: StaffChallenge[]; next: string | null }> {
  const db = ctx.db.read;
  const rows = await findChallengePage(
    db,
    decodeCursor(cursor, startAndId),
    PAGE_QUERY_LIMIT,
  );
  const { items, next } = toPage(rows, (row) => [row.startsAt, row.id]);
  const today = await gymToday(db);
  const winners = await countChallengeWinners(
    db,
    items.map((row) => row.id),
  );
  return {
    challenges: items.map((row) => ({
      ...toChallenge(row, today),
      winners: winners.get(row.id) ?? 0,
    })),
    next,
  };
}

/** Pays those who met a challenge before it existed, in the order in which they met it. */
async function payEarlierActivity(
  tx: Transaction,
  challenge: ChallengeRow,
): Promise<void> {
  const goal = challengeGoal(challenge);
  const owed: { accountId: string; awards: Award[]; stepId: number }[] = [];
  for await (const batch of accountIdBatches(tx, ACCOUNTS_PER_BATCH)) {
    for (const { id: accountId, status } of await findLedgerOwners(tx, batch)) {
      if (status === "deleted") continue;
      const ledger = await findLines(tx, accountId, goal);
      const step = stepsToward(goal, ledger)[goal.target - 1];
      if (step)
        owed.push({
          accountId,
          awards: bonusesDue([goal], ledger),
          stepId: step.id,
        });
    }
  }
  for (const { accountId, awards } of owed.sort(
    (a, b) => a.stepId - b.stepId,
  )) {
    await recordAwards(tx, accountId, awards);
  }
}

async function setTerms(
  tx: Transaction,
  challenge: ChallengeRow,
  today: string,
): Promise<void> {
  if (monthOf(challenge.startsAt) < monthOf(today)) {
    throw new Refusal(
      400,
      "starts_too_early",
      "A challenge can start on the 1st of this month at the earliest",
    );
  }
  await saveChallenge(tx, challenge);
  const open = await findChallengesDuring(tx, { from: today, to: END_OF_TIME });
  if (open.length > MAX_OPEN_CHALLENGES) {
    throw new Refusal(
      409,
      "too_many_challenges",
      `At most ${MAX_OPEN_CHALLENGES} challenges can be running or upcoming`,
    );
  }
  await payEarlierActivity(tx, challenge);
}

function describeTerms({ metric, target, bonus }: ChallengeContent): string {
  const activity = metric === "checkins" ? "Check in" : "Finish a workout";
  const days = target === 1 ? "once" : `on ${target} days`;
  return `${activity} ${days}${bonus > 0 ? ` for ${bonus} points` : ""}.`;
}

// Replaces the earlier notification, whose terms would now mislead.
async function announce(
  tx: Transaction,
  challenge: ChallengeRow,
  news: string,
): Promise<void> {
  await deleteNotificationsAbout(tx, challenge.id);
  await notify(tx, {
    to: "members",
    category: "challenges",
    title: `${news}: ${challenge.title}`,
    body: describeTerms(challenge),
    subject: { type: "challenge", id: challenge.id },
  });
}

export function createChallenge(
  ctx: Context,
  content: ChallengeContent,
): Promise<StaffChallenge> {
  return ctx.db.write(async (tx) => {
    const challenge = { ...content, id: randomUUID(), cancelledAt: null };
    await setTerms(tx, challenge, await gymToday(tx));
    await announce(tx, challenge, "New challenge");
    return forStaff(tx, challenge);
  }, PAYS_MANY);
}

async function requireUncancelled(
  db: Queries,
  challengeId: string,
): Promise<ChallengeRow> {
  const challenge = await findChallenge(db, challengeId);
  if (!challenge) throw notFound("Challenge");
  if (challenge.cancelledAt !== null) {
    throw new Refusal(
      409,
      "challenge_cancelled",
      "This challenge was cancelled",
    );
  }
  return challenge;
}

export function updateChallenge(
  ctx: Context,
  challengeId: string,
  changes: ChallengeChanges,
): Promise<StaffChallenge> {
  return ctx.db.write(async (tx) => {
    const before = await requireUncancelled(tx, challengeId);
    const after = { ...before, ...changes };
    if (TERMS.every((term) => after[term] === before[term])) {
      await saveChallenge(tx, after);
      await relabelChallengeBonuses(tx, challengeId, after.title);
      await renameInNotifications(tx, before, after.title);
      return forStaff(tx, after);
    }

    // A change of time zone can put the start back in the future after someone was paid.
    const { state, winners } = await forStaff(tx, before);
    if (state !== "upcoming" || winners > 0) {
      throw new Refusal(
        409,
        "challenge_started",
        "This challenge has started, so only its title can change",
      );
    }
    const [issue] =
      challengeContent.loose().safeParse(after).error?.issues ?? [];
    if (issue) throw new Refusal(400, "invalid_request", issue.message);
    await setTerms(tx, after, await gymToday(tx));
    await announce(tx, after, "Challenge changed");
    return forStaff(tx, after);
  }, PAYS_MANY);
}

export function cancelChallenge(
  ctx: Context,
  challengeId: string,
): Promise<StaffChallenge> {
  return ctx.db.write(async (tx) => {
    const cancelled = {
      ...(await requireUncancelled(tx, challengeId)),
      cancelledAt: Date.now(),
    };
    await saveChallenge(tx, cancelled);
    for (const bonus of await findChallengeBonuses(tx, challengeId)) {
      await takeBack(tx, bonus, "The gym cancelled this challenge");
    }
    await deleteNotificationsAbout(tx, challengeId);
    return forStaff(tx, cancelled);
  }, PAYS_MANY);
}
