import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useSignOutAction } from '@/features/settings/use-sign-out-action';
import { useSession } from '@/services/session-hooks';

/** The account actions for a user who has no Settings tab. */
export function AccountFooter(): ReactNode {
  const { t } = useTranslation(['onboarding', 'settings']);
  const navigation = useNavigation();
  const session = useSession();
  const signOutAction = useSignOutAction();
  if (session.status === 'signedOut') return null;
  return (
    <View className="items-center px-4 py-2">
      <Text variant="caption" className="text-center">
        {t('signedInAs', { email: session.user.email })}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-8">
        <Button variant="text" size="small" {...signOutAction} />
        <Button
          variant="text"
          size="small"
          label={t('settings:deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </View>
  );
}
