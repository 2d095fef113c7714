import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import type { HourLimits } from '@/domain/company';
import { useMembership } from '@/services/session-hooks';

import {
  HOUR_LIMIT_NAMES,
  hourLimitsSchema,
  type HourLimitInputs,
  type HourLimitName,
  STANDARD_HOURS,
  toHourLimitInputs,
} from './hour-limits-form';
import { useSaveCompany } from './use-save-company';

interface HourLimitFieldProps {
  control: Control<HourLimitInputs, unknown, HourLimits>;
  name: HourLimitName;
}

function HourLimitField({ control, name }: HourLimitFieldProps): ReactNode {
  const { t } = useTranslation('company');
  const { field, fieldState, formState } = useController({ control, name });
  const title = t(`limits.${name}.title`);
  const initialHours = formState.defaultValues?.[name] ?? STANDARD_HOURS[name];

  return (
    <View className="rounded-card border border-border">
      <SwitchRow
        title={title}
        subtitle={t(`limits.${name}.description`)}
        value={field.value !== null}
        onChange={(isOn) => field.onChange(isOn ? initialHours : null)}
        hasDivider={false}
      />
      {field.value !== null && (
        <TextField
          label={t('limits.inputLabel', { limit: title })}
          isLabelHidden
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          hint={
            field.value === STANDARD_HOURS[name]
              ? undefined
              : t('limits.standardValue', { hours: STANDARD_HOURS[name] })
          }
          unit={t('limits.unit')}
          keyboardType="decimal-pad"
          selectTextOnFocus
          className="px-4 pb-4"
        />
      )}
    </View>
  );
}

export function HourLimitsScreen(): ReactNode {
  const { t } = useTranslation('company');
  const { company } = useMembership();
  const saveCompany = useSaveCompany();
  const form = useZodForm(hourLimitsSchema, toHourLimitInputs(company.hourLimits));
  const inputs = useWatch({ control: form.control });
  const isStandard = HOUR_LIMIT_NAMES.every((name) => inputs[name] === STANDARD_HOURS[name]);
  const restoreAction = {
    label: t('limits.restore'),
    onPress: () => form.reset(STANDARD_HOURS, { keepDefaultValues: true }),
  };

  return (
    <FormScreen
      title={t('limits.title')}
      form={form}
      onSubmit={(hourLimits) => saveCompany({ hourLimits })}
      secondaryAction={isStandard ? undefined : restoreAction}
    >
      <Notice tone="primary" title={t('limits.noticeTitle')} message={t('limits.noticeMessage')} />
      {HOUR_LIMIT_NAMES.map((name) => (
        <HourLimitField key={name} control={form.control} name={name} />
      ))}
    </FormScreen>
  );
}
