import type { Queries, Transaction } from "../db/database.ts";
import {
  deleteThrottle,
  findThrottle,
  saveThrottle,
} from "../repository/throttles.ts";
import { Refusal } from "../service/refusal.ts";
import { hashSecret } from "./secrets.ts";

/** `max` strikes within `windowMs` pause a subject. Kept in the database, so all processes share it. */
export interface Limit {
  name: string;
  max: number;
  windowMs: number;
  /** Without it, the pause ends when the oldest strike leaves the window. */
  pauseMs?: number;
  message: string;
}

// Subjects include e-mails and addresses, which should not be readable in the table.
function keyOf(limit: Limit, subject: string): string {
  return hashSecret(`${limit.name} ${subject}`);
}

export async function assertNotPaused(
  db: Queries,
  limit: Limit,
  subject: string,
): Promise<void> {
  const row = await findThrottle(db, keyOf(limit, subject));
  if (row && row.pausedUntil > Date.now()) {
    throw new Refusal(429, "too_many_requests", limit.message);
  }
}

/** A thrown refusal undoes the write, so return from it first and throw afterwards. */
export async function recordStrike(
  tx: Transaction,
  limit: Limit,
  subject: string,
): Promise<void> {
  const key = keyOf(limit, subject);
  const now = Date.now();
  const row = await findThrottle(tx, key);
  const earlier = row ? (JSON.parse(row.strikes) as number[]) : [];
  const strikes = [...earlier.filter((at) => at > now - limit.windowMs), now];
  const pauseEnd = limit.pauseMs
    ? now + limit.pauseMs
    : Math.min(...strikes) + limit.windowMs;
  const pausedUntil = strikes.length >= limit.max ? pauseEnd : 0;
  await saveThrottle(tx, {
    key,
    strikes: JSON.stringify(strikes),
    pausedUntil,
    expiresAt: Math.max(pausedUntil, now + limit.windowMs),
  });
}

/** Counts one use of a rate limit, or refuses it. */
export async function spendAllowance(
  tx: Transaction,
  limit: Limit,
  subject: string,
): Promise<void> {
  await assertNotPaused(tx, limit, subject);
  await recordStrike(tx, limit, subject);
}

export function forgiveStrikes(
  tx: Transaction,
  limit: Limit,
  subject: string,
): Promise<void> {
  return deleteThrottle(tx, keyOf(limit, subject));
}
