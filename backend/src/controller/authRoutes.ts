import { routes } from "@gym-check/common";
import { revokeTokens } from "../security/tokens.ts";
import { activate } from "../service/activation.ts";
import { eraseAccount, pickErasedAccounts } from "../service/erasure.ts";
import { readProfile, updateProfile } from "../service/profile.ts";
import { changePassword, signIn } from "../service/signIn.ts";
import type { Api } from "./api.ts";

export function serveAuth({ on, ctx }: Api): void {
  on(routes.signIn, ({ body, request }) => signIn(ctx, body, request.ip));
  on(routes.activate, ({ actor, gym, body }) =>
    activate(ctx, actor, gym, body),
  );
  on(routes.signOut, async ({ actor }) => {
    await ctx.db.write((tx) =>
      revokeTokens(tx, actor.id, { only: actor.tokenHash }),
    );
    return {};
  });
  on(routes.changePassword, async ({ actor, body }) => {
    await changePassword(ctx, actor, body);
    return {};
  });
  on(routes.getMe, ({ actor }) => readProfile(ctx, actor));
  on(routes.updateMe, ({ actor, body }) => updateProfile(ctx, actor.id, body));
  on(routes.pickErasedAccounts, async ({ body }) => ({
    ids: await pickErasedAccounts(ctx, body.ids),
  }));
  on(routes.deleteMe, async ({ actor }) => {
    await eraseAccount(ctx, actor.id);
    return {};
  });
}
