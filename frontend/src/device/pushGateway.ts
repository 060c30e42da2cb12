import type { GymNotification } from "@gym-check/common";
import { randomUUID } from "expo-crypto";

type Handler = (notification: GymNotification) => void;
type Unsubscribe = () => void;

/** How the gym's notifications reach this phone. A push vendor would be another version of it. */
export interface PushGateway {
  /** Starts delivery, and resolves to the token that names this phone. */
  register(): Promise<string>;
  onReceive(handler: Handler): Unsubscribe;
}

/** Delivers inside the open app whatever `listen` hears from the server, so its token never leaves the phone. */
export function createLocalPushGateway(
  listen: (deliver: Handler) => void,
): PushGateway {
  const handlers = new Set<Handler>();
  let token: string | undefined;
  return {
    register() {
      if (token === undefined) {
        token = `local:${randomUUID()}`;
        listen((notification) =>
          handlers.forEach((handle) => handle(notification)),
        );
      }
      return Promise.resolve(token);
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
