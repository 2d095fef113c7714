import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { recordEvent } from '@/commands/record-event';
import { optionalDecimal, optionalText, requiredDecimal, requiredText } from '@/components/form/field-rules';
import { FormSheet } from '@/components/form/FormSheet';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/use-zod-form';
import type { ShiftEvent } from '@/domain/shift-event';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { useEventToast } from '@/features/timeline/use-event-toast';
import { useServices } from '@/services/ServicesProvider';

export type EntryType = 'refuel' | 'incident';
type EntryValues = Pick<ShiftEvent, 'fuelLitres' | 'note'>;

const FUEL_LIMITS = { min: 0.01, max: INPUT_LIMITS.fuelLitres };
const ENTRY_SCHEMAS: Record<EntryType, z.ZodType<EntryValues, Record<keyof EntryValues, string>>> = {
  refuel: z.object({ fuelLitres: requiredDecimal(FUEL_LIMITS), note: optionalText(INPUT_LIMITS.noteLength) }),
  incident: z.object({
    fuelLitres: optionalDecimal(FUEL_LIMITS),
    note: requiredText(INPUT_LIMITS.noteLength),
  }),
};

/** Records an event that needs typed input. */
export function EntrySheet({ type, onClose }: { type: EntryType; onClose: () => void }): ReactNode {
  const { t } = useTranslation(['corrections', 'records']);
  const services = useServices();
  const showEventToast = useEventToast();
  const form = useZodForm(ENTRY_SCHEMAS[type], { fuelLitres: '', note: '' });
  const { control } = form;

  function saveEntry(values: EntryValues): void {
    const event = recordEvent(services, type, values);
    if (event) showEventToast(event);
    onClose();
  }

  return (
    <FormSheet title={t(`records:eventType.${type}`)} form={form} onSubmit={saveEntry} onClose={onClose}>
      {type === 'refuel' ? (
        <>
          <FormTextField
            control={control}
            name="fuelLitres"
            label={t('litres')}
            variant="large"
            unit="L"
            inputMode="decimal"
          />
          <FormTextField control={control} name="note" label={t('note')} returnKeyType="done" isOptional />
        </>
      ) : (
        <FormTextField control={control} name="note" label={t('incidentNote')} multiline />
      )}
    </FormSheet>
  );
}
