import { parseOpeningHours } from '../catalogue/opening-hours';
import type { Place } from '../catalogue/place';
import { addDays } from '../time/dates';
import type { Formatter } from './formatter';

const ANY_MONDAY = '2024-01-01';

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
