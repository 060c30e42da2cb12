import { ranking, routes } from "@gym-check/common";
import {
  listMedals,
  markMedalAnnounced,
  readRanking,
  readStaffRanking,
  type SharedRanking,
} from "../service/ranking.ts";
import type { Api } from "./api.ts";
import { serializerFor } from "./serializer.ts";

const OWN_FIELDS = { me: true, myMedal: true } as const;
const sharedJson = serializerFor(ranking.omit(OWN_FIELDS));
const ownJson = serializerFor(ranking.pick(OWN_FIELDS));

const serialised = new WeakMap<SharedRanking, string>();

/** The page as JSON without its closing brace. It passes through the contract once, however many read it. */
function openJson(shared: SharedRanking): string {
  let json = serialised.get(shared);
  if (json === undefined) {
    json = sharedJson(shared).slice(0, -1);
    serialised.set(shared, json);
  }
  return json;
}

export function serveRanking({ on, ctx }: Api): void {
  on(routes.getRanking, async ({ actor, gym, query, reply }) => {
    const { shared, own } = await readRanking(
      ctx,
      actor.id,
      gym.timeZone,
      query,
    );
    return reply
      .type("application/json")
      .send(`${openJson(shared)},${ownJson(own).slice(1)}`);
  });
  on(routes.getStaffRanking, ({ gym, query }) =>
    readStaffRanking(ctx, gym.timeZone, query),
  );
  on(routes.listMedals, async ({ actor }) => ({
    medals: await listMedals(ctx, actor.id),
  }));
  on(routes.markMedalAnnounced, async ({ actor, params }) => {
    await markMedalAnnounced(ctx, actor.id, params.month);
    return {};
  });
}
