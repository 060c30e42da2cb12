import type { WebSocket } from "@fastify/websocket";
import type { ServerFrame } from "@gym-check/common";
import type { FastifyBaseLogger } from "fastify";
import type { DatabaseEvent } from "../../db/events.ts";
import { findMessage } from "../../repository/threads.ts";
import { authenticate, type Actor } from "../../security/tokens.ts";
import type { Context } from "../../service/context.ts";
import { pushesOf } from "../../service/inbox.ts";
import { takesPart, toMessage } from "../../service/threads.ts";
import { hangUp, send, type Peer } from "./peer.ts";
import { createPresenceFeed } from "./presenceFeed.ts";

const MAX_SOCKETS_PER_ACCOUNT = 20;

/** This process's signed-in sockets, and what each hears of the database's events. */
export interface Hub {
  /** Sends `ready`, or closes the socket and resolves to nothing. */
  admit(socket: WebSocket, token: string): Promise<Peer | undefined>;
  /** Closes the socket unless its token still gives the same access. */
  confirm(peer: Peer): Promise<boolean>;
  refreshPresence(): void;
  stop(): Promise<void>;
}

export function createHub(ctx: Context, log: FastifyBaseLogger): Hub {
  const peers = new Set<Peer>();
  const presence = createPresenceFeed(ctx, peers, (job) => void relay(job));
  let queue: Promise<unknown> = Promise.resolve();

  // One job at a time: messages keep their order, and none overtakes a sign-out.
  function inTurn<T>(job: () => Promise<T>): Promise<T> {
    const result = queue.then(job);
    queue = result.catch(() => undefined);
    return result;
  }

  function relay(job: () => Promise<void>): Promise<void> {
    return inTurn(() =>
      job().catch((err: unknown) => {
        log.error({ err }, "An event could not be relayed to sockets");
        resyncAll();
      }),
    );
  }

  function resyncAll(): void {
    for (const peer of peers) hangUp(peer.socket, "resync");
  }

  function peersOf(accountId: string): Peer[] {
    return [...peers].filter((peer) => peer.id === accountId);
  }

  function sendTo(hears: (peer: Peer) => boolean, frame: ServerFrame): void {
    for (const peer of peers) if (hears(peer)) send(peer.socket, frame);
  }

  async function identify(
    socket: WebSocket,
    token: string,
  ): Promise<Actor | undefined> {
    const caller = await authenticate(ctx, token);
    if (caller && !caller.actor.invited) return caller.actor;
    hangUp(socket, "signedOut");
    return undefined;
  }

  async function confirm(peer: Peer): Promise<boolean> {
    const actor = await identify(peer.socket, peer.token);
    if (actor && actor.role !== peer.role) hangUp(peer.socket, "resync");
    return actor?.role === peer.role;
  }

  async function join(
    socket: WebSocket,
    token: string,
  ): Promise<Peer | undefined> {
    const actor = await identify(socket, token);
    if (!actor || socket.readyState !== socket.OPEN) return undefined;
    if (peersOf(actor.id).length >= MAX_SOCKETS_PER_ACCOUNT) {
      hangUp(socket, "flooding");
      return undefined;
    }
    const peer = { socket, token, id: actor.id, role: actor.role };
    peers.add(peer);
    socket.once("close", () => peers.delete(peer));
    send(socket, { type: "ready" });
    presence.refresh();
    return peer;
  }

  async function hear(event: DatabaseEvent): Promise<void> {
    if (peers.size === 0) return;
    switch (event.type) {
      case "messageSent": {
        const row = await findMessage(ctx.db.read, event.id);
        if (!row) return;
        return sendTo((peer) => takesPart(peer, row.threadId), {
          type: "message.new",
          message: toMessage(row),
        });
      }
      case "threadRead": {
        const { threadId, byStaff } = event;
        return sendTo(
          (peer) => (byStaff ? peer.role !== "member" : peer.id === threadId),
          {
            type: "thread.read",
            threadId,
          },
        );
      }
      case "notified": {
        const pushes = await pushesOf(ctx, event.id, [...peers]);
        for (const peer of peers) {
          const notification = pushes.get(peer.id);
          if (notification)
            send(peer.socket, { type: "notification.new", notification });
        }
        return;
      }
      case "accessChanged":
        for (const peer of peersOf(event.accountId)) await confirm(peer);
        return presence.refresh();
      case "accountErased":
        return sendTo((peer) => peer.role !== "member", {
          type: "account.erased",
          accountId: event.accountId,
        });
      case "presence":
      case "profileChanged":
        return presence.refresh();
      case "eventsMissed":
        return resyncAll();
    }
  }

  const unsubscribe = ctx.db.subscribe(
    (event) => void relay(() => hear(event)),
  );
  return {
    // The first check keeps strangers out of the queue; the second sees a sign-out made in between.
    admit: async (socket, token) =>
      (await identify(socket, token)) && inTurn(() => join(socket, token)),
    confirm,
    refreshPresence: presence.refresh,
    async stop() {
      unsubscribe();
      peers.clear();
      presence.stop();
      await queue;
    },
  };
}
