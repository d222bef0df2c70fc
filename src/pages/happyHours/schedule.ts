import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

/** ISO weekdays; Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const TIME_PATTERN = 'HH:mm';
/** A date without a daylight saving change, on which every time of day exists. */
const REFERENCE_DATE = new Date(2024, 0, 1);

/** A calendar date that falls on `weekday`, for formatting its name. */
export function getWeekdayDate(weekday: number): string {
  return `2024-01-0${weekday}`;
}

export function parseTimeOfDay(time: string): Date {
  return parse(time, TIME_PATTERN, REFERENCE_DATE);
}

export function formatTimeOfDay(date: Date): string {
  return format(date, TIME_PATTERN);
}
