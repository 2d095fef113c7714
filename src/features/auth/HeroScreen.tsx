import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GRADIENTS } from '@/theme/colors';

import { Hero, type HeroProps } from './Hero';

/** Keeps a form's submit button above the keyboard while its last field has focus. */
const CARET_KEYBOARD_OFFSET = 150;

/** Shows `children` in a panel at the bottom. The hero fills the remaining height. */
export function HeroScreen({ children, ...heroProps }: HeroProps & { children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View className="flex-1 bg-surface">
      {isFocused && <StatusBar style="light" />}
      <View style={{ height: top, backgroundColor: GRADIENTS.signIn[0] }} />
      <KeyboardAwareScrollView
        bottomOffset={CARET_KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <Hero {...heroProps} />
        <View className="-mt-4 rounded-t-sheet bg-surface" style={{ paddingBottom: bottom }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
