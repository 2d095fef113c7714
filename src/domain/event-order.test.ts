import { buildEvent, buildTime } from '@testing/factories';
import { buildCaseEvents, readRuleCases } from '@testing/rule-cases';

import { findEventOrderError, getNextEventTime, orderAfterSameMinute } from './event-order';

describe('findEventOrderError', () => {
  it.each(readRuleCases('event_order'))('$name', ({ startedAt, events, expected }) => {
    expect(findEventOrderError(startedAt, buildCaseEvents(events))).toBe(expected);
  });
});

describe('getNextEventTime', () => {
  it('returns the current time', () => {
    expect(getNextEventTime([buildEvent('start', '06:00')], buildTime('07:00'))).toBe(buildTime('07:00'));
  });

  it('returns a time after the last event when the clock was set back', () => {
    expect(getNextEventTime([buildEvent('start', '06:00')], buildTime('05:00'))).toBe(
      buildTime('06:00:00.001'),
    );
  });
});

describe('orderAfterSameMinute', () => {
  it.each([
    ['11:59:50', '12:00:00'],
    ['12:00:20', '12:00:20.001'],
    ['12:01:00', '12:00:00'],
  ])('with a tap at %s, moves a picked 12:00 to %s', (tapTime, expectedTime) => {
    expect(orderAfterSameMinute(buildTime('12:00'), [buildEvent('deliveryDone', tapTime)])).toBe(
      buildTime(expectedTime),
    );
  });
});
