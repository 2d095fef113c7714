import { buildEvent, buildShift, buildTime, buildTrackPoint } from '@testing/factories';
import { METRES_PER_LATITUDE_DEGREE } from '@testing/recordings';
import { readRuleCases } from '@testing/rule-cases';

import { buildRoute, buildShiftRoute, computeLegDistancesKm } from './route';

const DEGREES_PER_KM = 1000 / METRES_PER_LATITUDE_DEGREE;

/** Consecutive points are 1 km apart. */
function buildTrack(times: string[]) {
  return times.map((time, index) => buildTrackPoint({ at: buildTime(time), lat: index * DEGREES_PER_KM }));
}

describe('buildRoute', () => {
  it.each(readRuleCases('route'))('$name', ({ points, expected }) => {
    const route = buildRoute(points);

    expect(route.points).toHaveLength(expected.pointCount);
    expect(route.distanceKm).toBeCloseTo(expected.distanceKm, 4);
    expect(route.hasGap).toBe(expected.hasGap);
  });
});

describe('buildShiftRoute', () => {
  it('omits points after the end of work', () => {
    const route = buildShiftRoute(
      buildShift(),
      [buildEvent('end', '06:01')],
      buildTrack(['06:00', '06:01', '06:02']),
    );

    expect(route.distanceKm).toBeCloseTo(1);
  });
});

describe('computeLegDistancesKm', () => {
  it('assigns each segment to the leg in which it ends', () => {
    const route = buildRoute(buildTrack(['06:00', '06:01', '06:02', '06:03']));

    const distancesKm = computeLegDistancesKm(route, [
      { startAt: buildTime('06:00'), endAt: buildTime('06:01:30') },
      { startAt: buildTime('06:01:30'), endAt: buildTime('06:03') },
    ]);

    expect(distancesKm).toEqual([expect.closeTo(1), expect.closeTo(2)]);
  });
});
