import { dateSchema } from '@duru/core/schemas';
import { countDaysBetween, getMonth } from '@duru/core/time/dates';

import { regex, toGlobal } from '../text/patterns';
import type { Scanner } from '../text/scanner';
import { MONTH_NAME, parseMonth } from './month-names';

const NOT_A_COUNT = regex`(?!\d|\.\d)(?!(?: ?(?:[-~]|to|or) ?\d+)?[ -]?
  (?:(?:days?|nights?|weeks?|months?|people|adults?|kids?|friends|pax|of us|million|mil|[kmnd])\b
    |[박주달명인만천억살]|개월|일 ?(?:간|동안|정도|짜리)))`;
const DAY = regex`(?<day>\d{1,2})${NOT_A_COUNT}(?: (?:st|nd|rd|th)\b)?`;
const YEAR_AFTER = /(?:,? (?<year>20[2-9]\d)\b)?/;
const RANGE_WORD = /[-~→]|to|until|till|through|thru|and|부터|에서/;

const DATE_FORMS = [
  /\b(?<year>20\d\d)[-./] ?(?<month>\d{1,2})[-./] ?(?<day>\d{1,2})\b/,
  /\b(?<month>\d{1,2})[./](?<day>\d{1,2})[./](?<year>20\d\d)\b/,
  regex`(?:(?<year>(?:20)?\d\d)년 ?)?(?<!\d)(?<month>\d{1,2})월 ?${DAY}(?:일|(?= ?[-~]))`,
  regex`(?<month>${MONTH_NAME})\.? (?:the )?${DAY}${YEAR_AFTER}`,
  regex`\b${DAY} (?:of )?(?<month>${MONTH_NAME})${YEAR_AFTER}`,
  regex`(?<![\d./])(?<month>\d{1,2})[./]${DAY}`,
];

/** The form to which every date is rewritten: `<year:month:day>`, where the year may be empty. */
const DATE_TOKEN = /<(\d*):(\d+):(\d+)>/;
const RANGE_GAP = regex` ?(?:\(.\) ?)?(?:${RANGE_WORD}
  |에? ?(?:[@_] )?(?:출발|출국|가서|인|도착)[^<\d]{0,8}
  |[^<\d]{0,12}\b(?:return|back|home|leav|depart|end)[a-z]*[^<\d]{0,12}) ?`;
/** After a Korean word, as in `5월 10일 출발 9일`, a day with no closing word is a length. */
const END_DAY = regex`(?:(?<![가-힣][^<\d~-]{0,8})|(?=\d+일에? ?(?:까지|귀국|도착|아웃)))(?:the )?${DAY}일?`;
const DATE_RANGE = regex`${DATE_TOKEN}${RANGE_GAP}(?:${DATE_TOKEN}|${END_DAY})`;
/** `3-11 Oct`, once its second date has been rewritten. */
const DAY_BEFORE_TOKEN = regex`(?<![\d:])${DAY} ?${RANGE_WORD} ?(?:the )?(?=<(?<year>\d*):(?<month>\d+):)`;

/** `5월 10일` and `7월 10~12일` are a month and a length, unless something marks them as dates. */
const MONTH_AND_LENGTH = regex`(?<=\d월) ?(?=(?:(\d+)[-~])?(\d+)일
  (?! ?(?:[-~(]|부터|에|날|쯤|경|까지|출발|출국|도착|시작|귀국|.요일)))`;
const OTHER_LENGTH = /\d ?(?:박|주|달|nights?|days?|weeks?)|\d일.*\d일/;
const MIN_LENGTH_DAYS = 4;
const MAX_LENGTH_DAYS = 21;
const MAX_LENGTH_SPREAD_DAYS = 3;
/** A leap day can be this many years away. */
const YEARS_TO_SEARCH = 5;

function separateLengthFromMonth(text: string): string {
  if (OTHER_LENGTH.test(text)) {
    return text;
  }
  return text.replace(MONTH_AND_LENGTH, (gap, low: string | undefined, high: string) => {
    const [minDays, maxDays] = [Number(low ?? high), Number(high)];
    const isLength =
      minDays >= MIN_LENGTH_DAYS &&
      maxDays <= MAX_LENGTH_DAYS &&
      maxDays - minDays <= MAX_LENGTH_SPREAD_DAYS;
    return isLength ? ', ' : gap;
  });
}

function rewriteDates(text: string, form: RegExp, suffix = ''): string {
  return [...text.matchAll(toGlobal(form))].reduceRight((result, match) => {
    const { year = '', month = '', day = '' } = match.groups ?? {};
    // Numeric dates are month first, as in Korea, unless that is impossible.
    const monthAndDay = parseMonth(month) > 12 ? `${day}:${month}` : `${parseMonth(month)}:${day}`;
    const token = `<${year && year.padStart(4, '20')}:${monthAndDay}>${suffix}`;
    return result.slice(0, match.index) + token + result.slice(match.index + match[0].length);
  }, text);
}

function createDate(year: number | string, month: number | string, day: string): string | null {
  const date = `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).success ? date : null;
}

/** The first such date on or after `minDate`, or null if there is no such day. */
function findNextDate(month: number | string, day: string, minDate: string): string | null {
  const firstYear = Number(minDate.slice(0, 4));
  for (let year = firstYear; year < firstYear + YEARS_TO_SEARCH; year++) {
    const date = createDate(year, month, day);
    if (date && date >= minDate) {
      return date;
    }
  }
  return null;
}

function findEndDate(range: RegExpExecArray, startDate: string): string | null {
  const [year, month, day, loneDay] = range.slice(4);
  if (month && day) {
    return resolveDate(year, month, day, startDate);
  }
  if (!loneDay) {
    return null;
  }
  const startMonth = getMonth(startDate);
  const isInNextMonth = Number(loneDay) < Number(startDate.slice(8));
  return findNextDate(isInNextMonth ? (startMonth % 12) + 1 : startMonth, loneDay, startDate);
}

function rewriteAllDates(text: string): string {
  return DATE_FORMS.reduce((result, form) => rewriteDates(result, form), text);
}

function resolveDate(year: string | undefined, month: string, day: string, minDate: string) {
  return year ? createDate(year, month, day) : findNextDate(month, day, minDate);
}

/** Replaces each date in `text`. `getReplacement` receives null for a day that does not exist. */
export function replaceCalendarDates(
  text: string,
  minDate: string,
  getReplacement: (date: string | null) => string,
): string {
  return rewriteAllDates(text).replace(
    toGlobal(DATE_TOKEN),
    (_, year: string, month: string, day: string) =>
      getReplacement(resolveDate(year, month, day, minDate)),
  );
}

/** Reads a date or a range of dates. A date without a year is the first from `minDate` on. */
export function extractCalendarDates(scanner: Scanner, minDate: string) {
  const text = rewriteAllDates(separateLengthFromMonth(scanner.text));
  scanner.text = rewriteDates(text, DAY_BEFORE_TOKEN, '~');
  const [match] = [...scanner.takeAll(DATE_RANGE), ...scanner.takeAll(DATE_TOKEN)];
  if (!match) {
    return null;
  }
  const [, year, month = '', day = ''] = match;
  const startDate = resolveDate(year, month, day, minDate);
  if (!startDate) {
    return null;
  }
  const endDate = findEndDate(match, startDate);
  return {
    startDate,
    nights: endDate && endDate > startDate ? countDaysBetween(startDate, endDate) : null,
  };
}
