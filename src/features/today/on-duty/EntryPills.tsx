import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPills } from '@/components/AddPills';
import type { Shift } from '@/domain/shift';
import { OdometerSheet } from '@/features/corrections/OdometerSheet';

import { EntrySheet, type EntryType } from './EntrySheet';

export function EntryPills({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation(['records', 'corrections']);
  const [openSheet, setOpenSheet] = useState<EntryType | 'odometer' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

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
      {openSheet === 'odometer' && <OdometerSheet shift={shift} onClose={closeSheet} />}
      {(openSheet === 'refuel' || openSheet === 'incident') && (
        <EntrySheet type={openSheet} onClose={closeSheet} />
      )}
    </>
  );
}
