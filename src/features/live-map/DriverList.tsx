import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveDriver, LiveStatus } from '@/api/generated';
import { ListHeading } from '@/components/ListHeading';

import { isWorking, OFF_DUTY_STATUSES } from './driver-status';
import { OffDutyDriverRow } from './OffDutyDriverRow';
import { WorkingDriverRow, type WorkingDriverRowProps } from './WorkingDriverRow';

type ListItem =
  | { kind: 'heading'; status: LiveStatus; driverCount: number }
  | { kind: 'working' | 'offDuty'; driver: LiveDriver };

interface DriverListProps extends Omit<WorkingDriverRowProps, 'driver'> {
  drivers: LiveDriver[];
}

function toDriverItem(driver: LiveDriver): ListItem {
  return { kind: isWorking(driver) ? 'working' : 'offDuty', driver };
}

function buildListItems(drivers: LiveDriver[]): ListItem[] {
  const offDutyItems = OFF_DUTY_STATUSES.flatMap((status): ListItem[] => {
    const items = drivers.filter((driver) => driver.status === status).map(toDriverItem);
    return items.length > 0 ? [{ kind: 'heading', status, driverCount: items.length }, ...items] : [];
  });
  return [...drivers.filter(isWorking).map(toDriverItem), ...offDutyItems];
}

export function DriverList({ drivers, ...rowProps }: DriverListProps): ReactNode {
  const { t } = useTranslation('liveMap');

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.kind) {
      case 'heading':
        return <ListHeading title={t(`status.${item.status}`)} count={item.driverCount} />;
      case 'working':
        return <WorkingDriverRow driver={item.driver} {...rowProps} />;
      case 'offDuty':
        return <OffDutyDriverRow driver={item.driver} onOpenDriver={rowProps.onOpenDriver} />;
    }
  }

  return (
    <FlashList
      data={buildListItems(drivers)}
      keyExtractor={(item) => (item.kind === 'heading' ? item.status : item.driver.driverId)}
      getItemType={({ kind }) => kind}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={renderItem}
    />
  );
}
