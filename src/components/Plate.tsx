import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Plate({ plate }: { plate: string }): ReactNode {
  // The outer row keeps the plate at its text's width in both a column and a row.
  return (
    <View className="shrink flex-row">
      <View className="shrink rounded-[5px] border border-on-plate bg-plate px-2 py-0.5">
        <Text size={13} weight="bold" color="on-plate" numberOfLines={1}>
          {plate}
        </Text>
      </View>
    </View>
  );
}
