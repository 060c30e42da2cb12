export const POINTS_PER_LEVEL = 500;

export function levelOf(points: number): number {
  return Math.floor(points / POINTS_PER_LEVEL) + 1;
}

export interface LevelProgress {
  level: number;
  pointsToNext: number;
  /** How full the level bar is, from 0 up to but not including 1. */
  fraction: number;
}

export function levelProgress(points: number): LevelProgress {
  const earned = points % POINTS_PER_LEVEL;
  return {
    level: levelOf(points),
    pointsToNext: POINTS_PER_LEVEL - earned,
    fraction: earned / POINTS_PER_LEVEL,
  };
}
