import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MOTION_DURATION_MS } from '@/theme/effects';

export const COLLAPSED_PANEL_HEIGHT_PERCENT = 42;

interface DriverPanelProps {
  onDutyCount: number;
  blockedCount: number;
  isExpanded: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** Expands over the map, so that the map keeps its size and view. */
export function DriverPanel({
  onDutyCount,
  blockedCount,
  isExpanded,
  onToggle,
  children,
}: DriverPanelProps): ReactNode {
  const { t } = useTranslation('liveMap');
  const heightPercent = isExpanded ? 100 : COLLAPSED_PANEL_HEIGHT_PERCENT;
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(`${heightPercent}%` as const, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <Animated.View style={[{ position: 'absolute', left: 0, right: 0, bottom: 0 }, heightStyle]}>
      <View className="-mt-px flex-1 border-t border-border bg-surface">
        <Touchable
          aria-expanded={isExpanded}
          feedback="highlight"
          onPress={onToggle}
          className="min-h-[52px] flex-row items-center gap-3 border-b border-muted px-4"
        >
          <Text variant="heading" className="flex-1">
            {t('onDutyCount', { count: onDutyCount })}
          </Text>
          {blockedCount > 0 && (
            <Tag tone="danger" icon="warning" label={t('blockedCount', { blockedCount })} />
          )}
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={22} color="secondary" />
        </Touchable>
        {children}
      </View>
    </Animated.View>
  );
}
