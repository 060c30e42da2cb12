import { sessionEnding, sessionProgress } from "@gym-check/common";
import { z } from "zod";

const change = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("progress"), body: sessionProgress }),
  z.object({ kind: z.enum(["finish", "abandon"]), body: sessionEnding }),
  z.object({ kind: z.literal("discard") }),
]);
export type Change = z.infer<typeof change>;

const queueItem = z.object({
  sessionId: z.string(),
  /** Tells a reply to this change from a reply to the one that it replaced. */
  revision: z.int(),
  change,
  /** The server's reason, once it has refused the item and it is set aside. */
  refusal: z.string().nullable(),
});
export type QueueItem = z.infer<typeof queueItem>;

export const queue = z.object({
  items: z.array(queueItem),
  lastRevision: z.int(),
});
export type Queue = z.infer<typeof queue>;

export const EMPTY_QUEUE: Queue = { items: [], lastRevision: 0 };

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/**
 * Every change carries the whole session, so a newer one takes the place of the
 * one that waits. The queue never holds more than one item for each workout.
 */
export function withChange(
  current: Queue,
  sessionId: string,
  newest: Change,
): Queue {
  const revision = current.lastRevision + 1;
  const item = { sessionId, revision, change: newest, refusal: null };
  const replaces = (other: QueueItem): boolean => other.sessionId === sessionId;
  return {
    lastRevision: revision,
    items: current.items.some(replaces)
      ? current.items.map((other) => (replaces(other) ? item : other))
      : [...current.items, item],
  };
}

export function withoutItem(current: Queue, revision: number): Queue {
  return {
    ...current,
    items: current.items.filter((item) => item.revision !== revision),
  };
}

export function withItemSetAside(
  current: Queue,
  revision: number,
  refusal: string,
): Queue {
  return {
    ...current,
    items: current.items.map((item) =>
      item.revision === revision ? { ...item, refusal } : item,
    ),
  };
}

export function nextToSend(current: Queue): QueueItem | undefined {
  return current.items.find((item) => item.refusal === null);
}

/** What a failed request means for its item. `status` is absent when no reply came. */
export function verdictOn(status?: number): "retry" | "pause" | "setAside" {
  if (status === 401) return "pause";
  if (status === undefined || status === 408 || status === 429) return "retry";
  return status >= 400 && status < 500 ? "setAside" : "retry";
}

/** `jitter`, from 0 to 1, keeps a gym's phones from all coming back at the same instant. */
export function retryDelayMs(failures: number, jitter: number): number {
  const ceilingMs = Math.min(
    LONGEST_RETRY_MS,
    FIRST_RETRY_MS * 2 ** (failures - 1),
  );
  return Math.round(ceilingMs * (1 - jitter / 2));
}
