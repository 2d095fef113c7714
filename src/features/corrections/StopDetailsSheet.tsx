import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { saveStopDetails } from '@/commands/edit-event';
import { optionalDecimal, optionalText } from '@/components/form/field-rules';
import { FormDateTimeField } from '@/components/form/FormDateTimeField';
import { FormSheet } from '@/components/form/FormSheet';
import { FormSuggestionField } from '@/components/form/FormSuggestionField';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { findCustomerNear } from '@/database/events';
import type { UserDatabase } from '@/database/local-store';
import type { ShiftEvent, StopDetails } from '@/domain/shift-event';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { useServices } from '@/services/ServicesProvider';
import { useLocalQuery } from '@/services/use-local-query';

import type { EventSheetProps } from './sheet-props';

const stopDetailsSchema = z.object({
  customer: optionalText(INPUT_LIMITS.nameLength),
  appointedAt: z.string().nullable(),
  cargo: optionalText(INPUT_LIMITS.nameLength),
  weightKg: optionalDecimal({ max: INPUT_LIMITS.weightKg }),
});

function listCustomerSuggestions(db: UserDatabase, { lat, lon }: ShiftEvent): string[] {
  const customer = lat === null || lon === null ? null : findCustomerNear(db, { lat, lon });
  return customer === null ? [] : [customer];
}

export function StopDetailsSheet({ shift, event, onClose }: EventSheetProps): ReactNode {
  const { t } = useTranslation(['corrections', 'records']);
  const services = useServices();
  const customerSuggestions = useLocalQuery(listCustomerSuggestions, event);
  const form = useZodForm(stopDetailsSchema, {
    customer: event.customer ?? '',
    appointedAt: event.appointedAt,
    cargo: event.cargo ?? '',
    weightKg: event.weightKg?.toString() ?? '',
  });
  const fieldProps = { control: form.control, isOptional: true };

  function saveDetails(details: StopDetails): void {
    saveStopDetails(services, event.id, details);
    onClose();
  }

  return (
    <FormSheet title={t('stopDetails.title')} form={form} onSubmit={saveDetails} onClose={onClose}>
      <FormSuggestionField
        {...fieldProps}
        name="customer"
        label={t('records:stopField.customer')}
        suggestions={customerSuggestions}
      />
      <FormDateTimeField
        {...fieldProps}
        name="appointedAt"
        label={t('records:stopField.appointedAt')}
        timeZone={shift.timeZone}
        defaultValue={event.at}
        isClearable
      />
      <FormTextField {...fieldProps} name="cargo" label={t('records:stopField.cargo')} returnKeyType="next" />
      <FormTextField
        {...fieldProps}
        name="weightKg"
        label={t('records:stopField.weightKg')}
        unit="kg"
        inputMode="decimal"
      />
    </FormSheet>
  );
}
