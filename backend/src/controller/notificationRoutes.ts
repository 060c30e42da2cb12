import { routes } from "@gym-check/common";
import { markInboxRead, readInbox } from "../service/inbox.ts";
import { notify } from "../service/notify.ts";
import type { Api } from "./api.ts";

export function serveNotifications({ on, ctx }: Api): void {
  on(routes.listNotifications, ({ actor, query }) =>
    readInbox(ctx, actor.id, query.cursor),
  );
  on(routes.markNotificationsRead, async ({ actor, body }) => {
    await markInboxRead(ctx, actor.id, body.upToId);
    return {};
  });
  on(routes.sendAnnouncement, async ({ body }) => {
    await ctx.db.write((tx) => notify(tx, { to: "members", ...body }));
    return {};
  });
}
