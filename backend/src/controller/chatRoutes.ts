import { routes } from "@gym-check/common";
import {
  listMessages,
  listThreads,
  markThreadRead,
} from "../service/threads.ts";
import type { Api } from "./api.ts";

export function serveChat({ on, ctx }: Api): void {
  on(routes.listThreads, ({ actor, query }) =>
    listThreads(ctx, actor, query.cursor),
  );
  on(routes.listMessages, ({ actor, params, query }) =>
    listMessages(ctx, actor, params.id, query),
  );
  on(routes.markThreadRead, async ({ actor, params, body }) => {
    await markThreadRead(ctx, actor, params.id, body.seq);
    return {};
  });
}
