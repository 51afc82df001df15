import type { ActionKind } from './action';
import { describeClause, findKind, type ClauseContext, type Rule } from './clause-facts';
import type { Clause } from './tagged-text';
import * as changes from './wording/changes';
import * as questions from './wording/questions';
import * as searches from './wording/searches';
import * as smallTalk from './wording/small-talk';
import * as unsupported from './wording/unsupported';

const QUESTION_RULES: Rule[] = [
  ['decide', ({ matches }) => matches(smallTalk.DECISION)],
  ['pass', ({ matches }) => matches(questions.RAIL_PASS)],
  [
    'tickets',
    ({ matches, cityCount }) =>
      matches(questions.CITY_TICKETS) || (cityCount === 1 && matches(questions.ANY_PASS)),
  ],
  ['pass', ({ matches }) => matches(questions.ANY_PASS)],
  ['booking', ({ matches }) => matches(questions.BOOKING)],
  ['unsupported', ({ matches }) => matches(unsupported.TASK, unsupported.FORECAST)],
  // Such a topic can also be the reason for a change: "it isn't safe, so drop it".
  [
    'unsupported',
    ({ matches, placeCount, dayCount }) =>
      matches(unsupported.TOPIC) &&
      !(placeCount > 0 && matches(changes.REMOVE, changes.MOVE, changes.ADD_COMMAND)) &&
      !(dayCount > 0 && matches(changes.PLAN_VERB)),
  ],
  ['nearby', ({ matches, hasCategory }) => hasCategory && matches(searches.NEAR, questions.SAVING)],
  [
    'hours',
    ({ matches }) =>
      matches(questions.HOURS) && !matches(changes.CLEAR, changes.MOVE, questions.FREE_DAY),
  ],
  ['cost', ({ matches }) => matches(questions.COST) && !matches(questions.PRICE_COMPLAINT)],
  [
    'directions',
    ({ matches }) =>
      matches(questions.DIRECTIONS) && !matches(/보는 ?데|관람|\bhow about\b|for the day/),
  ],
];

const NAMED_PLACE_RULES: Rule[] = [
  ['directions', ({ matches }) => matches(questions.PROXIMITY)],
  [
    'swap',
    ({ matches, placeCount, refersToPlace, hasTiming }) =>
      matches(changes.SWAP) &&
      (placeCount > 1 ? !matches(/(?:to [DT]|[DT] ?으?로)/) : refersToPlace && !hasTiming),
  ],
  ['swap', ({ matches, hasTiming }) => !hasTiming && matches(changes.REPLACES_PLACE)],
  ['plan', ({ matches }) => matches(changes.PLAN_VERB, /\bre-?(?:plan|do)\b/)],
  ['nearby', ({ matches, hasCategory }) => hasCategory && matches(searches.SEARCH)],
  ['remove', ({ matches }) => matches(changes.REMOVE) && !matches(changes.NEGATED_REMOVE)],
  ['nearby', ({ matches, hasClockTime }) => matches(searches.NEAR) && !hasClockTime],
  ['about', ({ matches }) => matches(questions.ABOUT)],
  // In "day 3 is too much with the Louvre", the place is only the reason.
  [
    'plan',
    ({ matches, dayCount, hasPace }) =>
      dayCount > 0 && hasPace && (matches(/\bmore\b/) || !matches(changes.ADD, changes.MOVE)),
  ],
  ['show', ({ matches }) => matches(questions.SHOW)],
  [
    'schedule',
    ({ matches, hasTiming }) =>
      hasTiming || matches(changes.ADD, changes.MOVE, changes.NEGATED_REMOVE),
  ],
];

const ROUTE_RULES: Rule[] = [
  [
    'dayTrip',
    ({ matches, hasNewCity, dayCount }) =>
      !matches(changes.REMOVE) &&
      (matches(changes.DAY_TRIP) || (hasNewCity && dayCount > 0 && !matches(changes.NIGHTS))),
  ],
  [
    'swap',
    ({ matches, cityCount, dayCount }) => cityCount > 1 && dayCount === 0 && matches(changes.SWAP),
  ],
  [
    'addCity',
    ({ matches, hasNewCity }) =>
      hasNewCity &&
      matches(changes.ADD, changes.NIGHTS, changes.STAY_LENGTH) &&
      !matches(changes.REMOVE),
  ],
  [
    'nights',
    ({ matches, cityCount, dayCount, hasStyle }) =>
      !matches(changes.PLAN_VERB, changes.STAY_PLAN) &&
      (matches(changes.NIGHTS) ||
        (dayCount === 0 &&
          matches(changes.STAY_LENGTH) &&
          matches(changes.MORE_NIGHTS, changes.FEWER_NIGHTS, changes.EXACT_NIGHTS) &&
          (cityCount > 0 || !hasStyle))),
  ],
];

