import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import type { Report } from '@/domain/report';
import { sortByTime } from '@/domain/time';
import { describeCorrection } from '@/i18n/describe-records';
import { useFormatter, useLanguage } from '@/i18n/use-formatter';

import { ReportSection } from './ReportSection';

/** The corrections and the manual close, oldest first. */
export function HistorySection({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const { id: shiftId, manualClose, timeZone } = report.shift;
  const { formatDateTime } = useFormatter(timeZone);

  const entries = report.corrections.map((correction) => ({
    id: correction.id,
    at: correction.correctedAt,
    title: describeCorrection(correction, report, language),
    reason: correction.reason,
    authorName: correction.correctedByName,
  }));
  if (manualClose) {
    entries.push({
      id: shiftId,
      at: manualClose.closedAt,
      title: t('history.manualClose', { time: formatDateTime(manualClose.endedAt) }),
      reason: manualClose.reason,
      authorName: manualClose.closedByName,
    });
  }
  if (entries.length === 0) return null;

  return (
    <ReportSection title={t('history.title')}>
      {sortByTime(entries).map(({ id, at, title, reason, authorName }) => (
        <View key={id} accessible className="flex-row gap-3">
          <IconCircle icon="create-outline" tone="neutral" size={32} />
          <View className="flex-1 gap-0.5">
            <Text weight="semibold" color="title" tabular>
              {title}
            </Text>
            <Text size={14}>{reason}</Text>
            <Text variant="caption" tabular>{`${authorName} · ${formatDateTime(at)}`}</Text>
          </View>
        </View>
      ))}
    </ReportSection>
  );
}
