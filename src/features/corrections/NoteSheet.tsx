import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { editEventNote } from '@/commands/edit-event';
import { optionalText } from '@/components/form/field-rules';
import { FormSheet } from '@/components/form/FormSheet';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { useServices } from '@/services/ServicesProvider';

import type { EventSheetProps } from './sheet-props';

const noteSchema = z.object({ note: optionalText(INPUT_LIMITS.noteLength) });

export function NoteSheet({ event, onClose }: EventSheetProps): ReactNode {
  const { t } = useTranslation('corrections');
  const services = useServices();
  const form = useZodForm(noteSchema, { note: event.note ?? '' });

  function saveNote({ note }: z.output<typeof noteSchema>): void {
    editEventNote(services, event.id, note);
    onClose();
  }

  return (
    <FormSheet title={t('editNote.title')} form={form} onSubmit={saveNote} onClose={onClose}>
      <FormTextField control={form.control} name="note" label={t('note')} multiline autoFocus />
    </FormSheet>
  );
}
