import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { recordEvent } from '@/commands/record-event';
import { AddPills } from '@/components/AddPills';
import type { Shift } from '@/domain/shift';
import type { ShiftEvent, ShiftEventType } from '@/domain/shift-event';
import { OdometerSheet } from '@/features/corrections/OdometerSheet';
import { useEventToast } from '@/features/timeline/use-event-toast';
import { useServices } from '@/services/ServicesProvider';

import { IncidentSheet } from './IncidentSheet';
import { RefuelSheet } from './RefuelSheet';

export function EntryPills({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation(['records', 'corrections']);
  const services = useServices();
  const showEventToast = useEventToast();
  const [openSheet, setOpenSheet] = useState<'refuel' | 'incident' | 'odometer' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function saveEntry(type: ShiftEventType, details: Partial<Pick<ShiftEvent, 'note' | 'fuelLitres'>>): void {
    const event = recordEvent(services, type, details);
    if (event) showEventToast(event);
    closeSheet();
  }

  return (
    <>
      <AddPills
        className="-my-1.5"
        actions={[
          { label: t('eventType.refuel'), onPress: () => setOpenSheet('refuel') },
          { label: t('eventType.incident'), onPress: () => setOpenSheet('incident') },
          {
            label: t('corrections:odometer.title'),
            icon: shift.startOdometerKm === null ? 'add' : 'checkmark',
            onPress: () => setOpenSheet('odometer'),
          },
        ]}
      />
      {openSheet === 'refuel' && (
        <RefuelSheet onSubmit={(details) => saveEntry('refuel', details)} onClose={closeSheet} />
      )}
      {openSheet === 'incident' && (
        <IncidentSheet onSubmit={(details) => saveEntry('incident', details)} onClose={closeSheet} />
      )}
      {openSheet === 'odometer' && <OdometerSheet shift={shift} onClose={closeSheet} />}
    </>
  );
}
