import { setImmediate as afterPromises } from "node:timers/promises";
import { system } from "./system";

/** Puts the phone on a clock that moves only through `passTime`. */
export function stopTheClock(now = Date.now()) {
  jest.useFakeTimers({
    now,
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "performance"],
  });
}

/** Moves to whichever comes first: `limitMs`, an event of the system, or a timer of the app. */
async function step(limitMs) {
  const untilMs = Math.min(limitMs, Math.max(system.nextEventMs(), Date.now()));
  if (system.isFrozen) jest.setSystemTime(untilMs);
  else {
    const limit = setTimeout(() => {}, untilMs - Date.now());
    jest.advanceTimersToNextTimer();
    clearTimeout(limit);
  }
  system.runDueEvents();
  await afterPromises();
}

/** The system's alarms always run; the app's timers only while it is not frozen. Screens pass `act` as `around`. */
export async function passTime(durationMs, around = (run) => run()) {
  const endMs = Date.now() + durationMs;
  await around(afterPromises);
  while (Date.now() < endMs || system.nextEventMs() <= endMs) {
    await around(() => step(endMs));
  }
}
