import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/overlay/MenuSheet';
import { listEventIdsToDelete } from '@/domain/event-deletion';
import type { ShiftEvent } from '@/domain/shift-event';
import { findUnfinishedBreak } from '@/domain/shift-totals';
import { isArrival } from '@/domain/stops';
import { describeEvent } from '@/features/timeline/describe-event';
import { useFormatter } from '@/i18n/use-formatter';

import { CorrectTimeSheet } from './CorrectTimeSheet';
import { DeleteEventSheet } from './DeleteEventSheet';
import { EnterLocationSheet } from './EnterLocationSheet';
import { NoteSheet } from './NoteSheet';
import type { ShiftSheetProps } from './sheet-props';
import { StopDetailsSheet } from './StopDetailsSheet';
import { useShiftEditor } from './use-shift-editor';

const EVENT_ACTIONS = [
  { name: 'editNote', icon: 'create-outline', Sheet: NoteSheet },
  { name: 'stopDetails', icon: 'cube-outline', Sheet: StopDetailsSheet },
  { name: 'correctTime', icon: 'time-outline', Sheet: CorrectTimeSheet },
  { name: 'enterLocation', icon: 'location-outline', Sheet: EnterLocationSheet },
  { name: 'deleteEvent', icon: 'trash-outline', Sheet: DeleteEventSheet },
] as const;

type EventAction = (typeof EVENT_ACTIONS)[number];

interface EventSheetsProps extends ShiftSheetProps {
  /** The event whose menu is open. */
  event: ShiftEvent | null;
}

/** An event's menu and the sheets that it opens. Keep it mounted, because a sheet outlives the menu. */
export function EventSheets({ shift, events, event, onClose }: EventSheetsProps): ReactNode {
  const { t } = useTranslation('corrections');
  const formatter = useFormatter(shift.timeZone);
  const { isLocal } = useShiftEditor(shift.id);
  const [openAction, setOpenAction] = useState<(EventAction & { event: ShiftEvent }) | null>(null);

  if (openAction) {
    return (
      <openAction.Sheet
        shift={shift}
        events={events}
        event={openAction.event}
        onClose={() => setOpenAction(null)}
      />
    );
  }
  if (!event) return null;

  // Only the recording phone may change whether its shift is running or on break.
  const changesState =
    event.type === 'end' || event.type === 'breakEnd' || event.id === findUnfinishedBreak(events)?.id;
  const isAvailable: Record<EventAction['name'], boolean> = {
    editNote: isLocal,
    stopDetails: isLocal && isArrival(event),
    correctTime: true,
    enterLocation: event.addressState === 'failed',
    deleteEvent: (isLocal || !changesState) && listEventIdsToDelete(shift, events, event.id).length > 0,
  };
  const menuItems = EVENT_ACTIONS.filter(({ name }) => isAvailable[name]).map((action) => ({
    label: t(`${action.name}.title`),
    icon: action.icon,
    destructive: action.name === 'deleteEvent',
    onPress: () => setOpenAction({ ...action, event }),
  }));

  return <MenuSheet title={describeEvent(event, formatter)} items={menuItems} onClose={onClose} />;
}
