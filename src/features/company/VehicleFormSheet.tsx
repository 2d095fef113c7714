import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { optionalText, requiredText } from '@/components/form/field-rules';
import { FormSheet } from '@/components/form/FormSheet';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { showToast } from '@/components/overlay/toast';
import type { Vehicle } from '@/domain/company';
import { INPUT_LIMITS } from '@/domain/typed-input';
import { getErrorCode } from '@/errors';
import { i18n } from '@/i18n/i18n';
import { useServices } from '@/services/ServicesProvider';

import { createVehicle, updateVehicle } from './list-requests';

const vehicleSchema = z.object({
  plate: requiredText(INPUT_LIMITS.nameLength, () => i18n.t('company:vehicleForm.plateRequired')),
  name: optionalText(INPUT_LIMITS.nameLength).transform((name) => name ?? ''),
});

interface VehicleFormSheetProps {
  /** Omit it to add a vehicle. */
  vehicle?: Vehicle;
  onClose: () => void;
  onSaved?: (vehicle: Vehicle) => void;
}

export function VehicleFormSheet({ vehicle, onClose, onSaved }: VehicleFormSheetProps): ReactNode {
  const { t } = useTranslation('company');
  const services = useServices();
  const form = useZodForm(vehicleSchema, { plate: vehicle?.plate ?? '', name: vehicle?.name ?? '' });

  async function submitVehicle(fields: z.output<typeof vehicleSchema>): Promise<void> {
    try {
      const savedVehicle = await (vehicle
        ? updateVehicle(services, vehicle.id, fields)
        : createVehicle(services, fields));
      onClose();
      showToast({ title: t('vehicleForm.saved'), message: savedVehicle.plate });
      onSaved?.(savedVehicle);
    } catch (error) {
      if (getErrorCode(error) !== 'duplicate_plate') throw error;
      form.setError('plate', { message: t('vehicleForm.duplicatePlate', { plate: fields.plate }) });
    }
  }

  return (
    <FormSheet
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')}
      form={form}
      onSubmit={submitVehicle}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="plate"
        label={t('vehicleForm.plate')}
        hint={t('vehicleForm.plateHint')}
        autoFocus={!vehicle}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('vehicleForm.name')}
        hint={t('vehicleForm.nameHint')}
        isOptional
        autoCapitalize="words"
        returnKeyType="done"
      />
    </FormSheet>
  );
}
