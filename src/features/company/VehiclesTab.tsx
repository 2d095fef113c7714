import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloatingAddButton } from '@/components/FloatingAddButton';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Plate } from '@/components/Plate';
import { Tag } from '@/components/Tag';
import type { Vehicle } from '@/domain/company';

import { useCompanyLists } from './company-lists';
import { CompanyList, type CompanyTabProps } from './CompanyList';
import { MenuButton } from './MenuButton';
import { VehicleFormSheet } from './VehicleFormSheet';
import { VehicleMenuSheet } from './VehicleMenuSheet';

type OpenSheet = { kind: 'menu'; vehicle: Vehicle } | { kind: 'form'; vehicle?: Vehicle };

interface VehicleRowProps {
  vehicle: Vehicle;
  openDefectCount: number;
  onOpenMenu: () => void;
}

function VehicleRow({ vehicle, openDefectCount, onOpenMenu }: VehicleRowProps): ReactNode {
  const { t } = useTranslation(['company', 'records']);
  const navigation = useNavigation();

  return (
    <ListRow
      title={vehicle.name || t('vehicles.unnamed')}
      subtitle={<Plate plate={vehicle.plate} />}
      trailing={
        <View className="items-end gap-1">
          {vehicle.inUse && <Tag tone="success" label={t('vehicles.inUse')} />}
          {openDefectCount > 0 && (
            <Tag tone="danger" label={t('vehicles.defectCount', { count: openDefectCount })} />
          )}
        </View>
      }
      control={<MenuButton name={vehicle.plate} onPress={onOpenMenu} />}
      hasChevron={false}
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
    />
  );
}

export function VehiclesTab({ header }: CompanyTabProps): ReactNode {
  const { t } = useTranslation('company');
  const query = useCompanyLists();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const openDefects = query.data?.openDefects ?? [];

  return (
    <>
      <CompanyList
        header={header}
        query={{ ...query, data: query.data?.vehicles }}
        isActive={({ archived }) => !archived}
        inactiveTitle={t('archive.heading')}
        emptyState={
          <ListRow
            leading={<IconCircle icon="bus-outline" tone="neutral" />}
            title={t('vehicles.emptyTitle')}
            subtitle={t('vehicles.emptyMessage')}
            hasDivider={false}
          />
        }
        renderRow={(vehicle) => (
          <VehicleRow
            vehicle={vehicle}
            openDefectCount={openDefects.filter(({ vehicleId }) => vehicleId === vehicle.id).length}
            onOpenMenu={() => setSheet({ kind: 'menu', vehicle })}
          />
        )}
      />
      <FloatingAddButton label={t('vehicles.add')} onPress={() => setSheet({ kind: 'form' })} />
      {sheet?.kind === 'menu' && (
        <VehicleMenuSheet
          vehicle={sheet.vehicle}
          onEditVehicle={() => setSheet({ ...sheet, kind: 'form' })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.kind === 'form' && <VehicleFormSheet vehicle={sheet.vehicle} onClose={() => setSheet(null)} />}
    </>
  );
}
