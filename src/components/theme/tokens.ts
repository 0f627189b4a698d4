export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { badge: 8, field: 12, button: 14, card: 16, sheet: 24 } as const;

export const TOUCH_TARGET = 48;

/** Content wider than this is hard to read on a tablet. */
export const READABLE_COLUMN = { width: "100%", maxWidth: 640, alignSelf: "center" } as const;

export const MOTION_DURATION_MS = 200;

export const DISABLED_OPACITY = 0.38;
