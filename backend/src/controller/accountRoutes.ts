import { routes } from "@gym-check/common";
import {
  changeAccount,
  enrol,
  requireAccount,
  toAccount,
} from "../service/accounts.ts";
import { eraseAccount } from "../service/erasure.ts";
import { issueInviteCode } from "../service/inviteCodes.ts";
import type { Api } from "./api.ts";

export function serveAccounts({ on, ctx }: Api): void {
  on(routes.createMember, ({ body }) => enrol(ctx, body));
  on(routes.updateMember, ({ params, body }) =>
    ctx.db.write(async (tx) =>
      toAccount(
        await changeAccount(tx, await requireAccount(tx, params.id), body),
      ),
    ),
  );
  on(routes.reissueInviteCode, ({ params }) =>
    ctx.db.write(async (tx) => ({
      user: toAccount(await requireAccount(tx, params.id)),
      inviteCode: await issueInviteCode(tx, params.id),
    })),
  );
  on(routes.deleteMember, async ({ params }) => {
    await eraseAccount(ctx, params.id);
    return {};
  });
}
