import type { TFunction } from 'i18next';

import type { AuditFinding } from '@/api/generated';
import { formatQuantity } from '@/i18n/describe-records';
import type { Formatter } from '@/i18n/formatter';

/** Returns the lines under a finding's title: whom it concerns, then its figures. */
export function describeFinding(
  finding: AuditFinding,
  t: TFunction<['monthEnd', 'records']>,
  { formatDuration }: Formatter,
): string[] {
  switch (finding.kind) {
    case 'unconfirmedRollCalls':
      return [t('audit.detail.rollCallCount', { count: finding.rollCallIds.length })];
    case 'unreviewedRollCall':
      return [`${finding.driverName} · ${t(`records:rollCallType.${finding.rollCallType}`)}`];
    case 'unclosedShift':
    case 'missingPostRollCall':
      return [`${finding.driverName} · ${finding.vehiclePlate}`];
    case 'openDefect':
      return [
        `${finding.driverName} · ${finding.vehiclePlate}`,
        t(finding.acknowledged ? 'audit.detail.acknowledged' : 'audit.detail.unacknowledged', {
          labels: finding.defectLabels.join(' / '),
        }),
      ];
    case 'odometerGap':
    case 'odometerBackwards':
      return [
        `${finding.driverName} · ${finding.vehiclePlate}`,
        `${formatQuantity(finding.previousKm, 'km')} → ${formatQuantity(finding.readingKm, 'km')}`,
      ];
    default: {
      const isRest = finding.kind === 'targetRest' || finding.kind === 'minRest';
      const durations = {
        actual: formatDuration(finding.actualMinutes),
        limit: formatDuration(finding.limitMinutes),
      };
      return [
        finding.driverName,
        t(isRest ? 'audit.detail.belowLimit' : 'audit.detail.aboveLimit', durations),
      ];
    }
  }
}
