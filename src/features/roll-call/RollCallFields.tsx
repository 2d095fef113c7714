import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSegmentedChoice } from '@/components/form/FormSegmentedChoice';
import { FormSuggestionField } from '@/components/form/FormSuggestionField';
import { FormTextField } from '@/components/form/FormTextField';
import { listRecentCheckerNames } from '@/database/roll-calls';
import type { RollCallMethod, RollCallType } from '@/domain/roll-call';
import { useLocalQuery } from '@/services/use-local-query';

import { AlcoholField } from './AlcoholField';
import { ConditionFields } from './ConditionFields';
import type { RollCallControl } from './use-roll-call-form';

const METHODS: RollCallMethod[] = ['inPerson', 'phone', 'other'];

/** The fields that both types of roll-call have. */
export function RollCallFields({
  control,
  type,
}: {
  control: RollCallControl;
  type: RollCallType;
}): ReactNode {
  const { t } = useTranslation(['records', 'rollCall']);
  const checkerNames = useLocalQuery(listRecentCheckerNames);
  const method = useWatch({ control, name: 'method' });

  return (
    <>
      <AlcoholField control={control} type={type} />
      <ConditionFields control={control} />
      <FormSuggestionField
        control={control}
        name="checkerName"
        label={t('rollCallField.checkerName')}
        placeholder={t('rollCall:checkerPlaceholder')}
        suggestions={checkerNames}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormSegmentedChoice
        control={control}
        name="method"
        label={t('rollCallField.method')}
        options={METHODS.map((value) => ({ value, label: t(`rollCallMethod.${value}`) }))}
        isOptional
      />
      {method === 'other' && (
        <FormTextField
          control={control}
          name="methodDetail"
          label={t('rollCallField.methodDetail')}
          isOptional
        />
      )}
    </>
  );
}
