import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveInspection } from '@/commands/save-inspection';
import { FormScreen } from '@/components/form/FormScreen';
import { Notice } from '@/components/Notice';
import { Tag } from '@/components/Tag';
import type { StartStepParams } from '@/features/start-work/start-step';
import { useStartFlow } from '@/features/start-work/use-start-flow';
import { listVehicleDefects } from '@/features/vehicles/vehicle-defects';
import { useServices } from '@/services/ServicesProvider';
import { useLocalQuery } from '@/services/use-local-query';

import { CameraOverlay } from './CameraOverlay';
import type { InspectionValues } from './inspection-schema';
import { InspectionItemField } from './InspectionItemField';
import { InspectionProgress } from './InspectionProgress';
import { useInspectionForm } from './use-inspection-form';

export function InspectionScreen({
  route,
}: StaticScreenProps<StartStepParams & { vehicleId: string }>): ReactNode {
  const { vehicleId, isStartFlow } = route.params;
  const { t } = useTranslation(['inspection', 'records']);
  const navigation = useNavigation();
  const services = useServices();
  const { finishStartFlow } = useStartFlow();
  const { items, form } = useInspectionForm(vehicleId);
  const openDefects = useLocalQuery(listVehicleDefects, vehicleId);
  const cameraItemId = useWatch({ control: form.control, name: 'cameraItemId' });
  const cameraItem = items.find(({ id }) => id === cameraItemId);

  // An item with an open defect needs the driver's own answer.
  function markRemainingOk(): void {
    const uncheckedFieldNames = items
      .filter(({ id }) => !openDefects.some(({ itemId }) => itemId === id))
      .map(({ id }) => `answers.${id}.result` as const)
      .filter((name) => form.getValues(name) === null);
    for (const name of uncheckedFieldNames) form.setValue(name, 'ok');
    form.clearErrors(uncheckedFieldNames);
  }

  function attachPhoto(fileName: string): void {
    form.setValue(`answers.${cameraItemId}.photoFileName`, fileName);
    form.setValue('cameraItemId', null);
  }

  function saveResults({ answers }: InspectionValues): void {
    const results = items.flatMap(({ id, label }) => {
      const answer = answers[id];
      return answer ? { itemId: id, label, ...answer } : [];
    });
    saveInspection(services, { vehicleId, results });
    if (isStartFlow) finishStartFlow();
    else navigation.goBack();
  }

  return (
    <FormScreen
      title={t('records:inspection')}
      headerTrailing={isStartFlow && <Tag tone="primary" label="2/2" />}
      banner={<InspectionProgress form={form} vehicleId={vehicleId} />}
      form={form}
      onSubmit={saveResults}
      secondaryAction={{ label: t('markRestOk'), onPress: markRemainingOk }}
      shouldConfirmDiscard={false}
    >
      {openDefects.length > 0 && (
        <Notice
          tone="warning"
          title={t('records:openDefects', { count: openDefects.length })}
          message={t('openDefectsMessage', { labels: openDefects.map(({ label }) => label).join(' · ') })}
        />
      )}
      {items.map((item) => (
        <InspectionItemField
          key={item.id}
          form={form}
          item={item}
          openDefect={openDefects.find(({ itemId }) => itemId === item.id)}
        />
      ))}
      {cameraItem && (
        <CameraOverlay
          title={cameraItem.label}
          onSaved={attachPhoto}
          onClose={() => form.setValue('cameraItemId', null)}
        />
      )}
    </FormScreen>
  );
}
