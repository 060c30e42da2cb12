import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";

/** A raw socket that keeps every frame. `next` hands each one out once, and waits for it if need be. */
export async function openSocket(origin: string, path = "/socket") {
  const socket = new WebSocket(origin.replace("http", "ws") + path);
  const frames = [];
  const taken = new Set();
  const changes = new EventEmitter().setMaxListeners(0);
  let closeCode;
  const closed = new Promise((resolve) =>
    socket.addEventListener("close", ({ code }) => {
      resolve((closeCode = code));
      changes.emit("change");
    }),
  );
  socket.addEventListener("message", ({ data }) => {
    frames.push(JSON.parse(data));
    changes.emit("change");
  });
  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onerror = () => reject(new Error("The socket did not open"));
  });

  async function take(matches) {
    for (;;) {
      const frame = frames.find((one) => !taken.has(one) && matches(one));
      if (frame) return (taken.add(frame), frame);
      if (closeCode) throw new Error(`The socket closed with ${closeCode}`);
      await once(changes, "change");
    }
  }
  const send = (frame) => socket.send(JSON.stringify(frame));
  return {
    frames,
    closed,
    send,
    sendRaw: (data) => socket.send(data),
    next: (type, matches = (_frame) => true) =>
      take((frame) => frame.type === type && matches(frame)),
    all: (type) => frames.filter((frame) => frame.type === type),
    /** Sends a message and returns the answer: `message.new` or `message.refused`. */
    say(threadId, content, id = randomUUID()) {
      send({
        type: "message.send",
        id,
        threadId,
        ...(typeof content === "string" ? { text: content } : content),
      });
      return take((frame) => (frame.message?.id ?? frame.id) === id);
    },
    close() {
      socket.close();
      return closed;
    },
  };
}

/** A socket that the server has accepted for this person. */
export async function connectAs(origin: string, { token }) {
  const socket = await openSocket(origin);
  socket.send({ type: "auth", token });
  await socket.next("ready");
  return socket;
}
