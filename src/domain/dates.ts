import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { ro } from 'date-fns/locale/ro';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import { i18n, type Language } from '../i18n/i18n';

/** An RFC 3339 timestamp, a `yyyy-MM-dd` calendar date, epoch milliseconds or a `Date`. */
export type DateInput = string | number | Date;

export interface DateContext {
  language: Language;
  /** An IANA name. Defaults to the device's time zone. */
  timeZone?: string;
}

const LOCALES = { en: enUS, ro };
const CALENDAR_DATE = /^\d{4}-\d{2}-\d{2}$/;
const MINUTE_MS = 60_000;
const zoneFormats = new Map<string, Intl.DateTimeFormat>();

function getZoneFormat(timeZone: string): Intl.DateTimeFormat {
  const zoneFormat =
    zoneFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  zoneFormats.set(timeZone, zoneFormat);
  return zoneFormat;
}

function parseDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

/**
 * Returns a date whose local fields are the wall clock of `timeZone`. `@date-fns/tz` does the
 * same, but needs the Format.JS polyfills and their time zone data on Hermes.
 */
function toWallClock(input: DateInput, timeZone?: string): Date {
  const date = parseDate(input);
  if (!timeZone || (typeof input === 'string' && CALENDAR_DATE.test(input))) return date;
  const fields = getZoneFormat(timeZone).format(date).match(/\d+/g)?.map(Number) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = fields;
  // With `hour12: false`, some engines print midnight as 24.
  return new Date(year, month - 1, day, hour % 24, minute);
}

/** Formats with a date-fns `pattern`, and capitalises a leading Romanian weekday or month. */
export function formatPattern(input: DateInput, pattern: string, context: DateContext): string {
  const locale = LOCALES[context.language];
  const text = format(toWallClock(input, context.timeZone), pattern, { locale });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The `yyyy-MM-dd` date of `input` in `timeZone`. */
export function toCalendarDate(input: DateInput, timeZone?: string): string {
  return format(toWallClock(input, timeZone), 'yyyy-MM-dd');
}

/** The `yyyy-MM-dd` date on which the venue's business day that contains `input` began. */
export function toBusinessDate(
  input: DateInput,
  venue: { timezone: string; businessDayStartHour: number },
): string {
  const wallClock = toWallClock(input, venue.timezone);
  const isBeforeStart = wallClock.getHours() < venue.businessDayStartHour;
  return toCalendarDate(isBeforeStart ? subDays(wallClock, 1) : wallClock);
}

function countDaysAgo(input: DateInput, { timeZone }: DateContext): number {
  return differenceInCalendarDays(toWallClock(Date.now(), timeZone), toWallClock(input, timeZone));
}

function appendOtherYear(pattern: string, input: DateInput, { timeZone }: DateContext): string {
  const year = toWallClock(input, timeZone).getFullYear();
  return year === toWallClock(Date.now(), timeZone).getFullYear() ? pattern : `${pattern} yyyy`;
}

export function formatTime(input: DateInput, context: DateContext): string {
  return formatPattern(input, 'HH:mm', context);
}

/** `2 Jan`, with the year unless it is the current one. */
export function formatShortDate(input: DateInput, context: DateContext): string {
  return formatPattern(input, appendOtherYear('d MMM', input, context), context);
}

/** `Friday, 8 January`, with the year unless it is the current one. */
export function formatLongDate(input: DateInput, context: DateContext): string {
  return formatPattern(input, appendOtherYear('EEEE, d MMMM', input, context), context);
}

export function formatDateTime(input: DateInput, context: DateContext): string {
  return `${formatShortDate(input, context)}, ${formatTime(input, context)}`;
}

/** `Today`, `Yesterday` or the long date. */
export function formatDayHeading(input: DateInput, context: DateContext): string {
  const daysAgo = countDaysAgo(input, context);
  if (daysAgo === 0) return i18n.t('dates.today', { lng: context.language });
  if (daysAgo === 1) return i18n.t('dates.yesterday', { lng: context.language });
  return formatLongDate(input, context);
}

/** The time for a moment of today, otherwise the short date. */
export function formatTimeOrDate(input: DateInput, context: DateContext): string {
  const formatMoment = countDaysAgo(input, context) === 0 ? formatTime : formatShortDate;
  return formatMoment(input, context);
}

/** The time for a moment of today, otherwise the short date and the time. */
export function formatTimestamp(input: DateInput, context: DateContext): string {
  const formatMoment = countDaysAgo(input, context) === 0 ? formatTime : formatDateTime;
  return formatMoment(input, context);
}

/** `25 minutes`, in the largest unit that fits. */
function formatDuration(durationMs: number, { language }: DateContext): string {
  const duration = formatDistanceStrict(0, durationMs, { locale: LOCALES[language] });
  if (language !== 'ro') return duration;
  // date-fns omits the preposition that Romanian puts after counts of 20 and more.
  return duration.replace(/^(\d+) (?!de )/, (prefix, count: string) =>
    new Intl.PluralRules('ro').select(Number(count)) === 'other' ? `${prefix}de ` : prefix,
  );
}

/** `just now`, `5 minutes ago` or `in 6 days`. */
export function formatRelativeTime(input: DateInput, context: DateContext): string {
  const lng = context.language;
  const elapsedMs = Date.now() - parseDate(input).getTime();
  if (Math.abs(elapsedMs) < MINUTE_MS) return i18n.t('dates.justNow', { lng });
  const duration = formatDuration(Math.abs(elapsedMs), context);
  return i18n.t(elapsedMs > 0 ? 'dates.ago' : 'dates.in', { lng, duration });
}
