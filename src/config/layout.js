/** Size tokens, in density-independent pixels. */
export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
};
export const RADIUS = { control: 16, card: 20, sheet: 24, pill: 999 };
export const MIN_TOUCH_TARGET = 48;
export const MIN_CONTROL_HEIGHT = 56;
export const MAX_CONTENT_WIDTH = 640;
