import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '@/components/Gradient';
import { Text } from '@/components/Text';

import { BrandMark } from './BrandMark';
import { CredentialsForm } from './CredentialsForm';

/** Keeps the submit button above the keyboard while the password is typed. */
const CARET_KEYBOARD_OFFSET = 150;
const MIN_LARGE_HEADLINE_WINDOW = { width: 390, height: 760 };

function Introduction(): ReactNode {
  const { t } = useTranslation('auth');
  const { width, height } = useWindowDimensions();
  const isLarge = width >= MIN_LARGE_HEADLINE_WINDOW.width && height >= MIN_LARGE_HEADLINE_WINDOW.height;
  return (
    <View className={`grow px-4 ${isLarge ? 'gap-9 py-8' : 'gap-4 py-5'}`}>
      <BrandMark color="on-fill" />
      <View className="gap-3">
        <Text
          role="heading"
          variant={isLarge ? 'display' : 'headline'}
          weight="heavy"
          color="on-fill"
          maxFontSizeMultiplier={1}
        >
          {t('introduction.headline')}
        </Text>
        <Text size={16} color="on-fill-muted">
          {t('introduction.summary')}
        </Text>
      </View>
    </View>
  );
}

export function SignInScreen(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Gradient name="signIn" isVertical className="flex-1" style={{ paddingTop: top }}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={CARET_KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <Introduction />
        <View className="rounded-t-sheet bg-surface" style={{ paddingBottom: bottom }}>
          <CredentialsForm />
        </View>
      </KeyboardAwareScrollView>
    </Gradient>
  );
}
