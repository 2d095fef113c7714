import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface ScreenIntroProps {
  title: string;
  message: string;
}

export function ScreenIntro({ title, message }: ScreenIntroProps): ReactNode {
  return (
    <View className="gap-1 py-2">
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </View>
  );
}
