import type { ReactNode } from 'react';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { Text } from '@/components/Text';

import { reasonRule } from './correction-rules';
import { type CommonReason, ReasonField } from './ReasonField';

const reasonSchema = z.object({ reason: reasonRule });

interface ReasonSheetProps {
  /** Names the action, as the title and on the submit button. */
  title: string;
  consequence: string;
  commonReasons: CommonReason[];
  isDestructive?: boolean;
  onConfirm: (reason: string) => Promise<void> | void;
  onClose: () => void;
}

export function ReasonSheet({
  consequence,
  commonReasons,
  onConfirm,
  ...sheetProps
}: ReasonSheetProps): ReactNode {
  const form = useZodForm(reasonSchema, { reason: '' });

  async function submitReason({ reason }: z.output<typeof reasonSchema>): Promise<void> {
    await onConfirm(reason);
    sheetProps.onClose();
  }

  return (
    <FormSheet {...sheetProps} form={form} submitLabel={sheetProps.title} onSubmit={submitReason}>
      <Text>{consequence}</Text>
      <ReasonField control={form.control} name="reason" commonReasons={commonReasons} />
    </FormSheet>
  );
}
