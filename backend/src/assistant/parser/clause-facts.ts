import { findTableValue } from '../../requests/text/patterns';
import type { ActionKind } from './action';
import type { Clause } from './tagged-text';
import * as changes from './wording/changes';
import { findDayStyles } from './wording/day-styles';
import { QUESTION } from './wording/hints';
import { PLACE_KINDS } from './wording/place-kinds';
import * as searches from './wording/searches';

export interface ClauseContext {
  routeCityIds: string[];
  /** True when the conversation has a place that "it" can refer to. */
  hasFocusSubject: boolean;
}

export function describeClause(clause: Clause, { routeCityIds, hasFocusSubject }: ClauseContext) {
  const { text, places, cityIds, days, times } = clause;
  const refersToPlace = hasFocusSubject && changes.REFERENCE.test(text);
  const styles = findDayStyles(text);
  return {
    /** True when any of `patterns` matches. */
    matches: (...patterns: RegExp[]) => patterns.some(pattern => pattern.test(text)),
    placeCount: places.length,
    dayCount: days.length,
    cityCount: cityIds.length,
    hasFocusSubject,
    refersToPlace,
    hasPlace: places.length > 0 || refersToPlace,
    hasNewCity: cityIds.some(cityId => !routeCityIds.includes(cityId)),
    hasStyle: styles.length > 0,
    hasPace: styles.includes('lighter') || styles.includes('fuller'),
    hasStartTime: styles.includes('later') && !searches.SEARCH.test(text),
    hasCategory:
      findTableValue(searches.CATEGORIES, text) !== null && !searches.MEAL_AS_TIME.test(text),
    hasPlaceKind: findTableValue(PLACE_KINDS, text) !== null,
    isQuestion: QUESTION.test(text),
    hasClockTime: times.length > 0,
    hasTiming:
      days.length + times.length > 0 ||
      findTableValue(changes.SHIFT_SIGNS, text) !== null ||
      findTableValue(changes.PARTS_OF_DAY, text) !== null,
  };
}

export type ClauseFacts = ReturnType<typeof describeClause>;
export type Rule = [ActionKind, (facts: ClauseFacts) => boolean];

export function findKind(rules: Rule[], facts: ClauseFacts): ActionKind {
  return rules.find(([, predicate]) => predicate(facts))?.[0] ?? 'unknown';
}
