import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionBand } from '@/components/SectionBand';
import { SectionTitle } from '@/components/SectionTitle';
import { usePullToRefresh } from '@/components/use-pull-to-refresh';
import type { ShiftWithEvents } from '@/database/shifts';
import type { ShiftEvent } from '@/domain/shift-event';
import { EventSheets } from '@/features/corrections/EventSheets';
import { EventRow } from '@/features/timeline/EventRow';
import { useServices } from '@/services/ServicesProvider';

import { SyncIndicator } from '../SyncIndicator';
import { ShiftControls } from './ShiftControls';
import { TimelineFooter } from './TimelineFooter';

export function OnDutyView(props: ShiftWithEvents): ReactNode {
  const { shift, events } = props;
  const { t } = useTranslation('today');
  const refreshProps = usePullToRefresh(useServices().sync.synchronize);
  const [selectedEvent, setSelectedEvent] = useState<ShiftEvent | null>(null);

  return (
    <>
      <FlashList
        data={[...events].reverse()}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <EventRow
            event={item}
            shift={shift}
            isLast={index === events.length - 1}
            onOpen={setSelectedEvent}
          />
        )}
        // The default would scroll the event buttons away as each new event is inserted above the others.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <ShiftControls {...props} />
            <SectionBand />
            <SectionTitle title={t('timeline.title')} trailing={<SyncIndicator />} />
          </>
        }
        ListFooterComponent={<TimelineFooter {...props} />}
        {...refreshProps}
      />
      <EventSheets {...props} event={selectedEvent} onClose={() => setSelectedEvent(null)} />
    </>
  );
}
