import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requiredChoice, requiredText } from '@/components/form/field-rules';
import { FormSegmentedChoice } from '@/components/form/FormSegmentedChoice';
import { FormSheet } from '@/components/form/FormSheet';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { showToast } from '@/components/overlay/toast';
import type { Defect } from '@/domain/inspection';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { i18n } from '@/i18n/i18n';
import { useServices } from '@/services/ServicesProvider';

import { closeDefect } from './list-requests';
import { DEFECTS_QUERY_KEY } from './vehicle-queries';

const CLOSED_STATES = ['repaired', 'noRepairNeeded'] as const;
const closeDefectSchema = z.object({
  state: requiredChoice(z.enum(CLOSED_STATES)),
  note: requiredText(INPUT_LIMITS.noteLength, () => i18n.t('company:defects.noteRequired')),
});

interface CloseDefectSheetProps {
  defect: Defect;
  onSaved: () => void;
  onClose: () => void;
}

export function CloseDefectSheet({ defect, onSaved, onClose }: CloseDefectSheetProps): ReactNode {
  const { t } = useTranslation(['company', 'records']);
  const services = useServices();
  const form = useZodForm(closeDefectSchema, { state: null, note: '' });

  async function submitClose(fields: z.output<typeof closeDefectSchema>): Promise<void> {
    await closeDefect(services, defect.id, fields);
    await services.queryClient.invalidateQueries({ queryKey: DEFECTS_QUERY_KEY });
    onClose();
    onSaved();
    showToast({ title: t('defects.closed'), message: defect.label });
  }

  return (
    <FormSheet
      title={defect.label}
      submitLabel={t('defects.close')}
      form={form}
      onSubmit={submitClose}
      onClose={onClose}
    >
      <FormSegmentedChoice
        control={form.control}
        name="state"
        label={t('defects.outcome')}
        options={CLOSED_STATES.map((value) => ({ value, label: t(`records:defectState.${value}`) }))}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('defects.note')}
        placeholder={t('defects.notePlaceholder')}
        multiline
      />
    </FormSheet>
  );
}
