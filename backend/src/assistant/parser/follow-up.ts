import { getCityIdOfPlace } from '@duru/core/catalogue/place';

import type { Action, ActionKind, Memory } from './action';

/** "And Rome?" repeats a question or a plan. It never repeats a removal unless that asked. */
const REPEATABLE_KINDS: ActionKind[] = [
  'plan',
  'schedule',
  'nights',
  'nearby',
  'show',
  'about',
  'hours',
  'directions',
  'cost',
  'tickets',
  'booking',
];
const SCOPED_KINDS: ActionKind[] = ['plan', 'clear', 'show', 'nearby', 'tickets'];
const PLACE_QUESTION_KINDS: ActionKind[] = ['about', 'hours', 'booking'];

/** Puts `answers` in the place of the ambiguous value, or else of all values. */
function fillValues<T>(values: T[], options: T[], answers: T[], isAppended: boolean): T[] {
  const [answer] = answers;
  if (answer === undefined) {
    return values;
  }
  if (options.length > 0) {
    return values.map(value => (value === options[0] ? answer : value));
  }
  return isAppended ? [...values.slice(0, 1), ...answers].slice(-2) : answers;
}

/** Completes or repeats the last action with a message that only names something, if it can. */
export function applyFollowUp(
  fragment: Action,
  { lastAction, isAwaitingAnswer }: Memory,
): Action | null {
  const { subjectIds, days, cityIds, time, hasUnknownDay, isWholeTrip } = fragment;
  const hasSubject = subjectIds.length > 0;
  const hasDay = days.length > 0 || hasUnknownDay;
  const hasScope = hasDay || cityIds.length > 0 || (isAwaitingAnswer && isWholeTrip);
  if (
    fragment.nights !== undefined &&
    (lastAction?.kind === 'nights' || lastAction?.kind === 'addCity')
  ) {
    return { ...lastAction, nights: fragment.nights, nightChange: undefined };
  }
  if (!lastAction || !(hasSubject || hasScope || time)) {
    return null;
  }
  const { kind } = lastAction;
  const canRepeat =
    REPEATABLE_KINDS.includes(kind) &&
    (hasSubject
      ? lastAction.subjectIds.length > 0
      : hasDay || !!time || lastAction.cityIds.length > 0 || SCOPED_KINDS.includes(kind));
  if (!isAwaitingAnswer && !canRepeat) {
    return null;
  }

  // "The one in Rome" answers a question about namesakes.
  const cityOptions = lastAction.subjectOptions.filter(id =>
    cityIds.some(cityId => id.startsWith(`${cityId}.`)),
  );
  const subjectAnswers = hasSubject ? subjectIds : cityOptions;
  const isSwap = kind === 'swap';
  const action: Action = {
    ...lastAction,
    subjectIds: fillValues(
      lastAction.subjectIds,
      lastAction.subjectOptions,
      subjectAnswers,
      isSwap,
    ),
    subjectOptions: subjectAnswers.length > 0 ? fragment.subjectOptions : lastAction.subjectOptions,
    days: fillValues(lastAction.days, lastAction.dayOptions, days, isSwap),
    dayOptions: hasDay ? fragment.dayOptions : lastAction.dayOptions,
    hasUnknownDay: hasScope ? hasUnknownDay : lastAction.hasUnknownDay,
    cityIds: cityIds.length > 0 ? cityIds : lastAction.cityIds,
    time: time ?? (hasSubject && !isAwaitingAnswer ? null : lastAction.time),
  };
  if (!hasScope || !SCOPED_KINDS.includes(kind) || subjectAnswers.length > 0) {
    return action;
  }
  // A new scope replaces the old one instead of narrowing it.
  const keepsSubject = cityIds.length === 0 && (isAwaitingAnswer || kind === 'nearby');
  return {
    ...action,
    days,
    cityIds,
    isWholeTrip,
    subjectIds: keepsSubject ? action.subjectIds : [],
  };
}

function continueSearch(action: Action, lastSearch: Action | null): Action {
  const { subjectIds, cityIds, days, category } = action;
  if (!category) {
    return {
      ...action,
      category: lastSearch?.category ?? 'see',
      isSnack: lastSearch?.isSnack ?? false,
      placeKinds: lastSearch?.placeKinds,
    };
  }
  const lastSubjectIds = lastSearch?.subjectIds.filter(id =>
    cityIds.includes(getCityIdOfPlace(id)),
  );
  return subjectIds.length + days.length === 0
    ? { ...action, subjectIds: lastSubjectIds ?? [] }
    : action;
}

/** "And near the Orsay?" continues a search for food, and "how much?" the last question. */
export function inheritArguments(action: Action, { lastAction }: Memory): Action {
  const { kind, subjectIds, cityIds, isWholeTrip } = action;
  if (kind === 'nearby') {
    return continueSearch(action, lastAction?.kind === 'nearby' ? lastAction : null);
  }
  const isUnscoped = subjectIds.length + cityIds.length === 0 && !isWholeTrip;
  if (kind !== 'cost' || !isUnscoped || action.asksForSavings || !lastAction) {
    return action;
  }
  if (lastAction.kind === 'directions') {
    return { ...action, cityIds: lastAction.cityIds };
  }
  return PLACE_QUESTION_KINDS.includes(lastAction.kind)
    ? { ...action, subjectIds: lastAction.subjectIds }
    : action;
}
