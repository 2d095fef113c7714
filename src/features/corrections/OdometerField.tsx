import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/form/FormTextField';
import type { FieldBinding } from '@/components/form/use-zod-form';
import { Notice } from '@/components/Notice';
import { parseDecimal } from '@/domain/typed-input';
import { formatQuantity } from '@/i18n/describe-records';

/** A reading below `previousKm` gets a warning but is accepted, because the earlier one may be the wrong one. */
export function OdometerField<Input extends FieldValues, Output>({
  label,
  previousKm,
  ...binding
}: FieldBinding<Input, Output> & { label: string; previousKm: number | null }): ReactNode {
  const { t } = useTranslation('corrections');
  const readingKm = parseDecimal(useWatch(binding));
  const previousReading = formatQuantity(previousKm, 'km');
  const isBackwards = readingKm !== null && previousKm !== null && readingKm < previousKm;

  return (
    <View className="gap-2">
      <FormTextField
        {...binding}
        label={label}
        hint={
          previousReading && !isBackwards ? t('odometer.previous', { reading: previousReading }) : undefined
        }
        unit="km"
        inputMode="decimal"
        isOptional
      />
      {isBackwards && <Notice tone="warning" title={t('odometer.backwards', { reading: previousReading })} />}
    </View>
  );
}
