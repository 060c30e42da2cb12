import { useSyncExternalStore } from "react";
import { AccessibilityInfo } from "react-native";

// The system answers asynchronously, so it is asked once, before the first screen moves.
let reduced = false;
const listeners = new Set<() => void>();

function update(answer: boolean): void {
  reduced = answer;
  listeners.forEach((listener) => listener());
}

void Promise.resolve(AccessibilityInfo.isReduceMotionEnabled()).then((answer) =>
  update(Boolean(answer)),
);
AccessibilityInfo.addEventListener("reduceMotionChanged", update);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => reduced);
}
