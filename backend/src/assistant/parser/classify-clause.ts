import type { ActionKind } from './action';
import { describeClause, findKind, type ClauseContext, type Rule } from './clause-facts';
import type { Clause } from './tagged-text';
import * as changes from './wording/changes';
import * as questions from './wording/questions';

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
  ['unsupported', ({ says }) => says(questions.UNSUPPORTED_TASK, questions.FORECAST)],
  // Such a topic can also be the reason for a change: "it isn't safe, so drop it".
  [
    'unsupported',
    ({ says, placeCount, dayCount }) =>
      says(questions.UNSUPPORTED_TOPIC) &&
      !(placeCount > 0 && says(changes.REMOVE, changes.MOVE, changes.ADD_COMMAND)) &&
      !(dayCount > 0 && says(changes.PLAN_VERB)),
  ],
  ['nearby', ({ says, hasCategory }) => hasCategory && says(questions.NEAR, questions.SAVING)],
  [
    'hours',
    ({ says }) => says(questions.HOURS) && !says(changes.CLEAR, changes.MOVE, questions.FREE_DAY),
  ],
  ['cost', ({ says }) => says(questions.COST) && !says(questions.PRICE_COMPLAINT)],
  [
    'directions',
    ({ says }) => says(questions.DIRECTIONS) && !says(/보는 ?데|관람|\bhow about\b|for the day/),
  ],
];

const NAMED_PLACE_RULES: Rule[] = [
  [
    'swap',
    ({ says, placeCount, refersToPlace, hasTiming }) =>
      says(changes.SWAP) &&
      (placeCount > 1 ? !says(/(?:to [DT]|[DT] ?으?로)/) : refersToPlace && !hasTiming),
  ],
  ['swap', ({ says, hasTiming }) => !hasTiming && says(changes.REPLACES_PLACE)],
  ['plan', ({ says }) => says(changes.PLAN_VERB, /\bre-?(?:plan|do)\b/)],
  ['nearby', ({ says, hasCategory }) => hasCategory && says(questions.SEARCH)],
  ['remove', ({ says }) => says(changes.REMOVE) && !says(changes.NEGATED_REMOVE)],
  ['nearby', ({ says, hasClockTime }) => says(questions.NEAR) && !hasClockTime],
  ['about', ({ says }) => says(questions.ABOUT)],
  // In "day 3 is too much with the Louvre", the place is only the reason.
  [
    'plan',
    ({ says, dayCount, hasPace }) =>
      dayCount > 0 && hasPace && (says(/\bmore\b/) || !says(changes.ADD, changes.MOVE)),
  ],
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

/** "Remove the museum" is about one place, and "skip the museums" about a kind. */
const ONE_PLACE = /\bthe [a-z]+(?<!s)\b/;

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
    ({ says, hasCategory, hasStartTime }) =>
      hasCategory && !hasStartTime && !says(changes.PLAN_VERB, changes.REMOVE, changes.MOVE),
  ],
  [
    'plan',
    ({ says, hasStyle, hasClockTime }) =>
      hasStyle ||
      (hasClockTime && says(/\b(?:start|begin|leave|head out)|시작|출발|부터|나[가갈]/)),
  ],
  ['clear', ({ says }) => says(changes.CLEAR)],
  [
    'plan',
    ({ says, hasPlaceKind, refersToPlace }) =>
      hasPlaceKind && !refersToPlace && says(changes.REMOVE, changes.TOO_MANY) && !says(ONE_PLACE),
  ],
  [
    'nearby',
    ({ says, hasPlaceKind, refersToPlace, hasTiming }) =>
      (hasPlaceKind || says(questions.TOP_SIGHTS)) &&
      !(refersToPlace && hasTiming) &&
      !says(changes.PLAN_VERB, changes.REPLAN, changes.REMOVE, changes.MOVE),
  ],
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
      says(changes.PLAN_VERB) ||
      (says(changes.PLAN) && !says(/\badd\b|넣|추가|포함/, changes.REMOVE)),
  ],
  ['thanks', ({ says }) => says(questions.THANKS)],
  // The verb is clear but the place is not in the guides, which the reply then says.
  ['remove', ({ says }) => says(/\b(?:remove|delete|drop|skip)\b|빼|삭제|지워/)],
  ['schedule', ({ says }) => says(/\b(?:add|put|move|include)\b|넣|추가|포함|옮/)],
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
