import { useLayoutEffect, useState } from "react";
import { AppState } from "react-native";

/**
 * The time, refreshed each time the distance to `targetMs` crosses a whole
 * second. It is read from the clock, never counted, so a frozen app catches up.
 */
export function useTickingNow(targetMs: number): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useLayoutEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function tick(): void {
      clearTimeout(timer);
      const readMs = Date.now();
      setNowMs(readMs);
      const intoSecondMs = (((readMs - targetMs) % 1000) + 1000) % 1000;
      timer = setTimeout(tick, 1000 - intoSecondMs);
    }
    tick();
    const subscription = AppState.addEventListener("change", tick);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [targetMs]);
  return nowMs;
}
