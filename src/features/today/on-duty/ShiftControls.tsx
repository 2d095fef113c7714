import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ShiftWithEvents } from '@/database/shifts';
import { findEndEvent } from '@/domain/shift-event';

import { LocationNotice } from '../LocationNotice';
import { RejectionNotice } from '../RejectionNotice';
import { CurrentStop } from './CurrentStop';
import { DutyCard } from './DutyCard';
import { EntryPills } from './EntryPills';
import { EventGrid } from './EventGrid';
import { HoursNotice } from './HoursNotice';
import { WorkEndedActions } from './WorkEndedActions';

/** Conditional content is below the event buttons, so that their position never changes. */
export function ShiftControls(props: ShiftWithEvents): ReactNode {
  const { shift, events } = props;
  const endEvent = findEndEvent(events);

  return (
    <View className="gap-3 px-4 py-3">
      <DutyCard {...props} />
      {endEvent ? <WorkEndedActions {...props} endEvent={endEvent} /> : <EventGrid {...props} />}
      <RejectionNotice shiftId={shift.id} />
      {!endEvent && (
        <>
          <CurrentStop {...props} />
          <HoursNotice {...props} />
          <LocationNotice isOnDuty />
          <EntryPills shift={shift} />
        </>
      )}
    </View>
  );
}
