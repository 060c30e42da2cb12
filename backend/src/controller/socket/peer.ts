import type { WebSocket } from "@fastify/websocket";
import { SOCKET_CLOSE, type Role, type ServerFrame } from "@gym-check/common";

const MAX_UNSENT_BYTES = 1024 * 1024;

/** A socket whose token has been accepted. */
export interface Peer {
  socket: WebSocket;
  token: string;
  id: string;
  role: Role;
}

export function send(socket: WebSocket, frame: ServerFrame): void {
  // A client that has stopped reading must not fill the server's memory; it catches up when it returns.
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else if (socket.readyState === socket.OPEN)
    socket.send(JSON.stringify(frame));
}

export function hangUp(
  socket: WebSocket,
  reason: keyof typeof SOCKET_CLOSE,
): void {
  socket.close(SOCKET_CLOSE[reason], reason);
}
