import { MINUTE_MS } from '@/domain/time';

import { createFormatter } from './formatter';

const english = createFormatter('en', 'Asia/Tokyo');
const japanese = createFormatter('ja', 'Asia/Tokyo');

it('shows a time in the given time zone', () => {
  expect(english.formatDateTime('2027-01-21T21:02:00.000Z')).toBe('22 Jan 06:02');
});

it('marks an end time after midnight', () => {
  expect(english.formatTimeRange('2027-01-21T12:10:00.000Z', '2027-01-21T21:25:00.000Z')).toBe(
    '21:10 – 06:25 +1',
  );
});

it('ends the range of an open shift with "now"', () => {
  expect(english.formatTimeRange('2027-01-21T21:02:00.000Z', null)).toBe('06:02 – now');
});

it('does not shift a calendar date by the time zone', () => {
  expect(createFormatter('en', 'America/Los_Angeles').formatFullDay('2027-01-22')).toBe('Fri, 22 Jan 2027');
});

it.each([
  ['2027-01-22', '1月22日(金)'],
  ['2027-01-24', '1月24日(日)'],
])('names the weekday of %s in Japanese', (date, expected) => {
  expect(japanese.formatDay(date)).toBe(expected);
});

it.each([
  ['2027-01-05', '2027-01-05', '5 Jan'],
  ['2027-01-01', '2027-01-31', '1 – 31 Jan'],
  ['2027-01-25', '2027-02-03', '25 Jan – 3 Feb'],
  ['2026-12-25', '2027-01-03', '25 Dec 2026 – 3 Jan 2027'],
])('omits the shared parts of the range from %s to %s', (startDate, endDate, expected) => {
  expect(english.formatDateRange({ startDate, endDate })).toBe(expected);
});

it.each([
  [0, '0 min'],
  [120, '2 h'],
  [219, '3 h 39 min'],
])('writes a duration of %d minutes as %s', (durationMinutes, expected) => {
  expect(english.formatDuration(durationMinutes)).toBe(expected);
});

it('counts hours past 24 in a clock duration', () => {
  expect(english.formatClockDuration(168 * 60 + 5)).toBe('168:05');
});

it('shows a negative duration as zero', () => {
  expect(english.formatClockDuration(-3)).toBe('0:00');
});

it('shows a distance to 0.1 km with thousands separators', () => {
  expect(english.formatDistance(18412.56)).toBe('18,412.6 km');
});

it.each([
  [MINUTE_MS - 1, 'たった今'],
  [14 * MINUTE_MS, '14分前'],
])('writes an age of %d ms as %s', (ageMs, expected) => {
  expect(japanese.formatAge(ageMs)).toBe(expected);
});
