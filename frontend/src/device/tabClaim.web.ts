import type { ClaimForThisTab, TabClaim } from "./tabClaim";

/** On a reload, the page before this one can still hold the lock for a moment. */
const LOCK_WAIT_MS = 1000;

let release: (() => void) | undefined;

/** The browser frees a lock when its tab closes or crashes. */
function claimByLock({ name, takeOver, onLost }: TabClaim): Promise<boolean> {
  const options = takeOver
    ? { steal: true }
    : { signal: AbortSignal.timeout(LOCK_WAIT_MS) };
  return new Promise((answer) => {
    let isHeld = false;
    const hold = (): Promise<void> =>
      new Promise((letGo) => {
        isHeld = true;
        release = () => {
          isHeld = false;
          letGo();
        };
        answer(true);
      });
    navigator.locks
      .request(name, options, hold)
      .catch(() => (isHeld ? onLost() : answer(false)));
  });
}

/** Without a lock nobody can tell whether another tab is alive, so the newest always takes over. */
function claimByBroadcast({ name, onLost }: TabClaim): Promise<boolean> {
  const channel = new BroadcastChannel(name);
  release = () => channel.close();
  channel.onmessage = () => {
    channel.close();
    onLost();
  };
  channel.postMessage("taken");
  return Promise.resolve(true);
}

export const claimForThisTab: ClaimForThisTab = (claim) => {
  release?.();
  // Browsers offer locks only over HTTPS or on localhost.
  return "locks" in navigator ? claimByLock(claim) : claimByBroadcast(claim);
};
