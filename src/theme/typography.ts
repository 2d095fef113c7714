/** The line height for each font size. */
export const LINE_HEIGHTS = {
  12: 16,
  13: 18,
  14: 20,
  15: 22,
  16: 22,
  18: 24,
  20: 26,
  24: 32,
  36: 44,
} as const;

export const FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
  heavy: '800',
} as const;

/** Limits the system font scale, so that a figure still fits its card. */
export const MAX_FONT_SCALE = 1.6;

export type FontSize = keyof typeof LINE_HEIGHTS;
export type FontWeight = keyof typeof FONT_WEIGHTS;
