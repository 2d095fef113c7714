import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requiredText } from '@/components/form/field-rules';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSegmentedChoice } from '@/components/form/FormSegmentedChoice';
import { FormTextField } from '@/components/form/FormTextField';
import { PickerButton } from '@/components/form/PickerButton';
import { useZodForm } from '@/components/form/use-zod-form';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { LANGUAGE_OPTIONS } from '@/i18n/language';
import { useMembership } from '@/services/session-hooks';

import { formatTimeZone, TimeZoneSheet } from './TimeZoneSheet';
import { useSaveCompany } from './use-save-company';

const profileSchema = z.object({
  name: requiredText(INPUT_LIMITS.nameLength),
  timeZone: z.string(),
  language: z.enum(['en', 'ja']),
});

export function CompanyProfileScreen(): ReactNode {
  const { t } = useTranslation('company');
  const { name, timeZone, language } = useMembership().company;
  const saveCompany = useSaveCompany();
  const form = useZodForm(profileSchema, { name, timeZone, language });
  const { field: timeZoneField } = useController({ control: form.control, name: 'timeZone' });
  const [isTimeZoneSheetOpen, setIsTimeZoneSheetOpen] = useState(false);

  function selectTimeZone(selectedTimeZone: string): void {
    timeZoneField.onChange(selectedTimeZone);
    setIsTimeZoneSheetOpen(false);
  }

  return (
    <FormScreen title={t('profile.title')} form={form} onSubmit={saveCompany}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('profile.name')}
        autoComplete="organization"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FieldFrame label={t('timeZone.label')} hint={t('timeZone.hint')}>
        <PickerButton
          icon="globe-outline"
          label={t('timeZone.label')}
          text={formatTimeZone(timeZoneField.value)}
          isOpen={isTimeZoneSheetOpen}
          isInvalid={false}
          onPress={() => setIsTimeZoneSheetOpen(true)}
        />
      </FieldFrame>
      <FormSegmentedChoice
        control={form.control}
        name="language"
        label={t('profile.language')}
        hint={t('profile.languageHint')}
        options={LANGUAGE_OPTIONS}
      />
      {isTimeZoneSheetOpen && (
        <TimeZoneSheet
          value={timeZoneField.value}
          onSelect={selectTimeZone}
          onClose={() => setIsTimeZoneSheetOpen(false)}
        />
      )}
    </FormScreen>
  );
}
