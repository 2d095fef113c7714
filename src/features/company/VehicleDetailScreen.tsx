import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useSynchronizeOnFocus } from '@/services/use-synchronize-on-focus';

import { useCompanyLists } from './company-lists';
import { MenuButton } from './MenuButton';
import { VehicleFormSheet } from './VehicleFormSheet';
import { VehicleMenuSheet } from './VehicleMenuSheet';
import { VehicleRecords } from './VehicleRecords';

export function VehicleDetailScreen({ route }: StaticScreenProps<{ vehicleId: string }>): ReactNode {
  const { t } = useTranslation('company');
  const query = useCompanyLists();
  const vehicle = query.data?.vehicles.find(({ id }) => id === route.params.vehicleId);
  const [sheet, setSheet] = useState<'menu' | 'form' | null>(null);

  // The audit check can name a vehicle that was added since the last download.
  useSynchronizeOnFocus();

  return (
    <Screen>
      <StackHeader
        title={t('vehicles.detailTitle')}
        trailing={
          vehicle && (
            <View className="-mr-3">
              <MenuButton name={vehicle.plate} onPress={() => setSheet('menu')} />
            </View>
          )
        }
      />
      <QueryBoundary query={{ data: vehicle, error: vehicle ? null : query.error, refetch: query.refetch }}>
        {(loadedVehicle) => <VehicleRecords vehicle={loadedVehicle} />}
      </QueryBoundary>
      {vehicle && sheet === 'menu' && (
        <VehicleMenuSheet
          vehicle={vehicle}
          onEditVehicle={() => setSheet('form')}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'form' && <VehicleFormSheet vehicle={vehicle} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
