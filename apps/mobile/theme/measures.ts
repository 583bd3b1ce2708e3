export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24 } as const;

export const radii = {
  control: 12,
  thumbnail: 14,
  row: 16,
  card: 20,
  dialog: 24,
  pill: 999,
} as const;

export const MIN_TOUCH = 48;

/** On a tablet or a desktop the app keeps to a phone-like column. */
export const MAX_CONTENT_WIDTH = 560;

export const DISABLED_OPACITY = 0.45;
