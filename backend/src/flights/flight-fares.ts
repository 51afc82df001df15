import { getElement } from '@duru/core/collections';
import { findKoreanHoliday } from '@duru/core/estimate/korean-holidays';
import { addDays, getMonth, getWeekdayIndex, listDates } from '@duru/core/time/dates';

import type { FlightSchedule } from './flight-timetable';

type Direction = 'outbound' | 'inbound';

/** January first. -1 is the low fare, 0 the shoulder fare and 1 the peak fare. */
const MONTH_DEMAND = [-0.1, -0.6, -0.5, 0, 0.3, 0.5, 1.3, 1.2, 0.4, 0.2, -1, 0.1];
/** Monday first. */
const WEEKDAY_FACTORS = [0.99, 0.96, 0.96, 0.99, 1.04, 1.05, 1.01];

/** Flights out are dear just before a Korean holiday, and flights home just after one. */
const HOLIDAY_WINDOW_START_DAYS = { outbound: 0, inbound: -3 } as const;
const HOLIDAY_WINDOW_DAYS = 5;
const MAJOR_HOLIDAY_FACTOR = 1.35;
const MINOR_HOLIDAY_FACTOR = 1.1;

/** Half of the round-trip fare, so that an open-jaw fare is the sum of its two directions. */
export function computeMonthFareKrw(schedule: FlightSchedule, month: number): number {
  const { lowFareKrw, shoulderFareKrw, peakFareKrw } = schedule;
  const demand = getElement(MONTH_DEMAND, month - 1);
  const spreadKrw = demand > 0 ? peakFareKrw - shoulderFareKrw : shoulderFareKrw - lowFareKrw;
  return (shoulderFareKrw + demand * spreadKrw) / 2;
}

function getHolidayFactor(date: string, direction: Direction): number {
  const holidays = listDates(
    addDays(date, HOLIDAY_WINDOW_START_DAYS[direction]),
    HOLIDAY_WINDOW_DAYS,
  )
    .map(findKoreanHoliday)
    .filter(holiday => holiday !== undefined);
  if (holidays.some(holiday => holiday.isMajor)) {
    return MAJOR_HOLIDAY_FACTOR;
  }
  return holidays.length > 0 ? MINOR_HOLIDAY_FACTOR : 1;
}

/** Returns a function that prices one direction of any schedule on `date`. */
export function createFareCalculator(
  date: string,
  direction: Direction,
): (schedule: FlightSchedule) => number {
  const factor =
    getElement(WEEKDAY_FACTORS, getWeekdayIndex(date)) * getHolidayFactor(date, direction);
  return schedule => computeMonthFareKrw(schedule, getMonth(date)) * factor;
}
