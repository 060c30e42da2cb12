import { routes } from "@gym-check/common";
import {
  cancelEvent,
  changeEvent,
  createEvent,
} from "../service/eventPlanning.ts";
import { attendEvent, listEvents, readAttendance } from "../service/events.ts";
import type { Api } from "./api.ts";

export function serveEvents({ on, ctx }: Api): void {
  on(routes.listEvents, ({ actor, query }) => listEvents(ctx, actor.id, query));
  on(routes.attendEvent, ({ actor, params, body }) =>
    attendEvent(ctx, actor.id, params.id, body.distanceM),
  );
  on(routes.createEvent, ({ body }) => createEvent(ctx, body));
  on(routes.getEvent, ({ actor, params }) =>
    readAttendance(ctx, actor.id, params.id),
  );
  on(routes.updateEvent, ({ actor, params, body }) =>
    changeEvent(ctx, actor.id, params.id, body),
  );
  on(routes.cancelEvent, async ({ actor, params }) => {
    await cancelEvent(ctx, actor.id, params.id);
    return {};
  });
}
