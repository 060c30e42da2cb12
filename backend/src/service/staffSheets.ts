import { randomUUID } from "node:crypto";
import {
  foldForSearch,
  fullName,
  MAX_ACTIVE_SHEETS,
  type Exercise,
  type Sheet,
  type SheetContent,
} from "@gym-check/common";
import type { Queries, Transaction } from "../db/database.ts";
import type { AccountRow } from "../repository/accounts.ts";
import {
  findActiveSheets,
  toSheet,
  type SheetRow,
} from "../repository/sheets.ts";
import {
  findMemberSheets,
  findRecentExerciseLists,
  findSheet,
  insertSheet,
  updateSheet,
} from "../repository/staffSheets.ts";
import { requireAccount } from "./accounts.ts";
import type { Context } from "./context.ts";
import { requireMember } from "./members.ts";
import { notify } from "./notify.ts";
import { notFound, Refusal } from "./refusal.ts";

const MAX_LISTED_SHEETS = 50;
const SHEETS_READ_FOR_SUGGESTIONS = 2000;
const MAX_SUGGESTIONS = 500;

type StoredContent = Pick<SheetRow, "name" | "exercises">;

function toStoredContent({ name, exercises }: SheetContent): StoredContent {
  return { name, exercises: JSON.stringify(exercises) };
}

async function requireSheet(db: Queries, id: string): Promise<SheetRow> {
  const sheet = await findSheet(db, id);
  if (!sheet) throw notFound("Sheet");
  return sheet;
}

async function appendSheet(
  tx: Transaction,
  authorId: string,
  member: AccountRow,
  rotation: SheetRow[],
  { name, exercises }: StoredContent,
): Promise<SheetRow> {
  if (rotation.length >= MAX_ACTIVE_SHEETS) {
    throw new Refusal(
      409,
      "too_many_sheets",
      `${fullName(member)} already has ${MAX_ACTIVE_SHEETS} active sheets. Archive one first`,
    );
  }
  const sheet = await insertSheet(tx, {
    id: randomUUID(),
    accountId: member.id,
    createdBy: authorId,
    name,
    exercises,
    position: (rotation.at(-1)?.position ?? -1) + 1,
    active: 1,
    createdAt: Date.now(),
  });
  await notify(tx, {
    to: [member.id],
    category: "workout",
    title: "You have a new sheet",
    body: name,
    subject: { type: "sheet", id: sheet.id },
  });
  return sheet;
}

export async function listMemberSheets(
  ctx: Context,
  memberId: string,
): Promise<Sheet[]> {
  await requireAccount(ctx.db.read, memberId);
  const rows = await findMemberSheets(ctx.db.read, memberId, MAX_LISTED_SHEETS);
  return rows.map(toSheet);
}

export function createSheet(
  ctx: Context,
  authorId: string,
  memberId: string,
  content: SheetContent,
): Promise<Sheet> {
  return ctx.db.write(async (tx) => {
    const member = await requireMember(tx, memberId);
    const rotation = await findActiveSheets(tx, memberId);
    const stored = toStoredContent(content);
    return toSheet(await appendSheet(tx, authorId, member, rotation, stored));
  });
}

export function rewriteSheet(
  ctx: Context,
  sheetId: string,
  content: SheetContent,
): Promise<Sheet> {
  return ctx.db.write(async (tx) => {
    if (!(await requireSheet(tx, sheetId)).active) {
      throw new Refusal(
        409,
        "sheet_archived",
        "This sheet is archived. Copy it to the member to use it again",
      );
    }
    return toSheet(await updateSheet(tx, sheetId, toStoredContent(content)));
  });
}

export function archiveSheet(ctx: Context, sheetId: string): Promise<Sheet> {
  return ctx.db.write(async (tx) => {
    await requireSheet(tx, sheetId);
    return toSheet(await updateSheet(tx, sheetId, { active: 0 }));
  });
}

export function reorderSheets(
  ctx: Context,
  memberId: string,
  sheetIds: string[],
): Promise<void> {
  return ctx.db.write(async (tx) => {
    await requireMember(tx, memberId);
    const rotation = await findActiveSheets(tx, memberId);
    if (
      rotation.length !== sheetIds.length ||
      rotation.some((sheet) => !sheetIds.includes(sheet.id))
    ) {
      throw new Refusal(
        409,
        "sheets_changed",
        "The order must list each active sheet once. Someone may have just changed this member's sheets",
      );
    }
    for (const [position, sheetId] of sheetIds.entries()) {
      await updateSheet(tx, sheetId, { position });
    }
  });
}

/** All or nothing. Skipping an identical sheet makes a repeated request harmless. */
export function copySheet(
  ctx: Context,
  authorId: string,
  sheetId: string,
  memberIds: string[],
): Promise<{ copied: number; alreadyHadIt: number }> {
  return ctx.db.write(async (tx) => {
    const source = await requireSheet(tx, sheetId);
    const counts = { copied: 0, alreadyHadIt: 0 };
    for (const memberId of new Set(memberIds)) {
      const member = await requireMember(tx, memberId);
      const rotation = await findActiveSheets(tx, memberId);
      const hasIt = rotation.some(
        ({ name, exercises }) =>
          name === source.name && exercises === source.exercises,
      );
      if (!hasIt) await appendSheet(tx, authorId, member, rotation, source);
      counts[hasIt ? "alreadyHadIt" : "copied"] += 1;
    }
    return counts;
  });
}

/** Names that differ only in case or accents count as one, under the latest spelling. */
export async function listExerciseNames(ctx: Context): Promise<string[]> {
  const lists = await findRecentExerciseLists(
    ctx.db.read,
    SHEETS_READ_FOR_SUGGESTIONS,
  );
  const names = lists.flatMap((list) =>
    (JSON.parse(list) as Exercise[]).map((exercise) => exercise.exerciseName),
  );
  return [...Map.groupBy(names, foldForSearch).values()]
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_SUGGESTIONS)
    .flatMap((spellings) => spellings.slice(0, 1));
}
