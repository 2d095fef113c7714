import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSegmentedChoice } from '@/components/form/FormSegmentedChoice';
import { FormTextField } from '@/components/form/FormTextField';
import { Notice } from '@/components/Notice';
import type { Defect, InspectionItem } from '@/domain/inspection';
import { useFormatter } from '@/i18n/use-formatter';

import type { InspectionForm } from './inspection-schema';
import { PhotoTile } from './PhotoTile';

interface InspectionItemFieldProps {
  form: InspectionForm;
  item: InspectionItem;
  openDefect: Defect | undefined;
}

export function InspectionItemField({ form, item, openDefect }: InspectionItemFieldProps): ReactNode {
  const { t } = useTranslation(['inspection', 'records']);
  const { formatDateTime } = useFormatter();
  const { control, setValue } = form;
  const { id, label } = item;
  const [result, photoFileName] = useWatch({
    control,
    name: [`answers.${id}.result`, `answers.${id}.photoFileName`],
  });
  const options = [
    { value: 'ok', label: t('records:inspectionOutcome.ok'), tone: 'success', icon: 'checkmark' },
    { value: 'ng', label: t('records:inspectionOutcome.ng'), tone: 'danger', icon: 'close' },
    { value: 'na', label: t('records:inspectionOutcome.na'), tone: 'neutral' },
  ] as const;

  return (
    <View className="mb-1 gap-2">
      <FormSegmentedChoice
        control={control}
        name={`answers.${id}.result`}
        label={label}
        options={options}
        isLabelProminent
      />
      {openDefect && (
        <Notice
          tone="warning"
          icon="construct"
          title={t('openDefect', { time: formatDateTime(openDefect.openedAt) })}
          message={openDefect.occurrences.at(-1)?.note}
        />
      )}
      {result === 'ng' && (
        <View className="flex-row gap-2">
          <FormTextField
            control={control}
            name={`answers.${id}.note`}
            label={t('noteLabel', { label })}
            placeholder={t('notePlaceholder')}
            multiline
            isLabelHidden
            className="flex-1"
          />
          <PhotoTile
            label={label}
            fileName={photoFileName}
            onAdd={() => setValue('cameraItemId', id)}
            onRemove={() => setValue(`answers.${id}.photoFileName`, null)}
          />
        </View>
      )}
    </View>
  );
}
