import { number, string } from 'yup';

import { getLanguage, i18n } from '../i18n/i18n';
import { formatDecimal, parseDecimal } from './decimal';
import { AMOUNT_DECIMALS, formatAmount } from './money';

// Every message is a function, so that it is translated when the error occurs.
const getRequiredMessage = () => i18n.t('validation.required');

interface Range {
  min: number;
  max: number;
}

interface NumberRuleOptions extends Range {
  maxDecimals: number;
  /** Converts the typed number, scaled by 10^`maxDecimals`, to the unit of `min` and `max`. */
  convert: (scaledValue: number) => number;
  formatLimit: (limit: number) => string;
  /** A unit that may be typed after the number. */
  suffix?: RegExp;
}

function getParseErrorMessage(text: string, maxDecimals: number): string {
  if (maxDecimals === 0) return i18n.t('validation.wholeNumber');
  if (parseDecimal(text, maxDecimals).status === 'invalid') return i18n.t('validation.number');
  return maxDecimals === 2
    ? i18n.t('validation.twoDecimals')
    : i18n.t('validation.maxDecimals', { count: maxDecimals });
}

function createTypedNumberRule({
  min,
  max,
  maxDecimals,
  convert,
  formatLimit,
  suffix,
}: NumberRuleOptions) {
  const removeSuffix = (text: string) => (suffix ? text.replace(suffix, '') : text);
  const getRangeMessage = () =>
    i18n.t('validation.range', { min: formatLimit(min), max: formatLimit(max) });

  return number()
    .transform((value: number, text: unknown) => {
      if (typeof text !== 'string') return value;
      if (text.trim() === '') return undefined;
      const result = parseDecimal(removeSuffix(text), maxDecimals);
      return result.status === 'parsed' ? convert(result.scaledValue) : NaN;
    })
    .typeError(({ originalValue }) =>
      getParseErrorMessage(removeSuffix(String(originalValue)), maxDecimals),
    )
    .min(min, getRangeMessage)
    .max(max, getRangeMessage)
    .required(getRequiredMessage);
}

/** Typed text to a number. Accepts a decimal comma and a trailing percent sign. */
export function createNumberRule({ maxDecimals = 0, ...range }: Range & { maxDecimals?: number }) {
  return createTypedNumberRule({
    ...range,
    maxDecimals,
    suffix: /%\s*$/,
    convert: (scaledValue) => scaledValue / 10 ** maxDecimals,
    formatLimit: (limit) =>
      formatDecimal(limit, getLanguage(), { maxDecimals, useGrouping: false }),
  });
}

/** Typed text to minor units. `min` and `max` are minor units too. */
export function createAmountRule({ min = 1, max = 100_000 }: Partial<Range> = {}) {
  return createTypedNumberRule({
    min,
    max,
    maxDecimals: AMOUNT_DECIMALS,
    convert: (amountMinor) => amountMinor,
    formatLimit: (limit) => formatAmount(limit, getLanguage()),
  });
}

/** Litres typed as text to millilitres. `min` and `max` are millilitres. */
export function createLitresRule(range: Range) {
  return createTypedNumberRule({
    ...range,
    maxDecimals: 2,
    convert: (centilitres) => centilitres * 10,
    formatLimit: (limit) => formatDecimal(limit / 1000, getLanguage(), { maxDecimals: 2 }),
  });
}

/** Trimmed text of at most `maxLength` characters, which may be empty. */
export function createOptionalTextRule(maxLength: number) {
  return string()
    .trim()
    .max(maxLength, () => i18n.t('validation.maxLength', { count: maxLength }));
}

export function createTextRule(maxLength: number) {
  return createOptionalTextRule(maxLength).required(getRequiredMessage);
}

export function createChoiceRule<Value extends string>(values: readonly Value[]) {
  const getMessage = () => i18n.t('validation.choiceRequired');
  return string<Value>().oneOf(values, getMessage).required(getMessage);
}

export const abvRule = createNumberRule({ min: 0, max: 20, maxDecimals: 1 });

export const reasonRule = createTextRule(200).min(3, () =>
  i18n.t('validation.minLength', { count: 3 }),
);

export const emailRule = createTextRule(254)
  .lowercase()
  .matches(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, {
    message: () => i18n.t('validation.email'),
    excludeEmptyString: true,
  });
