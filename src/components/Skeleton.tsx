import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/theme/ThemeProvider';

const PULSE_DURATION_MS = 800;

/** One pulsing block. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.8);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View aria-hidden className={`overflow-hidden rounded ${className}`}>
      <Animated.View style={[{ flex: 1, backgroundColor: colors.border }, pulseStyle]} />
    </View>
  );
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="shrink overflow-hidden">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="h-[68px] flex-row items-center gap-3 px-4">
          <Skeleton className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-2/5" />
            <Skeleton className="h-3 w-3/4" />
          </View>
        </View>
      ))}
    </View>
  );
}
