import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "workout";

/** Stops the screen from locking by itself. Returns a function that lets it again. */
export function keepScreenOn(): () => void {
  // A browser without Wake Lock rejects both calls.
  const activated = activateKeepAwakeAsync(TAG);
  activated.catch(() => undefined);
  return () =>
    void activated.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
}
