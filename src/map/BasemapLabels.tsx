import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import type { BasemapState } from './messages';

export function BasemapLabels({ hasTiles, attribution }: BasemapState): ReactNode {
  const { t } = useTranslation('map');

  return (
    <>
      {!hasTiles && (
        <View className="absolute left-2 top-2 max-w-[75%] flex-row items-center gap-1.5 rounded-full bg-surface px-2.5 py-1">
          <Icon name="map-outline" size={14} color="secondary" />
          <Text variant="micro" color="secondary" className="shrink">
            {t('noTiles')}
          </Text>
        </View>
      )}
      {attribution ? (
        <View className="absolute bottom-0 right-0 max-w-[74%] rounded-tl-md bg-surface px-1.5">
          <Text size={12} color="secondary" allowFontScaling={false}>
            {attribution}
          </Text>
        </View>
      ) : null}
    </>
  );
}
