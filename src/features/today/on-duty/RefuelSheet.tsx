import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { optionalText, requiredDecimal } from '@/components/form/field-rules';
import { FormSheet } from '@/components/form/FormSheet';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { INPUT_LIMITS } from '@/domain/typed-input';

const refuelSchema = z.object({
  fuelLitres: requiredDecimal({ min: 0.01, max: INPUT_LIMITS.fuelLitres }),
  note: optionalText(INPUT_LIMITS.noteLength),
});

interface RefuelSheetProps {
  onSubmit: (values: z.output<typeof refuelSchema>) => void;
  onClose: () => void;
}

export function RefuelSheet({ onSubmit, onClose }: RefuelSheetProps): ReactNode {
  const { t } = useTranslation(['corrections', 'records']);
  const form = useZodForm(refuelSchema, { fuelLitres: '', note: '' });

  return (
    <FormSheet title={t('records:eventType.refuel')} form={form} onSubmit={onSubmit} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="fuelLitres"
        label={t('litres')}
        variant="large"
        unit="L"
        inputMode="decimal"
        autoFocus
      />
      <FormTextField control={form.control} name="note" label={t('note')} returnKeyType="done" isOptional />
    </FormSheet>
  );
}
