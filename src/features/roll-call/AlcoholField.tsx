import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/form/FormTextField';
import { Notice } from '@/components/Notice';
import type { RollCallType } from '@/domain/roll-call';
import { parseDecimal } from '@/domain/typed-input';

import type { RollCallControl } from './use-roll-call-form';

export function AlcoholField({ control, type }: { control: RollCallControl; type: RollCallType }): ReactNode {
  const { t } = useTranslation(['rollCall', 'records']);
  const isPositive = (parseDecimal(useWatch({ control, name: 'alcoholMgL' })) ?? 0) > 0;

  return (
    <View className="gap-2">
      <FormTextField
        control={control}
        name="alcoholMgL"
        label={t('records:rollCallField.alcoholMgL')}
        variant="large"
        unit="mg/L"
        inputMode="decimal"
        returnKeyType="done"
        autoFocus
        isAlarming={isPositive}
      />
      {isPositive && (
        <Notice tone="danger" title={t(`alcohol.${type}.title`)} message={t(`alcohol.${type}.message`)} />
      )}
    </View>
  );
}
