import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailRow } from '@/components/DetailRow';
import { Notice } from '@/components/Notice';
import type { Report } from '@/domain/report';
import { computeOdometerDistanceKm, sumFuelLitres } from '@/domain/report-figures';
import { OdometerSheet } from '@/features/corrections/OdometerSheet';
import { formatQuantity } from '@/i18n/describe-records';

import { ReportSection } from './ReportSection';

export function OdometerSection({ report: { shift, events } }: { report: Report }): ReactNode {
  const { t } = useTranslation(['reports', 'corrections', 'common']);
  const [isEditing, setIsEditing] = useState(false);
  const distanceKm = computeOdometerDistanceKm(shift);
  const rows = [
    { label: t('corrections:odometer.start'), value: formatQuantity(shift.startOdometerKm, 'km') },
    { label: t('corrections:odometer.end'), value: formatQuantity(shift.endOdometerKm, 'km') },
    { label: t('odometer.distance'), value: formatQuantity(distanceKm, 'km') },
    { label: t('corrections:litres'), value: formatQuantity(sumFuelLitres(events), 'L') },
  ];

  return (
    <ReportSection
      title={t('odometer.title')}
      action={{ label: t('common:edit'), onPress: () => setIsEditing(true) }}
    >
      <View>
        {rows.map(({ label, value }) => (
          <DetailRow
            key={label}
            label={label}
            value={value ?? t('odometer.notRecorded')}
            valueColor={value ? 'title' : 'secondary'}
          />
        ))}
      </View>
      {distanceKm !== null && distanceKm < 0 && <Notice tone="warning" title={t('odometer.backwards')} />}
      {isEditing && <OdometerSheet shift={shift} onClose={() => setIsEditing(false)} />}
    </ReportSection>
  );
}
