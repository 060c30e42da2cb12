import { routes } from "@gym-check/common";
import { findTrainedDays } from "../repository/sessions.ts";
import { loadActiveSheets } from "../service/activeSheets.ts";
import {
  listBestWeights,
  listTrainedExercises,
} from "../service/exerciseHistory.ts";
import { listObservedSessions, listSessions } from "../service/history.ts";
import {
  abandonSession,
  discardSession,
  finishSession,
  saveSession,
} from "../service/sessions.ts";
import type { Api } from "./api.ts";

export function serveSessions({ on, ctx }: Api): void {
  on(routes.getActiveSheets, ({ actor }) => loadActiveSheets(ctx, actor.id));
  on(routes.saveSession, ({ actor, body }) =>
    saveSession(ctx, actor.id, body.id, body),
  );
  on(routes.finishSession, ({ actor, params, body }) =>
    finishSession(ctx, actor.id, params.id, body),
  );
  on(routes.abandonSession, ({ actor, params, body }) =>
    abandonSession(ctx, actor.id, params.id, body),
  );
  on(routes.discardSession, async ({ actor, params }) => {
    await discardSession(ctx, actor.id, params.id);
    return {};
  });
  on(routes.listSessions, ({ actor, query }) =>
    listSessions(ctx, actor.id, query),
  );
  on(routes.listTrainedDays, async ({ actor, query }) => ({
    days: await findTrainedDays(ctx.db.read, actor.id, query.month),
  }));
  on(routes.listTrainedExercises, async ({ actor }) => ({
    exercises: await listTrainedExercises(ctx.db.read, actor.id),
  }));
  on(routes.listBestWeights, async ({ actor, query }) => ({
    bests: await listBestWeights(ctx.db.read, actor.id, query.exerciseName),
  }));
  on(routes.listMemberSessions, ({ params, query }) =>
    listObservedSessions(ctx, params.id, query.cursor),
  );
}
