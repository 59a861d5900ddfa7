export const SPACING = {
  screen: 20,
  card: 16,
  tile: 8,
  section: 28,
  /** Between an icon and its text, or between the parts of a card. */
  content: 12,
} as const;

export const CARD_RADIUS = 16;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
