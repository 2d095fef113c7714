import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSession } from '@/services/session-hooks';
import { GRADIENTS } from '@/theme/colors';

import { CredentialsForm } from './CredentialsForm';
import { Introduction } from './Introduction';

/** Keeps the submit button above the keyboard while the password is typed. */
const CARET_KEYBOARD_OFFSET = 150;

export function SignInScreen(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const session = useSession();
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
        <Introduction isCompact={session.status === 'signedOut' && session.reason === 'expired'} />
        <View className="-mt-4 rounded-t-sheet bg-surface" style={{ paddingBottom: bottom }}>
          <CredentialsForm />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
