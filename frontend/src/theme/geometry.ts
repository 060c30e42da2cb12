export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  section: 24,
} as const;

export const radii = {
  row: 12,
  button: 14,
  tile: 16,
  sheet: 20,
  card: 24,
  pill: 999,
} as const;

/** The least width and height of anything that can be tapped. */
export const TAP_SIZE = 44;

/** How wide content grows on a tablet or a desk. */
export const CONTENT_WIDTH = 560;
