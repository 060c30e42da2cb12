import type { Session } from "@gym-check/common";
import { formatClock, formatNumber } from "./format";

export function formatKg(weightKg: number): string {
  return `${formatNumber(weightKg)} kg`;
}

/** Time, sets done and weight lifted. A session that never ended has no time. */
export function sessionMetrics({
  startedAt,
  finishedAt,
  sets,
}: Pick<Session, "startedAt" | "finishedAt" | "sets">): {
  label: string;
  value: string;
}[] {
  const done = sets.filter((set) => set.done);
  const liftedKg = done.reduce((sum, set) => sum + set.weightKg * set.reps, 0);
  const counts = [
    { label: "Sets", value: formatNumber(done.length) },
    { label: "Lifted", value: formatKg(liftedKg) },
  ];
  if (!finishedAt) return counts;
  const lengthSec = (Date.parse(finishedAt) - Date.parse(startedAt)) / 1000;
  return [{ label: "Time", value: formatClock(lengthSec) }, ...counts];
}
