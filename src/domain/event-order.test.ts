import { buildEvent, buildTime } from '@testing/factories';
import { buildCaseEvents, readRuleCases } from '@testing/rule-cases';

import { findEventOrderError, getNextEventTime } from './event-order';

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
