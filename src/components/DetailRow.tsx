import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/colors';

import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorToken;
}

export function DetailRow({ label, value, valueColor = 'title' }: DetailRowProps): ReactNode {
  return (
    <View accessible className="flex-row gap-4 py-1.5">
      <Text size={14} color="secondary" className="max-w-[55%]">
        {label}
      </Text>
      <Text size={14} weight="medium" color={valueColor} tabular className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}
