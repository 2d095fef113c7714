import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ShiftWithEvents } from '@/database/shifts';
import { canRecordEvent } from '@/domain/event-order';
import { suggestNextEventType } from '@/domain/event-suggestion';
import type { ShiftEventType } from '@/domain/shift-event';

import { EventButton } from './EventButton';
import { useRecordEvent } from './use-record-event';

const BUTTON_ROWS: ShiftEventType[][] = [
  ['arriveLoad', 'loadDone', 'departLoad'],
  ['arriveDelivery', 'deliveryDone', 'departDelivery'],
  ['breakStart', 'breakEnd', 'end'],
];

export function EventGrid({ shift, events }: ShiftWithEvents): ReactNode {
  const recordEvent = useRecordEvent();
  const suggestedType = suggestNextEventType(events);

  return (
    <View className="gap-2">
      {BUTTON_ROWS.map((types, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          {types.map((type) => (
            <EventButton
              key={type}
              type={type}
              disabled={!canRecordEvent(type, shift.state === 'onBreak')}
              isSuggested={type === suggestedType}
              onPress={recordEvent}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
