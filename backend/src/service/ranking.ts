import {
  addMonths,
  dayAt,
  daysLeftInMonth,
  displayName,
  fullName,
  monthOf,
  type Medal,
  type NameChoice,
  type Ranking,
  type RankingPage,
  type RankingQuery,
  type Score,
  type StaffRanking,
} from "@gym-check/common";
import { z } from "zod";
import { findEntry } from "../repository/entries.ts";
import { findMedalsOf, setMedalAnnounced } from "../repository/medals.ts";
import type { Contender } from "../repository/totals.ts";
import type { Context } from "./context.ts";
import { latestClosedMonth } from "./monthClose.ts";
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from "./paging.ts";
import { notFound } from "./refusal.ts";
import { countAhead, currentStandings, type Standings } from "./standings.ts";

type OwnPart = Pick<Ranking, "me" | "myMedal">;
export type SharedRanking = Omit<Ranking, keyof OwnPart>;

interface View {
  standings: Standings;
  month: string;
  today: string;
  afterPosition: number;
}

const pointsAndEntryId = z.tuple([z.int(), z.int()]);

/**
 * The best score that the next page can hold. A position would not do, since places shift between
 * two requests. The cursor leaves out the tie-break's instant, which is another member's last visit.
 */
async function scoreBelow(
  ctx: Context,
  [points, entryId]: [number, number],
): Promise<Score> {
  const entry = await findEntry(ctx.db.read, entryId);
  return { points, lastAt: entry?.at ?? Infinity, lastEntryId: entryId + 1 };
}

async function openView(
  ctx: Context,
  timeZone: string,
  query: RankingQuery,
): Promise<View> {
  const lastRead = decodeCursor(query.cursor, pointsAndEntryId);
  const start = lastRead && (await scoreBelow(ctx, lastRead));
  const today = dayAt(Date.now(), timeZone);
  const month = query.month || monthOf(today);
  const standings = await currentStandings(ctx, month, timeZone);
  const afterPosition = start ? countAhead(standings.order, start) : 0;
  return { standings, month, today, afterPosition };
}

function isListed(person: NameChoice): boolean {
  return person.displayMode !== "hidden";
}

function pageOf(
  { standings, month, today, afterPosition }: View,
  include: (contender: Contender) => boolean,
): RankingPage & { places: { position: number; contender: Contender }[] } {
  const { order, closedThrough, firstMonth } = standings;
  const places = [];
  for (
    let index = afterPosition;
    index < order.length && places.length < PAGE_QUERY_LIMIT;
    index += 1
  ) {
    const contender = order[index];
    if (contender && include(contender))
      places.push({ position: index + 1, contender });
  }
  const { items, next } = toPage(places, ({ contender }) => [
    contender.points,
    contender.lastEntryId,
  ]);

  const currentMonth = monthOf(today);
  const stateWhileOpen = month < currentMonth ? "counting" : "open";
  return {
    month,
    state: month <= closedThrough ? "closed" : stateWhileOpen,
    daysLeft: month === currentMonth ? daysLeftInMonth(today) : null,
    firstMonth:
      firstMonth && firstMonth < currentMonth ? firstMonth : currentMonth,
    currentMonth,
    medalsPending:
      month <= currentMonth && addMonths(month, -1) > closedThrough,
    places: items,
    next,
  };
}

function forMembers(view: View): SharedRanking {
  const { places, ...page } = pageOf(view, isListed);
  return {
    ...page,
    rows: places.map(({ position, contender }) => ({
      position,
      name: displayName(contender),
      points: contender.points,
    })),
    medals: view.standings.medals
      .filter(isListed)
      .map((holder) => ({ rank: holder.rank, name: displayName(holder) })),
  };
}

// Nearly every request is for the first page, which is the same for everyone.
const firstPages = new WeakMap<
  Standings,
  { today: string; page: SharedRanking }
>();

function firstPage(view: View): SharedRanking {
  const known = firstPages.get(view.standings);
  if (known?.today === view.today) return known.page;
  const page = forMembers(view);
  firstPages.set(view.standings, { today: view.today, page });
  return page;
}

function ownPart(
  { order, byAccount, medals }: Standings,
  accountId: string,
): OwnPart {
  const myMedal =
    medals.find((holder) => holder.accountId === accountId)?.rank ?? null;
  const own = byAccount.get(accountId);
  if (!own) return { me: null, myMedal };
  const ahead = countAhead(order, own);
  const above = order[ahead - 1];
  return {
    me: {
      position: ahead + 1,
      points: own.points,
      gap: above ? above.points - own.points : null,
    },
    myMedal,
  };
}

export async function readRanking(
  ctx: Context,
  accountId: string,
  timeZone: string,
  query: RankingQuery,
): Promise<{ shared: SharedRanking; own: OwnPart }> {
  const view = await openView(ctx, timeZone, query);
  return {
    shared: view.afterPosition === 0 ? firstPage(view) : forMembers(view),
    own: ownPart(view.standings, accountId),
  };
}

function identify(person: NameChoice & { accountId: string }): {
  memberId: string;
  name: string;
  hidden: boolean;
} {
  return {
    memberId: person.accountId,
    name: fullName(person),
    hidden: !isListed(person),
  };
}

export async function readStaffRanking(
  ctx: Context,
  timeZone: string,
  query: RankingQuery,
): Promise<StaffRanking> {
  const view = await openView(ctx, timeZone, query);
  const { places, ...page } = pageOf(view, () => true);
  return {
    ...page,
    rows: places.map(({ position, contender }) => ({
      position,
      points: contender.points,
      ...identify(contender),
    })),
    medals: view.standings.medals.map((holder) => ({
      rank: holder.rank,
      ...identify(holder),
    })),
  };
}

export async function listMedals(
  ctx: Context,
  accountId: string,
): Promise<Medal[]> {
  await latestClosedMonth(ctx);
  const rows = await findMedalsOf(ctx.db.read, accountId);
  return rows.map(({ month, rank, announced }) => ({
    month,
    rank,
    announced: announced === 1,
  }));
}

export async function markMedalAnnounced(
  ctx: Context,
  accountId: string,
  month: string,
): Promise<void> {
  if (!(await ctx.db.write((tx) => setMedalAnnounced(tx, accountId, month))))
    throw notFound("Medal");
}
