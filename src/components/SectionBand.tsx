import type { ReactNode } from 'react';
import { View } from 'react-native';

export function SectionBand(): ReactNode {
  return <View className="h-2 bg-background" />;
}
