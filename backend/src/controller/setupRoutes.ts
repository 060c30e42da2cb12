import { routes } from "@gym-check/common";
import { findGym } from "../repository/gym.ts";
import { setUpGym } from "../service/setup.ts";
import type { Api } from "./api.ts";

export function serveSetup({ on, ctx }: Api, setupToken: string): void {
  on(routes.getHealth, async () => ({
    status: "ok" as const,
    setUp: (await findGym(ctx.db.read)) !== undefined,
  }));
  on(routes.setUp, ({ body, request }) =>
    setUpGym(ctx, body, setupToken, request.ip),
  );
}
