import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requiredText } from '@/components/form/field-rules';
import { FormSheet } from '@/components/form/FormSheet';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { showToast } from '@/components/overlay/toast';
import type { InspectionItem } from '@/domain/inspection';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { useServices } from '@/services/ServicesProvider';

import { createInspectionItem, updateInspectionItem } from './list-requests';

const itemSchema = z.object({ label: requiredText(INPUT_LIMITS.nameLength) });

interface InspectionItemFormSheetProps {
  /** Omit it to add an item. */
  item?: InspectionItem;
  onClose: () => void;
}

export function InspectionItemFormSheet({ item, onClose }: InspectionItemFormSheetProps): ReactNode {
  const { t } = useTranslation('company');
  const services = useServices();
  const form = useZodForm(itemSchema, { label: item?.label ?? '' });

  async function submitItem({ label }: z.output<typeof itemSchema>): Promise<void> {
    await (item ? updateInspectionItem(services, item.id, { label }) : createInspectionItem(services, label));
    onClose();
    showToast({ title: t('items.saved'), message: label });
  }

  return (
    <FormSheet
      title={t(item ? 'items.rename' : 'items.add')}
      form={form}
      onSubmit={submitItem}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('items.label')}
        hint={t(item ? 'items.renameHint' : 'items.addHint')}
        autoFocus
        returnKeyType="done"
      />
    </FormSheet>
  );
}
