import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SECOND_MS } from '@/domain/time';
import { SetupGuide } from '@/features/company/SetupGuide';
import { useNow } from '@/platform/use-now';
import { useServices } from '@/services/ServicesProvider';
import { useMembership } from '@/services/session-hooks';
import { useLocalQuery } from '@/services/use-local-query';

import { LocationNotice } from '../LocationNotice';
import { RejectionNotice } from '../RejectionNotice';
import { DaySummary } from './DaySummary';
import { Greeting } from './Greeting';
import { LastShift } from './LastShift';
import { readOffDutyState } from './off-duty-state';
import { StartChecklist } from './StartChecklist';
import { StartNotice } from './StartNotice';
import { StartWorkButton } from './StartWorkButton';
import { VehicleCard } from './VehicleCard';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

export function OffDutyView(): ReactNode {
  const { sync } = useServices();
  const now = useNow(REFRESH_INTERVAL_MS);
  const state = useLocalQuery(readOffDutyState, now, useMembership().company.timeZone);
  const { vehicle, lastShift, finishedDuty, alcoholBlock } = state;

  return (
    <>
      <ScreenScrollView onRefresh={sync.synchronize}>
        <View className="gap-3 px-4 pb-1 pt-4">
          <Greeting state={state} now={now} />
          <StartNotice state={state} />
          {lastShift && <RejectionNotice shiftId={lastShift.id} />}
          {finishedDuty && lastShift && <DaySummary duty={finishedDuty} shiftId={lastShift.id} />}
          <SetupGuide />
          <LocationNotice isOnDuty={false} />
          <VehicleCard vehicle={vehicle} />
        </View>
        <StartChecklist state={state} />
        {!finishedDuty && <LastShift shift={lastShift} />}
      </ScreenScrollView>
      <View className="border-t border-border px-4 py-3">
        <StartWorkButton disabled={alcoholBlock !== null} />
      </View>
    </>
  );
}
