import { useSyncExternalStore } from "react";
import { isSocketReady, onSocketEvent } from "../api/socket";

export function useSocketReady(): boolean {
  return useSyncExternalStore(onSocketEvent, isSocketReady);
}
