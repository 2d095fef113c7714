import { buildEvent } from '@testing/factories';

import type { ShiftEvent } from './shift-event';
import { listWaypoints } from './waypoints';

const LOCATION = { lat: 35.58, lon: 139.74 };

function listSymbols(events: ShiftEvent[]) {
  return listWaypoints(events).map(({ symbol }) => symbol);
}

it('marks the start, each arrival and the end', () => {
  const events = [
    buildEvent('start', '06:00', LOCATION),
    buildEvent('arriveLoad', '07:00', LOCATION),
    buildEvent('departLoad', '08:00', LOCATION),
    buildEvent('arriveDelivery', '09:00', LOCATION),
    buildEvent('end', '10:00', LOCATION),
  ];

  expect(listSymbols(events)).toEqual(['S', '1', '2', 'E']);
});

it('counts a stop that has no coordinates', () => {
  expect(
    listSymbols([buildEvent('arriveLoad', '07:00'), buildEvent('arriveDelivery', '09:00', LOCATION)]),
  ).toEqual(['2']);
});

it('does not count a deleted arrival', () => {
  const events = [
    buildEvent('arriveLoad', '07:00', { ...LOCATION, deleted: true }),
    buildEvent('arriveDelivery', '09:00', LOCATION),
  ];

  expect(listSymbols(events)).toEqual(['1']);
});
