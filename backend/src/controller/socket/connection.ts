import type { WebSocket } from "@fastify/websocket";
import { clientFrame, id, sendFrame } from "@gym-check/common";
import type { FastifyBaseLogger } from "fastify";
import { z } from "zod";
import type { Context } from "../../service/context.ts";
import { sendMessage } from "../../service/messages.ts";
import { Refusal } from "../../service/refusal.ts";
import { toRefusal } from "../errors.ts";
import type { Hub } from "./hub.ts";
import { hangUp, send, type Peer } from "./peer.ts";

const TOKEN_WITHIN_MS = 5000;
const FLOOD_WINDOW_MS = 10_000;
const MAX_FRAMES_PER_WINDOW = 100;

/** Enough of a `message.send` to say which one is refused. */
const sendAttempt = z.object({
  type: z.literal("message.send"),
  id: id.optional().catch(undefined),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Reads one socket's frames, in order: the token, then messages and pings. */
export function serveConnection(
  ctx: Context,
  hub: Hub,
  socket: WebSocket,
  log: FastifyBaseLogger,
): void {
  let peer: Peer | undefined;
  let reading = Promise.resolve();
  let window = { startedAtMs: Date.now(), frames: 0 };
  const tokenWait = setTimeout(
    () => hangUp(socket, "noToken"),
    TOKEN_WITHIN_MS,
  );

  function isFlooding(): boolean {
    if (Math.abs(Date.now() - window.startedAtMs) >= FLOOD_WINDOW_MS) {
      window = { startedAtMs: Date.now(), frames: 0 };
    }
    window.frames += 1;
    return window.frames > MAX_FRAMES_PER_WINDOW;
  }

  async function accept(
    sender: Peer,
    input: unknown,
    messageId: string | undefined,
  ): Promise<void> {
    try {
      if (!(await hub.confirm(sender))) return;
      const { data: frame, error } = sendFrame.safeParse(input);
      if (error)
        throw new Refusal(
          400,
          "invalid_request",
          error.issues[0]?.message ?? "Message not valid",
        );
      const { repeats } = await sendMessage(ctx, sender, frame);
      if (repeats) send(socket, { type: "message.new", message: repeats });
    } catch (err) {
      const { status, code, message } = toRefusal(err as Error);
      if (status >= 500) log.error({ err }, "A message could not be stored");
      send(socket, { type: "message.refused", id: messageId, code, message });
    }
  }

  async function read(input: unknown): Promise<void> {
    if (socket.readyState !== socket.OPEN) return;
    const attempt = sendAttempt.safeParse(input).data;
    if (attempt)
      return peer
        ? accept(peer, input, attempt.id)
        : hangUp(socket, "signedOut");

    const frame = clientFrame.safeParse(input).data;
    if (frame?.type === "auth" && !peer) {
      clearTimeout(tokenWait);
      peer = await hub.admit(socket, frame.token);
    } else if (frame?.type === "ping" && peer) {
      send(socket, { type: "pong" });
    } else {
      hangUp(socket, "malformed");
    }
  }

  socket.on("close", () => clearTimeout(tokenWait));
  socket.on("ping", () => isFlooding() && hangUp(socket, "flooding"));
  socket.on("message", (data: Buffer, isBinary) => {
    if (isFlooding()) return hangUp(socket, "flooding");
    reading = reading
      .then(() => read(isBinary ? undefined : parseJson(data.toString())))
      .catch((err: unknown) => {
        log.error({ err }, "A socket's token could not be checked");
        hangUp(socket, "resync");
      });
  });
}
