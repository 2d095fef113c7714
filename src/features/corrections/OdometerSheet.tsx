import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { findVehicle } from '@/database/company-lists';
import { parseDecimal } from '@/domain/typed-input';
import { useLocalQuery } from '@/services/use-local-query';

import { odometerRule } from './correction-rules';
import { OdometerField } from './OdometerField';
import type { ShiftSheetProps } from './sheet-props';
import { useShiftEditor } from './use-shift-editor';

const odometerSchema = z.object({ startOdometerKm: odometerRule, endOdometerKm: odometerRule });

export function OdometerSheet({ shift, onClose }: Omit<ShiftSheetProps, 'events'>): ReactNode {
  const { t } = useTranslation('corrections', { keyPrefix: 'odometer' });
  const { updateOdometer } = useShiftEditor(shift.id);
  const vehicle = useLocalQuery(findVehicle, shift.vehicleId);
  const form = useZodForm(odometerSchema, {
    startOdometerKm: shift.startOdometerKm?.toString() ?? '',
    endOdometerKm: shift.endOdometerKm?.toString() ?? '',
  });
  const { control } = form;
  const { dirtyFields } = form.formState;
  const startKm = parseDecimal(useWatch({ control, name: 'startOdometerKm' }));
  const isClosed = shift.state === 'closed';
  // The vehicle's last reading can be this shift's own, or later than a closed shift.
  const lastVehicleKm = isClosed || shift.startOdometerKm !== null ? null : (vehicle?.lastOdometerKm ?? null);

  // An unchanged reading is left out, because someone else may have changed it meanwhile.
  async function saveReadings({
    startOdometerKm,
    endOdometerKm,
  }: z.output<typeof odometerSchema>): Promise<void> {
    await updateOdometer({
      ...(dirtyFields.startOdometerKm && { startOdometerKm }),
      ...(dirtyFields.endOdometerKm && { endOdometerKm }),
    });
    onClose();
  }

  return (
    <FormSheet title={t('title')} form={form} onSubmit={saveReadings} onClose={onClose}>
      <OdometerField control={control} name="startOdometerKm" label={t('start')} previousKm={lastVehicleKm} />
      {isClosed && (
        <OdometerField control={control} name="endOdometerKm" label={t('end')} previousKm={startKm} />
      )}
    </FormSheet>
  );
}
