import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { optionalText, requiredChoice } from '@/components/form/field-rules';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { i18n } from '@/i18n/i18n';

const answerSchema = z
  .object({
    result: requiredChoice(z.enum(['ok', 'ng', 'na'])),
    note: optionalText(INPUT_LIMITS.noteLength),
    photoFileName: z.string().nullable(),
  })
  .refine(({ result, note }) => result !== 'ng' || note !== null, {
    path: ['note'],
    error: () => i18n.t('inspection:noteRequired'),
  })
  // The note field is hidden once the result is no longer NG.
  .transform((answer) => ({ ...answer, note: answer.result === 'ng' ? answer.note : null }));

/** The input has the fields of an `InspectionDraft`. `answers` is keyed by inspection item id. */
export const inspectionSchema = z.object({
  answers: z.record(z.string(), answerSchema),
  cameraItemId: z.string().nullable(),
});

export type InspectionValues = z.output<typeof inspectionSchema>;
export type InspectionForm = UseFormReturn<z.input<typeof inspectionSchema>, unknown, InspectionValues>;
