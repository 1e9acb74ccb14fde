export const RADII = { small: 12, medium: 16, large: 22, extraLarge: 30, pill: 999 } as const;

export const SCREEN_MARGIN = 18;
export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 56;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  card: '0 2px 6px rgba(24, 33, 29, 0.06)',
  floating: '0 8px 24px rgba(12, 18, 15, 0.16)',
  panel: '0 -6px 24px rgba(12, 18, 15, 0.1)',
} as const;

export const DURATIONS_MS = { fast: 120, standard: 220 } as const;
