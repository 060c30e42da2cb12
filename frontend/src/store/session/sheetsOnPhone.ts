import {
  type ActiveSheets,
  type SetLog,
  type Sheet,
  sheetAfter,
} from "@gym-check/common";
import { isSameExercise } from "./openSession";
import type { EndedSession } from "./sessionSlice";

export interface SheetsOnPhone {
  sheets: Sheet[];
  today: Sheet | undefined;
  lastSets: SetLog[];
}

/** The server's last answer, brought up to date with workouts that ended here since. `ended` is oldest first. */
export function sheetsOnPhone(
  known: ActiveSheets,
  ended: readonly EndedSession[],
): SheetsOnPhone {
  const { sheets, lastEndedAt } = known;
  const ids = sheets.map((sheet) => sheet.id);
  let { todayId, lastSets } = known;
  for (const { kind, body } of ended) {
    if (lastEndedAt && Date.parse(body.finishedAt) <= Date.parse(lastEndedAt)) {
      continue;
    }
    if (kind === "finish") todayId = sheetAfter(ids, body.sheetId);
    const done = body.sets.filter((set) => set.done);
    const untouched = lastSets.filter((old) =>
      done.every((set) => !isSameExercise(set.exerciseName, old.exerciseName)),
    );
    lastSets = [...untouched, ...done];
  }
  const today = sheets.find((sheet) => sheet.id === todayId);
  return { sheets, today, lastSets };
}
