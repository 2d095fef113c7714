import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/i18n/use-formatter';
import { useMembership } from '@/services/session-hooks';

import { ShiftStateTag } from '../ShiftStateTag';
import type { ListedReport } from './merge-reports';

interface ReportRowProps {
  report: ListedReport;
  onPress: () => void;
}

function ReportTags({ report: { state, flagged, ngCount, isSynced } }: { report: ListedReport }): ReactNode {
  const { t } = useTranslation(['reports', 'records']);
  if (state === 'closed' && isSynced && !flagged && ngCount === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-1">
      {!isSynced && <Tag tone="warning" label={t('records:notSynced')} />}
      {flagged && <Tag tone="danger" label={t('records:flagged')} />}
      {ngCount > 0 && <Tag tone="danger" label={t('ngCount', { ngCount })} />}
      <ShiftStateTag state={state} />
    </View>
  );
}

/** A driver lists only their own shifts, so their rows have the date as the title instead of the name. */
export function ReportRow({ report, onPress }: ReportRowProps): ReactNode {
  const { formatDay, formatDistance, formatTimeRange } = useFormatter(report.timeZone);
  const isManager = useMembership().member.role === 'manager';
  return (
    <Touchable
      feedback="highlight"
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 border-b border-muted px-4 py-3"
    >
      {isManager && <Avatar name={report.driverName} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-3">
          <Text variant="subheading" numberOfLines={2} className="flex-1">
            {isManager ? report.driverName : formatDay(report.date)}
          </Text>
          <Text variant="subheading" weight="bold" tabular>
            {formatDistance(report.distanceKm)}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="caption" tabular>
            {`${formatTimeRange(report.startedAt, report.endedAt)} · ${report.vehicleName || report.vehiclePlate}`}
          </Text>
          <ReportTags report={report} />
        </View>
      </View>
    </Touchable>
  );
}
