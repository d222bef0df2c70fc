import { formatAmount, formatMoney, parseAmount } from './money';

test.each([
  ['en', '1,234.50\u00A0RON'],
  ['ro', '1.234,50\u00A0RON'],
])('money in %s is %s', (language, expected) => {
  expect(formatMoney(123_450, 'RON', language)).toBe(expected);
});

test.each([
  [5000, '+50.00'],
  [-1254, '\u221212.54'],
  [0, '0.00'],
])('the signed amount %d is %s', (amountMinor, expected) => {
  expect(formatAmount(amountMinor, 'en', { signed: true })).toBe(expected);
});

test('a rounded amount has no decimals', () => {
  expect(formatAmount(1_771_160, 'en', { rounded: true })).toBe('17,712');
});

test.each(['en', 'ro'])('an amount formatted in %s parses to itself', (language) => {
  const amounts = [1, 29, 100_000, -123_456, 123_456_789];

  expect(amounts.map((amount) => parseAmount(formatAmount(amount, language)))).toEqual(amounts);
});
