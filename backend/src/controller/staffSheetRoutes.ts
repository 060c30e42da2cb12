import { routes } from "@gym-check/common";
import {
  archiveSheet,
  copySheet,
  createSheet,
  listExerciseNames,
  listMemberSheets,
  reorderSheets,
  rewriteSheet,
} from "../service/staffSheets.ts";
import type { Api } from "./api.ts";

export function serveStaffSheets({ on, ctx }: Api): void {
  on(routes.listMemberSheets, async ({ params }) => ({
    sheets: await listMemberSheets(ctx, params.id),
  }));
  on(routes.createSheet, ({ actor, params, body }) =>
    createSheet(ctx, actor.id, params.id, body),
  );
  on(routes.reorderSheets, async ({ params, body }) => {
    await reorderSheets(ctx, params.id, body.sheetIds);
    return {};
  });
  on(routes.updateSheet, ({ params, body }) =>
    rewriteSheet(ctx, params.id, body),
  );
  on(routes.archiveSheet, ({ params }) => archiveSheet(ctx, params.id));
  on(routes.copySheet, ({ actor, params, body }) =>
    copySheet(ctx, actor.id, params.id, body.memberIds),
  );
  on(routes.listExerciseNames, async () => ({
    names: await listExerciseNames(ctx),
  }));
}
