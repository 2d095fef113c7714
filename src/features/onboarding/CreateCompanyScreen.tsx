import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createCompany } from '@/api/generated';
import { requiredText } from '@/components/form/field-rules';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSegmentedChoice } from '@/components/form/FormSegmentedChoice';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { Notice } from '@/components/Notice';
import { ScreenIntro } from '@/components/ScreenIntro';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { i18n } from '@/i18n/i18n';
import { LANGUAGE_OPTIONS } from '@/i18n/language';
import { useLanguage } from '@/i18n/use-formatter';
import { useServices } from '@/services/ServicesProvider';

import { DisplayNameField, displayNameRule } from './DisplayNameField';
import { enterCompany } from './enter-company';

const newCompanySchema = z.object({
  name: requiredText(INPUT_LIMITS.nameLength, () => i18n.t('onboarding:create.nameRequired')),
  displayName: displayNameRule,
  language: z.enum(['en', 'ja']),
});

export function CreateCompanyScreen(): ReactNode {
  const { t } = useTranslation('onboarding');
  const { api, session, device } = useServices();
  const timeZone = device.getTimeZone();
  const form = useZodForm(newCompanySchema, { name: '', displayName: '', language: useLanguage() });
  return (
    <FormScreen
      title={t('create.title')}
      form={form}
      onSubmit={(values) =>
        enterCompany(session, createCompany({ client: api, body: { ...values, timeZone } }))
      }
      submitLabel={t('create.submit')}
    >
      <ScreenIntro title={t('create.heading')} message={t('create.message')} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('create.nameLabel')}
        autoComplete="organization"
        autoCapitalize="words"
        returnKeyType="next"
      />
      <DisplayNameField control={form.control} name="displayName" />
      <FormSegmentedChoice
        control={form.control}
        name="language"
        label={t('create.languageLabel')}
        hint={t('create.languageHint')}
        options={LANGUAGE_OPTIONS}
      />
      <Notice
        tone="neutral"
        icon="time-outline"
        title={t('create.timeZone', { timeZone })}
        message={t('create.timeZoneHint')}
      />
    </FormScreen>
  );
}
