import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditFinding } from '@/api/generated';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { getSingleDateRange } from '@/features/reports/report-filter';
import { useFormatter } from '@/i18n/use-formatter';

import { describeFinding } from './describe-finding';
import { FINDING_KINDS } from './finding-kinds';

export function FindingRow({ finding }: { finding: AuditFinding }): ReactNode {
  const { t } = useTranslation(['monthEnd', 'records']);
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { icon, tone } = FINDING_KINDS[finding.kind];

  function openRecord(): void {
    const filter = getSingleDateRange(finding.date);
    switch (finding.kind) {
      case 'unconfirmedRollCalls':
        return navigation.navigate('RollCallList', { filter });
      case 'unreviewedRollCall':
        return navigation.navigate('RollCallList', { filter, rollCallId: finding.rollCallId });
      case 'openDefect':
        return navigation.navigate('VehicleDetail', { vehicleId: finding.vehicleId });
      default:
        return navigation.navigate('ReportDetail', { shiftId: finding.shiftId });
    }
  }

  return (
    <ListRow
      title={t(`audit.kind.${finding.kind}`)}
      subtitle={describeFinding(finding, t, formatter).join('\n')}
      leading={<IconCircle icon={icon} tone={tone} />}
      onPress={openRecord}
    />
  );
}
