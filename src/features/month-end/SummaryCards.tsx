import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DriverMonthSummary, VehicleMonthSummary } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { useFormatter } from '@/i18n/use-formatter';

import { DutySpanMeter } from './DutySpanMeter';

interface Figure {
  label: string;
  /** `null` when the records cannot give it. */
  value: string | null;
  unit?: string;
}

// Minimum widths align the columns of adjacent cards, and still let large text wrap.
const COLUMN_CLASS_NAMES = ['min-w-[14%]', 'min-w-[28%]', 'min-w-[22%]', 'min-w-[21%]'];

function SummaryCard({ figures, children }: { figures: Figure[]; children: ReactNode }): ReactNode {
  return (
    <View className="mx-4 mt-3 gap-3 rounded-card bg-surface p-4">
      {children}
      <View className="flex-row flex-wrap justify-between gap-2 border-t border-muted pt-3">
        {figures.map(({ label, value, unit }, columnIndex) => (
          <View key={label} accessible className={COLUMN_CLASS_NAMES[columnIndex]}>
            <Text variant="caption">{label}</Text>
            <Text variant="subheading" weight="bold" tabular>
              {value ?? '–'}
              {value && unit ? <Text variant="caption">{` ${unit}`}</Text> : null}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function DriverSummaryCard({ summary }: { summary: DriverMonthSummary }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const { formatNumber, formatClockDuration } = useFormatter();

  return (
    <SummaryCard
      figures={[
        { label: t('figure.shifts'), value: formatNumber(summary.shiftCount) },
        { label: t('figure.distance'), value: formatNumber(summary.distanceKm, 1), unit: 'km' },
        { label: t('figure.breaks'), value: formatClockDuration(summary.breakMinutes) },
        { label: t('figure.waiting'), value: formatClockDuration(summary.waitingMinutes) },
      ]}
    >
      <View className="flex-row items-center gap-3">
        <Avatar name={summary.driverName} size={36} />
        <Text role="heading" variant="subheading" className="flex-1">
          {summary.driverName}
        </Text>
      </View>
      <DutySpanMeter dutySpanMinutes={summary.dutySpanMinutes} />
    </SummaryCard>
  );
}

export function VehicleSummaryCard({ summary }: { summary: VehicleMonthSummary }): ReactNode {
  const { t } = useTranslation(['monthEnd', 'company']);
  const { formatNumber } = useFormatter();
  const { usedDayCount, distanceKm, fuelLitres, kmPerLitre } = summary;

  return (
    <SummaryCard
      figures={[
        { label: t('figure.daysUsed'), value: formatNumber(usedDayCount) },
        { label: t('figure.distance'), value: formatNumber(distanceKm, 1), unit: 'km' },
        { label: t('figure.fuel'), value: fuelLitres > 0 ? formatNumber(fuelLitres, 1) : null, unit: 'L' },
        {
          label: t('figure.fuelEconomy'),
          value: kmPerLitre === null ? null : formatNumber(kmPerLitre, 1),
          unit: 'km/L',
        },
      ]}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="subheading">
          {summary.vehicleName || t('company:vehicles.unnamed')}
        </Text>
        <Plate plate={summary.vehiclePlate} />
      </View>
    </SummaryCard>
  );
}
