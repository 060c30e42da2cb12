import { routes } from "@gym-check/common";
import { createKey, listKeys, revokeKey } from "../service/accessKeys.ts";
import {
  currentCheckInCode,
  receptionView,
  rotateCheckInCode,
} from "../service/checkInCode.ts";
import { changeGymRules, toGym } from "../service/gym.ts";
import type { Api } from "./api.ts";

export function serveGym({ on, ctx }: Api): void {
  on(routes.getGym, ({ actor, gym }) => toGym(gym, actor.role));
  on(routes.updateGym, async ({ actor, body }) =>
    toGym(await changeGymRules(ctx, body), actor.role),
  );
  on(routes.getCheckInCode, ({ gym }) => currentCheckInCode(ctx, gym));
  on(routes.rotateCheckInCode, () => rotateCheckInCode(ctx));
  on(routes.getReceptionCode, ({ gym }) => receptionView(ctx, gym));
  on(routes.listKeys, async () => ({ keys: await listKeys(ctx) }));
  on(routes.createKey, ({ body }) => createKey(ctx, body.kind, body.name));
  on(routes.revokeKey, async ({ params }) => {
    await revokeKey(ctx, params.id);
    return {};
  });
}
