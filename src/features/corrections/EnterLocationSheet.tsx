import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requiredText } from '@/components/form/field-rules';
import { FormSheet } from '@/components/form/FormSheet';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { useServices } from '@/services/ServicesProvider';

import { reasonRule } from './correction-rules';
import { ReasonField } from './ReasonField';
import type { EventSheetProps } from './sheet-props';
import { useShiftEditor } from './use-shift-editor';

const locationSchema = z.object({ address: requiredText(INPUT_LIMITS.addressLength), reason: reasonRule });

export function EnterLocationSheet({ shift, event, onClose }: EventSheetProps): ReactNode {
  const { t } = useTranslation('corrections');
  const { generateId } = useServices();
  const { correctEvents } = useShiftEditor(shift.id);
  const form = useZodForm(locationSchema, { address: '', reason: '' });

  async function saveLocation({ address, reason }: z.output<typeof locationSchema>): Promise<void> {
    await correctEvents({
      reason,
      changes: [{ id: generateId(), eventId: event.id, kind: 'location', address }],
    });
    onClose();
  }

  return (
    <FormSheet title={t('enterLocation.title')} form={form} onSubmit={saveLocation} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="address"
        label={t('enterLocation.label')}
        placeholder={t('enterLocation.placeholder')}
        autoFocus
        returnKeyType="next"
      />
      <ReasonField control={form.control} name="reason" commonReasons={['noSignal', 'forgot']} />
    </FormSheet>
  );
}
