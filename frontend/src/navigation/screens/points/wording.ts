import {
  addDays,
  type Award,
  clockAt,
  dayAt,
  type Entry,
  type PointReason,
  sumOfPoints,
} from "@gym-check/common";
import { formatCount, joinFacts } from "../../../utils/format";
import {
  formatDay,
  formatDayOfMonth,
  formatDayRange,
  formatMonth,
} from "../../../utils/formatDate";

export const REASON_TITLES: Record<PointReason, string> = {
  checkin: "Check-in",
  workout: "Workout",
  week: "Completed week",
  challenge: "Challenge",
  event: "Event",
};

/** A paid entry in the shape that the rules give to one that is only expected. */
export function toAward(entry: Entry): Award {
  return { ...entry, atMs: Date.parse(entry.at) };
}

/** What an award was for: "8 to 14 March", "Sheet B · 19:10". */
export function describeAward(award: Award, timeZone: string): string {
  if (award.reason === "week" && award.sourceId) {
    return formatDayRange(award.sourceId, addDays(award.sourceId, 6));
  }
  if (award.reason === "challenge") return award.label ?? "";
  const time = clockAt(award.atMs, timeZone);
  const endDay = dayAt(award.atMs, timeZone);
  return joinFacts(
    award.label,
    endDay === award.day ? time : `${time} on ${formatDayOfMonth(endDay)}`,
  );
}

/** Why an entry counts for less than it says, if it does. */
export function explainEntry(entry: Entry): string | undefined {
  if (entry.voided) {
    return entry.voidReason ? `Voided: ${entry.voidReason}` : "Voided";
  }
  if (!entry.late) return undefined;
  return `Late: it arrived after ${formatMonth(entry.month)} closed, so it counts for everything but the ranking.`;
}

/** Says how much of what was just paid came too late for its ranking. */
export function explainLateAwards(
  awards: readonly Entry[],
): string | undefined {
  const late = awards.filter((award) => award.late);
  const [first] = late;
  if (!first) return undefined;
  return `${formatMonth(first.month)} had closed, so the ranking leaves out ${formatCount(sumOfPoints(late), "point")}.`;
}

/** "the workout of Friday 12 March" */
export function nameEntry({ reason, day }: Entry): string {
  return `the ${REASON_TITLES[reason].toLowerCase()} of ${formatDay(day)}`;
}
