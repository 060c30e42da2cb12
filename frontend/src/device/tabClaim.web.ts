import type { ClaimForThisTab, TabClaim } from "./tabClaim";

const LOCK_TRIES = 5;
const LOCK_RETRY_MS = 300;

let release: (() => void) | undefined;

/** The browser frees a lock when its tab closes or crashes. */
function tryLock({ name, takeOver, onLost }: TabClaim): Promise<boolean> {
  const options = takeOver ? { steal: true } : { ifAvailable: true };
  return new Promise((answer, fail) => {
    let isHeld = false;
    const hold = (lock: Lock | null): Promise<void> =>
      new Promise((letGo) => {
        answer(lock !== null);
        if (!lock) return letGo();
        isHeld = true;
        release = () => {
          isHeld = false;
          letGo();
        };
      });
    navigator.locks
      .request(name, options, hold)
      .catch((error: Error) => (isHeld ? onLost() : fail(error)));
  });
}

/** On a reload, the page before this one can still hold the lock for a moment. */
async function claimByLock(claim: TabClaim): Promise<boolean> {
  for (let tries = 1; tries < LOCK_TRIES; tries += 1) {
    if (await tryLock(claim)) return true;
    await new Promise((resume) => setTimeout(resume, LOCK_RETRY_MS));
  }
  return tryLock(claim);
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
