import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Plate } from '@/components/Plate';
import { Tag } from '@/components/Tag';
import type { Vehicle } from '@/domain/company';

import { OpenDefectsTag } from './OpenDefectsTag';

interface VehicleOptionProps {
  vehicle: Vehicle;
  selected: boolean;
  onSelect: (vehicle: Vehicle) => void;
}

export function VehicleOption({ vehicle, selected, onSelect }: VehicleOptionProps): ReactNode {
  const { t } = useTranslation('vehicles');

  return (
    <ListRow
      title={vehicle.name || vehicle.plate}
      subtitle={
        <View className="mt-0.5 flex-row flex-wrap items-center gap-1.5">
          <Plate plate={vehicle.plate} />
          {vehicle.inUse && <Tag label={t('inUse')} />}
          <OpenDefectsTag vehicleId={vehicle.id} />
        </View>
      }
      selected={selected}
      hasChevron={false}
      onPress={() => onSelect(vehicle)}
    />
  );
}
