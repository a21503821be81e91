export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof SPACING;

export const RADIUS = { badge: 8, control: 12, card: 16, hero: 20, sheet: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** Maximum content widths on a wide window. */
export const CONTENT_WIDTHS = { narrow: 720, wide: 1240 } as const;
