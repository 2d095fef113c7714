import { buildTime, buildTrackPoint } from '@testing/factories';

import { shouldStoreFix } from './sampling';

const LAST_POINT = buildTrackPoint({ at: buildTime('07:00') });
const DEGREES_PER_METRE = 1 / 111_195;

describe('shouldStoreFix', () => {
  it.each([
    ['an accuracy of 50 m', { accuracyM: 50 }, true],
    ['an accuracy of 51 m', { accuracyM: 51 }, false],
    ['a negative accuracy', { accuracyM: -1 }, false],
    ['an invalid latitude', { lat: 91 }, false],
    ['a longitude that is NaN', { lon: NaN }, false],
    ['a time before the start', { at: buildTime('05:59:59') }, false],
    ['a time 60 s ahead of the clock', { at: buildTime('07:01:00') }, true],
    ['a time 61 s ahead of the clock', { at: buildTime('07:01:01') }, false],
  ])('evaluates a first fix with %s', (_, fields, expected) => {
    const context = { startedAt: buildTime('06:00'), now: buildTime('07:00'), lastPoint: null };

    expect(shouldStoreFix(buildTrackPoint(fields), context)).toBe(expected);
  });

  it.each([
    ['07:00:29', 99, false],
    ['07:00:30', 0, true],
    ['07:00:05', 101, true],
    ['07:00:00', 500, false],
    ['06:59:00', 500, false],
  ])('after a point at 07:00:00, a fix at %s and %d m away gives %s', (time, distanceM, expected) => {
    const fix = buildTrackPoint({ at: buildTime(time), lat: LAST_POINT.lat + distanceM * DEGREES_PER_METRE });
    const context = { startedAt: buildTime('06:00'), now: buildTime('07:01'), lastPoint: LAST_POINT };

    expect(shouldStoreFix(fix, context)).toBe(expected);
  });
});
