import { toIanaTimeZone } from './timeZone';

test.each([
  ['Europe/Bucharest', -120, 'Europe/Bucharest'],
  ['GMT+02:00', -120, 'Etc/GMT-2'],
  ['GMT-0500', 300, 'Etc/GMT+5'],
  ['GMT', 0, 'Etc/GMT+0'],
])('the device time zone %s at offset %i is %s', (name, offsetMinutes, expected) => {
  expect(toIanaTimeZone(name, offsetMinutes)).toBe(expected);
});
