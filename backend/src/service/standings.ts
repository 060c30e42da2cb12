import {
  addMonths,
  compareScores,
  latestMonthDue,
  type Score,
} from "@gym-check/common";
import { sharedRead } from "../db/sharedRead.ts";
import { findMedalHolders, type MedalHolder } from "../repository/medals.ts";
import {
  findContenders,
  findFirstScoredMonth,
  readLedgerVersion,
  type Contender,
  type LedgerVersion,
} from "../repository/totals.ts";
import { perContext, type Context } from "./context.ts";
import { latestClosedMonth } from "./monthClose.ts";

const MAX_CACHED_MONTHS = 3;
/** Each move shifts the whole order, so past this many, loading the month again is quicker. */
const MAX_ENTRIES_TO_CATCH_UP = 2000;

/** One month's order, held in memory. Read it without awaiting: the next refresh changes it in place. */
export interface Standings {
  version: LedgerVersion;
  closedThrough: string;
  firstMonth: string | undefined;
  /** First place first, hidden members included. */
  order: Contender[];
  byAccount: Map<string, Contender>;
  /** Of the month before. */
  medals: MedalHolder[];
}

interface Slot {
  standings?: Standings;
  /** Refreshes run one at a time, so an older reading never overwrites a newer one. */
  refreshing: Promise<unknown>;
}

const readSharedVersion = sharedRead(readLedgerVersion);
const slotsOf = perContext(() => new Map<string, Slot>());

/** How many in `order` are ahead of a score. */
export function countAhead(order: readonly Score[], score: Score): number {
  let low = 0;
  let high = order.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareScores(order[middle] ?? score, score) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function place({ order, byAccount }: Standings, contender: Contender): void {
  const before = byAccount.get(contender.accountId);
  if (before) order.splice(countAhead(order, before), 1);
  order.splice(countAhead(order, contender), 0, contender);
  byAccount.set(contender.accountId, contender);
}

async function load(ctx: Context, month: string): Promise<Standings> {
  const db = ctx.db.read;
  await latestClosedMonth(ctx);
  // The version comes first: rows newer than it only cause one more refresh.
  const version = await readLedgerVersion(db);
  const closedThrough = await latestClosedMonth(ctx);
  const order = await findContenders(db, month, {
    closed: month <= closedThrough,
  });
  return {
    version,
    closedThrough,
    firstMonth: await findFirstScoredMonth(db),
    order: order.sort(compareScores),
    byAccount: new Map(
      order.map((contender) => [contender.accountId, contender]),
    ),
    medals: await findMedalHolders(db, addMonths(month, -1)),
  };
}

/** New entries move only their owners. Anything else raises the revision, and loads the month again. */
async function catchUp(
  ctx: Context,
  month: string,
  known: Standings,
): Promise<Standings> {
  const db = ctx.db.read;
  const version = await readLedgerVersion(db);
  if (version.revision !== known.version.revision) return load(ctx, month);
  if (month <= known.closedThrough) return { ...known, version };
  const newEntries = version.lastEntryId - known.version.lastEntryId;
  if (newEntries > MAX_ENTRIES_TO_CATCH_UP) return load(ctx, month);
  const moved = await findContenders(db, month, {
    closed: false,
    afterEntryId: known.version.lastEntryId,
  });
  const firstMonth = await findFirstScoredMonth(db);
  for (const contender of moved) place(known, contender);
  return { ...known, version, firstMonth };
}

function slotFor(ctx: Context, month: string): Slot {
  const slots = slotsOf(ctx);
  const slot = slots.get(month) ?? { refreshing: Promise.resolve() };
  slots.delete(month);
  slots.set(month, slot);
  if (slots.size > MAX_CACHED_MONTHS) {
    const [leastRecent = month] = slots.keys();
    slots.delete(leastRecent);
  }
  return slot;
}

/** A month's standings, true to this instant on every process. The same object while nothing changes. */
export async function currentStandings(
  ctx: Context,
  month: string,
  timeZone: string,
): Promise<Standings> {
  const due = latestMonthDue(Date.now(), timeZone);
  const { revision, lastEntryId } = await readSharedVersion(ctx.db.read);
  const isCurrent = ({ version, closedThrough }: Standings): boolean =>
    version.revision === revision &&
    version.lastEntryId >= lastEntryId &&
    closedThrough >= due;

  const slot = slotFor(ctx, month);
  if (slot.standings && isCurrent(slot.standings)) return slot.standings;

  const refreshed = slot.refreshing.then(async () => {
    const known = slot.standings;
    if (known && isCurrent(known)) return known;
    slot.standings = await (known && known.closedThrough >= due
      ? catchUp(ctx, month, known)
      : load(ctx, month));
    return slot.standings;
  });
  // The caller hears of a failure; the next refresh only waits its turn.
  slot.refreshing = refreshed.catch(() => undefined);
  return refreshed;
}
