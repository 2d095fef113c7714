import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { ShiftWithEvents } from '@/database/shifts';
import { isEndOverdue } from '@/domain/shift-close';
import { CloseShiftSheet } from '@/features/corrections/CloseShiftSheet';
import { useFormatter } from '@/i18n/use-formatter';

import { useClockValue } from '../use-clock-value';
import { BreakNotice } from './BreakNotice';

/** Offers to close a shift that seems forgotten, and otherwise warns of a due break. */
export function HoursNotice({ shift, events }: ShiftWithEvents): ReactNode {
  const { t } = useTranslation('today', { keyPrefix: 'forgottenEnd' });
  const { formatDateTime } = useFormatter(shift.timeZone);
  const isOverdue = useClockValue((now) => isEndOverdue(shift, events, now));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!isOverdue) return <BreakNotice shift={shift} events={events} />;
  return (
    <>
      <Notice
        tone="warning"
        icon="time"
        title={t('title')}
        message={t('message', { start: formatDateTime(shift.startedAt) })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CloseShiftSheet shift={shift} events={events} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
