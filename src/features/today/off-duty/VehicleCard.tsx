import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import type { Vehicle } from '@/domain/company';
import { OpenDefectsTag } from '@/features/vehicles/OpenDefectsTag';

export function VehicleCard({ vehicle }: { vehicle: Vehicle | null }): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const navigation = useNavigation();

  return (
    <Card className="flex-row items-center gap-3">
      {vehicle ? (
        <View className="flex-1 items-start gap-1.5">
          <Plate plate={vehicle.plate} />
          {vehicle.name !== '' && <Text variant="heading">{vehicle.name}</Text>}
          <OpenDefectsTag vehicleId={vehicle.id} />
        </View>
      ) : (
        <Text variant="subheading" color="secondary" className="flex-1">
          {t('vehicle.none')}
        </Text>
      )}
      <Button
        variant="tonal"
        size="small"
        label={t(vehicle ? 'common:change' : 'vehicle.choose')}
        aria-label={t(vehicle ? 'vehicle.changeLabel' : 'vehicle.chooseLabel')}
        onPress={() => navigation.navigate('VehiclePicker', {})}
      />
    </Card>
  );
}
