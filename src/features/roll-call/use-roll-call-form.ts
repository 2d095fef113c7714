import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { optionalText, requiredChoice, requiredText } from '@/components/form/field-rules';
import { useZodForm } from '@/components/form/use-zod-form';
import { MAX_ALCOHOL_MG_L } from '@/domain/roll-call';
import { INPUT_LIMITS, parseDecimal } from '@/domain/typed-input';
import { odometerRule } from '@/features/corrections/correction-rules';
import { i18n } from '@/i18n/i18n';

const readingError = { error: () => i18n.t('rollCall:readingInvalid') };
const noteRule = optionalText(INPUT_LIMITS.noteLength);

const rollCallSchema = z
  .object({
    alcoholMgL: z
      .string()
      .transform(parseDecimal)
      .pipe(z.number(readingError).max(MAX_ALCOHOL_MG_L, readingError)),
    detectorUsed: requiredChoice(z.boolean()),
    health: requiredChoice(z.enum(['good', 'unwell'])),
    symptoms: noteRule,
    sleepOk: requiredChoice(z.boolean()),
    checkerName: requiredText(INPUT_LIMITS.nameLength, () => i18n.t('rollCall:checkerRequired')),
    method: z.enum(['inPerson', 'phone', 'other']).nullable(),
    methodDetail: noteRule,
    instructions: noteRule,
    dutyReport: noteRule,
    handoverNote: noteRule,
    endOdometerKm: odometerRule,
  })
  .refine(({ health, symptoms }) => health !== 'unwell' || symptoms !== null, {
    path: ['symptoms'],
    error: () => i18n.t('rollCall:symptomsRequired'),
    when: () => true,
  })
  // Text stays in a field that a later choice has hidden, and must not be saved.
  .transform((values) => ({
    ...values,
    symptoms: values.health === 'unwell' ? values.symptoms : null,
    methodDetail: values.method === 'other' ? values.methodDetail : null,
  }));

export type RollCallValues = z.output<typeof rollCallSchema>;
type RollCallForm = UseFormReturn<z.input<typeof rollCallSchema>, unknown, RollCallValues>;
export type RollCallControl = RollCallForm['control'];

/** Every field starts empty, because a prefilled answer would be an invented record. */
export function useRollCallForm(): RollCallForm {
  return useZodForm(rollCallSchema, {
    alcoholMgL: '',
    detectorUsed: null,
    health: null,
    symptoms: '',
    sleepOk: null,
    checkerName: '',
    method: null,
    methodDetail: '',
    instructions: '',
    dutyReport: '',
    handoverNote: '',
    endOdometerKm: '',
  });
}
