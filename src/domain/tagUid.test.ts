import { normalizeTagUid } from './tagUid';

test.each(['04:a2:2b:1a:6f:5c:80', '04 A2 2B 1A 6F 5C 80', '04-a2-2b-1a-6f-5c-80'])(
  'normalizes %j to uppercase hex without separators',
  (input) => {
    expect(normalizeTagUid(input)).toBe('04A22B1A6F5C80');
  },
);

test('keeps the byte order of an ISO 15693 UID', () => {
  expect(normalizeTagUid('6edb0705080104e0')).toBe('6EDB0705080104E0');
});
