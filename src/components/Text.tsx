import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import {
  FONT_WEIGHTS,
  type FontSize,
  type FontWeight,
  LINE_HEIGHTS,
  MAX_FONT_SCALE,
} from '@/theme/typography';

interface TextAppearance {
  size: FontSize;
  weight: FontWeight;
  color: ColorToken;
}

const VARIANTS = {
  display: { size: 36, weight: 'heavy', color: 'title' },
  headline: { size: 24, weight: 'bold', color: 'title' },
  title: { size: 20, weight: 'bold', color: 'title' },
  heading: { size: 18, weight: 'bold', color: 'title' },
  subheading: { size: 16, weight: 'semibold', color: 'title' },
  body: { size: 15, weight: 'regular', color: 'body' },
  label: { size: 14, weight: 'semibold', color: 'body' },
  caption: { size: 13, weight: 'regular', color: 'secondary' },
  micro: { size: 12, weight: 'semibold', color: 'secondary' },
} satisfies Record<string, TextAppearance>;

interface TextProps extends NativeTextProps, Partial<TextAppearance> {
  variant?: keyof typeof VARIANTS;
  /** Gives all digits one width, so figures align and do not move as they change. */
  tabular?: boolean;
  strikethrough?: boolean;
}

/** `size`, `weight` and `color` override the variant. `className` is for layout only. */
export function Text({
  variant = 'body',
  size,
  weight,
  color,
  tabular,
  strikethrough,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const defaults = VARIANTS[variant];
  const fontSize = size ?? defaults.size;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        {
          fontSize,
          lineHeight: LINE_HEIGHTS[fontSize],
          fontWeight: FONT_WEIGHTS[weight ?? defaults.weight],
          color: colors[color ?? defaults.color],
        },
        tabular && { fontVariant: ['tabular-nums'] },
        strikethrough && { textDecorationLine: 'line-through' },
        style,
      ]}
      {...textProps}
    />
  );
}
