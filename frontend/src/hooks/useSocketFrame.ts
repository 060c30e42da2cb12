import type { ServerFrame, ServerFrameOf } from "@gym-check/common";
import { useEffect, useEffectEvent } from "react";
import { onSocketEvent, type SocketEvent } from "../api/socket";

/** Calls `handle` for each frame of a type. `ready` comes with every connection. */
export function useSocketFrame<T extends ServerFrame["type"]>(
  type: T,
  handle: (frame: ServerFrameOf<T>) => void,
): void {
  const receive = useEffectEvent((event: SocketEvent): void => {
    if (event.type === type) handle(event as ServerFrameOf<T>);
  });
  useEffect(() => onSocketEvent((event) => receive(event)), []);
}
