import { buildEvent, buildShift, buildTime, SHIFT_ID } from '@testing/factories';
import { buildManuallyClosedShift } from '@testing/report-factories';

import { applyEventChanges, type EventChange, findCorrectionError } from './correction';
import type { ShiftEventType } from './shift-event';

const EVENTS = [
  buildEvent('start', '06:00', { id: 'start' }),
  buildEvent('breakStart', '12:00'),
  buildEvent('breakEnd', '13:00'),
  buildEvent('end', '17:00', { id: 'end' }),
];
const NOW = buildTime('20:00');

function buildAddition(type: ShiftEventType, time: string): EventChange {
  return {
    id: time,
    eventId: time,
    kind: 'addEvent',
    type,
    at: buildTime(time),
    note: null,
    fuelLitres: null,
  };
}

function buildTimeChange(eventId: string, time: string): EventChange {
  return { id: time, eventId, kind: 'time', at: buildTime(time) };
}

describe('applyEventChanges', () => {
  it('adds an event without a location', () => {
    const events = applyEventChanges(SHIFT_ID, [], [buildAddition('arriveLoad', '07:00')]);

    expect(events).toMatchObject([
      { type: 'arriveLoad', at: buildTime('07:00'), lat: null, addressState: 'failed' },
    ]);
  });

  it('stores a typed location as the address', () => {
    const [event] = applyEventChanges(SHIFT_ID, EVENTS, [
      { id: 'id', eventId: 'start', kind: 'location', address: 'Depot' },
    ]);

    expect(event).toMatchObject({ address: 'Depot', addressState: 'resolved' });
  });
});

describe('findCorrectionError', () => {
  it.each([
    ['a missed break', [buildAddition('breakStart', '09:00'), buildAddition('breakEnd', '09:15')]],
    ['an earlier start', [buildTimeChange('start', '05:30')]],
    ['a later end', [buildTimeChange('end', '18:00')]],
  ])('accepts %s', (_, changes) => {
    expect(findCorrectionError(buildShift(), EVENTS, changes, NOW)).toBeNull();
  });

  it.each([
    [
      'overlapping breaks',
      [buildAddition('breakStart', '12:30'), buildAddition('breakEnd', '13:30')],
      'overlapping_breaks',
    ],
    ['an arrival during a break', [buildAddition('arriveLoad', '12:30')], 'event_during_break'],
    ['an event before the start', [buildAddition('arriveLoad', '05:59')], 'event_outside_shift'],
    ['an event after the end', [buildAddition('arriveLoad', '17:01')], 'event_outside_shift'],
    ['a start after another event', [buildTimeChange('start', '14:00')], 'event_outside_shift'],
    ['a future time', [buildTimeChange('end', '20:01')], 'time_in_future'],
  ])('rejects %s', (_, changes, expected) => {
    expect(findCorrectionError(buildShift(), EVENTS, changes, NOW)).toBe(expected);
  });

  it('rejects an event after a manual close at 17:00', () => {
    const changes = [buildAddition('arriveLoad', '17:01')];

    expect(findCorrectionError(buildManuallyClosedShift(), [], changes, NOW)).toBe('event_outside_shift');
  });
});
