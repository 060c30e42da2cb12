export const POINTS_PER_LEVEL = 500;

export function levelOf(points: number): number {
  return Math.floor(points / POINTS_PER_LEVEL) + 1;
}
