import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { isPostRollCallMissing, type Report } from '@/domain/report';
import { findShiftRollCall } from '@/domain/report-figures';
import type { RollCallType } from '@/domain/roll-call';
import { RollCallActionButton } from '@/features/roll-call-review/RollCallActionButton';
import { RollCallDetails } from '@/features/roll-call-review/RollCallDetails';
import { useFormatter } from '@/i18n/use-formatter';
import { useMembership } from '@/services/session-hooks';

import { ReportSection } from './ReportSection';

function RollCallCard({ report, type }: { report: Report; type: RollCallType }): ReactNode {
  const { t } = useTranslation(['reports', 'records']);
  const { formatShiftTime } = useFormatter(report.shift.timeZone);
  const { member } = useMembership();
  const rollCall = findShiftRollCall(report, type);
  const absenceTag = isPostRollCallMissing(report.shift) ? (
    <Tag tone="danger" label={t('records:notPerformed')} />
  ) : (
    <Tag label={t('rollCalls.notYet')} />
  );

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text variant="subheading" className="flex-1">
          {t(`records:rollCallType.${type}`)}
        </Text>
        {rollCall ? (
          <Text size={14} color="secondary" tabular>
            {formatShiftTime(report.shift.startedAt, rollCall.at)}
          </Text>
        ) : (
          absenceTag
        )}
      </View>
      {rollCall && <RollCallDetails rollCall={rollCall} />}
      {rollCall && member.role === 'manager' && <RollCallActionButton rollCall={rollCall} />}
    </Card>
  );
}

export function RollCallSection({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('reports');
  return (
    <ReportSection title={t('rollCalls.title')}>
      <RollCallCard report={report} type="pre" />
      <RollCallCard report={report} type="post" />
    </ReportSection>
  );
}
