import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requiredText } from '@/components/form/field-rules';
import { FormSheet } from '@/components/form/FormSheet';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { INPUT_LIMITS } from '@/domain/typed-input';

const incidentSchema = z.object({ note: requiredText(INPUT_LIMITS.noteLength) });

interface IncidentSheetProps {
  onSubmit: (values: z.output<typeof incidentSchema>) => void;
  onClose: () => void;
}

export function IncidentSheet({ onSubmit, onClose }: IncidentSheetProps): ReactNode {
  const { t } = useTranslation(['corrections', 'records']);
  const form = useZodForm(incidentSchema, { note: '' });

  return (
    <FormSheet title={t('records:eventType.incident')} form={form} onSubmit={onSubmit} onClose={onClose}>
      <FormTextField control={form.control} name="note" label={t('incidentNote')} multiline autoFocus />
    </FormSheet>
  );
}
