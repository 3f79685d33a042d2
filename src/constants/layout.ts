export const PAGE_MARGIN = 16;
export const CONTENT_GAP = 12;
export const RADII = { card: 16, control: 12, sheet: 24 } as const;
export const HEADER_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 54;

/** The largest font scale that the layouts support. iOS goes up to 3.6, where one word is wider than the screen. */
export const FONT_SCALE_LIMIT = 2;

/** Font scale limit for text inside fixed-size controls and for text that is already large. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
