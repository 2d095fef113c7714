import { buildEvent, buildShift, buildTime } from '@testing/factories';
import { buildCaseEvents, readRuleCases } from '@testing/rule-cases';

import { computeContinuousDriving } from './continuous-driving';

describe('computeContinuousDriving', () => {
  it.each(readRuleCases('continuous_driving'))('$name', ({ startedAt, events, expectedMaxMinutes }) => {
    const { maxMinutes } = computeContinuousDriving(
      buildShift({ startedAt }),
      buildCaseEvents(events),
      startedAt,
    );

    expect(maxMinutes).toBe(expectedMaxMinutes);
  });

  it.each([
    ['08:29', 120],
    ['08:30', 0],
  ])('during a break from 08:00, at %s counts %d current minutes', (time, expected) => {
    const { currentMinutes } = computeContinuousDriving(
      buildShift(),
      [buildEvent('breakStart', '08:00')],
      buildTime(time),
    );

    expect(currentMinutes).toBe(expected);
  });

  it.each([
    ['07:15', '08:05', 10],
    ['07:25', '08:05', 5],
    ['07:25', '08:10', 0],
  ])(
    'after a break from 07:00 to %s, at %s a break from 08:00 needs %d more minutes',
    (endTime, time, expected) => {
      const events = [
        buildEvent('breakStart', '07:00'),
        buildEvent('breakEnd', endTime),
        buildEvent('breakStart', '08:00'),
      ];

      expect(computeContinuousDriving(buildShift(), events, buildTime(time)).minutesUntilReset).toBe(
        expected,
      );
    },
  );
});
