import type { Subject } from '../subjects/subject';
import type { Action, ActionKind, Focus } from './action';

/** The kinds that apply to the day or city in focus when they name neither. */
const DAY_KINDS: ActionKind[] = ['plan', 'clear', 'show'];
const CITY_KINDS: ActionKind[] = ['nights', 'nearby', 'tickets', 'dayTrip'];

export function applyFocus(action: Action, { day, cityId }: Focus): Action {
  const { kind, days, cityIds, subjectIds, hasUnknownDay, isWholeTrip } = action;
  if (days.length + cityIds.length + subjectIds.length > 0 || hasUnknownDay) {
    return action;
  }
  const isAboutDay = DAY_KINDS.includes(kind) && !isWholeTrip;
  if (day && isAboutDay) {
    return { ...action, days: [day] };
  }
  return cityId && (isAboutDay || CITY_KINDS.includes(kind))
    ? { ...action, cityIds: [cityId] }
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
