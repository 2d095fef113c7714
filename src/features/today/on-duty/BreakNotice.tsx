import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { ShiftWithEvents } from '@/database/shifts';
import { BREAK_REMINDER_LEAD_MINUTES } from '@/domain/driver-hours';
import { useFormatter } from '@/i18n/use-formatter';

import { useDriverHours } from './use-driver-hours';

export function BreakNotice({ shift, events }: ShiftWithEvents): ReactNode {
  const { t } = useTranslation('today', { keyPrefix: 'hours' });
  const { formatDuration } = useFormatter();
  const { driving } = useDriverHours({ shift, events });

  if (!driving || driving.remainingMinutes > BREAK_REMINDER_LEAD_MINUTES || shift.state === 'onBreak')
    return null;
  return (
    <Notice
      tone="warning"
      icon="cafe"
      title={t(driving.remainingMinutes > 0 ? 'breakSoonTitle' : 'breakNowTitle')}
      message={t('breakMessage', {
        duration: formatDuration(driving.usedMinutes),
        limit: formatDuration(driving.limitMinutes),
      })}
    />
  );
}
