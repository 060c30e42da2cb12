import type { IncomingMessage } from "node:http";
import websocket, { type WebSocket } from "@fastify/websocket";
import { SOCKET_PATH } from "@gym-check/common";
import type { FastifyInstance } from "fastify";
import type { Context } from "../../service/context.ts";
import type { Api } from "../api.ts";
import { serveConnection } from "./connection.ts";
import { createHub } from "./hub.ts";
import { hangUp } from "./peer.ts";

/** Holds the longest message even with every character escaped. */
const MAX_FRAME_BYTES = 16 * 1024;
const HEARTBEAT_MS = 30_000;
const CLOSE_WITHIN_MS = 1000;

export async function serveSocket({ app, ctx }: Api): Promise<void> {
  // Any other request that offers an upgrade, as Java's client does, is answered as usual.
  // One that was upgraded and then missed the route below would never be closed.
  Object.assign(app.server, {
    shouldUpgradeCallback: (request: IncomingMessage) =>
      request.method === "GET" && request.url === SOCKET_PATH,
  });
  // A scope of its own spares every other route the plugin's hooks.
  await app.register((scope) => acceptSockets(scope, ctx));
}

async function acceptSockets(
  app: FastifyInstance,
  ctx: Context,
): Promise<void> {
  const options = {
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: CLOSE_WITHIN_MS,
  };
  await app.register(websocket, {
    options,
    // ws has already closed with the right code, and a client's bad frame is not the server's fault.
    errorHandler: (_error, socket) => hangUp(socket, "malformed"),
  });
  const hub = createHub(ctx, app.log);
  const silent = new WeakSet<WebSocket>();

  const heartbeat = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.ping();
    }
    // A check-in leaves "Training now" by growing old, which no write announces.
    hub.refreshPresence();
  }, HEARTBEAT_MS).unref();

  app.get(SOCKET_PATH, { websocket: true }, (socket) => {
    socket.on("pong", () => silent.delete(socket));
    serveConnection(ctx, hub, socket, app.log);
  });
  app.addHook("onClose", async () => {
    clearInterval(heartbeat);
    await hub.stop();
  });
}
