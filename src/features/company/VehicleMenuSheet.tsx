import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/overlay/MenuSheet';
import type { Vehicle } from '@/domain/company';
import { useServices } from '@/services/ServicesProvider';

import { buildArchiveMenuItem } from './archive-menu-item';
import { updateVehicle } from './list-requests';

interface VehicleMenuSheetProps {
  vehicle: Vehicle;
  onEditVehicle: () => void;
  onClose: () => void;
}

export function VehicleMenuSheet({ vehicle, onEditVehicle, onClose }: VehicleMenuSheetProps): ReactNode {
  const { t } = useTranslation('company');
  const services = useServices();

  return (
    <MenuSheet
      title={vehicle.plate}
      onClose={onClose}
      items={[
        { label: t('vehicles.edit'), icon: 'create-outline', onPress: onEditVehicle },
        buildArchiveMenuItem({
          name: vehicle.plate,
          isArchived: vehicle.archived,
          consequence: t(vehicle.inUse ? 'vehicles.archiveInUseMessage' : 'vehicles.archiveMessage'),
          saveArchived: (archived) => updateVehicle(services, vehicle.id, { archived }),
        }),
      ]}
    />
  );
}
