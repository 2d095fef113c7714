import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { listNgResults } from '@/domain/inspection';
import { isPostRollCallMissing, type Report } from '@/domain/report';
import { findShiftRollCall } from '@/domain/report-figures';
import { listRollCallFlags, type RollCall } from '@/domain/roll-call';
import { getElapsedMs, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { useNow } from '@/platform/use-now';

interface ShiftNoticesProps {
  report: Report;
  onCloseShift: () => void;
}

// The server mails managers about an unclosed shift after the same time.
const LONG_SHIFT_HOURS = 16;

function FlaggedRollCallNotice({ rollCall }: { rollCall: RollCall }): ReactNode {
  const { t } = useTranslation(['reports', 'records']);
  const flagLabels = listRollCallFlags(rollCall).map((flag) => t(`records:rollCallFlag.${flag}`));
  if (flagLabels.length === 0) return null;

  return (
    <Notice
      tone="danger"
      title={t('rollCalls.flaggedNotice', { rollCall: t(`records:rollCallType.${rollCall.type}`) })}
      message={flagLabels.join(' / ')}
      className="mx-4 mt-3"
    />
  );
}

/** States the report's problems above its events, because their sections are several screens down. */
export function ShiftNotices({ report, onCloseShift }: ShiftNoticesProps): ReactNode {
  const { t } = useTranslation(['reports', 'records']);
  const { shift, inspection } = report;
  const openHours = Math.floor(getElapsedMs(shift.startedAt, useNow(MINUTE_MS)) / HOUR_MS);
  const rollCalls = compact([findShiftRollCall(report, 'pre'), findShiftRollCall(report, 'post')]);
  const ngLabels = listNgResults(inspection).map(({ label }) => label);

  return (
    <>
      {rollCalls.map((rollCall) => (
        <FlaggedRollCallNotice key={rollCall.id} rollCall={rollCall} />
      ))}
      {shift.manualClose && isPostRollCallMissing(shift) && (
        <Notice
          tone="danger"
          title={t('close.withoutRollCall')}
          message={`${shift.manualClose.closedByName}: ${shift.manualClose.reason}`}
          className="mx-4 mt-3"
        />
      )}
      {ngLabels.length > 0 && (
        <Notice
          tone="danger"
          icon="construct-outline"
          title={t('inspection.ngNotice', { ngCount: ngLabels.length })}
          message={ngLabels.join(' / ')}
          className="mx-4 mt-3"
        />
      )}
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
    </>
  );
}
