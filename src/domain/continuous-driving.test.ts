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
});
