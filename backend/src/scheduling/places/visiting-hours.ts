import {
  ALWAYS_OPEN_HOURS,
  getOpeningIntervals,
  parseOpeningHours,
  type OpeningInterval,
} from '@duru/core/catalogue/opening-hours';
import type { Place } from '@duru/core/catalogue/place';
import { sumBy } from '@duru/core/collections';
import { parseClockTime } from '@duru/core/time/clock-time';
import { getMonth } from '@duru/core/time/dates';
import { isMonthInRange } from '@duru/core/time/month-range';

import type { DayFrame } from '../days/day-frame';
import {
  CATEGORIES_BY_KIND,
  DEFAULT_TYPICAL_HOURS,
  SETTINGS_BY_KIND,
  TYPICAL_HOURS_BY_KIND,
} from './place-traits';

const SNACK_HOURS = { open: 0, close: parseClockTime('18:00') };

export function clipIntervals(
  intervals: readonly OpeningInterval[],
  limit: OpeningInterval,
): OpeningInterval[] {
  return intervals
    .map(({ open, close }) => ({
      open: Math.max(open, limit.open),
      close: Math.min(close, limit.close),
    }))
    .filter(({ open, close }) => open < close);
}

/** The intervals of the open weekday with the median length. */
function listUsualIntervals(hours: string): OpeningInterval[] {
  const countMinutes = (day: OpeningInterval[]) => sumBy(day, ({ open, close }) => close - open);
  const openDays = parseOpeningHours(hours)
    .filter(day => day.length > 0)
    .sort((first, second) => countMinutes(first) - countMinutes(second));
  return openDays[Math.floor(openDays.length / 2)] ?? [];
}

/** The typical hours of `kind` replace `hours` that are unknown or unlimited. */
function getVisitingHours({ hours, kind }: Place): string {
  if (hours !== null && hours !== ALWAYS_OPEN_HOURS) {
    return hours;
  }
  return TYPICAL_HOURS_BY_KIND.get(kind) ?? hours ?? DEFAULT_TYPICAL_HOURS;
}

/** When `place` is open and worth visiting: unlit places by day, and cafés before dinner. */
export function listVisitingIntervals(place: Place, frame: DayFrame): OpeningInterval[] {
  if (!isMonthInRange(getMonth(frame.referenceDate), place.openMonths)) {
    return [];
  }
  const hours = getVisitingHours(place);
  const intervals = frame.date
    ? (getOpeningIntervals({ hours, openMonths: null }, frame.date) ?? [])
    : listUsualIntervals(hours);
  if (CATEGORIES_BY_KIND.get(place.kind) === 'snack') {
    return clipIntervals(intervals, SNACK_HOURS);
  }
  const needsDaylight = SETTINGS_BY_KIND.get(place.kind) === 'daylight';
  return needsDaylight ? clipIntervals(intervals, frame.daylight) : intervals;
}
