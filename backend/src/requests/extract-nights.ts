import { sumBy } from '@duru/core/collections';

import { STAY_MARK } from './places/extract-places';
import { findTableValue, regex, toGlobal, type PatternTable } from './text/patterns';
import type { Scanner } from './text/scanner';

const NIGHT_UNIT = /박|밤|(?:nights?|nighter|nites?|nts?|n)\b/;
const DAY_UNIT = /일(?!차|정(?!도))|(?:days?|d)\b/;
const WEEK_UNIT = /주일?|(?:weeks?|wks?|w)\b/;
const MONTH_UNIT = /달|개월|months?\b/;
const YEAR_UNIT = /년(?= ?(?:동안|간|살))/;
const HOUR_UNIT = /시간|(?:hours|hrs)\b/;
const UNIT_DAYS: PatternTable<number> = [
  [7, WEEK_UNIT],
  [30, MONTH_UNIT],
  [365, YEAR_UNIT],
  [1 / 24, HOUR_UNIT],
];

const COUNT = /\d+(?:\.\d+)?/;
const DURATION = regex`(?<![\d.])(?<low>${COUNT})
  (?:(?:일|박|주| days| nights| weeks)?(?:[-~]| ?(?:~|to|or|에서|이?나|내지|또는) ?)(?<high>${COUNT}))?
  \+?[ -]?(?:(?:full|whole|ish|free|spare|extra|more|vacation|or so|[a-z]+(?:ing|ful|ous|y)) )?
  (?<unit>${NIGHT_UNIT}|${WEEK_UNIT}|${DAY_UNIT}|${MONTH_UNIT}|${YEAR_UNIT}
    |(?<=(?:24|36|48|72|96) ?)${HOUR_UNIT})`;

/** In `9박 11일` the days include the flights, so only the nights count. */
const DAYS_BESIDE_NIGHTS = regex`(?<=\d ?${NIGHT_UNIT})[ /,]*(?:and )?\d+ ?${DAY_UNIT}
  |(?<![\d.])\d+ ?${DAY_UNIT}[ /,]*(?:and )?(?=\d+ ?${NIGHT_UNIT})`;
const NOT_A_LENGTH = regex`\b1 day[ -]?trip\b|\d+ day[ -]?trips|\d+일권|\d+[ -]day pass
  |\d+ ?(?:${DAY_UNIT}|${WEEK_UNIT}|${MONTH_UNIT}) ?(?:전(?![후체부])|ago)`;
const WEEKS_AND_DAYS = regex`(?<![\d.])(\d+) ?${WEEK_UNIT} ?(?:and |하고 |\+ ?)?([1-6]) ?${DAY_UNIT}`;
/** The second number in `3 nights in Paris, 4 in Rome`, or each in `파리 3 로마 4`. */
const COUNT_WITHOUT_UNIT =
  /(?<![\d.])\d{1,2}(?= in @)|(?<=@ \(?)\d{1,2}(?= ?(?:[,)@+/]|and @|_|$))/;
const PER_STAY_CUE = regex`(?:${NIGHT_UNIT}|${DAY_UNIT}|${WEEK_UNIT}) ?(?:씩|(?:in )?each|per (?:city|country))|각각? ?\d`;
const SUBSET_CUE =
  /총|전체|그 ?중|중에?(?![가-힣])|최소|포함|\b(?:total|including|at least|of which|of them|with \d+ (?:nights?|days?))\b/;
const UNCOUNTED_NIGHTS: PatternTable<number> = [
  [3, /long weekend/],
  [2, /weekend|주말/],
  [
    7,
    /(?<!\b(?:this|next|first|second|third|fourth|last|st|nd|rd|th|holy|fashion) )\bweek\b(?! after)/,
  ],
];

interface Duration {
  /** In nights, or in days if `isInDays`. */
  length: number;
  isInDays: boolean;
  start: number;
  end: number;
}

function readDuration(match: RegExpExecArray): Duration {
  const { low, high = low, unit = '' } = match.groups ?? {};
  const unitDays = findTableValue(UNIT_DAYS, unit);
  // In `10 days to 2 weeks`, the lower bound has another unit.
  const lowCount = Math.min(Number(low), Number(high));
  return {
    length: Math.floor(((lowCount + Number(high)) / 2) * (unitDays ?? 1)),
    isInDays: unitDays === null && DAY_UNIT.test(unit),
    start: match.index,
    end: match.index + match[0].length,
  };
}

function sumNights(durations: readonly Duration[]): number {
  const length = sumBy(durations, duration => duration.length);
  return Math.max(0, durations.every(duration => duration.isInDays) ? length - 1 : length);
}

/** True when each duration has a place of its own, all before them or all after them. */
function isItemized(text: string, durations: readonly Duration[]): boolean {
  const hasStay = (start?: number, end?: number) => text.slice(start, end).includes(STAY_MARK);
  return (
    durations.every(({ start }, index) => hasStay(durations[index - 1]?.end, start)) ||
    durations.every(({ end }, index) => hasStay(end, durations[index + 1]?.start))
  );
}

function addMissingUnits(text: string): string {
  const unit = DURATION.exec(text)?.groups?.unit;
  const pattern = toGlobal(COUNT_WITHOUT_UNIT);
  const isList = unit !== undefined || (text.match(pattern) ?? []).length > 1;
  return isList ? text.replace(pattern, `$& ${unit ?? 'nights'}`) : text;
}

/** Reads the trip's length. Dates, party sizes and amounts must have been taken already. */
export function extractNights(scanner: Scanner): number | null {
  scanner.takeAll(NOT_A_LENGTH);
  const text = addMissingUnits(scanner.text)
    .replace(toGlobal(DAYS_BESIDE_NIGHTS), ' ')
    .replace(WEEKS_AND_DAYS, (_, weeks, days) => `${7 * Number(weeks) + Number(days)} days `);
  const durations = [...text.matchAll(toGlobal(DURATION))].map(readDuration);
  const [first] = durations;
  if (!first) {
    return findTableValue(UNCOUNTED_NIGHTS, text);
  }
  if (durations.length === 1 && PER_STAY_CUE.test(text)) {
    const stayCount = Math.max(1, text.split(STAY_MARK).length - 1);
    return sumNights([{ ...first, length: first.length * stayCount }]);
  }
  if (isItemized(text, durations) && !SUBSET_CUE.test(text)) {
    return sumNights(durations);
  }
  return Math.max(...durations.map(duration => sumNights([duration])));
}
