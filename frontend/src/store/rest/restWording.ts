import { formatCount } from "../../utils/format";
import type { Rest } from "./restMachine";

/** "Back squat, set 3 of 4". It shows on the lock screen, so it has no weights. */
export function describeNext({ next }: Rest): string {
  return next
    ? `Next: ${next.exerciseName}, set ${next.setIndex + 1} of ${next.setCount}`
    : "All sets done. Finish your workout.";
}

/** "1 minute 30 seconds", since a screen reader takes "1:30" for a time of day. */
export function spokenDuration(totalSec: number): string {
  const minutes = Math.floor(totalSec / 60);
  const seconds = totalSec % 60;
  if (minutes === 0) return formatCount(seconds, "second");
  const whole = formatCount(minutes, "minute");
  return seconds === 0 ? whole : `${whole} ${formatCount(seconds, "second")}`;
}
