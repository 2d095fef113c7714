import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type Tone, TONE_COLORS } from '@/theme/colors';
import { MOTION_DURATION_MS } from '@/theme/effects';
import { useTheme } from '@/theme/ThemeProvider';

import { TintedView } from './TintedView';

interface ProgressBarProps {
  /** Clamped to 0–1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'primary' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <TintedView
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      tone={tone}
      className="h-2 overflow-hidden rounded-full"
    >
      <Animated.View
        style={[
          { flex: 1, borderRadius: 4, backgroundColor: colors[TONE_COLORS[tone].foreground] },
          widthStyle,
        ]}
      />
    </TintedView>
  );
}
