import { type ColorToken, PALETTES, TONE_COLORS } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_AND_BACKGROUND_TOKENS: [ColorToken, ColorToken][] = [
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }): [ColorToken, ColorToken][] => [
    [foreground, background],
    [foreground, 'surface'],
  ]),
  ['secondary', 'primary-soft'],
  ['on-fill', 'primary'],
  ['on-fill', 'danger-fill'],
  ['on-fill', 'toast'],
  ['on-fill-muted', 'primary'],
  ['on-plate', 'plate'],
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function computeLuminance(color: string) {
  const getLinearChannel = (offset: number) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function computeContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_colorScheme, palette) => {
  it.each(TEXT_AND_BACKGROUND_TOKENS)('gives %s on %s a contrast of at least 4.5:1', (text, background) => {
    expect(computeContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
