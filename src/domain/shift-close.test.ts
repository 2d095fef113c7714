import { buildEvent, buildShift, buildTime } from '@testing/factories';

import { canResumeWork, findManualCloseError, isEndOverdue } from './shift-close';

describe('canResumeWork', () => {
  it.each([
    ['18:00:00', true],
    ['18:00:01', false],
  ])('for an end at 17:00, at %s is %s', (time, expected) => {
    expect(canResumeWork(buildEvent('end', '17:00'), buildTime(time))).toBe(expected);
  });
});

describe('findManualCloseError', () => {
  it.each([
    ['14:59', 'end_before_last_event'],
    ['15:00', null],
    ['20:00', null],
    ['20:01', 'time_in_future'],
  ])('with the last event at 15:00 and the clock at 20:00, an end at %s gives %s', (time, expected) => {
    const events = [buildEvent('departDelivery', '15:00')];

    expect(findManualCloseError(buildShift(), events, buildTime(time), buildTime('20:00'))).toBe(expected);
  });
});

describe('isEndOverdue', () => {
  it.each([
    ['08:00', '13:59', false],
    ['08:00', '14:00', true],
    ['18:00', '18:59', false],
    ['18:00', '19:00', true],
  ])('for a start at 06:00 and a last event at %s, at %s is %s', (eventTime, time, expected) => {
    expect(isEndOverdue(buildShift(), [buildEvent('departDelivery', eventTime)], buildTime(time))).toBe(
      expected,
    );
  });
});
