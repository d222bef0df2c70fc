import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

import { i18n } from '../i18n/i18n';
import { formatShortDate, toCalendarDate, type DateContext } from './dates';

const PRESET_BOUNDS = {
  today: (today) => [today, today],
  yesterday: (today) => [subDays(today, 1), subDays(today, 1)],
  last7Days: (today) => [subDays(today, 6), today],
  last30Days: (today) => [subDays(today, 29), today],
  thisMonth: (today) => [startOfMonth(today), today],
  lastMonth: (today) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  thisYear: (today) => [startOfYear(today), today],
} satisfies Record<string, (today: Date) => [Date, Date]>;

export type DateRangePreset = keyof typeof PRESET_BOUNDS;

/** `from` and `to` are inclusive `yyyy-MM-dd` dates. */
export interface DateRange {
  preset: DateRangePreset | 'custom';
  from: string;
  to: string;
}

export function createDateRange(
  preset: DateRangePreset,
  today = toCalendarDate(Date.now()),
): DateRange {
  const [from, to] = PRESET_BOUNDS[preset](parseISO(today));
  return { preset, from: toCalendarDate(from), to: toCalendarDate(to) };
}

/** The preset's name, or the dates of a custom range. `null` means all time. */
export function formatDateRange(range: DateRange | null, context: DateContext): string {
  if (range?.preset !== 'custom') {
    return i18n.t(`dateRange.presets.${range?.preset ?? 'allTime'}`, { lng: context.language });
  }
  const from = formatShortDate(range.from, context);
  return range.from === range.to ? from : `${from} – ${formatShortDate(range.to, context)}`;
}
