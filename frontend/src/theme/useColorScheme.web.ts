import { useSyncExternalStore } from "react";

// react-native-web reads `matches` whenever a component mounts. In Chromium, a read just after
// the scheme changes swallows the change event, which leaves the screen half light, half dark.
const darkQuery = window.matchMedia("(prefers-color-scheme: dark)");
const listeners = new Set<() => void>();
let isDark = darkQuery.matches;

darkQuery.addEventListener("change", ({ matches }) => {
  isDark = matches;
  for (const listener of listeners) listener();
});

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useColorScheme(): "light" | "dark" {
  return useSyncExternalStore(subscribe, () => (isDark ? "dark" : "light"));
}
