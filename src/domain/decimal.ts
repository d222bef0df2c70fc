import type { Language } from '../i18n/i18n';

type DecimalResult =
  { status: 'parsed'; scaledValue: number } | { status: 'invalid' | 'tooManyDecimals' };

/** Keeps a number and its unit on one line. */
export const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';

const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
// The integer part repeats one group separator, and the decimal separator differs from it.
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function splitDigits(text: string): { integer: string; fraction: string } | undefined {
  const ungrouped = UNGROUPED.exec(text);
  if (ungrouped) return { integer: ungrouped[1] ?? '', fraction: ungrouped[2] ?? '' };
  const grouped = GROUPED.exec(text);
  if (grouped) return { integer: grouped[1]?.replace(/\D/g, '') ?? '', fraction: grouped[3] ?? '' };
  return undefined;
}

/**
 * Parses a number typed in English or Romanian notation to an integer scaled by
 * 10^`maxDecimals`. A single point or comma is always the decimal separator, so the ambiguous
 * `1.000` is refused when `maxDecimals` is below 3.
 */
export function parseDecimal(input: string, maxDecimals: number): DecimalResult {
  const text = input.trim().replace(/\s+/g, ' ');
  const isNegative = /^[-\u2212\u2013]/.test(text);
  const digits = splitDigits(text.replace(/^[-+\u2212\u2013] ?/, ''));
  if (!digits || digits.integer + digits.fraction === '') return { status: 'invalid' };
  if (digits.fraction.length > maxDecimals) return { status: 'tooManyDecimals' };

  const magnitude = Number(digits.integer + digits.fraction.padEnd(maxDecimals, '0'));
  return { status: 'parsed', scaledValue: isNegative && magnitude > 0 ? -magnitude : magnitude };
}

interface DecimalFormat {
  minDecimals?: number;
  maxDecimals?: number;
  useGrouping?: boolean;
  /** Prefixes a positive value with `+`. */
  signed?: boolean;
}

// Constructing an Intl formatter on Hermes costs far more than using one.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatDecimal(
  value: number,
  language: Language,
  { minDecimals = 0, maxDecimals = minDecimals, useGrouping = true, signed }: DecimalFormat = {},
): string {
  const cacheKey = [language, minDecimals, maxDecimals, useGrouping].join();
  const numberFormat =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
      useGrouping,
    });
  numberFormats.set(cacheKey, numberFormat);

  // Hermes on iOS does not implement `signDisplay`.
  const magnitude = numberFormat.format(Math.abs(value));
  if (value < 0) return MINUS_SIGN + magnitude;
  return signed && value > 0 ? `+${magnitude}` : magnitude;
}
