import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Plate } from '@/components/Plate';
import { StatCard } from '@/components/StatCard';
import { Text } from '@/components/Text';
import type { Vehicle } from '@/domain/company';
import { formatQuantity } from '@/i18n/describe-records';

export function VehicleSummary({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation('company');
  const idleStatus = t(vehicle.archived ? 'archive.heading' : 'vehicles.available');

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2 p-4">
        <Text variant="title">{vehicle.name || t('vehicles.unnamed')}</Text>
        <Plate plate={vehicle.plate} />
      </View>
      <View className="flex-row gap-2 bg-muted px-4 py-3">
        <StatCard
          label={t('vehicles.status')}
          value={vehicle.inUse ? t('vehicles.inUse') : idleStatus}
          valueColor={vehicle.inUse ? 'success' : 'title'}
          className="flex-1"
        />
        <StatCard
          label={t('vehicles.odometer')}
          value={formatQuantity(vehicle.lastOdometerKm, 'km') ?? '–'}
          className="flex-1"
        />
      </View>
    </>
  );
}
