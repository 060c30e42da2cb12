import { clockAt, HOUR_MS } from "@gym-check/common";
import { findGym } from "../repository/gym.ts";
import { deleteExpiredThrottles } from "../repository/throttles.ts";
import { deleteTokensUnusedSince } from "../repository/tokens.ts";
import { TOKEN_LIFE_MS } from "../security/tokens.ts";
import type { Context } from "./context.ts";
import { sweepUnattachedMedia } from "./media.ts";

const QUIET_HOUR = "03";

/** Frees space. No rule waits for it: whatever has expired is already ignored when read. */
export async function tidyUp(ctx: Context): Promise<void> {
  const gym = await findGym(ctx.db.read);
  if (!gym) return;
  const now = Date.now();
  await ctx.db.write(async (tx) => {
    await deleteExpiredThrottles(tx, now);
    await deleteTokensUnusedSince(tx, now - TOKEN_LIFE_MS);
    await sweepUnattachedMedia(tx);
  });
  if (clockAt(now, gym.timeZone).startsWith(QUIET_HOUR)) await ctx.db.compact();
}

/** Tidies up each hour. Returns a function that stops it. */
export function startHousekeeping(
  ctx: Context,
  onError: (error: unknown) => void,
): () => Promise<void> {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running = tidyUp(ctx).catch(onError);
  }, HOUR_MS);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
