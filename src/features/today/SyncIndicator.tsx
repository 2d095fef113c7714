import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { countUnsentItems } from '@/database/unsent-items';
import { useIsOnline } from '@/platform/use-is-online';
import { useLocalQuery } from '@/services/use-local-query';

export function SyncIndicator(): ReactNode {
  const { t } = useTranslation('today', { keyPrefix: 'sync' });
  const navigation = useNavigation();
  const unsentCount = useLocalQuery(countUnsentItems);
  const isOnline = useIsOnline();

  if (unsentCount === 0) {
    return (
      <View className="flex-row items-center gap-1">
        <Icon name={isOnline ? 'cloud-done-outline' : 'cloud-offline-outline'} size={16} color="secondary" />
        <Text variant="caption">{t(isOnline ? 'allSent' : 'offline')}</Text>
      </View>
    );
  }
  return (
    <Touchable onPress={() => navigation.navigate('UnsentItems')} className="min-h-12 justify-center">
      <Tag
        tone="warning"
        icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        label={t(isOnline ? 'unsent' : 'offlineUnsent', { unsentCount })}
      />
    </Touchable>
  );
}
