import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { ColorToken } from '@/theme/colors';

const LOGO_STYLE = { width: 44, height: 44, borderRadius: 12 };

export function BrandMark({ color = 'title' }: { color?: ColorToken }): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <Image source={require('../../../assets/logo.png')} accessibilityLabel="" style={LOGO_STYLE} />
      <Text variant="title" weight="heavy" color={color}>
        Haulbook
      </Text>
    </View>
  );
}
