export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { small: 10, control: 14, card: 20, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

/** Limits the line length of a single column on a wide screen. */
export const MAX_CONTENT_WIDTH = 640;

export const PRESSED_OPACITY = 0.6;

export const ANIMATION_DURATION_MS = 200;
