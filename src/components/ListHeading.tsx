import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** Starts a group of `count` rows inside a list. */
export function ListHeading({ title, count }: { title: string; count: number }): ReactNode {
  return (
    <View accessible role="heading" className="flex-row justify-between gap-3 bg-background px-4 py-2">
      <Text variant="label" color="secondary" className="shrink">
        {title}
      </Text>
      <Text size={14} color="secondary" tabular>
        {count}
      </Text>
    </View>
  );
}
