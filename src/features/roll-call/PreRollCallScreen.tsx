import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { savePreRollCall } from '@/commands/save-roll-call';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTextField } from '@/components/form/FormTextField';
import { Tag } from '@/components/Tag';
import type { RollCallAnswers } from '@/domain/roll-call';
import type { StartStepParams } from '@/features/start-work/start-step';
import { useStartFlow } from '@/features/start-work/use-start-flow';
import { useServices } from '@/services/ServicesProvider';

import { RollCallFields } from './RollCallFields';
import { useRollCallForm } from './use-roll-call-form';

export function PreRollCallScreen({
  route,
}: StaticScreenProps<StartStepParams & { vehicleId: string }>): ReactNode {
  const { vehicleId, isStartFlow } = route.params;
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const services = useServices();
  const { continueStartFlow } = useStartFlow();
  const form = useRollCallForm();

  function saveRollCall(answers: RollCallAnswers): void {
    savePreRollCall(services, { vehicleId, answers });
    if (isStartFlow) continueStartFlow();
    else navigation.goBack();
  }

  return (
    <FormScreen
      title={t('rollCallType.pre')}
      headerTrailing={isStartFlow && <Tag tone="primary" label="1/2" />}
      form={form}
      onSubmit={saveRollCall}
    >
      <RollCallFields control={form.control} type="pre" />
      <FormTextField
        control={form.control}
        name="instructions"
        label={t('rollCallField.instructions')}
        multiline
        isOptional
      />
    </FormScreen>
  );
}
