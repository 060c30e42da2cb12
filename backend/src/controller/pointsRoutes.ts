import { routes } from "@gym-check/common";
import {
  cancelChallenge,
  createChallenge,
  listStaffChallenges,
  updateChallenge,
} from "../service/challenges.ts";
import { checkIn } from "../service/checkIns.ts";
import { readPointsSummary } from "../service/pointsSummary.ts";
import { readStaffStatement, readStatement } from "../service/statement.ts";
import { voidEntry } from "../service/voiding.ts";
import type { Api } from "./api.ts";

export function servePoints({ on, ctx }: Api): void {
  on(routes.createCheckIn, ({ actor, gym, body }) =>
    checkIn(ctx, gym, actor.id, body),
  );
  on(routes.getPoints, ({ actor, gym }) =>
    readPointsSummary(ctx, actor.id, gym.timeZone),
  );
  on(routes.listEntries, ({ actor, query }) =>
    readStatement(ctx, actor.id, query.cursor),
  );
  on(routes.getMemberPoints, ({ params, gym }) =>
    readPointsSummary(ctx, params.id, gym.timeZone),
  );
  on(routes.listMemberEntries, ({ params, query }) =>
    readStaffStatement(ctx, params.id, query.cursor),
  );
  on(routes.voidEntry, async ({ params, body }) => ({
    voided: await voidEntry(ctx, params.entryId, body.reason),
  }));

  on(routes.listChallenges, ({ actor, gym }) =>
    readPointsSummary(ctx, actor.id, gym.timeZone),
  );
  on(routes.listStaffChallenges, ({ query }) =>
    listStaffChallenges(ctx, query.cursor),
  );
  on(routes.createChallenge, ({ body }) => createChallenge(ctx, body));
  on(routes.updateChallenge, ({ params, body }) =>
    updateChallenge(ctx, params.id, body),
  );
  on(routes.cancelChallenge, ({ params }) => cancelChallenge(ctx, params.id));
}
