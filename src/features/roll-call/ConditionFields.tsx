import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSegmentedChoice } from '@/components/form/FormSegmentedChoice';
import { FormTextField } from '@/components/form/FormTextField';
import { Notice } from '@/components/Notice';
import { listRollCallFlags } from '@/domain/roll-call';

import type { RollCallControl } from './use-roll-call-form';

export function ConditionFields({ control }: { control: RollCallControl }): ReactNode {
  const { t } = useTranslation(['records', 'rollCall']);
  const [detectorUsed, health, sleepOk] = useWatch({ control, name: ['detectorUsed', 'health', 'sleepOk'] });
  const flags = listRollCallFlags({
    detectorUsed: detectorUsed ?? undefined,
    health: health ?? undefined,
    sleepOk: sleepOk ?? undefined,
  });

  const yesNoOptions = [
    { value: true, label: t('answer.yes') },
    { value: false, label: t('answer.no'), tone: 'warning' },
  ] as const;
  const healthOptions = [
    { value: 'good', label: t('health.good') },
    { value: 'unwell', label: t('health.unwell'), tone: 'warning' },
  ] as const;

  return (
    <>
      <FormSegmentedChoice
        control={control}
        name="detectorUsed"
        label={t('rollCallField.detectorUsed')}
        options={yesNoOptions}
      />
      <FormSegmentedChoice
        control={control}
        name="health"
        label={t('rollCallField.health')}
        options={healthOptions}
      />
      {health === 'unwell' && (
        <FormTextField control={control} name="symptoms" label={t('rollCallField.symptoms')} multiline />
      )}
      <FormSegmentedChoice
        control={control}
        name="sleepOk"
        label={t('rollCallField.sleepOk')}
        options={yesNoOptions}
      />
      {flags.length > 0 && (
        <Notice tone="warning" title={t('rollCall:flagged.title')} message={t('rollCall:flagged.message')} />
      )}
    </>
  );
}
