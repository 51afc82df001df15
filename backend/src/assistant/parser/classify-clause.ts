import { findTableValue, regex } from '../../requests/text/patterns';
import type { ActionKind } from './action';
import type { Clause } from './tagged-text';
import * as changes from './wording/changes';
import { findDayStyles } from './wording/day-styles';
import * as questions from './wording/questions';

export interface ClauseContext {
  routeCityIds: string[];
  /** True when the conversation has a place that "it" can refer to. */
  hasFocusSubject: boolean;
}

function describeClause(clause: Clause, { routeCityIds, hasFocusSubject }: ClauseContext) {
  const { text, places, cityIds, days, times } = clause;
  const refersToPlace = hasFocusSubject && changes.REFERENCE.test(text);
  return {
    /** True when any of `patterns` matches. */
    says: (...patterns: RegExp[]) => patterns.some(pattern => pattern.test(text)),
    placeCount: places.length,
    dayCount: days.length,
    cityCount: cityIds.length,
    refersToPlace,
    hasPlace: places.length > 0 || refersToPlace,
    hasNewCity: cityIds.some(cityId => !routeCityIds.includes(cityId)),
    hasStyle: findDayStyles(text).length > 0,
    hasCategory:
      findTableValue(questions.CATEGORIES, text) !== null && !questions.MEAL_AS_TIME.test(text),
    hasClockTime: times.length > 0,
    hasTiming:
      days.length + times.length > 0 ||
      findTableValue(changes.SHIFT_SIGNS, text) !== null ||
      findTableValue(changes.PARTS_OF_DAY, text) !== null,
  };
}

type ClauseFacts = ReturnType<typeof describeClause>;
type Rule = [ActionKind, (facts: ClauseFacts) => boolean];

function findKind(rules: Rule[], facts: ClauseFacts): ActionKind {
  return rules.find(([, holds]) => holds(facts))?.[0] ?? 'unknown';
}

const QUESTION_RULES: Rule[] = [
  ['decide', ({ says }) => says(questions.DECISION)],
  ['pass', ({ says }) => says(questions.RAIL_PASS)],
  [
    'tickets',
    ({ says, cityCount }) =>
      says(questions.CITY_TICKETS) || (cityCount === 1 && says(questions.ANY_PASS)),
  ],
  ['pass', ({ says }) => says(questions.ANY_PASS)],
  ['booking', ({ says }) => says(questions.BOOKING)],
  ['unsupported', ({ says }) => says(questions.UNSUPPORTED, questions.FORECAST)],
  ['nearby', ({ says, hasCategory }) => hasCategory && says(questions.NEAR)],
  [
    'hours',
    ({ says }) => says(questions.HOURS) && !says(changes.CLEAR, changes.MOVE, questions.FREE_DAY),
  ],
  ['cost', ({ says }) => says(questions.COST) && !says(questions.PRICE_COMPLAINT)],
  ['directions', ({ says }) => says(questions.DIRECTIONS) && !says(/보는 ?데|\bhow about\b/)],
];

const NAMED_PLACE_RULES: Rule[] = [
  [
    'swap',
    ({ says, placeCount, refersToPlace, hasTiming }) =>
      says(changes.SWAP) &&
      (placeCount > 1 ? !says(/(?:to [DT]|[DT] ?으?로)/) : refersToPlace && !hasTiming),
  ],
  ['plan', ({ says }) => says(changes.PLAN_VERB, /\bre-?(?:plan|do)\b/)],
  ['nearby', ({ says, hasCategory }) => hasCategory && says(questions.SEARCH)],
  ['remove', ({ says }) => says(changes.REMOVE) && !says(changes.NEGATED_REMOVE)],
  ['nearby', ({ says, hasClockTime }) => says(questions.NEAR) && !hasClockTime],
  ['about', ({ says }) => says(questions.ABOUT)],
  ['show', ({ says }) => says(questions.SHOW)],
  [
    'schedule',
    ({ says, hasTiming }) => hasTiming || says(changes.ADD, changes.MOVE, changes.NEGATED_REMOVE),
  ],
];

const ROUTE_RULES: Rule[] = [
  [
    'dayTrip',
    ({ says, hasNewCity, dayCount }) =>
      !says(changes.REMOVE) &&
      (says(changes.DAY_TRIP) || (hasNewCity && dayCount > 0 && !says(changes.NIGHTS))),
  ],
  [
    'swap',
    ({ says, cityCount, dayCount }) => cityCount > 1 && dayCount === 0 && says(changes.SWAP),
  ],
  [
    'addCity',
    ({ says, hasNewCity }) =>
      hasNewCity && says(changes.ADD, changes.NIGHTS, changes.STAY_LENGTH) && !says(changes.REMOVE),
  ],
  [
    'nights',
    ({ says, cityCount, dayCount, hasStyle }) =>
      !says(changes.PLAN_VERB, changes.STAY_PLAN) &&
      (says(changes.NIGHTS) ||
        (dayCount === 0 &&
          says(changes.STAY_LENGTH) &&
          says(changes.MORE_NIGHTS, changes.FEWER_NIGHTS, changes.EXACT_NIGHTS) &&
          (cityCount > 0 || !hasStyle))),
  ],
];

