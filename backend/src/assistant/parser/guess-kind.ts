import { anyOf, toGlobal, words } from '../../requests/text/patterns';
import type { ActionKind } from './action';
import {
  describeClause,
  findKind,
  type ClauseContext,
  type ClauseFacts,
  type Rule,
} from './clause-facts';
import type { Clause } from './tagged-text';
import * as changes from './wording/changes';
import * as hints from './wording/hints';

/** A message that is only names and these words answers or repeats the previous request. */
const FILLER_WORD = anyOf({
  english: words`and|what|how|about|the|on|in|at|to|for|then|no|ok|okay|actually|make|that|it
    |instead|please|too|same|now|also|as well|sorry|wait|oh|i meant?|rather|thing`,
  korean:
    /으로|그럼|그러면|아니[다야]?|그냥|해 ?줘|하자|있는 ?거|똑같이|마찬가지|어때|알려 ?줘|부탁해?|[은는이가도에로요아]/,
});

const hasNoEntities = ({ placeCount, dayCount, cityCount }: ClauseFacts) =>
  placeCount + dayCount + cityCount === 0;

/** Each kind with its hints and what the clause must name. The earlier kind wins a tie. */
const HINTED_KINDS: [ActionKind, RegExp, (facts: ClauseFacts) => boolean][] = [
  [
    'directions',
    hints.DIRECTIONS,
    facts =>
      facts.hasPlace || facts.cityCount > 1 || facts.matches(/\bto C|C ?(?:까지|으?로|[가갈])/),
  ],
  ['tickets', hints.TICKETS, facts => facts.placeCount === 0 && facts.cityCount < 2],
  ['booking', hints.BOOKING, facts => facts.hasPlace],
  ['cost', hints.COST, facts => facts.isQuestion],
  ['show', hints.SHOW, () => true],
  ['hours', hints.HOURS, facts => facts.hasPlace && facts.isQuestion],
  ['about', hints.ABOUT, facts => facts.hasPlace && !facts.hasTiming && facts.isQuestion],
  ['swap', hints.SWAP, facts => [facts.placeCount, facts.dayCount, facts.cityCount].includes(2)],
  ['remove', hints.REMOVE, facts => facts.hasPlace && !facts.matches(changes.ADD)],
  [
    'plan',
    hints.PLAN,
    facts => facts.placeCount === 0 && !facts.hasNewCity && !hasNoEntities(facts),
  ],
  ['clear', hints.CLEAR, facts => facts.placeCount === 0 && facts.dayCount > 0],
  [
    'removeCity',
    hints.REMOVE,
    facts =>
      !facts.hasPlace && facts.cityCount > 0 && !facts.matches(changes.ADD) && !facts.hasNewCity,
  ],
  ['nearby', hints.NEARBY, facts => !facts.hasPlace && facts.cityCount === 1 && !facts.hasNewCity],
  ['thanks', hints.THANKS, facts => hasNoEntities(facts) && !facts.isQuestion],
];

// A guess is safe, because a change is only ever proposed.
const DEFAULT_RULES: Rule[] = [
  [
    'directions',
    ({ matches, placeCount, cityCount }) =>
      placeCount + cityCount > 1 && matches(/\b(?:from|between)\b|에서/),
  ],
  ['nearby', ({ placeCount, hasCategory }) => placeCount > 0 && hasCategory],
  [
    'schedule',
    ({ matches, placeCount }) =>
      placeCount > 0 && matches(/\b(?:missing|forgot|what about)\b|빠[졌져진]/),
  ],
  [
    'schedule',
    ({ matches, hasFocusSubject, dayCount }) =>
      hasFocusSubject && dayCount === 1 && matches(changes.AGREES_TO_VISIT),
  ],
  ['about', ({ placeCount, isQuestion }) => placeCount > 0 && isQuestion],
  [
    'schedule',
    ({ matches, placeCount }) => placeCount > 0 && !matches(/\b(?:not?|never|is|was)\b|n't|안 |없/),
  ],
  ['addCity', ({ matches, hasNewCity }) => hasNewCity && !matches(changes.REMOVE)],
  [
    'plan',
    ({ matches, placeCount, dayCount, cityCount, isQuestion }) =>
      placeCount === 0 &&
      (dayCount > 0 || (cityCount > 0 && (!isQuestion || matches(changes.PLAN_HINT)))),
  ],
  [
    'plan',
    ({ matches, isQuestion }) =>
      !isQuestion && matches(changes.WHOLE_TRIP) && matches(changes.PLAN_HINT),
  ],
  // The place is not in the guides, which the reply then says.
  ['schedule', facts => hasNoEntities(facts) && facts.matches(/\bto (?:see|visit)\b|[보가]고 ?싶/)],
  ['unsupported', ({ isQuestion }) => isQuestion],
];

/** The words of `clause` other than names and filler. */
export function countContentWords({ text }: Clause): number {
  return text.replace(toGlobal(FILLER_WORD), '').match(/[a-z가-힣]+/g)?.length ?? 0;
}

function findHintedKind({ text }: Clause, facts: ClauseFacts): ActionKind | undefined {
  return HINTED_KINDS.filter(([, , applies]) => applies(facts))
    .map(([kind, hint]) => ({ kind, score: text.match(toGlobal(hint))?.length ?? 0 }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)[0]?.kind;
}

/** Judges a clause whose wording does not decide: by its hints, or else by what it names. */
export function guessKind(
  statedKind: ActionKind,
  clause: Clause,
  context: ClauseContext,
): ActionKind {
  // A place with only a day, or a verb such as "go", is often in a question about that place.
  const isWeak =
    statedKind === 'schedule' &&
    clause.times.length === 0 &&
    ![changes.ADD_COMMAND, changes.MOVE].some(pattern => pattern.test(clause.text));
  if ((statedKind !== 'unknown' && !isWeak) || countContentWords(clause) === 0) {
    return statedKind;
  }
  const facts = describeClause(clause, context);
  const keepsKind =
    isWeak && (facts.hasTiming || facts.placeCount === 0 || !facts.matches(hints.OPEN_QUESTION));
  return findHintedKind(clause, facts) ?? (keepsKind ? statedKind : findKind(DEFAULT_RULES, facts));
}
