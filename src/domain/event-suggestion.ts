import { listActiveEvents, type ShiftEvent, type ShiftEventType } from './shift-event';
import { findUnfinishedBreak } from './shift-totals';

const NEXT_EVENT_TYPES: Partial<Record<ShiftEventType, ShiftEventType>> = {
  arriveLoad: 'loadDone',
  loadStart: 'loadDone',
  loadDone: 'departLoad',
  departLoad: 'arriveDelivery',
  arriveDelivery: 'deliveryDone',
  deliveryStart: 'deliveryDone',
  deliveryDone: 'departDelivery',
  departDelivery: 'arriveDelivery',
};

export function suggestNextEventType(events: ShiftEvent[]): ShiftEventType {
  if (findUnfinishedBreak(events)) return 'breakEnd';
  const suggestions = listActiveEvents(events).flatMap(({ type }) => NEXT_EVENT_TYPES[type] ?? []);
  return suggestions.at(-1) ?? 'arriveLoad';
}