/** "Remove the museum" is about one place, and "skip the museums" about a kind. */
const ONE_PLACE = /\bthe [a-z]+(?<!s)\b/;

const DAY_RULES: Rule[] = [
  [
    'swap',
    ({ matches, dayCount, hasStyle, refersToPlace }) =>
      dayCount === 2 && !hasStyle && !refersToPlace && matches(changes.SWAP, changes.MOVE),
  ],
  [
    'schedule',
    ({ matches, refersToPlace, hasTiming }) =>
      refersToPlace &&
      hasTiming &&
      matches(changes.MOVE, /\b(?:hours?|min[a-z]*)\b|시간|\d분/) &&
      !matches(/start|시작/),
  ],
  [
    'nearby',
    ({ matches, hasCategory, hasStartTime }) =>
      hasCategory && !hasStartTime && !matches(changes.PLAN_VERB, changes.REMOVE, changes.MOVE),
  ],
  [
    'plan',
    ({ matches, hasStyle, hasClockTime, hasNewCity }) =>
      (hasStyle && !hasNewCity) ||
      (hasClockTime && matches(/\b(?:start|begin|leave|head out)|시작|출발|부터|나[가갈]/)),
  ],
  ['clear', ({ matches }) => matches(changes.CLEAR)],
  [
    'plan',
    ({ matches, hasPlaceKind, refersToPlace }) =>
      hasPlaceKind &&
      !refersToPlace &&
      matches(changes.REMOVE, changes.TOO_MANY) &&
      !matches(ONE_PLACE),
  ],
  [
    'nearby',
    ({ matches, hasPlaceKind, refersToPlace, hasTiming }) =>
      (hasPlaceKind || matches(searches.TOP_SIGHTS)) &&
      !(refersToPlace && hasTiming) &&
      !matches(changes.PLAN_VERB, changes.REPLAN, changes.REMOVE, changes.MOVE),
  ],
  ['plan', ({ matches }) => matches(changes.REPLAN, /\b(?:don'?t|not) like D/)],
  ['remove', ({ matches, refersToPlace }) => refersToPlace && matches(changes.REMOVE)],
  [
    'clear',
    ({ matches, dayCount }) =>
      matches(changes.REMOVE) &&
      (matches(changes.ALL_ITEMS) ||
        (dayCount > 0 && matches(/^(?:\S+ D[ .!]*$|D[은는을를]? ?(?:다 |싹 )?\S+$)/))),
  ],
  [
    'removeCity',
    ({ matches, cityCount }) =>
      cityCount > 0 && matches(changes.REMOVE) && !matches(/\b(?:in|from) C|C에서/),
  ],
  [
    'nearby',
    ({ matches, hasClockTime }) =>
      matches(searches.NEAR) &&
      !hasClockTime &&
      !matches(changes.PLAN_VERB, unsupported.OTHER_TOPIC),
  ],
  ['unsupported', ({ matches }) => matches(unsupported.OTHER_TOPIC)],
  [
    'help',
    ({ matches, dayCount, cityCount }) =>
      dayCount + cityCount === 0 &&
      matches(smallTalk.HELP) &&
      !matches(changes.PLAN_VERB, /일정|itinerary|planning/),
  ],
  ['show', ({ matches }) => matches(questions.SHOW) && !matches(changes.PLAN_VERB)],
  ['about', ({ matches, refersToPlace }) => refersToPlace && matches(questions.ABOUT)],
  [
    'schedule',
    ({ matches, refersToPlace, hasTiming }) =>
      refersToPlace &&
      !matches(changes.PLAN_VERB) &&
      (hasTiming || matches(changes.ADD, changes.MOVE)),
  ],
  [
    'plan',
    ({ matches }) =>
      matches(changes.PLAN_VERB) ||
      (matches(changes.PLAN) && !matches(/\badd\b|넣|추가|포함/, changes.REMOVE)),
  ],
  ['thanks', ({ matches }) => matches(smallTalk.THANKS)],
  // The verb is clear but the place is not in the guides, which the reply then says.
  ['remove', ({ matches }) => matches(/\b(?:remove|delete|drop|skip)\b|빼|삭제|지워/)],
  ['schedule', ({ matches }) => matches(/\b(?:add|put|move|include)\b|넣|추가|포함|옮/)],
];

/** The first rule that holds decides, so specific wordings precede general ones. */
export function classifyClause(clause: Clause, context: ClauseContext): ActionKind {
  const facts = describeClause(clause, context);
  const rules =
    facts.placeCount > 0
      ? [...QUESTION_RULES, ...NAMED_PLACE_RULES]
      : [...QUESTION_RULES, ...ROUTE_RULES, ...DAY_RULES];
  return findKind(rules, facts);
}
