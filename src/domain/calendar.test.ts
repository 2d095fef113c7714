import {
  addCalendarMonths,
  getCalendarDate,
  getDateRangeOfMonth,
  getStartOfDate,
  listDates,
} from './calendar';

it('takes the calendar date from the given time zone', () => {
  expect(getCalendarDate('2027-01-21T15:00:00.000Z', 'Asia/Tokyo')).toBe('2027-01-22');
});

it('applies daylight saving time to the start of a date', () => {
  expect(getStartOfDate('2027-07-01', 'Europe/Berlin')).toBe('2027-06-30T22:00:00.000Z');
});

it('includes the leap day in the date range of February', () => {
  expect(getDateRangeOfMonth('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

it('adds months across a year boundary', () => {
  expect(addCalendarMonths('2027-01', -1)).toBe('2026-12');
});

it('lists both bounds of a date range', () => {
  expect(listDates({ startDate: '2027-01-31', endDate: '2027-02-01' })).toEqual(['2027-01-31', '2027-02-01']);
});
