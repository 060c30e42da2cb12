import {
  SOCKET_CLOSE,
  SOCKET_PATH,
  serverFrame,
  type ClientFrame,
  type ServerFrame,
} from "@gym-check/common";
import { serverUrl } from "./serverAddress";

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
const PING_EVERY_MS = 25_000;
const ANSWER_WITHIN_MS = 10_000;

export type SocketEvent = ServerFrame | { type: "closed" };

interface Link {
  token: string;
  onSignedOut: () => Promise<void>;
  socket: WebSocket | null;
  ready: boolean;
  failures: number;
  /** One at a time: the next retry, the next ping, or the wait for an answer. */
  timer?: ReturnType<typeof setTimeout>;
}

let link: Link | null = null;
const listeners = new Set<(event: SocketEvent) => void>();

/** Keeps a socket open for this token until the returned function is called. */
export function connectSocket(
  token: string,
  onSignedOut: () => Promise<void>,
): () => void {
  const own: Link = {
    token,
    onSignedOut,
    socket: null,
    ready: false,
    failures: 0,
  };
  link = own;
  open(own);
  return () => {
    if (link === own) link = null;
    close(own);
  };
}

export function onSocketEvent(
  listener: (event: SocketEvent) => void,
): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function isSocketReady(): boolean {
  return link?.ready ?? false;
}

/** Sends a frame that the server answers. Silence counts as a lost connection. */
export function sendToSocket(frame: ClientFrame): boolean {
  if (!link?.ready) return false;
  transmit(link, frame);
  return true;
}

/** Skips the backoff, or checks a socket that may have died while the app slept. */
export function wakeSocket(): void {
  if (link && !link.socket) open(link);
  else sendToSocket({ type: "ping" });
}

/** Doubles with each failure; the jitter spreads out a whole gym after a restart. */
export function retryDelayMs(failures: number): number {
  const ceilingMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
  return ceilingMs * (0.5 + Math.random() / 2);
}

function open(own: Link): void {
  const socket = new WebSocket(serverUrl(SOCKET_PATH).replace(/^http/, "ws"));
  own.socket = socket;
  schedule(own, ANSWER_WITHIN_MS, () => retry(own));
  socket.onopen = () => transmit(own, { type: "auth", token: own.token });
  socket.onmessage = ({ data }) => receive(own, data);
  socket.onclose = ({ code }) => {
    retry(own);
    if (code === SOCKET_CLOSE.signedOut) void own.onSignedOut();
  };
}

function transmit(own: Link, frame: ClientFrame): void {
  own.socket?.send(JSON.stringify(frame));
  schedule(own, ANSWER_WITHIN_MS, () => retry(own));
}

function receive(own: Link, data: unknown): void {
  schedule(own, PING_EVERY_MS, () => transmit(own, { type: "ping" }));
  const frame = readFrame(data);
  if (!frame) return;
  if (frame.type === "ready") {
    own.ready = true;
    own.failures = 0;
  }
  emit(frame);
}

// A newer server may send frames that this version does not know.
function readFrame(data: unknown): ServerFrame | undefined {
  try {
    return serverFrame.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

function retry(own: Link): void {
  close(own);
  schedule(own, retryDelayMs(own.failures), () => open(own));
  own.failures += 1;
}

function close(own: Link): void {
  clearTimeout(own.timer);
  const { socket } = own;
  own.socket = null;
  own.ready = false;
  if (!socket) return;
  socket.onopen = socket.onmessage = socket.onclose = null;
  socket.close();
  emit({ type: "closed" });
}

function schedule(own: Link, delayMs: number, action: () => void): void {
  clearTimeout(own.timer);
  own.timer = setTimeout(action, delayMs);
}

function emit(event: SocketEvent): void {
  for (const listener of [...listeners]) listener(event);
}
