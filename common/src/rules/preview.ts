import type { PointsSummary } from "../contract/points.ts";
import type { NoPointsReason, SetLog } from "../contract/sessions.ts";
import { type Award, awardsFor } from "./awards.ts";
import { dayAt } from "./calendar.ts";
import { correctSpan, reasonNotToScore, type SessionSpan } from "./sessions.ts";

export interface WaitingWorkout extends SessionSpan {
  sessionId: string;
  sheetName?: string;
  sets: readonly Pick<SetLog, "done">[];
}

export interface WorkoutPreview {
  sessionId: string;
  awards: Award[];
  noPointsReason?: NoPointsReason;
}

/** What queued workouts would earn if they reached the server now, in this order. */
export function previewWorkouts(
  known: Pick<PointsSummary, "timeZone" | "recent" | "challenges">,
  workouts: readonly WaitingWorkout[],
  nowMs: number,
): WorkoutPreview[] {
  const ledger = [...known.recent];
  return workouts.map(({ sessionId, sheetName, sets, ...reported }) => {
    const span = correctSpan(reported, nowMs);
    const noPointsReason = reasonNotToScore(span, sets, nowMs);
    if (noPointsReason) return { sessionId, awards: [], noPointsReason };
    // Its reply was lost, but the summary already counts it.
    if (ledger.some((line) => line.sourceId === sessionId)) {
      return { sessionId, awards: [] };
    }

    const awards = awardsFor(
      {
        reason: "workout",
        sourceId: sessionId,
        label: sheetName,
        day: dayAt(span.startedAtMs, known.timeZone),
        atMs: span.finishedAtMs,
      },
      ledger,
      known.challenges,
    );
    ledger.push(...awards);
    return awards.length > 0
      ? { sessionId, awards }
      : { sessionId, awards, noPointsReason: "already_scored_that_day" };
  });
}
