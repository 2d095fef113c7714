import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFormatter } from '@/i18n/use-formatter';
import { useMembership } from '@/services/session-hooks';

const NEAR_LIMIT_FRACTION = 0.9;

function getMeterTone(fraction: number): 'primary' | 'warning' | 'danger' {
  if (fraction > 1) return 'danger';
  return fraction >= NEAR_LIMIT_FRACTION ? 'warning' : 'primary';
}

/** A month's duty span against the company's monthly limit. Without a limit it shows only the figure. */
export function DutySpanMeter({ dutySpanMinutes }: { dutySpanMinutes: number }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const { formatClockDuration, formatDuration } = useFormatter();
  const limitMinutes = useMembership().company.hourLimits.monthlyDutySpanMinutes;
  const fraction = limitMinutes === null ? 0 : dutySpanMinutes / limitMinutes;
  const tone = getMeterTone(fraction);
  const duration = formatClockDuration(Math.abs(dutySpanMinutes - (limitMinutes ?? 0)));

  return (
    <View className="gap-2">
      <View accessible className="flex-row flex-wrap items-end justify-between gap-x-2">
        <View>
          <Text variant="caption">{t('dutySpan.label')}</Text>
          <Text variant="title" weight="heavy" tabular>
            {formatClockDuration(dutySpanMinutes)}
            {limitMinutes !== null && (
              <Text variant="caption">{` ${t('dutySpan.ofLimit', { limit: formatDuration(limitMinutes) })}`}</Text>
            )}
          </Text>
        </View>
        {tone !== 'primary' && (
          <Tag tone={tone} label={t(tone === 'danger' ? 'dutySpan.over' : 'dutySpan.left', { duration })} />
        )}
      </View>
      {limitMinutes !== null && <ProgressBar fraction={fraction} tone={tone} label={t('dutySpan.label')} />}
    </View>
  );
}
