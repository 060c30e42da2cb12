import type { Context } from "../../service/context.ts";
import { loadPresence } from "../../service/presence.ts";
import { send, type Peer } from "./peer.ts";

/** Changes within this time share one reading, so a rush of check-ins costs little. */
const GATHER_MS = 200;

export interface PresenceFeed {
  /** Soon sends "Training now" to each peer whose view differs from the last one it got. */
  refresh(): void;
  stop(): void;
}

export function createPresenceFeed(
  ctx: Context,
  peers: ReadonlySet<Peer>,
  enqueue: (job: () => Promise<void>) => void,
): PresenceFeed {
  const lastSent = new WeakMap<Peer, string>();
  let timer: NodeJS.Timeout | undefined;

  async function broadcast(): Promise<void> {
    timer = undefined;
    const viewOf = await loadPresence(ctx);
    for (const peer of peers) {
      const view = viewOf(peer);
      const written = JSON.stringify(view);
      if (lastSent.get(peer) === written) continue;
      lastSent.set(peer, written);
      send(peer.socket, { type: "presence.training", ...view });
    }
  }

  return {
    refresh() {
      if (peers.size > 0)
        timer ??= setTimeout(() => enqueue(broadcast), GATHER_MS);
    },
    stop: () => clearTimeout(timer),
  };
}
