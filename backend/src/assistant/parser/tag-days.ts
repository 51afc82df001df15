import { LIMITS } from '@duru/core/limits';

import { replaceCalendarDates } from '../../requests/dates/calendar-dates';
import { WEEKDAYS, WEEKEND, WEEKEND_INDEXES } from '../../requests/dates/weekday-names';
import { regex, type PatternTable } from '../../requests/text/patterns';
import { ORDINAL, parseOrdinalIndex } from './ordinals';
import type { DayReference, Entity, TaggedText } from './tagged-text';

const RANGE_WORD = /[-~]|to|through|thru/;
const NUMBER_LIST = regex`\d+(?: ?(?:${RANGE_WORD}|,|&|and) ?\d+(?![\d:]| ?(?:[ap]m|nights?)\b))*`;
const DAY_NUMBERS = regex`\bdays (${NUMBER_LIST})
  |\b(?:day|dya|dy|d)[ -](\d+(?: ?(?:[-~,&]|and) ?\d+(?![\d:]| ?(?:[ap]m|nights?)\b))*)
  |(${NUMBER_LIST}) ?(?:일 ?[차째]|days 째)(?: ?날(?![씨짜려]))?|데이 ?(\d+)
  |(?<=^(?:and|what about) )(\d+)(?=\?$)`;

const NAMED_DAYS: PatternTable<DayReference> = [
  [{ by: 'today', offset: 2 }, /\bday after tomorrow\b|(?:내일 ?)?모레/],
  [{ by: 'today', offset: 1 }, /\b(?:tomorrow|tmrw?|tmw)s?\b|내일|(?<![가-힣])낼/],
  [
    { by: 'today', offset: 0 },
    /\btodays?\b|\bto(?=night\b)|\bthis(?= (?:morning|afternoon|evening))|오늘/,
  ],
  [
    { by: 'index', index: -2 },
    /\b(?:second[ -](?:to[ -])?last|penultimate) day|(?:마지막|귀국) ?전날/,
  ],
  [
    { by: 'index', index: 0 },
    /\b(?:arrival day|day (?:we|i) (?:arrive|land))|도착(?:하는|한)? ?(?:날|당일|일(?!정))/,
  ],
  [
    { by: 'index', index: -1 },
    /\b(?:departure day|day (?:we|i) (?:leave|fly home))|막날|(?:귀국(?:하는)?|떠나는) ?(?:날|일(?!정))/,
  ],
  [
    { by: 'focus', offset: 1 },
    /\b(?:(?:next|following) day|day (?:after|later))\b|다음 ?날|담날|1 days (?=뒤로|미[뤄루])/,
  ],
  [{ by: 'focus', offset: -1 }, /\b(?:previous day|day (?:before|earlier))\b|전날|1 days (?=앞)/],
  [
    { by: 'focus', offset: 0 },
    /\b(?:that|this|same) day\b|(?<![가-힣])(?:그|이|같은) ?날(?![씨짜])/,
  ],
  [{ by: 'index', index: 1 }, /이튿날/],
];

function createDay(reference: DayReference): Entity {
  return { symbol: 'D', reference };
}

/** Reads "2", "2 and 4" or "2-4". */
function parseNumberList(list: string): number[] {
  const numbers = (list.match(/\d+/g) ?? []).map(Number);
  const [first = 0, last = 0] = numbers;
  const isRange = RANGE_WORD.test(list) && first < last && last <= LIMITS.nightsPerTrip + 1;
  return isRange ? Array.from({ length: last - first + 1 }, (_, index) => first + index) : numbers;
}

/** Runs before times and dates, so that the 3 of "day 3" is not read as part of either. */
export function tagDayNumbers(message: TaggedText): void {
  message.tagMatches(DAY_NUMBERS, groups =>
    parseNumberList(groups.find(Boolean) ?? '').map(day => createDay({ by: 'number', day })),
  );
}

/** A date without a year is the first such date from `minDate` on. */
export function tagDayNames(message: TaggedText, minDate: string): void {
  for (const [reference, pattern] of NAMED_DAYS) {
    message.tagMatches(pattern, () => [createDay(reference)]);
  }
  message.tagMatches(
    regex`(?<![a-z가-힣])(${ORDINAL})(?: (?:full |whole )?day\b|(?= (?:night|evening|morning)\b)| ?번?째? ?날)`,
    ([ordinal]) => [createDay({ by: 'index', index: parseOrdinalIndex(ordinal) })],
  );
  message.text = replaceCalendarDates(message.text, minDate, date =>
    message.createTag(createDay({ by: 'date', date })),
  );
  message.tagMatches(
    /\b(\d\d?)(?: (?:st|nd|rd|th)\b|일(?! ?(?:더|간|동안|권|짜리|추가|연장|늘|줄)))/,
    ([day]) => [createDay({ by: 'dayOfMonth', dayOfMonth: Number(day) })],
  );
  WEEKDAYS.forEach((pattern, weekdayIndex) =>
    message.tagMatches(pattern, () => [createDay({ by: 'weekday', weekdayIndex })]),
  );
  message.tagMatches(WEEKEND, () =>
    WEEKEND_INDEXES.map(weekdayIndex => createDay({ by: 'weekday', weekdayIndex })),
  );
}
