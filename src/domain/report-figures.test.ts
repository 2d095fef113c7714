import { buildEvent, buildReport, buildShift, buildTime, buildTrackPoint } from '@testing/factories';

import { computeOdometerDistanceKm, mapLegDistancesKm, sumFuelLitres } from './report-figures';
import { buildRoute } from './route';

describe('mapLegDistancesKm', () => {
  const arrival = buildEvent('arriveLoad', '07:00');
  const end = buildEvent('end', '08:00');
  const report = buildReport({ events: [buildEvent('start', '06:00'), arrival, end] });

  it('gives each arrival and the end the distance since the previous one', () => {
    const route = buildRoute([
      buildTrackPoint({ at: buildTime('06:00'), lat: 35 }),
      buildTrackPoint({ at: buildTime('07:00'), lat: 35.1 }),
      buildTrackPoint({ at: buildTime('08:00'), lat: 35.3 }),
    ]);

    expect([...mapLegDistancesKm(report, route)]).toEqual([
      [arrival.id, expect.closeTo(11.12)],
      [end.id, expect.closeTo(22.24)],
    ]);
  });

  it('has no legs without a track', () => {
    expect(mapLegDistancesKm(report, buildRoute([])).size).toBe(0);
  });
});

describe('sumFuelLitres', () => {
  it('adds the undeleted refuels', () => {
    const events = [
      buildEvent('refuel', '07:00', { fuelLitres: 40 }),
      buildEvent('refuel', '08:00', { fuelLitres: 400, deleted: true }),
      buildEvent('refuel', '09:00', { fuelLitres: 25.5 }),
    ];

    expect(sumFuelLitres(events)).toBe(65.5);
  });

  it('is null without a refuel', () => {
    expect(sumFuelLitres([buildEvent('start', '06:00')])).toBeNull();
  });
});

describe('computeOdometerDistanceKm', () => {
  it('subtracts the start reading from the end reading', () => {
    expect(computeOdometerDistanceKm(buildShift({ startOdometerKm: 0, endOdometerKm: 215 }))).toBe(215);
  });

  it('is null when a reading is missing', () => {
    expect(computeOdometerDistanceKm(buildShift({ endOdometerKm: 215 }))).toBeNull();
  });
});
