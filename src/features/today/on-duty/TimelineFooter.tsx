import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { ShiftWithEvents } from '@/database/shifts';
import { AddEventSheet } from '@/features/corrections/AddEventSheet';

export function TimelineFooter(props: ShiftWithEvents): ReactNode {
  const { t } = useTranslation(['today', 'corrections']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="items-center px-4 pb-6">
      <Button
        variant="text"
        size="small"
        icon="add"
        label={t('corrections:addEvent.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Text variant="caption" className="text-center">
        {t('timeline.hint')}
      </Text>
      {isSheetOpen && <AddEventSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
