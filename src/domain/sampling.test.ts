import { buildTime, buildTrackPoint } from '@testing/factories';
import { METRES_PER_LATITUDE_DEGREE } from '@testing/recordings';

import { shouldStoreFix } from './sampling';

describe('the first fix', () => {
  const context = { startedAt: buildTime('06:00'), now: buildTime('07:00'), lastPoint: null };

  it.each([
    ['an accuracy of 50 m', { accuracyM: 50 }],
    ['a time 60 s ahead of the clock', { at: buildTime('07:01:00') }],
  ])('is stored with %s', (_, fields) => {
    expect(shouldStoreFix(buildTrackPoint(fields), context)).toBe(true);
  });

  it.each([
    ['an accuracy of 51 m', { accuracyM: 51 }],
    ['a negative accuracy', { accuracyM: -1 }],
    ['an invalid latitude', { lat: 91 }],
    ['a longitude that is NaN', { lon: NaN }],
    ['a time before the start', { at: buildTime('05:59:59') }],
    ['a time 61 s ahead of the clock', { at: buildTime('07:01:01') }],
  ])('is discarded with %s', (_, fields) => {
    expect(shouldStoreFix(buildTrackPoint(fields), context)).toBe(false);
  });
});

describe('a fix after a point at 07:00:00', () => {
  const lastPoint = buildTrackPoint({ at: buildTime('07:00') });
  const context = { startedAt: buildTime('06:00'), now: buildTime('07:01'), lastPoint };

  function buildFix(time: string, distanceM: number) {
    return buildTrackPoint({
      at: buildTime(time),
      lat: lastPoint.lat + distanceM / METRES_PER_LATITUDE_DEGREE,
    });
  }

  it.each([
    ['07:00:30', 0],
    ['07:00:05', 101],
  ])('is stored at %s and %d m away', (time, distanceM) => {
    expect(shouldStoreFix(buildFix(time, distanceM), context)).toBe(true);
  });

  it.each([
    ['07:00:29', 99],
    ['07:00:00', 500],
    ['06:59:00', 500],
  ])('is discarded at %s and %d m away', (time, distanceM) => {
    expect(shouldStoreFix(buildFix(time, distanceM), context)).toBe(false);
  });
});
