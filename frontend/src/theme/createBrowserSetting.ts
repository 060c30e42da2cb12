import { useSyncExternalStore } from "react";

/** A hook for a setting of the browser, which is read once for each change and shared by every component. */
export function createBrowserSetting<Value>(
  read: () => Value,
  watch: (onChange: () => void) => void,
): () => Value {
  const listeners = new Set<() => void>();
  let value = read();
  watch(() => {
    value = read();
    for (const listener of listeners) listener();
  });

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return function useSetting() {
    return useSyncExternalStore(subscribe, () => value);
  };
}
