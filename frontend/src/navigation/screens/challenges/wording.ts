import type { Challenge, ChallengeMetric } from "@gym-check/common";
import { formatCount, joinFacts } from "../../../utils/format";
import { formatDayRange } from "../../../utils/formatDate";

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

/** "12 check-ins · 1 to 31 March" */
export function describeTerms(challenge: Challenge): string {
  return joinFacts(
    formatCount(challenge.target, METRIC_NOUNS[challenge.metric]),
    formatDayRange(challenge.startsAt, challenge.endsAt),
  );
}
