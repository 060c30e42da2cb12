import { HOUR_MS, type TrainingNow } from "@gym-check/common";
import { findBlocksInvolving } from "../repository/blocks.ts";
import { findCheckedInSince } from "../repository/fellows.ts";
import type { Viewer } from "../repository/visibility.ts";
import type { Context } from "./context.ts";
import { nameFor } from "./fellows.ts";

const TRAINING_WINDOW_MS = 2 * HOUR_MS;
const MAX_LISTED = 200;

/** Reads who is training once, and returns what any one viewer may see of it. */
export async function loadPresence(
  ctx: Context,
): Promise<(viewer: Viewer) => TrainingNow> {
  const sinceMs = Date.now() - TRAINING_WINDOW_MS;
  const training = await findCheckedInSince(ctx.db.read, sinceMs, MAX_LISTED);
  const ids = training.map((member) => member.id);
  const blocks =
    ids.length > 0 ? await findBlocksInvolving(ctx.db.read, ids) : [];
  const apart = Map.groupBy(
    blocks.flatMap(({ blockerId, blockedId }) => [
      { from: blockerId, to: blockedId },
      { from: blockedId, to: blockerId },
    ]),
    (pair) => pair.from,
  );
  return (viewer) => {
    const pairs = viewer.role === "member" ? apart.get(viewer.id) : [];
    const unseen = new Set(pairs?.map((pair) => pair.to));
    return {
      members: training
        .filter((member) => !unseen.has(member.id))
        .map((member) => ({ name: nameFor(viewer, member) })),
    };
  };
}
