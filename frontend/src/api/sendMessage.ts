import type { SendFrame } from "@gym-check/common";
import { OFFLINE, type ApiError } from "./apiError";
import { onSocketEvent, sendToSocket } from "./socket";

/** Resolves once the server has stored the message. After a rejection it is safe to send the same id again. */
export function sendMessage(
  message: Omit<SendFrame, "type"> & { id: string },
): Promise<void> {
  return new Promise((resolve, reject: (error: ApiError) => void) => {
    if (!sendToSocket({ type: "message.send", ...message }))
      return reject(OFFLINE);
    const stop = onSocketEvent((event) => {
      if (event.type === "message.new" && event.message.id === message.id) {
        resolve();
      } else if (event.type === "message.refused" && event.id === message.id) {
        reject({ kind: "refused", code: event.code, message: event.message });
      } else if (event.type === "closed") {
        reject(OFFLINE);
      } else {
        return;
      }
      stop();
    });
  });
}
