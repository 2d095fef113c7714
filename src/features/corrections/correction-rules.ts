import { z } from 'zod';

import { optionalDecimal, requiredText } from '@/components/form/field-rules';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { i18n } from '@/i18n/i18n';

export const reasonRule = requiredText(INPUT_LIMITS.noteLength, () => i18n.t('corrections:reason.required'));

export const timeRule = z
  .string()
  .nullable()
  .pipe(z.string({ error: () => i18n.t('corrections:timeRequired') }));

export const odometerRule = optionalDecimal({ max: INPUT_LIMITS.odometerKm });
