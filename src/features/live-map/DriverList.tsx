import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveDriver, LiveStatus } from '@/api/generated';
import { ListHeading } from '@/components/ListHeading';
import type { Timestamp } from '@/domain/time';

import { isWorking, OFF_DUTY_STATUSES } from './driver-status';
import { DriverRow, type DriverRowActions } from './DriverRow';

type ListItem =
  { kind: 'heading'; status: LiveStatus; driverCount: number } | { kind: 'driver'; driver: LiveDriver };

interface DriverListProps extends DriverRowActions {
  drivers: LiveDriver[];
  serverNow: Timestamp;
}

function toDriverItem(driver: LiveDriver): ListItem {
  return { kind: 'driver', driver };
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

  return (
    <FlashList
      data={buildListItems(drivers)}
      keyExtractor={(item) => (item.kind === 'driver' ? item.driver.driverId : item.status)}
      getItemType={({ kind }) => kind}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) =>
        item.kind === 'driver' ? (
          <DriverRow driver={item.driver} {...rowProps} />
        ) : (
          <ListHeading title={t(`status.${item.status}`)} count={item.driverCount} />
        )
      }
    />
  );
}
