import { addDays, getMonth, getWeekdayIndex, type Season } from '@duru/core/time/dates';

import { findTableValue, regex, type PatternTable } from '../text/patterns';
import type { Scanner } from '../text/scanner';
import { extractCalendarDates } from './calendar-dates';
import { findHolidayMonth } from './holidays';
import { MONTH_NAME, parseMonth } from './month-names';
import { extractWeekIndex, findWeekStart } from './week-of-month';
import { WEEKDAYS, WEEKEND, WEEKEND_INDEXES } from './weekday-names';

const SEASONS: PatternTable<Season> = [
  ['spring', /(?<!hot )\bspring(?:time)?\b|(?<![가해와])봄/],
  ['summer', /\bsummer(?:time)?\b|여름|하계/],
  ['autumn', /\bautumn\b|\bfall\b(?! in love)|가을|단풍/],
  ['winter', /\bwinter(?:time)?\b|겨울|동계/],
];

const MONTH = regex`(?<!\d)(1[0-2]|0?[1-9])(?:[-~,/·] ?\d{1,2})? ?월|(${MONTH_NAME})|(?<!\d)([1-9])말 ?\d초`;
const PERIOD = regex`${MONTH}|spring|summer|autumn|winter|봄|여름|가을|겨울`;
const REFUSED_PERIOD = regex`\b(?:not|avoid|avoiding|except) (?:in |during |the )*${PERIOD}
  |${PERIOD}[은는을]? ?(?:말고|빼고|피[해하]|제외)`;

const NEXT_YEAR = /내년|next year/;
const MONTH_OFFSETS: PatternTable<number> = [
  [2, /다다음 ?달|month after next/],
  [1, /(?:다음|담) ?달|내달|next month/],
  [0, /이번 ?달|this month/],
];
const WEEK_OFFSETS: PatternTable<number> = [
  [2, /다다음 ?주|week after next/],
  [1, /(?:다음|담) ?주|next (?:week|[a-z]+day)/],
  [0, /이번 ?주|this (?:week|(?!holi|birth)[a-z]+day)/],
];
const DAY_OFFSETS: PatternTable<number> = [
  [2, /모레|day after tomorrow/],
  [1, /내일|tomorrow/],
];

/** `in 2 weeks` alone is a length, as in `Italy in 2 weeks`. */
const createDelayPattern = (
  unit: RegExp,
) => regex`(?<![\d.])(\d{1,2}) ?${unit} ?(?:뒤|후|from now|from today)
  |\b(?:leav|depart|start|go|fly)(?:e|ing)? in (\d{1,2}) ${unit}`;
const DAY_DELAY = createDelayPattern(/일|days?/);
const WEEK_DELAY = createDelayPattern(/주일?|weeks?/);
const MONTH_DELAY = regex`${createDelayPattern(/달|개월|months?/)}|\bin ([2-9]|1[0-2]) months`;

/** Rewrites `next month` and `3개월 뒤` as a month's number, so that a day may follow it. */
function resolveRelativeMonths(scanner: Scanner, today: string): void {
  const formatMonth = (offset: number) => `${((getMonth(today) - 1 + offset) % 12) + 1}월`;
  for (const [offset, pattern] of MONTH_OFFSETS) {
    scanner.text = scanner.text.replace(pattern, formatMonth(offset));
  }
  const [delay] = scanner.takeNumbers(MONTH_DELAY);
  if (delay !== undefined) {
    scanner.text += `, ${formatMonth(delay)}`;
  }
}

/** The named weekday's index, or else the first of the weekend or of the week. */
function readStartWeekday(text: string): number {
  const weekdayIndex = WEEKDAYS.findIndex(weekday => weekday.test(text));
  if (weekdayIndex >= 0) {
    return weekdayIndex;
  }
  return WEEKEND.test(text) ? WEEKEND_INDEXES[0] : 0;
}

function extractRelativeDate(scanner: Scanner, today: string): string | null {
  const [dayCount = findTableValue(DAY_OFFSETS, scanner.text)] = [
    ...scanner.takeNumbers(DAY_DELAY),
    ...scanner.takeNumbers(WEEK_DELAY).map(weekCount => 7 * weekCount),
  ];
  if (dayCount !== null) {
    return addDays(today, dayCount);
  }
  const weekOffset = findTableValue(WEEK_OFFSETS, scanner.text);
  if (weekOffset === null) {
    return null;
  }
  const weekdayIndex = readStartWeekday(scanner.text);
  return addDays(today, Math.max(0, 7 * weekOffset + weekdayIndex - getWeekdayIndex(today)));
}

/** The start of the future year that `text` names, or else `today`. */
function getMinDate(text: string, today: string): string {
  const thisYear = Number(today.slice(0, 4));
  const year = NEXT_YEAR.test(text) ? thisYear + 1 : Number(/\b20\d\d\b/.exec(text));
  return year > thisYear ? `${year}-01-01` : today;
}

/** Reads when the trip is. `nights` is set only by a range of dates. */
export function extractTiming(scanner: Scanner, fullText: string, today: string) {
  scanner.takeAll(REFUSED_PERIOD);
  const weekIndex = extractWeekIndex(scanner);
  resolveRelativeMonths(scanner, today);
  const minDate = getMinDate(scanner.text, today);
  const dates = extractCalendarDates(scanner, minDate);
  const relativeDate = extractRelativeDate(scanner, today);
  const statedMonth = scanner.takeAll(MONTH)[0]?.slice(1).find(Boolean);
  const weekStart =
    statedMonth && weekIndex !== null
      ? findWeekStart(parseMonth(statedMonth), weekIndex, minDate)
      : null;
  const startDate = dates?.startDate ?? (statedMonth ? weekStart : relativeDate);
  const undatedMonth = statedMonth ? parseMonth(statedMonth) : findHolidayMonth(fullText, minDate);
  return {
    // A trip cannot start in the past, but the month still says which routes suit.
    startDate: startDate && startDate >= today ? startDate : null,
    nights: dates?.nights ?? null,
    month: startDate ? getMonth(startDate) : undatedMonth,
    season: findTableValue(SEASONS, scanner.text),
  };
}
