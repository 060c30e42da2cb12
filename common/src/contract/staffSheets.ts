import { z } from "zod";
import { acknowledged, id, idParams } from "./fields.ts";
import { route } from "./route.ts";
import { sheet, sheetContent } from "./sheet.ts";

export const MAX_ACTIVE_SHEETS = 12;
export const MAX_SHEET_COPIES = 200;

const sheetBody = z.strictObject(sheetContent.shape);
export type SheetContent = z.infer<typeof sheetBody>;

export const staffSheetRoutes = {
  listMemberSheets: route({
    method: "GET",
    path: "/staff/members/:id/sheets",
    summary: "A member's active sheets in order, then the latest archived ones",
    access: "staff",
    params: idParams,
    response: z.object({ sheets: z.array(sheet) }),
  }),
  createSheet: route({
    method: "POST",
    path: "/staff/members/:id/sheets",
    summary: "Give a member a new sheet, after the ones they have",
    access: "staff",
    params: idParams,
    body: sheetBody,
    response: sheet,
  }),
  reorderSheets: route({
    method: "PUT",
    path: "/staff/members/:id/sheet-order",
    summary: "Put all of a member's active sheets in a new order",
    access: "staff",
    params: idParams,
    body: z.strictObject({ sheetIds: z.array(id).max(MAX_ACTIVE_SHEETS) }),
    response: acknowledged,
  }),
  updateSheet: route({
    method: "PUT",
    path: "/staff/sheets/:id",
    summary: "Rewrite an active sheet; past sessions keep what it was",
    access: "staff",
    params: idParams,
    body: sheetBody,
    response: sheet,
  }),
  archiveSheet: route({
    method: "POST",
    path: "/staff/sheets/:id/archive",
    summary: "Take a sheet out of a member's rotation",
    access: "staff",
    params: idParams,
    response: sheet,
  }),
  copySheet: route({
    method: "POST",
    path: "/staff/sheets/:id/copies",
    summary: "Copy a sheet to members; one who already has it is left alone",
    access: "staff",
    params: idParams,
    body: z.strictObject({
      memberIds: z
        .array(id)
        .min(1, "Choose at least one member")
        .max(
          MAX_SHEET_COPIES,
          `Copy to at most ${MAX_SHEET_COPIES} members at once`,
        ),
    }),
    response: z.object({ copied: z.int(), alreadyHadIt: z.int() }),
  }),
  listExerciseNames: route({
    method: "GET",
    path: "/staff/exercise-names",
    summary: "The exercise names on recent active sheets, most used first",
    access: "staff",
    response: z.object({ names: z.array(z.string()) }),
  }),
};