const DAY_RULES: Rule[] = [
  [
    'swap',
    ({ says, dayCount, hasStyle, refersToPlace }) =>
      dayCount === 2 && !hasStyle && !refersToPlace && says(changes.SWAP, changes.MOVE),
  ],
  [
    'schedule',
    ({ says, refersToPlace, hasTiming }) =>
      refersToPlace &&
      hasTiming &&
      says(changes.MOVE, /\b(?:hours?|min[a-z]*)\b|시간|\d분/) &&
      !says(/start|시작/),
  ],
  [
    'nearby',
    ({ says, hasCategory }) =>
      hasCategory && !says(changes.PLAN_VERB, changes.REMOVE, changes.MOVE),
  ],
  [
    'plan',
    ({ says, hasStyle, hasClockTime }) =>
      hasStyle ||
      (hasClockTime && says(/\b(?:start|begin|leave|head out)|시작|출발|부터|나[가갈]/)),
  ],
  ['clear', ({ says }) => says(changes.CLEAR)],
  ['plan', ({ says }) => says(changes.REPLAN, /\b(?:don'?t|not) like D/)],
  ['remove', ({ says, refersToPlace }) => refersToPlace && says(changes.REMOVE)],
  [
    'clear',
    ({ says, dayCount }) =>
      says(changes.REMOVE) &&
      (says(changes.ALL_ITEMS) ||
        (dayCount > 0 && says(/^(?:\S+ D[ .!]*$|D[은는을를]? ?(?:다 |싹 )?\S+$)/))),
  ],
  [
    'removeCity',
    ({ says, cityCount }) =>
      cityCount > 0 && says(changes.REMOVE) && !says(/\b(?:in|from) C|C에서/),
  ],
  [
    'nearby',
    ({ says, hasClockTime }) =>
      says(questions.NEAR) && !hasClockTime && !says(changes.PLAN_VERB, questions.OTHER_TOPIC),
  ],
  ['unsupported', ({ says }) => says(questions.OTHER_TOPIC)],
  [
    'help',
    ({ says, dayCount, cityCount }) =>
      dayCount + cityCount === 0 &&
      says(questions.HELP) &&
      !says(changes.PLAN_VERB, /일정|itinerary|planning/),
  ],
  ['show', ({ says }) => says(questions.SHOW) && !says(changes.PLAN_VERB)],
  ['about', ({ says, refersToPlace }) => refersToPlace && says(questions.ABOUT)],
  [
    'schedule',
    ({ says, refersToPlace, hasTiming }) =>
      refersToPlace && !says(changes.PLAN_VERB) && (hasTiming || says(changes.ADD, changes.MOVE)),
  ],
  [
    'plan',
    ({ says }) =>
      says(changes.PLAN_VERB) || (says(changes.PLAN) && !says(/\badd\b|넣|추가/, changes.REMOVE)),
  ],
  ['thanks', ({ says }) => says(questions.THANKS)],
  // The verb is clear but the place is not in the guides, which the reply then says.
  ['remove', ({ says }) => says(/\b(?:remove|delete|drop|skip)\b|빼|삭제|지워/)],
  ['schedule', ({ says }) => says(/\b(?:add|put|move|include)\b|넣|추가|옮/)],
];

/** A message that is only names and these words answers or repeats the previous request. */
const FRAGMENT = regex`^(?:[^a-z가-힣]|\b(?:and|what|how|about|the|on|in|at|to|for|then|no|ok|okay|actually|make|that|it|instead|please|too|1|same|now)\b
  |[은는이가도에로요]|으로|그럼|아니[다야]?|그냥|해 ?줘|하자|있는 ?거|똑같이|어때)*$`;

// A guess is safe, because a change is only ever proposed.
const GUESS_RULES: Rule[] = [
  [
    'directions',
    ({ says, placeCount, cityCount }) =>
      placeCount + cityCount > 1 && says(/\b(?:from|between)\b|에서/),
  ],
  ['nearby', ({ placeCount, hasCategory }) => placeCount > 0 && hasCategory],
  [
    'schedule',
    ({ says, placeCount }) =>
      placeCount > 0 && !says(/\b(?:not?|never|is|was|who|why)\b|n't|안 |없|\?/),
  ],
  ['addCity', ({ says, hasNewCity }) => hasNewCity && !says(changes.REMOVE)],
  [
    'plan',
    ({ says, placeCount, dayCount, cityCount }) =>
      placeCount === 0 && dayCount + cityCount > 0 && says(changes.PLAN_HINT),
  ],
];

/** Judges a clause with no known wording by what it names. */
export function guessKind(clause: Clause, context: ClauseContext): ActionKind {
  return FRAGMENT.test(clause.text)
    ? 'unknown'
    : findKind(GUESS_RULES, describeClause(clause, context));
}

/** The first rule that holds decides, so specific wordings precede general ones. */
export function classifyClause(clause: Clause, context: ClauseContext): ActionKind {
  const facts = describeClause(clause, context);
  const rules =
    facts.placeCount > 0
      ? [...QUESTION_RULES, ...NAMED_PLACE_RULES]
      : [...QUESTION_RULES, ...ROUTE_RULES, ...DAY_RULES];
  return findKind(rules, facts);
}
