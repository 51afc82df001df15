import { parseOpeningHours, type OpeningInterval } from '../catalogue/opening-hours';
import type { Place } from '../catalogue/place';
import type { Language } from '../language';
import { formatClockTime, MINUTES_PER_DAY } from '../time/clock-time';
import { addDays } from '../time/dates';
import type { Formatter } from './formatter';

const ANY_MONDAY = '2024-01-01';
const ALL_DAY_LABELS = { en: '24 hours', ko: '24시간' };

export function formatOpeningInterval(
  { open, close }: OpeningInterval,
  language: Language,
): string {
  if (close - open >= MINUTES_PER_DAY) {
    return ALL_DAY_LABELS[language];
  }
  return `${formatClockTime(open)}–${close === MINUTES_PER_DAY ? '24:00' : formatClockTime(close)}`;
}

/** Empty for a closing day. */
export function formatOpeningIntervals(intervals: OpeningInterval[], language: Language): string {
  return intervals.map(interval => formatOpeningInterval(interval, language)).join(', ');
}

/** Monday is 0. */
export function formatWeekdayIndex(weekdayIndex: number, formatter: Formatter): string {
  return formatter.formatWeekday(addDays(ANY_MONDAY, weekdayIndex));
}

/** Empty when the place opens every day, or its hours are unknown. */
export function formatClosingDays({ hours }: Place, formatter: Formatter): string {
  return (hours ? parseOpeningHours(hours) : [])
    .flatMap((intervals, index) =>
      intervals.length > 0 ? [] : [formatWeekdayIndex(index, formatter)],
    )
    .join(', ');
}
