import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';

import type { BasemapState } from './messages';

/** Shares the map's bottom edge with the page's scale bar. */
export function BasemapLabels({ hasTiles, attribution }: BasemapState): ReactNode {
  const { t } = useTranslation('map');

  return (
    <View className="absolute bottom-0 right-0 max-w-[74%] items-end rounded-tl-md bg-surface px-1.5">
      {!hasTiles && (
        <Text variant="micro" color="body">
          {t('noTiles')}
        </Text>
      )}
      {attribution ? (
        <Text size={12} color="secondary" allowFontScaling={false}>
          {attribution}
        </Text>
      ) : null}
    </View>
  );
}
