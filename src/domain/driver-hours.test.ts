import { buildCompany, buildEvent, buildShift, buildTime } from '@testing/factories';

import { getHourReminderTimes, getNextStartTimes, NO_HOUR_REMINDERS } from './driver-hours';
import type { ShiftEvent } from './shift-event';

const { hourLimits } = buildCompany();

function getReminderTimes(laterEvents: ShiftEvent[], limits = hourLimits) {
  return getHourReminderTimes(
    buildShift(),
    [buildEvent('start', '06:00'), ...laterEvents],
    buildTime('05:50'),
    limits,
  );
}

describe('getHourReminderTimes', () => {
  it('reminds 30 minutes before the continuous-driving limit', () => {
    expect(getReminderTimes([]).continuousDriving).toBe(buildTime('09:30'));
  });

  it('delays the break reminder by the length of a short break', () => {
    const events = [buildEvent('breakStart', '07:00'), buildEvent('breakEnd', '07:15')];

    expect(getReminderTimes(events).continuousDriving).toBe(buildTime('09:45'));
  });

  it('restarts the break reminder after a break of 30 minutes', () => {
    const events = [buildEvent('breakStart', '07:00'), buildEvent('breakEnd', '07:30')];

    expect(getReminderTimes(events).continuousDriving).toBe(buildTime('11:00'));
  });

  it.each(['breakStart', 'arriveLoad'] as const)('has no break reminder after %s', (type) => {
    expect(getReminderTimes([buildEvent(type, '07:00')]).continuousDriving).toBeNull();
  });

  it('reminds of a break when the departure was not tapped', () => {
    const events = [buildEvent('arriveLoad', '07:00'), buildEvent('loadDone', '07:40')];

    expect(getReminderTimes(events).continuousDriving).toBe(buildTime('11:10'));
  });

  it('reminds at the duty-span limit, counted from the first check', () => {
    expect(getReminderTimes([]).dutySpan).toBe(buildTime('18:50'));
  });

  it('has no reminder after the end of work', () => {
    expect(getReminderTimes([buildEvent('end', '07:00')])).toEqual(NO_HOUR_REMINDERS);
  });

  it('has no reminder for limits that are off', () => {
    const limits = {
      ...hourLimits,
      continuousDrivingMinutes: null,
      dutySpanMinutes: null,
      maxDutySpanMinutes: null,
    };

    expect(getReminderTimes([], limits)).toEqual(NO_HOUR_REMINDERS);
  });
});

describe('getNextStartTimes', () => {
  it('adds the minimum and the target rest to the end of the duty', () => {
    expect(getNextStartTimes(buildTime('18:00'), hourLimits)).toEqual({
      earliestAt: buildTime('03:00', '2027-01-23'),
      recommendedAt: buildTime('05:00', '2027-01-23'),
    });
  });
});
