import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { listLocalSummaries } from '@/database/reports';
import type { ShiftTotals } from '@/features/reports/list/merge-reports';
import { TotalsBar } from '@/features/reports/list/TotalsBar';
import { matchesFilter, type ReportFilterProps } from '@/features/reports/report-filter';
import { describeError } from '@/i18n/describe-error';
import { useLocalQuery } from '@/services/use-local-query';

/** What the server holds for the filter, which is what an export contains. */
export function ExportTotals({
  query,
  ...filterProps
}: ReportFilterProps & { query: UseQueryResult<ShiftTotals> }): ReactNode {
  const { t } = useTranslation(['exports', 'common']);
  const unsyncedShifts = useLocalQuery(listLocalSummaries).filter(
    (summary) => !summary.isSynced && matchesFilter(summary, filterProps.filter),
  );

  return (
    <View className="gap-2 px-4">
      <TotalsBar {...filterProps} totals={query.data} />
      {query.error && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('unavailable')}
          message={describeError(query.error)}
          action={{ label: t('common:retry'), onPress: query.refetch }}
        />
      )}
      {query.data?.shiftCount === 0 && (
        <Notice tone="neutral" title={t('noShifts')} message={t('noShiftsMessage')} />
      )}
      {!query.error && unsyncedShifts.length > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          title={t('unsynced', { count: unsyncedShifts.length })}
          message={t('unsyncedMessage')}
        />
      )}
    </View>
  );
}
