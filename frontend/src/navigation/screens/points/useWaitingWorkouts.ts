import {
  type PointsSummary,
  previewWorkouts,
  type WorkoutPreview,
} from "@gym-check/common";
import { serverNowMs } from "../../../store/clockSlice";
import { useAppSelector, useAppStore } from "../../../store/hooks";
import { selectUnsyncedWorkouts } from "../../../store/session/selectors";
import { useTimeZone } from "../../../hooks/useTimeZone";

/** What each finished workout in the queue will earn, oldest first. Refused ones are not waiting. */
export function useWaitingWorkouts(summary?: PointsSummary): WorkoutPreview[] {
  const store = useAppStore();
  const timeZone = useTimeZone();
  const waiting = useAppSelector(selectUnsyncedWorkouts)
    .filter(({ kind, refusal }) => kind === "finish" && refusal === null)
    .map(({ sessionId, sheetName, body }) => ({
      sessionId,
      sheetName,
      sets: body.sets,
      startedAtMs: Date.parse(body.startedAt),
      finishedAtMs: Date.parse(body.finishedAt),
    }));
  return previewWorkouts(
    summary ?? { timeZone, recent: [], challenges: [] },
    waiting,
    serverNowMs(store.getState()),
  );
}
