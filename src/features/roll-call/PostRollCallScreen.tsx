import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { savePostRollCall } from '@/commands/save-roll-call';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTextField } from '@/components/form/FormTextField';
import { findVehicle } from '@/database/company-lists';
import type { UserDatabase } from '@/database/local-store';
import { findUnclosedShift } from '@/database/shifts';
import { OdometerField } from '@/features/corrections/OdometerField';
import { useServices } from '@/services/ServicesProvider';
import { useLocalQuery } from '@/services/use-local-query';

import { RollCallFields } from './RollCallFields';
import { type RollCallValues, useRollCallForm } from './use-roll-call-form';

function findLastOdometerKm(db: UserDatabase): number | null {
  const shift = findUnclosedShift(db)?.shift;
  if (!shift) return null;
  return shift.startOdometerKm ?? findVehicle(db, shift.vehicleId)?.lastOdometerKm ?? null;
}

export function PostRollCallScreen(): ReactNode {
  const { t } = useTranslation(['records', 'corrections']);
  const navigation = useNavigation();
  const services = useServices();
  const lastOdometerKm = useLocalQuery(findLastOdometerKm);
  const form = useRollCallForm();

  function saveRollCall({ endOdometerKm, ...answers }: RollCallValues): void {
    savePostRollCall(services, { answers, endOdometerKm });
    services.haptics.playFeedback('success');
    navigation.goBack();
  }

  return (
    <FormScreen title={t('rollCallType.post')} form={form} onSubmit={saveRollCall}>
      <RollCallFields control={form.control} type="post" />
      <OdometerField
        control={form.control}
        name="endOdometerKm"
        label={t('corrections:odometer.end')}
        previousKm={lastOdometerKm}
      />
      <FormTextField
        control={form.control}
        name="dutyReport"
        label={t('rollCallField.dutyReport')}
        multiline
        isOptional
      />
      <FormTextField
        control={form.control}
        name="handoverNote"
        label={t('rollCallField.handoverNote')}
        multiline
        isOptional
      />
    </FormScreen>
  );
}
