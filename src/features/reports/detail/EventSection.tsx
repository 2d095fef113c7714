import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddPills } from '@/components/AddPills';
import { SectionTitle } from '@/components/SectionTitle';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { Report } from '@/domain/report';
import { mapLegDistancesKm } from '@/domain/report-figures';
import type { Route } from '@/domain/route';
import { AddEventSheet } from '@/features/corrections/AddEventSheet';
import { EventSheets } from '@/features/corrections/EventSheets';
import { EventRow } from '@/features/timeline/EventRow';
import { useFormatter } from '@/i18n/use-formatter';

export function EventSection({
  report: { shift, events, corrections },
  route,
}: {
  report: Report;
  route: Route;
}): ReactNode {
  const { t } = useTranslation(['reports', 'corrections']);
  const { formatDistance } = useFormatter();
  const [selectedEventId, setSelectedEventId] = useState<string | null>(null);
  const [isAddingEvent, setIsAddingEvent] = useState(false);
  const legDistancesKm = useMemo(() => mapLegDistancesKm({ shift, events }, route), [shift, events, route]);

  return (
    <>
      <SectionTitle title={t('events.title')} trailing={<Text variant="caption">{t('events.hint')}</Text>} />
      {events.map((event, index) => {
        const legDistanceKm = legDistancesKm.get(event.id);
        return (
          <EventRow
            key={event.id}
            event={event}
            shift={shift}
            isLast={index === events.length - 1}
            isCorrected={corrections.some(({ eventId }) => eventId === event.id)}
            trailing={legDistanceKm !== undefined && <Tag label={formatDistance(legDistanceKm)} />}
            onOpen={({ id }) => setSelectedEventId(id)}
          />
        );
      })}
      <View className="px-4 pb-3">
        <AddPills
          actions={[{ label: t('corrections:addEvent.title'), onPress: () => setIsAddingEvent(true) }]}
        />
      </View>
      <EventSheets
        shift={shift}
        events={events}
        event={events.find(({ id }) => id === selectedEventId) ?? null}
        onClose={() => setSelectedEventId(null)}
      />
      {isAddingEvent && (
        <AddEventSheet shift={shift} events={events} onClose={() => setIsAddingEvent(false)} />
      )}
    </>
  );
}
