import {
  addDays,
  countDaysBetween,
  getMonth,
  getSeason,
  listDates,
  type Season,
} from '../time/dates';
import { findKoreanHoliday, isWeekend, type KoreanHoliday } from './korean-holidays';

/** A suggested date leaves at least this long to book. */
const MIN_LEAD_DAYS = 14;
const DEFAULT_LEAD_DAYS = 90;
const MAX_SEASON_DAYS = 92;
const SUGGESTION_COUNT = 4;
const MIN_DAYS_BETWEEN_SUGGESTIONS = 6;

export interface Departure {
  startDate: string;
  /** The flight home lands the day after the trip's last day. */
  homeDate: string;
  /** Working days from `startDate` to `homeDate`. */
  leaveDays: number;
  /** The holidays that save a working day, each once. */
  holidays: KoreanHoliday[];
}

export function describeDeparture(startDate: string, nights: number): Departure {
  const weekdays = listDates(startDate, nights + 2).filter(date => !isWeekend(date));
  const holidays = weekdays.flatMap(date => findKoreanHoliday(date) ?? []);
  return {
    startDate,
    homeDate: addDays(startDate, nights + 1),
    leaveDays: weekdays.length - holidays.length,
    holidays: [...new Map(holidays.map(holiday => [holiday.name, holiday])).values()],
  };
}

/** The departures in the season around `date` that use the least annual leave, best first. */
export function listFewestLeaveDepartures(
  date: string,
  nights: number,
  today: string,
): Departure[] {
  const season = getSeason(getMonth(date));
  const earliestDate = addDays(today, MIN_LEAD_DAYS);
  const daysAway = nights + 2;
  const dates = listDates(addDays(date, -MAX_SEASON_DAYS), 2 * MAX_SEASON_DAYS + daysAway);
  const isWorkingDay = dates.map(day => !isWeekend(day) && !findKoreanHoliday(day));
  const candidates = dates
    .map((startDate, index) => ({
      startDate,
      leaveDays: isWorkingDay.slice(index, index + daysAway).filter(Boolean).length,
    }))
    .filter(({ startDate }) => startDate >= earliestDate)
    .filter(({ startDate }) => getSeason(getMonth(startDate)) === season)
    .sort(
      (first, second) =>
        first.leaveDays - second.leaveDays || (first.startDate < second.startDate ? -1 : 1),
    );

  const startDates: string[] = [];
  for (const { startDate } of candidates) {
    const isDistinct = startDates.every(
      other => Math.abs(countDaysBetween(other, startDate)) >= MIN_DAYS_BETWEEN_SUGGESTIONS,
    );
    if (isDistinct && startDates.length < SUGGESTION_COUNT) {
      startDates.push(startDate);
    }
  }
  return startDates.map(startDate => describeDeparture(startDate, nights));
}

/** The first weekend day in `month`, or else in `season`, or else three months ahead. */
export function suggestStartDate(
  { month, season }: { month?: number | null; season: Season | null },
  today: string,
): string {
  const matchesPeriod = (date: string) =>
    month ? getMonth(date) === month : !season || getSeason(getMonth(date)) === season;
  let date = addDays(today, month || season ? MIN_LEAD_DAYS : DEFAULT_LEAD_DAYS);
  while (!matchesPeriod(date) || !isWeekend(date)) {
    date = addDays(date, 1);
  }
  return date;
}
