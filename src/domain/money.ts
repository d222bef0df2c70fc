import type { Language } from '../i18n/i18n';
import { formatDecimal, NO_BREAK_SPACE, parseDecimal } from './decimal';

export const AMOUNT_DECIMALS = 2;
const MINOR_UNITS_PER_MAJOR = 10 ** AMOUNT_DECIMALS;

export interface AmountFormat {
  signed?: boolean;
  /** Rounds to major units, for large totals and chart labels. */
  rounded?: boolean;
  useGrouping?: boolean;
}

/** Returns the typed amount in minor units, or `undefined` if it is not a valid amount. */
export function parseAmount(input: string): number | undefined {
  const result = parseDecimal(input, AMOUNT_DECIMALS);
  return result.status === 'parsed' ? result.scaledValue : undefined;
}

export function formatAmount(
  amountMinor: number,
  language: Language,
  { rounded, ...format }: AmountFormat = {},
): string {
  const minDecimals = rounded ? 0 : AMOUNT_DECIMALS;
  return formatDecimal(amountMinor / MINOR_UNITS_PER_MAJOR, language, { minDecimals, ...format });
}

export function formatMoney(
  amountMinor: number,
  currency: string,
  language: Language,
  format?: AmountFormat,
): string {
  return formatAmount(amountMinor, language, format) + NO_BREAK_SPACE + currency;
}
