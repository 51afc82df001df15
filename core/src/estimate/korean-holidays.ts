import KoreanLunarCalendar from 'korean-lunar-calendar';

import { groupBy } from '../collections';
import { addDays, getWeekdayIndex } from '../time/dates';

export interface KoreanHoliday {
  date: string;
  name: string;
  nameKo: string;
  isSubstitute: boolean;
  /** True for Seollal and Chuseok. */
  isMajor: boolean;
}

interface HolidayRule {
  name: string;
  nameKo: string;
  month: number;
  day: number;
  isLunar?: boolean;
  /** The days before and after are holidays too, and Saturday earns no substitute. */
  isMajor?: boolean;
  hasNoSubstitute?: boolean;
}

const SATURDAY = 5;
const SUNDAY = 6;

const HOLIDAY_RULES: HolidayRule[] = [
  { name: "New Year's Day", nameKo: '신정', month: 1, day: 1, hasNoSubstitute: true },
  { name: 'Seollal', nameKo: '설날', month: 1, day: 1, isLunar: true, isMajor: true },
  { name: 'Independence Movement Day', nameKo: '삼일절', month: 3, day: 1 },
  { name: 'Labour Day', nameKo: '노동절', month: 5, day: 1, hasNoSubstitute: true },
  { name: "Children's Day", nameKo: '어린이날', month: 5, day: 5 },
  { name: "Buddha's Birthday", nameKo: '부처님오신날', month: 4, day: 8, isLunar: true },
  { name: 'Memorial Day', nameKo: '현충일', month: 6, day: 6, hasNoSubstitute: true },
  { name: 'Constitution Day', nameKo: '제헌절', month: 7, day: 17 },
  { name: 'Liberation Day', nameKo: '광복절', month: 8, day: 15 },
  { name: 'Chuseok', nameKo: '추석', month: 8, day: 15, isLunar: true, isMajor: true },
  { name: 'National Foundation Day', nameKo: '개천절', month: 10, day: 3 },
  { name: 'Hangul Day', nameKo: '한글날', month: 10, day: 9 },
  { name: 'Christmas', nameKo: '성탄절', month: 12, day: 25 },
];

export function isWeekend(date: string): boolean {
  return getWeekdayIndex(date) >= SATURDAY;
}

function createDate({ year, month, day }: { year: number; month: number; day: number }): string {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

function listRuleDates({ month, day, isLunar, isMajor }: HolidayRule, year: number): string[] {
  if (!isLunar) {
    return [createDate({ year, month, day })];
  }
  const calendar = new KoreanLunarCalendar();
  // The lunar tables end in 2050.
  if (!calendar.setLunarDate(year, month, day, false)) {
    return [];
  }
  const date = createDate(calendar.getSolarCalendar());
  return isMajor ? [addDays(date, -1), date, addDays(date, 1)] : [date];
}

function earnsSubstitute(rule: HolidayRule, date: string, sharesDate: boolean): boolean {
  const firstLostWeekday = rule.isMajor ? SUNDAY : SATURDAY;
  return !rule.hasNoSubstitute && (sharesDate || getWeekdayIndex(date) >= firstLostWeekday);
}

function computeHolidays(year: number): Map<string, KoreanHoliday> {
  const holidays = new Map<string, KoreanHoliday>();
  const addHoliday = (rule: HolidayRule, date: string, isSubstitute: boolean) => {
    const { name, nameKo, isMajor = false } = rule;
    if (!holidays.has(date)) {
      holidays.set(date, { date, name, nameKo, isMajor, isSubstitute });
    }
  };
  const occurrences = HOLIDAY_RULES.flatMap(rule =>
    listRuleDates(rule, year).map(date => ({ rule, date })),
  );
  occurrences.forEach(({ rule, date }) => addHoliday(rule, date, false));

  for (const [date, group] of groupBy(occurrences, occurrence => occurrence.date)) {
    const substituted = group.find(({ rule }) => earnsSubstitute(rule, date, group.length > 1));
    if (substituted) {
      let substituteDate = date;
      while (holidays.has(substituteDate) || isWeekend(substituteDate)) {
        substituteDate = addDays(substituteDate, 1);
      }
      addHoliday(substituted.rule, substituteDate, true);
    }
  }
  return holidays;
}

const holidaysByYear: Record<string, Map<string, KoreanHoliday>> = {};

/** Finds the Korean public or substitute holiday on `date`. */
export function findKoreanHoliday(date: string): KoreanHoliday | undefined {
  const year = date.slice(0, 4);
  return (holidaysByYear[year] ??= computeHolidays(Number(year))).get(date);
}
