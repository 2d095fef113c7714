import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LiveDriver } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/overlay/Sheet';
import type { Coordinates } from '@/domain/geo';
import { addMs, SECOND_MS } from '@/domain/time';
import { getSingleDateRange } from '@/features/reports/report-filter';
import { MapView, type MapViewHandle } from '@/map/MapView';
import { useNow } from '@/platform/use-now';

import { isWorking } from './driver-status';
import { DriverList } from './DriverList';
import { COLLAPSED_PANEL_HEIGHT_PERCENT, DriverPanel } from './DriverPanel';
import type { LiveState } from './live-state';
import { useDriverMarkers } from './use-driver-markers';
import { WorkingDriverRow } from './WorkingDriverRow';

const AGE_UPDATE_INTERVAL_MS = 10 * SECOND_MS;

function useOpenDriver(): (driver: LiveDriver) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ status, shift, blockingRollCall }) => {
      if (status === 'blocked' && blockingRollCall) {
        navigation.navigate('RollCallList', {
          filter: getSingleDateRange(blockingRollCall.date),
          rollCallId: blockingRollCall.id,
        });
      } else if (shift) {
        navigation.navigate('ReportDetail', { shiftId: shift.id });
      }
    },
    [navigation],
  );
}

export function FleetOverview({ drivers, clockOffsetMs }: LiveState): ReactNode {
  const { t } = useTranslation('liveMap');
  const mapRef = useRef<MapViewHandle>(null);
  const [isPanelExpanded, setIsPanelExpanded] = useState(false);
  const [clusterDriverIds, setClusterDriverIds] = useState<string[]>([]);
  const serverNow = addMs(useNow(AGE_UPDATE_INTERVAL_MS), clockOffsetMs);
  const markers = useDriverMarkers(drivers, serverNow);
  const openDriver = useOpenDriver();
  const workingDrivers = drivers.filter(isWorking);
  const clusterDrivers = workingDrivers.filter(({ driverId }) => clusterDriverIds.includes(driverId));
  const emptyMapReason = workingDrivers.length > 0 ? 'noPositions' : 'noneOnDuty';

  const locatePosition = useCallback((position: Coordinates) => {
    setIsPanelExpanded(false);
    mapRef.current?.focusPosition(position);
  }, []);

  function openMarkerDriver(markerId: string): void {
    const driver = drivers.find(({ driverId }) => driverId === markerId);
    if (driver) openDriver(driver);
  }

  function openClusterDriver(driver: LiveDriver): void {
    setClusterDriverIds([]);
    openDriver(driver);
  }

  return (
    <View className="flex-1">
      <View className="bg-background" style={{ height: `${100 - COLLAPSED_PANEL_HEIGHT_PERCENT}%` }}>
        {markers.length > 0 ? (
          <MapView
            ref={mapRef}
            label={t('mapLabel')}
            markers={markers}
            interactive
            onMarkerPress={openMarkerDriver}
            onClusterPress={setClusterDriverIds}
          />
        ) : (
          <EmptyState
            icon="navigate-outline"
            title={t(`${emptyMapReason}.title`)}
            message={t(`${emptyMapReason}.message`)}
          />
        )}
      </View>
      <DriverPanel
        onDutyCount={workingDrivers.length}
        blockedCount={drivers.filter(({ status }) => status === 'blocked').length}
        isExpanded={isPanelExpanded}
        onToggle={() => setIsPanelExpanded(!isPanelExpanded)}
      >
        <DriverList
          drivers={drivers}
          serverNow={serverNow}
          onOpenDriver={openDriver}
          onLocate={locatePosition}
        />
      </DriverPanel>
      {clusterDrivers.length > 0 && (
        <Sheet
          title={t('clusterTitle', { count: clusterDrivers.length })}
          onClose={() => setClusterDriverIds([])}
        >
          {clusterDrivers.map((driver) => (
            <WorkingDriverRow
              key={driver.driverId}
              driver={driver}
              serverNow={serverNow}
              onOpenDriver={openClusterDriver}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}
