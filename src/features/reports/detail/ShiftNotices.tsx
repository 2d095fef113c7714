import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { isPostRollCallMissing } from '@/domain/report';
import type { Shift } from '@/domain/shift';
import { getElapsedMs, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { useNow } from '@/platform/use-now';

interface ShiftNoticesProps {
  shift: Shift;
  onCloseShift: () => void;
}

// The server mails managers about an unclosed shift after the same time.
const LONG_SHIFT_HOURS = 16;

export function ShiftNotices({ shift, onCloseShift }: ShiftNoticesProps): ReactNode {
  const { t } = useTranslation(['reports', 'records']);
  const openHours = Math.floor(getElapsedMs(shift.startedAt, useNow(MINUTE_MS)) / HOUR_MS);

  return (
    <>
      {shift.state !== 'closed' && openHours >= LONG_SHIFT_HOURS && (
        <Notice
          tone="warning"
          title={t('close.stillOpen', { hours: openHours })}
          message={t('close.hint')}
          onPress={onCloseShift}
          className="mx-4 mt-3"
        />
      )}
      {shift.routeIncomplete && (
        <Notice
          tone="warning"
          icon="navigate-outline"
          title={t('records:routeIncomplete')}
          message={t(shift.locationRestricted ? 'route.restricted' : 'route.gap')}
          className="mx-4 mt-3"
        />
      )}
      {shift.manualClose && isPostRollCallMissing(shift) && (
        <Notice
          tone="danger"
          title={t('close.withoutRollCall')}
          message={`${shift.manualClose.closedByName}: ${shift.manualClose.reason}`}
          className="mx-4 mt-3"
        />
      )}
    </>
  );
}
