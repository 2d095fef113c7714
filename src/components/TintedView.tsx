import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { type Tone, TONE_COLORS } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

interface TintedViewProps extends ViewProps {
  tone: Tone;
}

export function TintedView({ tone, style, ...viewProps }: TintedViewProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[{ backgroundColor: colors[TONE_COLORS[tone].background] }, style]} {...viewProps} />;
}
