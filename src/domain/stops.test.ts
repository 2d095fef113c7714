import { buildEvent, buildTime } from '@testing/factories';
import { buildCaseEvents, readRuleCases } from '@testing/rule-cases';

import { isLongWait, listStops } from './stops';

describe('listStops', () => {
  it.each(readRuleCases('stops'))('$name', ({ events, expected }) => {
    expect(listStops(buildCaseEvents(events), null)).toMatchObject(expected);
  });

  it('counts the current stop until now', () => {
    const stops = listStops([buildEvent('arriveLoad', '08:00')], buildTime('08:20'));

    expect(stops).toMatchObject([{ isCurrent: true, stopMinutes: 20 }]);
  });
});

describe('isLongWait', () => {
  it.each([
    [null, false],
    [29, false],
    [30, true],
  ])('for %s minutes is %s', (waitingMinutes, expected) => {
    expect(isLongWait(waitingMinutes)).toBe(expected);
  });
});
