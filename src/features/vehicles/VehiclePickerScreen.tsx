import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectVehicle } from '@/commands/select-vehicle';
import { showErrorToast } from '@/components/overlay/toast';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { usePullToRefresh } from '@/components/use-pull-to-refresh';
import { findSelectedVehicle, listVehicles } from '@/database/company-lists';
import type { Vehicle } from '@/domain/company';
import { VehicleFormSheet } from '@/features/company/VehicleFormSheet';
import type { StartStepParams } from '@/features/start-work/start-step';
import { useStartFlow } from '@/features/start-work/use-start-flow';
import { useServices } from '@/services/ServicesProvider';
import { useLocalQuery } from '@/services/use-local-query';
import { useSynchronizeOnFocus } from '@/services/use-synchronize-on-focus';

import { NoVehicles } from './NoVehicles';
import { VehicleOption } from './VehicleOption';

export function VehiclePickerScreen({ route }: StaticScreenProps<StartStepParams>): ReactNode {
  const { t } = useTranslation('vehicles');
  const navigation = useNavigation();
  const services = useServices();
  const { bottom } = useSafeAreaInsets();
  const { continueStartFlow } = useStartFlow();
  const vehicles = useLocalQuery(listVehicles);
  const selectedVehicle = useLocalQuery(findSelectedVehicle);
  const refreshProps = usePullToRefresh(services.sync.synchronize);
  const [isFormOpen, setIsFormOpen] = useState(false);
  useSynchronizeOnFocus();

  function chooseVehicle(vehicle: Vehicle): void {
    try {
      selectVehicle(services, vehicle.id);
    } catch (error) {
      return showErrorToast(error);
    }
    if (route.params.isStartFlow) continueStartFlow();
    else navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader title={t('title')} />
      {vehicles.length === 0 ? (
        <NoVehicles onAdd={() => setIsFormOpen(true)} />
      ) : (
        <FlashList
          data={vehicles}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <VehicleOption
              vehicle={item}
              selected={item.id === selectedVehicle?.id}
              onSelect={chooseVehicle}
            />
          )}
          contentContainerStyle={{ paddingBottom: bottom }}
          {...refreshProps}
        />
      )}
      {isFormOpen && <VehicleFormSheet onSaved={chooseVehicle} onClose={() => setIsFormOpen(false)} />}
    </Screen>
  );
}
