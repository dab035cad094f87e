export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 48;

// The window width divided by the font scale, below which rows stack their parts.
export const LARGE_TEXT_MAX_WIDTH = 280;
export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const DETAILS_PANEL_MIN_WIDTH = 1200;
export const CONTENT_MAX_WIDTH = 720;
export const FORM_MAX_WIDTH = 520;

// How far the Home button rises above the tab bar.
export const HOME_BUTTON_RISE = 18;

export const RADII = {
  tag: 6,
  thumbnail: 8,
  input: 12,
  card: 16,
  tile: 20,
  sheet: 28,
  pill: 999,
};

export const FLOATING_SHADOW = {
  boxShadow: '0 6px 16px rgba(29, 10, 45, 0.2)',
};

/** Returns the hitSlop that extends a control of `size` dp to the minimum touch target. */
export function getHitSlop(size) {
  return Math.max(0, (MIN_TOUCH_SIZE - size) / 2);
}
