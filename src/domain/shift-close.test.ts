import { buildEvent, buildShift, buildTime } from '@testing/factories';

import { canResumeWork, findManualCloseError } from './shift-close';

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
