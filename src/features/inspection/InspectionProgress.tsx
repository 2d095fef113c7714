import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Plate } from '@/components/Plate';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionBand } from '@/components/SectionBand';
import { Text } from '@/components/Text';
import { findVehicle } from '@/database/company-lists';
import { useLocalQuery } from '@/services/use-local-query';

import type { InspectionForm } from './inspection-schema';

export function InspectionProgress({
  form,
  vehicleId,
}: {
  form: InspectionForm;
  vehicleId: string;
}): ReactNode {
  const { t } = useTranslation('inspection');
  const vehicle = useLocalQuery(findVehicle, vehicleId);
  const answers = Object.values(useWatch({ control: form.control, name: 'answers' }));
  const checkedCount = answers.filter(({ result }) => result !== null).length;

  return (
    <>
      <View className="gap-2.5 px-4 py-3">
        <View className="flex-row items-center justify-between gap-3">
          {vehicle && <Plate plate={vehicle.plate} />}
          <Text size={14} color="secondary" tabular>
            <Text size={16} weight="bold" color="accent">
              {checkedCount}
            </Text>
            {` ${t('progress', { itemCount: answers.length })}`}
          </Text>
        </View>
        <ProgressBar fraction={checkedCount / answers.length} label={t('progressLabel')} />
      </View>
      <SectionBand />
    </>
  );
}
