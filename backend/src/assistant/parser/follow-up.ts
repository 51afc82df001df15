import type { Subject } from '../subjects/subject';
import type { Action, ActionKind, Focus, Memory } from './action';

/** "And Rome?" repeats a question or a plan. It never repeats a removal unless that asked. */
const REPEATABLE_KINDS: ActionKind[] = [
  'plan',
  'schedule',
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
export const SMALL_TALK_KINDS: ActionKind[] = ['decide', 'help', 'thanks'];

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

/** Completes or repeats the last action with a message that only names something. */
export function applyFollowUp(fragment: Action, { lastAction, isAwaitingAnswer }: Memory): Action {
  const { subjectIds, days, cityIds, time, hasUnknownDay, isWholeTrip } = fragment;
  const hasSubject = subjectIds.length > 0;
  const hasDay = days.length > 0 || hasUnknownDay;
  const hasScope = hasDay || cityIds.length > 0 || (isAwaitingAnswer && isWholeTrip);
  if (!lastAction || !(hasSubject || hasScope || time)) {
    return fragment;
  }
  const { kind } = lastAction;
  const canRepeat =
    REPEATABLE_KINDS.includes(kind) &&
    (hasSubject
      ? lastAction.subjectIds.length > 0
      : hasDay || !!time || lastAction.cityIds.length > 0 || SCOPED_KINDS.includes(kind));
  if (!isAwaitingAnswer && !canRepeat) {
    return fragment;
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

/** After a search for food, "and near the Orsay?" is for food too. */
export function inheritCategory(action: Action, { lastAction }: Memory): Action {
  return action.kind === 'nearby' && !action.category
    ? { ...action, category: lastAction?.category ?? 'see', isSnack: lastAction?.isSnack ?? false }
    : action;
}

export function updateFocus(
  focus: Focus,
  action: Action,
  subject: Subject | undefined,
  findDayCityId: (day: number | null) => string | undefined,
): Focus {
  if (!subject && action.days.length + action.cityIds.length === 0) {
    return action.isWholeTrip ? { ...focus, subjectId: null, day: null, cityId: null } : focus;
  }
  const day = action.days.at(-1) ?? subject?.items[0]?.day ?? null;
  return {
    ...focus,
    subjectId: subject?.id ?? null,
    day,
    cityId: action.cityIds.at(-1) ?? subject?.cityId ?? findDayCityId(day) ?? null,
  };
}
