import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { updateMe } from '@/api/generated';
import { FormSheet } from '@/components/form/FormSheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { DisplayNameField, displayNameRule } from '@/features/onboarding/DisplayNameField';
import { useServices } from '@/services/ServicesProvider';

const profileSchema = z.object({ displayName: displayNameRule });

interface ProfileNameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function ProfileNameSheet({ displayName, onClose }: ProfileNameSheetProps): ReactNode {
  const { t } = useTranslation('settings');
  const { api, session } = useServices();
  const form = useZodForm(profileSchema, { displayName });

  async function saveName(body: z.output<typeof profileSchema>): Promise<void> {
    await updateMe({ client: api, body });
    await session.refreshAccount();
    onClose();
  }

  return (
    <FormSheet title={t('profile.title')} form={form} onSubmit={saveName} onClose={onClose}>
      <DisplayNameField control={form.control} name="displayName" autoFocus />
    </FormSheet>
  );
}
