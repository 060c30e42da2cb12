import type { MemberChallenge } from "@gym-check/common";

const STATES_IN_ORDER = ["running", "upcoming", "ended"] as const;

/** What can still be won comes first. Within a state, the server's order stays: soonest to end. */
export function runningFirst(
  challenges: readonly MemberChallenge[],
): MemberChallenge[] {
  return STATES_IN_ORDER.flatMap((state) =>
    challenges.filter((challenge) => challenge.state === state),
  );
}
