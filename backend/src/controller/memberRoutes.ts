import { routes } from "@gym-check/common";
import {
  addAssessment,
  listOwnAssessments,
  listSharedAssessments,
} from "../service/assessments.ts";
import { describeMember, listMembers, listVisits } from "../service/members.ts";
import type { Api } from "./api.ts";

export function serveMembers({ on, ctx }: Api): void {
  on(routes.listMembers, ({ query }) => listMembers(ctx, query));
  on(routes.getMember, ({ params }) => describeMember(ctx, params.id));
  on(routes.listMemberCheckIns, ({ params, query }) =>
    listVisits(ctx, params.id, query.cursor),
  );
  on(routes.listMyAssessments, ({ actor, query }) =>
    listOwnAssessments(ctx, actor.id, query.cursor),
  );
  on(routes.listMemberAssessments, ({ params, query }) =>
    listSharedAssessments(ctx, params.id, query.cursor),
  );
  on(routes.createAssessment, ({ actor, params, body }) =>
    addAssessment(ctx, actor.id, params.id, body),
  );
}
