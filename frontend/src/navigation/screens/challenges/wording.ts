import type { Challenge, ChallengeMetric } from "@gym-check/common";
import { formatCount, joinFacts } from "../../../utils/format";
import { formatDate, formatDayRange } from "../../../utils/formatDate";

const METRIC_NOUNS: Record<ChallengeMetric, string> = {
  checkins: "check-in",
  workouts: "workout",
};

export const STATE_NAMES: Record<Challenge["state"], string> = {
  upcoming: "Upcoming",
  running: "Running",
  ended: "Ended",
  cancelled: "Cancelled",
};

/** "12 check-ins" */
export function describeGoal({ target, metric }: Challenge): string {
  return formatCount(target, METRIC_NOUNS[metric]);
}

const yearOf = (day: string): string => day.slice(0, 4);

/** "1 to 31 March", with years unless it lies within this one. */
export function describeDates(
  { startsAt, endsAt }: Challenge,
  today: string,
): string {
  const year = yearOf(endsAt);
  if (yearOf(startsAt) !== year) {
    return `${formatDate(startsAt)} to ${formatDate(endsAt)}`;
  }
  const days = formatDayRange(startsAt, endsAt);
  return year === yearOf(today) ? days : `${days} ${year}`;
}

/** "12 check-ins · 1 to 31 March" */
export function describeTerms(challenge: Challenge, today: string): string {
  return joinFacts(describeGoal(challenge), describeDates(challenge, today));
}
