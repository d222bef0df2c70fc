import { formatCardNumber, normalizeCardNumber, validateCardNumber } from './cardNumber';

const CARD_NUMBER = '4539148803436467';

test.each(['4539 1488 0343 6467', '4539-1488-0343-6467', ' 4539\u00a01488\u20130343 6467\n'])(
  'normalizes %j to the same card number',
  (input) => {
    expect(normalizeCardNumber(input)).toBe(CARD_NUMBER);
  },
);

test('accepts a valid number with separators', () => {
  expect(validateCardNumber('4539 1488-0343 6467')).toBeNull();
});

test('detects every single wrong digit', () => {
  const mistypedNumbers = [...CARD_NUMBER].flatMap((correctDigit, index) =>
    [...'0123456789']
      .filter((digit) => digit !== correctDigit)
      .map((digit) => CARD_NUMBER.slice(0, index) + digit + CARD_NUMBER.slice(index + 1)),
  );

  expect(new Set(mistypedNumbers.map(validateCardNumber))).toEqual(new Set(['checksum']));
});

test.each(['', '453914880343646', '45391488034364670'])('reports the length of %j', (input) => {
  expect(validateCardNumber(input)).toBe('length');
});

test('reports a letter instead of dropping it', () => {
  expect(validateCardNumber('4539 1488 O343 6467')).toBe('characters');
});

test.each([
  ['4539', '4539'],
  ['45391', '4539 1'],
  ['45-39148803436467', '4539 1488 0343 6467'],
])('formats %j as %j', (input, expected) => {
  expect(formatCardNumber(input)).toBe(expected);
});
