import { type ActiveSheets, sheetAfter, toInstant } from "@gym-check/common";
import { findLastEnded, findLastFinished } from "../repository/sessions.ts";
import { findActiveSheets, toSheet } from "../repository/sheets.ts";
import type { Context } from "./context.ts";
import { listLastSets } from "./exerciseHistory.ts";

export async function loadActiveSheets(
  ctx: Context,
  accountId: string,
): Promise<ActiveSheets> {
  const db = ctx.db.read;
  // Read first, so that it never claims a workout which the reads below have missed.
  const ended = await findLastEnded(db, accountId);
  const finished = await findLastFinished(db, accountId);
  const sheets = (await findActiveSheets(db, accountId)).map(toSheet);
  const exerciseNames = sheets.flatMap((sheet) =>
    sheet.exercises.map((exercise) => exercise.exerciseName),
  );
  return {
    sheets,
    todayId: sheetAfter(
      sheets.map((sheet) => sheet.id),
      finished?.sheetId ?? null,
    ),
    lastSets: await listLastSets(db, accountId, exerciseNames),
    lastEndedAt: ended?.finishedAt ? toInstant(ended.finishedAt) : null,
  };
}
