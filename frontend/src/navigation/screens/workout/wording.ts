import type { Exercise } from "@gym-check/common";
import { formatClock, joinFacts } from "../../../utils/format";

/** "4 × 8" */
export function formatTarget({ sets, targetReps }: Exercise): string {
  return `${sets} × ${targetReps}`;
}

/** "4 × 8 · rest 1:30" */
export function formatPlan(exercise: Exercise): string {
  return joinFacts(
    formatTarget(exercise),
    `rest ${formatClock(exercise.restSec)}`,
  );
}
