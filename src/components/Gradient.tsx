import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type GradientName, GRADIENTS } from '@/theme/colors';

interface GradientProps extends ViewProps {
  name: GradientName;
  isVertical?: boolean;
}

/** A view with a gradient background, diagonal by default. */
export function Gradient({
  name,
  isVertical,
  className = '',
  children,
  ...viewProps
}: GradientProps): ReactNode {
  return (
    <View className={`overflow-hidden ${className}`} {...viewProps}>
      <LinearGradient
        colors={GRADIENTS[name]}
        start={{ x: 0, y: 0 }}
        end={{ x: isVertical ? 0 : 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
