import { type BestWeight, daysBetween } from "@gym-check/common";

export const CHART_HEIGHT = 200;
export const INSET = { top: 20, right: 20, bottom: 30, left: 46 };

const GRID_GAPS = 4;
const ROUND_STEPS_KG = [0.5, 1, 2.5, 5, 10, 20, 25, 50, 100];
const WIDEST_STEP_KG = 200;

export interface ChartLayout {
  dots: { day: string; x: number; y: number }[];
  gridLines: { weightKg: number; y: number }[];
}

/** Places at least two days, oldest first. They are spaced by date, so a break in training shows as one. */
export function layOutChart(
  bests: readonly BestWeight[],
  width: number,
): ChartLayout {
  const weights = bests.map((best) => best.weightKg);
  const baseFor = (stepKg: number): number =>
    Math.floor(Math.min(...weights) / stepKg) * stepKg;
  const stepKg =
    ROUND_STEPS_KG.find(
      (step) => baseFor(step) + GRID_GAPS * step >= Math.max(...weights),
    ) ?? WIDEST_STEP_KG;
  const baseKg = baseFor(stepKg);

  const plotHeight = CHART_HEIGHT - INSET.top - INSET.bottom;
  const yOf = (weightKg: number): number =>
    INSET.top + plotHeight * (1 - (weightKg - baseKg) / (GRID_GAPS * stepKg));

  const offsets = bests.map(({ day }) =>
    daysBetween(bests[0]?.day ?? day, day),
  );
  const dayWidth = (width - INSET.left - INSET.right) / Math.max(...offsets);

  return {
    dots: bests.map(({ day, weightKg }, index) => ({
      day,
      x: INSET.left + (offsets[index] ?? 0) * dayWidth,
      y: yOf(weightKg),
    })),
    gridLines: Array.from({ length: GRID_GAPS + 1 }, (_, line) => {
      const weightKg = baseKg + line * stepKg;
      return { weightKg, y: yOf(weightKg) };
    }),
  };
}
