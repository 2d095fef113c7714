import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/overlay/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { EVENT_ICONS } from '@/features/timeline/event-icons';

import { describeMissedEventType, MISSED_EVENT_TYPES, type MissedEvent } from './missed-event';
import { MissedEventSheet } from './MissedEventSheet';
import type { ShiftSheetProps } from './sheet-props';

/** Asks which event was missed, and then for its time and the reason. */
export function AddEventSheet(props: ShiftSheetProps): ReactNode {
  const { t } = useTranslation('corrections');
  const [selectedType, setSelectedType] = useState<MissedEvent['type'] | null>(null);

  if (selectedType) return <MissedEventSheet type={selectedType} {...props} />;
  return (
    <Sheet title={t('addEvent.title')} onClose={props.onClose}>
      <View className="flex-row flex-wrap p-3">
        {MISSED_EVENT_TYPES.map((type) => (
          <View key={type} className="w-1/2 p-1">
            <Touchable
              aria-label={describeMissedEventType(type)}
              onPress={() => setSelectedType(type)}
              className="min-h-14 grow flex-row items-center gap-2 rounded-card bg-primary-soft px-3"
            >
              <Icon name={EVENT_ICONS[type].outline} size={22} color="accent" />
              <Text variant="label" weight="bold" color="accent" className="flex-1">
                {describeMissedEventType(type)}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
