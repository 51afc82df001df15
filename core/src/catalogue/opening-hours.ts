import { parseClockTime, MINUTES_PER_DAY } from '../time/clock-time';
import { getMonth, getWeekdayIndex } from '../time/dates';
import { isMonthInRange } from '../time/month-range';
import type { Place } from './place';

// A subset of OpenStreetMap's syntax: `Mo,We-Sa 09:00-12:00,14:00-18:00; Su 14:00-18:00`.
// A later rule replaces an earlier one for the days it names. Days not named are closed.
const WEEKDAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const DAY = `(${WEEKDAY_CODES.join('|')})`;
const DAY_RANGE = `${DAY}(-${DAY})?`;
const TIME_RANGE = '[0-2]\\d:[0-5]\\d-[0-2]\\d:[0-5]\\d';
const RULE = `${DAY_RANGE}(,${DAY_RANGE})* ${TIME_RANGE}(,${TIME_RANGE})*`;

/** The hours of a square, a beach or any other place without a gate. */
export const ALWAYS_OPEN_HOURS = 'Mo-Su 00:00-24:00';
/** The hours of a place that is closed until further notice, such as for renovation. */
export const TEMPORARILY_CLOSED_HOURS = 'off';

export const OPENING_HOURS_PATTERN = new RegExp(
  `^(${TEMPORARILY_CLOSED_HOURS}|${RULE}(; ${RULE})*)$`,
);

/** Minutes after midnight. `close` exceeds 1440 when the interval ends on the next day. */
export interface OpeningInterval {
  open: number;
  close: number;
}

function parseDayRange(dayRange: string): number[] {
  const firstIndex = WEEKDAY_CODES.indexOf(dayRange.slice(0, 2));
  const lastIndex = WEEKDAY_CODES.indexOf(dayRange.slice(-2));
  const dayCount = ((lastIndex - firstIndex + 7) % 7) + 1;
  return Array.from({ length: dayCount }, (_, offset) => (firstIndex + offset) % 7);
}

function parseTimeRange(timeRange: string): OpeningInterval {
  const open = parseClockTime(timeRange.slice(0, 5));
  const close = parseClockTime(timeRange.slice(6));
  return { open, close: close > open ? close : close + MINUTES_PER_DAY };
}

/** Returns the intervals of each weekday, Monday first. */
export function parseOpeningHours(hours: string): OpeningInterval[][] {
  const week: OpeningInterval[][] = WEEKDAY_CODES.map(() => []);
  if (hours === TEMPORARILY_CLOSED_HOURS) {
    return week;
  }
  for (const rule of hours.split('; ')) {
    const [dayRanges = '', timeRanges = ''] = rule.split(' ');
    const intervals = timeRanges.split(',').map(parseTimeRange);
    for (const weekdayIndex of dayRanges.split(',').flatMap(parseDayRange)) {
      week[weekdayIndex] = intervals;
    }
  }
  return week;
}

/** Returns an empty list when the place is closed on `date`, and null when its hours are unknown. */
export function getOpeningIntervals(
  place: Pick<Place, 'hours' | 'openMonths'>,
  date: string,
): OpeningInterval[] | null {
  if (!isMonthInRange(getMonth(date), place.openMonths)) {
    return [];
  }
  return place.hours ? (parseOpeningHours(place.hours)[getWeekdayIndex(date)] ?? []) : null;
}
