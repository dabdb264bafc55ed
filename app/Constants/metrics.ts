export const RADIUS = 15;
export const GUTTER = 10;
export const CARD_GAP = 7;
export const CARD_PADDING = 13;
export const SHEET_PADDING = 18;
export const TOUCH_TARGET = 44;
/** On a tablet or a desktop every screen but the Board stays one centred column. */
export const MAX_COLUMN_WIDTH = 560;
export const PRESSED_OPACITY = 0.6;
