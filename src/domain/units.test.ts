import { formatAbv, formatDistance, formatVolume } from './units';

test.each([
  [330, '330\u00A0ml'],
  [19_800, '19,8\u00A0L'],
  [21_000, '21\u00A0L'],
  [369_400, '369\u00A0L'],
])('%d ml is %s in Romanian', (volumeMl, expected) => {
  expect(formatVolume(volumeMl, 'ro')).toBe(expected);
});

test('an ABV always has a decimal', () => {
  expect(formatAbv(0, 'en')).toBe('0.0%');
});

test.each([
  [243, '240\u00A0m'],
  [996, '1\u00A0km'],
  [1240, '1.2\u00A0km'],
  [212_400, '212\u00A0km'],
])('%d metres is %s', (distanceMetres, expected) => {
  expect(formatDistance(distanceMetres, 'en')).toBe(expected);
});
