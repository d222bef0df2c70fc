const CARD_NUMBER_LENGTH = 16;

type CardNumberError = 'characters' | 'length' | 'checksum';

/** Removes whitespace and every kind of hyphen, which pasted text often contains. */
export function normalizeCardNumber(input: string): string {
  return input.replace(/[\s\u2010-\u2015-]/g, '');
}

/** Groups the characters in fours. */
export function formatCardNumber(input: string): string {
  return normalizeCardNumber(input).replace(/.{4}(?=.)/g, '$& ');
}

function hasValidLuhnChecksum(digits: string) {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}

/** Returns why `input` is not a physical card's number, or `null` if it is one. */
export function validateCardNumber(input: string): CardNumberError | null {
  const digits = normalizeCardNumber(input);
  if (/\D/.test(digits)) return 'characters';
  if (digits.length !== CARD_NUMBER_LENGTH) return 'length';
  return hasValidLuhnChecksum(digits) ? null : 'checksum';
}
