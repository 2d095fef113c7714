import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ChoiceChip } from '@/components/ChoiceChip';
import type { DateRange } from '@/domain/calendar';
import { useCompanyLists } from '@/features/company/company-lists';
import { useMembers } from '@/features/company/use-members';
import { useFormatter } from '@/i18n/use-formatter';
import { useMembership } from '@/services/session-hooks';

import type { ReportFilterProps } from '../report-filter';
import { DateRangeSheet } from './DateRangeSheet';
import { FilterDropdown } from './FilterDropdown';

function DateRangeFilter({ filter, onFilterChange }: ReportFilterProps): ReactNode {
  const { t } = useTranslation('reports');
  const label = useFormatter().formatDateRange(filter);
  const [isOpen, setIsOpen] = useState(false);

  function applyRange(range: DateRange): void {
    setIsOpen(false);
    onFilterChange({ ...filter, ...range });
  }

  return (
    <>
      <ChoiceChip
        selected
        label={label}
        aria-label={`${t('filter.dates')}: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet initialRange={filter} onApply={applyRange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

// Deactivated members and archived vehicles are options too, because their reports remain.
function DriverFilter({ filter, onFilterChange }: ReportFilterProps): ReactNode {
  const { t } = useTranslation('reports');
  const members = useMembers().data ?? [];
  return (
    <FilterDropdown
      name={t('filter.driver')}
      allLabel={t('filter.allDrivers')}
      options={members.map(({ id, displayName }) => ({ id, label: displayName }))}
      selectedId={filter.driverId}
      onChange={(driverId) => onFilterChange({ ...filter, driverId })}
    />
  );
}

function VehicleFilter({ filter, onFilterChange }: ReportFilterProps): ReactNode {
  const { t } = useTranslation('reports');
  const vehicles = useCompanyLists().data?.vehicles ?? [];
  return (
    <FilterDropdown
      name={t('filter.vehicle')}
      allLabel={t('filter.allVehicles')}
      options={vehicles.map(({ id, name, plate }) => ({ id, label: name, plate }))}
      selectedId={filter.vehicleId}
      onChange={(vehicleId) => onFilterChange({ ...filter, vehicleId })}
    />
  );
}

export function FilterBar({
  hasDateRange = true,
  ...filterProps
}: ReportFilterProps & { hasDateRange?: boolean }): ReactNode {
  const { member } = useMembership();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      <View className="flex-row gap-1.5 px-4 py-1">
        {member.role === 'manager' && <DriverFilter {...filterProps} />}
        {hasDateRange && <DateRangeFilter {...filterProps} />}
        <VehicleFilter {...filterProps} />
      </View>
    </ScrollView>
  );
}
