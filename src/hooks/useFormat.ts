import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateRange, type DateRange } from '../domain/dateRange';
import {
  formatDateTime,
  formatDayHeading,
  formatLongDate,
  formatPattern,
  formatRelativeTime,
  formatShortDate,
  formatTime,
  formatTimeOrDate,
  formatTimestamp,
  type DateContext,
  type DateInput,
} from '../domain/dates';
import { formatDecimal } from '../domain/decimal';
import { formatAmount, formatMoney, type AmountFormat } from '../domain/money';
import {
  formatAbv,
  formatDistance,
  formatLitres,
  formatMillilitres,
  formatVolume,
} from '../domain/units';
import { getLanguage } from '../i18n/i18n';

function createFormatters(context: DateContext) {
  const { language } = context;
  return {
    money: (amountMinor: number, currency: string, format?: AmountFormat) =>
      formatMoney(amountMinor, currency, language, format),
    amount: (amountMinor: number, format?: AmountFormat) =>
      formatAmount(amountMinor, language, format),
    /** The text of an amount field. */
    amountInput: (amountMinor: number) =>
      formatAmount(amountMinor, language, { useGrouping: false }),
    number: (value: number, maxDecimals = 0) => formatDecimal(value, language, { maxDecimals }),
    /** The text of a number field. */
    numberInput: (value: number) =>
      formatDecimal(value, language, { maxDecimals: 6, useGrouping: false }),
    millilitres: (volumeMl: number) => formatMillilitres(volumeMl, language),
    litres: (volumeMl: number) => formatLitres(volumeMl, language),
    volume: (volumeMl: number) => formatVolume(volumeMl, language),
    abv: (abv: number) => formatAbv(abv, language),
    distance: (distanceMetres: number) => formatDistance(distanceMetres, language),
    time: (input: DateInput) => formatTime(input, context),
    shortDate: (input: DateInput) => formatShortDate(input, context),
    longDate: (input: DateInput) => formatLongDate(input, context),
    dateTime: (input: DateInput) => formatDateTime(input, context),
    dayHeading: (input: DateInput) => formatDayHeading(input, context),
    timeOrDate: (input: DateInput) => formatTimeOrDate(input, context),
    timestamp: (input: DateInput) => formatTimestamp(input, context),
    relativeTime: (input: DateInput) => formatRelativeTime(input, context),

    datePattern: (input: DateInput, pattern: string) => formatPattern(input, pattern, context),
    dateRange: (range: DateRange | null) => formatDateRange(range, context),
  };
}

/** Formatters in the current language. Dates are in `timeZone`, or else in the device's. */
export function useFormat(timeZone?: string) {
  // Subscribes the component to language changes.
  useTranslation();
  const language = getLanguage();
  return useMemo(() => createFormatters({ language, timeZone }), [language, timeZone]);
}
