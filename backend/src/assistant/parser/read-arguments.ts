import { getPlaceCategory } from '@duru/core/catalogue/place';

import { findTableValue, toGlobal } from '../../requests/text/patterns';
import type { Action, ActionKind, DayStyle } from './action';
import type { Clause } from './tagged-text';
import * as changes from './wording/changes';
import { findDayStyles } from './wording/day-styles';
import { PLACE_KINDS } from './wording/place-kinds';
import { SAVING, TRANSIT_CARDS } from './wording/questions';
import { CATEGORIES, SIGHTS, SNACK } from './wording/searches';

const DEFAULT_SHIFT_MIN = 60;
const MIN_LATE_START = '10:00';
const AFTERNOON_START =
  /\b(?:afternoon|after lunch|morning (?:off|free))|오후|점심|오전.{0,3}(?:쉬|비)/;

function readDurationMin(text: string): number {
  if (/half an hour/.test(text)) {
    return 30;
  }
  const [, hours = '0'] =
    /(\d+(?:\.5)?) ?(?:hours?|hrs?|h\b|시간)/.exec(text.replace(/두 ?시간/, '2시간')) ?? [];
  const [, minutes = '0'] = /(\d+) ?(?:min|분)/.exec(text) ?? [];
  return Number(hours) * 60 + Number(minutes) || DEFAULT_SHIFT_MIN;
}

function readTiming({ text, days, times }: Clause): Partial<Action> {
  const time = times.at(-1) ?? findTableValue(changes.PARTS_OF_DAY, text);
  const sign = findTableValue(changes.SHIFT_SIGNS, text);
  return sign && !time && days.length === 0 ? { shiftMin: sign * readDurationMin(text) } : { time };
}

function readNightCount(text: string): number | undefined {
  // In "3 nights is too short, make it 4", the last number is the wish.
  const [, count] =
    /\b(?:to|make (?:it|that)) (\d+)/.exec(text) ??
    [...text.replace(/\b(?:instead of|not) \d+/, '').matchAll(toGlobal(changes.NIGHT_COUNT))].at(
      -1,
    ) ??
    [];
  return count === undefined ? undefined : Number(count);
}

function readNights(text: string): Partial<Action> {
  const count = readNightCount(text);
  const isFewer = changes.FEWER_NIGHTS.test(text);
  const isRelative =
    (isFewer || changes.MORE_NIGHTS.test(text)) && !changes.EXACT_NIGHTS.test(text);
  return count === undefined || isRelative
    ? { nightChange: (isFewer ? -1 : 1) * (count ?? 1) }
    : { nights: count };
}

function readPlan({ text, times, places }: Clause): Partial<Action> {
  const statedStyles = findDayStyles(text);
  const isLateStart = statedStyles.length === 0 && (times.at(-1) ?? '') >= MIN_LATE_START;
  const styles: DayStyle[] = isLateStart ? ['later'] : statedStyles;
  const startsAfterLunch = styles.includes('later') && AFTERNOON_START.test(text);
  const isRefusal = changes.REMOVE.test(text) || changes.TOO_MANY.test(text);
  const refusedKinds = isRefusal && places.length === 0 ? findTableValue(PLACE_KINDS, text) : null;
  return {
    styles,
    placeKinds: refusedKinds ?? undefined,
    time: times.at(-1) ?? (startsAfterLunch ? '13:00' : null),
    isReplan: changes.REPLAN.test(text),
    excludesSubjects: changes.REMOVE.test(text),
  };
}

function readSearch(text: string): Partial<Action> {
  // The "museum" of "near the Louvre museum" belongs to the name.
  const placeKinds = findTableValue(PLACE_KINDS, text.replace(/P (?:museum|cathedral|park)/, 'P'));
  const [kindCategory] = placeKinds?.map(getPlaceCategory) ?? [];
  return {
    category:
      findTableValue(CATEGORIES, text) ?? kindCategory ?? (SIGHTS.test(text) ? 'see' : undefined),
    placeKinds: placeKinds ?? undefined,
    isSnack: SNACK.test(text),
    addsResult: /\b(?:add|put)\b|넣|추가/.test(text),
  };
}

function readTransitCard(text: string): Partial<Action> {
  const cityId = findTableValue(TRANSIT_CARDS, text);
  return cityId ? { cityIds: [cityId] } : {};
}

/** The arguments that only some kinds of action have. */
export function readArguments(kind: ActionKind, clause: Clause): Partial<Action> {
  const { text } = clause;
  switch (kind) {
    case 'plan':
      return readPlan(clause);
    case 'schedule':
      return readTiming(clause);
    case 'nights':
      return readNights(text);
    case 'addCity':
      return {
        nights: readNightCount(text.replace(/\ba (?=night|day)/, '1 ')),
        position: findTableValue(changes.POSITIONS, text) ?? undefined,
      };
    case 'nearby':
      return readSearch(text);
    case 'cost':
      return { asksForSavings: SAVING.test(text) };
    case 'tickets':
      return readTransitCard(text);
    case 'unknown':
      // "Make it 2" can correct the last count of nights.
      return clause.cityIds.length === 0 ? { nights: readNightCount(text) } : {};
    default:
      return {};
  }
}
