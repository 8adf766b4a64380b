export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { button: 10, tile: 12, card: 16, chip: 16, sheet: 20, pill: 25 } as const;

/** The smallest side of a touch target, in pt. */
export const MIN_TOUCH_SIZE = 44;

export const BUTTON_HEIGHT = 46;

/** The widest that a list, sheet or toast grows in landscape and on tablets, in pt. */
export const MAX_CONTENT_WIDTH = 640;

export const DISABLED_OPACITY = 0.4;

export const SLIDER_THUMB_SIZE = 22;
