import { createDateRange } from './dateRange';
import {
  formatDayHeading,
  formatRelativeTime,
  formatShortDate,
  formatTime,
  formatTimeOrDate,
  toBusinessDate,
} from './dates';

const english = { language: 'en' };
const romanian = { language: 'ro' };
const venue = { timezone: 'Europe/Bucharest', businessDayStartHour: 5 };

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T19:42:00Z')));

test("a time is shown in the venue's time zone", () => {
  expect(formatTime('2027-07-10T23:30:00Z', { ...english, timeZone: 'Europe/London' })).toBe(
    '00:30',
  );
});

test('a calendar date is the same day in every time zone', () => {
  expect(formatShortDate('2027-01-02', { ...english, timeZone: 'America/Lima' })).toBe('2 Jan');
});

test('a date of another year includes the year', () => {
  expect(formatShortDate('2026-12-30', english)).toBe('30 Dec 2026');
});

test.each([
  ['2027-01-08T10:00:00Z', 'Astăzi'],
  ['2027-01-07T10:00:00Z', 'Ieri'],
  ['2027-01-02T10:00:00Z', 'Sâmbătă, 2 ianuarie'],
])('the Romanian day heading of %s is %s', (timestamp, expected) => {
  expect(formatDayHeading(timestamp, romanian)).toBe(expected);
});

test.each([
  ['2027-01-08T19:31:00Z', '21:31'],
  ['2027-01-02T19:31:00Z', '2 Jan'],
])('a row shows %s as %s', (timestamp, expected) => {
  expect(formatTimeOrDate(timestamp, english)).toBe(expected);
});

test.each([
  ['2027-01-08T19:41:30Z', english, 'just now'],
  ['2027-01-08T19:37:00Z', english, '5 minutes ago'],
  ['2027-01-14T19:42:00Z', english, 'in 6 days'],
  ['2027-01-08T19:37:00Z', romanian, 'acum 5 minute'],
  ['2027-01-08T19:17:00Z', romanian, 'acum 25 de minute'],
])('the relative time of %s in %j is %s', (timestamp, context, expected) => {
  expect(formatRelativeTime(timestamp, context)).toBe(expected);
});

test.each([
  ['2027-07-10T21:30:00Z', '2027-07-10'],
  ['2027-07-11T01:59:00Z', '2027-07-10'],
  ['2027-07-11T02:00:00Z', '2027-07-11'],
  ['2027-10-31T02:30:00Z', '2027-10-30'],
])('%s belongs to the business day %s', (timestamp, expected) => {
  expect(toBusinessDate(timestamp, venue)).toBe(expected);
});

test.each([
  ['last7Days', '2027-03-25', '2027-03-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
])('on 31 March the preset %s runs from %s to %s', (preset, from, to) => {
  expect(createDateRange(preset, '2027-03-31')).toEqual({ preset, from, to });
});
