import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/overlay/confirmation';
import { MenuSheet } from '@/components/overlay/MenuSheet';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import type { Vehicle } from '@/domain/company';
import { useServices } from '@/services/ServicesProvider';

import { updateVehicle } from './list-requests';

interface VehicleMenuSheetProps {
  vehicle: Vehicle;
  onEditVehicle: () => void;
  onClose: () => void;
}

export function VehicleMenuSheet({ vehicle, onEditVehicle, onClose }: VehicleMenuSheetProps): ReactNode {
  const { t } = useTranslation('company');
  const services = useServices();
  const { id, plate, archived, inUse } = vehicle;

  async function archiveVehicle(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('archive.question', { name: plate }),
      message: t(inUse ? 'vehicles.archiveInUseMessage' : 'vehicles.archiveMessage'),
      confirmLabel: t('archive.archive'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await updateVehicle(services, id, { archived: true });
    showToast({ title: t('archive.archived'), message: plate });
  }

  async function restoreVehicle(): Promise<void> {
    await updateVehicle(services, id, { archived: false });
    showToast({ title: t('archive.restored'), message: plate });
  }

  return (
    <MenuSheet
      title={plate}
      onClose={onClose}
      items={[
        { label: t('vehicles.edit'), icon: 'create-outline', onPress: onEditVehicle },
        archived
          ? {
              label: t('archive.restore'),
              icon: 'arrow-undo-outline',
              onPress: () => restoreVehicle().catch(showErrorToast),
            }
          : {
              label: t('archive.archive'),
              icon: 'archive-outline',
              destructive: true,
              onPress: () => archiveVehicle().catch(showErrorToast),
            },
      ]}
    />
  );
}
