import { buildEvent, buildShift, buildTime } from '@testing/factories';

import { listActivities } from './activities';

const NOW = buildTime('12:00');

function buildInterval(startTime: string, endTime: string) {
  return { startAt: buildTime(startTime), endAt: buildTime(endTime) };
}

it('assigns every minute of a shift to one activity', () => {
  const events = [
    buildEvent('arriveLoad', '08:00', { appointedAt: buildTime('09:00') }),
    buildEvent('breakStart', '09:10'),
    buildEvent('breakEnd', '09:25'),
    buildEvent('loadStart', '09:55'),
    buildEvent('loadDone', '10:30'),
    buildEvent('departLoad', '10:40'),
    buildEvent('end', '11:00'),
  ];

  expect(listActivities(buildShift(), events, NOW)).toEqual({
    travel: [buildInterval('06:00', '08:00'), buildInterval('10:40', '11:00')],
    atStop: [buildInterval('08:00', '09:00'), buildInterval('10:30', '10:40')],
    waiting: [buildInterval('09:00', '09:10'), buildInterval('09:25', '09:55')],
    break: [buildInterval('09:10', '09:25')],
    handling: [buildInterval('09:55', '10:30')],
  });
});

it('leaves a stop unsplit when handling has no start event', () => {
  const events = [buildEvent('arriveLoad', '08:00'), buildEvent('departLoad', '09:00')];

  expect(listActivities(buildShift(), events, NOW)).toMatchObject({
    waiting: [],
    handling: [],
    atStop: [buildInterval('08:00', '09:00')],
  });
});

it('has no waiting when handling starts before the appointed time', () => {
  const events = [
    buildEvent('arriveLoad', '08:00', { appointedAt: buildTime('09:00') }),
    buildEvent('loadStart', '08:30'),
  ];

  expect(listActivities(buildShift(), events, NOW)).toMatchObject({
    waiting: [],
    atStop: [buildInterval('08:00', '08:30')],
  });
});

it('continues the current activity until now', () => {
  const events = [buildEvent('arriveLoad', '08:00'), buildEvent('loadStart', '08:30')];

  expect(listActivities(buildShift(), events, NOW).handling).toEqual([buildInterval('08:30', '12:00')]);
});
