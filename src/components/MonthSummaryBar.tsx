import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MonthSwitcher, type MonthSwitcherProps } from './MonthSwitcher';
import { Text } from './Text';

interface MonthSummaryBarProps extends MonthSwitcherProps {
  caption: string;
  value: string;
  className?: string;
}

export function MonthSummaryBar({
  caption,
  value,
  className = '',
  ...switcherProps
}: MonthSummaryBarProps): ReactNode {
  return (
    <View className={`flex-row items-center rounded-card bg-primary-faint py-2.5 pl-4 ${className}`}>
      <View accessible className="flex-1 border-r border-border pr-2">
        <Text variant="caption">{caption}</Text>
        <Text variant="title" weight="heavy" tabular>
          {value}
        </Text>
      </View>
      <MonthSwitcher {...switcherProps} />
    </View>
  );
}
