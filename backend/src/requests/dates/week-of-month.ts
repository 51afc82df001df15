import { addDays, getMonth, getWeekdayIndex, listDates } from '@duru/core/time/dates';

import { findTableValue, regex, type PatternTable } from '../text/patterns';
import type { Scanner } from '../text/scanner';

const THURSDAY_INDEX = 3;
const MAX_DAYS_PER_MONTH = 31;

const createWeekPattern = (english: RegExp, korean: RegExp, digit: RegExp) =>
  regex`\b${english} week\b|${korean} ?번?째? ?주(?!일)|${digit} ?(?:주 ?차|째 ?주)`;

/** Each value is an index for `Array.at`. */
const WEEK_INDEXES: PatternTable<number> = [
  [0, createWeekPattern(/first|1 st/, /첫/, /1/)],
  [1, createWeekPattern(/second|2 nd/, /둘|두(?= ?번?째)/, /2/)],
  [2, createWeekPattern(/third|3 rd/, /셋|세(?= ?번?째)/, /3/)],
  [3, createWeekPattern(/fourth|4 th/, /넷|네(?= ?번?째)/, /4/)],
  [-1, createWeekPattern(/last|final/, /마지막|막|다섯/, /5/)],
];

/** Reads `둘째 주` or `last week`, which look like lengths but say when. */
export function extractWeekIndex(scanner: Scanner): number | null {
  const weekIndex = findTableValue(WEEK_INDEXES, scanner.text);
  WEEK_INDEXES.forEach(([, pattern]) => scanner.takeAll(pattern));
  return weekIndex;
}

/**
 * The first day of a week of the next `month` from `minDate` on. As in ISO 8601, a week starts
 * on Monday and belongs to the month of its Thursday.
 */
export function findWeekStart(month: number, weekIndex: number, minDate: string): string | null {
  const year = Number(minDate.slice(0, 4)) + Number(month < getMonth(minDate));
  const firstDate = `${year}-${String(month).padStart(2, '0')}-01`;
  const dates = listDates(firstDate, MAX_DAYS_PER_MONTH).filter(date => getMonth(date) === month);
  const thursday = dates.filter(date => getWeekdayIndex(date) === THURSDAY_INDEX).at(weekIndex);
  return dates.find(date => thursday && date >= addDays(thursday, -THURSDAY_INDEX)) ?? null;
}
