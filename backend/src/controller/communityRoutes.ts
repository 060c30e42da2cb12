import { routes } from "@gym-check/common";
import { blockMember, listBlocks, unblockMember } from "../service/blocks.ts";
import {
  eraseComment,
  listComments,
  writeComment,
} from "../service/comments.ts";
import { listTaggable } from "../service/fellows.ts";
import { answerInvite, listInvites, sendInvite } from "../service/invites.ts";
import {
  erasePost,
  listPosts,
  publishPost,
  readPost,
} from "../service/posts.ts";
import { loadPresence } from "../service/presence.ts";
import {
  fileReport,
  listOpenReports,
  resolveReports,
} from "../service/reports.ts";
import type { Api } from "./api.ts";

export function serveCommunity({ on, ctx }: Api): void {
  on(routes.listPosts, ({ actor, query }) =>
    listPosts(ctx, actor, query.cursor),
  );
  on(routes.getPost, ({ actor, params }) =>
    readPost(ctx.db.read, actor, params.id),
  );
  on(routes.createPost, ({ actor, body }) => publishPost(ctx, actor, body));
  on(routes.deletePost, async ({ actor, params }) => {
    await erasePost(ctx, actor.id, params.id);
    return {};
  });

  on(routes.listComments, ({ actor, params, query }) =>
    listComments(ctx, actor, params.id, query.cursor),
  );
  on(routes.addComment, ({ actor, params, body }) =>
    writeComment(ctx, actor, params.id, body),
  );
  on(routes.removeComment, async ({ actor, params }) => {
    await eraseComment(ctx, actor.id, params.id);
    return {};
  });

  on(routes.listTaggableMembers, ({ actor, query }) =>
    listTaggable(ctx, actor, query),
  );
  on(routes.getTrainingNow, async ({ actor }) =>
    (await loadPresence(ctx))(actor),
  );

  on(routes.listInvites, ({ actor, query }) =>
    listInvites(ctx, actor, query.cursor),
  );
  on(routes.createInvite, ({ actor, body }) => sendInvite(ctx, actor, body));
  on(routes.answerInvite, ({ actor, params, body }) =>
    answerInvite(ctx, actor, params.id, body.state),
  );

  on(routes.listBlocks, ({ actor, query }) =>
    listBlocks(ctx, actor.id, query.cursor),
  );
  on(routes.createBlock, async ({ actor, body }) => {
    await blockMember(ctx, actor, body);
    return {};
  });
  on(routes.removeBlock, async ({ actor, params }) => {
    await unblockMember(ctx, actor.id, params.id);
    return {};
  });

  on(routes.listReports, ({ query }) => listOpenReports(ctx, query.cursor));
  on(routes.createReport, async ({ actor, body }) => {
    await fileReport(ctx, actor, body);
    return {};
  });
  on(routes.resolveReport, async ({ params, body }) => {
    await resolveReports(ctx, params.id, body.state);
    return {};
  });
}
