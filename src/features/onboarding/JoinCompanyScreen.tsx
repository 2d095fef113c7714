import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { joinCompany } from '@/api/generated';
import { FormScreen } from '@/components/form/FormScreen';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { Notice } from '@/components/Notice';
import { ScreenIntro } from '@/components/ScreenIntro';
import { createCodeRule } from '@/features/auth/credential-rules';
import { i18n } from '@/i18n/i18n';
import { useServices } from '@/services/ServicesProvider';

import { DisplayNameField, displayNameRule } from './DisplayNameField';
import { enterCompany } from './enter-company';

const joinRequestSchema = z.object({
  inviteCode: createCodeRule(/^[A-Z\d]{6}$/, () => i18n.t('onboarding:join.codeInvalid')),
  displayName: displayNameRule,
});

export function JoinCompanyScreen(): ReactNode {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { api, session } = useServices();
  const form = useZodForm(joinRequestSchema, { inviteCode: '', displayName: '' });
  return (
    <FormScreen
      title={t('join.title')}
      form={form}
      onSubmit={(body) => enterCompany(session, joinCompany({ client: api, body }))}
      submitLabel={t('join.submit')}
      errorFields={{ invite_code_not_found: 'inviteCode' }}
    >
      <ScreenIntro title={t('join.heading')} message={t('join.message')} />
      <FormTextField
        control={form.control}
        name="inviteCode"
        label={t('join.codeLabel')}
        variant="code"
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        autoFocus
      />
      <DisplayNameField control={form.control} name="displayName" />
      <Notice
        tone="primary"
        icon="shield-checkmark"
        title={t('join.trackingNotice')}
        onPress={() => navigation.navigate('TrackingInfo')}
      />
    </FormScreen>
  );
}
