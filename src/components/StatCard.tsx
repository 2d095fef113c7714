import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/colors';

import { Text } from './Text';

interface StatCardProps {
  label: string;
  value: string;
  unit?: string;
  valueColor?: ColorToken;
  className?: string;
  children?: ReactNode;
}

export function StatCard({
  label,
  value,
  unit,
  valueColor,
  className = '',
  children,
}: StatCardProps): ReactNode {
  return (
    <View className={`gap-2 rounded-control bg-surface p-3 ${className}`}>
      <View accessible>
        <Text variant="caption">{label}</Text>
        <Text variant="title" weight="heavy" color={valueColor} tabular>
          {value}
          {unit ? <Text variant="caption">{` ${unit}`}</Text> : null}
        </Text>
      </View>
      {children}
    </View>
  );
}
