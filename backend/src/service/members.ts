import {
  day,
  id,
  levelOf,
  optionalText,
  toInstant,
  type ListedMember,
  type MemberDetail,
  type MemberFilter,
  type Visit,
} from "@gym-check/common";
import { z } from "zod";
import type { Queries } from "../db/database.ts";
import type { AccountRow } from "../repository/accounts.ts";
import {
  findMembers,
  findVisits,
  type ListedRow,
} from "../repository/members.ts";
import { findActiveSheets } from "../repository/sheets.ts";
import { requireAccount, toAccount } from "./accounts.ts";
import type { Context } from "./context.ts";
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from "./paging.ts";
import { Refusal } from "./refusal.ts";

const memberKey = z.tuple([z.int(), optionalText("Name", 600), id]);

export async function requireMember(
  db: Queries,
  accountId: string,
): Promise<AccountRow> {
  const account = await requireAccount(db, accountId);
  if (account.role !== "member") {
    throw new Refusal(
      409,
      "not_a_member",
      "This is a staff account. Staff who train use a member account",
    );
  }
  return account;
}

function toListedMember(row: ListedRow): ListedMember {
  return {
    ...toAccount(row),
    lastCheckInAt:
      row.lastCheckInAt === null ? null : toInstant(row.lastCheckInAt),
    hasSheet: Boolean(row.hasSheet),
  };
}

export async function listMembers(
  ctx: Context,
  { cursor, ...filter }: MemberFilter & { cursor?: string },
): Promise<{ members: ListedMember[]; next: string | null }> {
  const { items, next } = toPage(
    await findMembers(
      ctx.db.read,
      filter,
      decodeCursor(cursor, memberKey),
      PAGE_QUERY_LIMIT,
    ),
    (row) => [row.lastCheckInAt ?? 0, row.searchName, row.id],
  );
  return { members: items.map(toListedMember), next };
}

export async function describeMember(
  ctx: Context,
  accountId: string,
): Promise<MemberDetail> {
  const account = await requireAccount(ctx.db.read, accountId);
  const sheets = await findActiveSheets(ctx.db.read, accountId);
  return {
    ...toListedMember({ ...account, hasSheet: sheets.length > 0 }),
    externalId: account.externalId,
    assessmentConsent: account.assessmentConsent === 1,
    points: account.points,
    level: levelOf(account.points),
  };
}

export async function listVisits(
  ctx: Context,
  accountId: string,
  cursor: string | undefined,
): Promise<{ checkIns: Visit[]; next: string | null }> {
  await requireAccount(ctx.db.read, accountId);
  const { items, next } = toPage(
    await findVisits(
      ctx.db.read,
      accountId,
      decodeCursor(cursor, day),
      PAGE_QUERY_LIMIT,
    ),
    (row) => row.day,
  );
  return {
    checkIns: items.map((row) => ({ ...row, at: toInstant(row.at) })),
    next,
  };
}
