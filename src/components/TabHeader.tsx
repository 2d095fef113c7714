import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, subtitle, trailing }: TabHeaderProps): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center border-b border-border px-4">
      <View className="mr-2 flex-1 flex-row items-baseline gap-2">
        <Text role="heading" variant="title" numberOfLines={1} className="shrink">
          {title}
        </Text>
        {subtitle ? (
          <Text size={14} color="secondary" numberOfLines={1} className="shrink">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
