import type { TripDay } from '@duru/core/trip/days';

import { anyOf } from '../../requests/text/patterns';
import { narrowCandidates } from '../narrow-candidates';
import type { Subject } from '../subjects/subject';
import type { Action, ActionKind, Focus } from './action';
import { applyFocus } from './focus';
import { readArguments } from './read-arguments';
import { resolveDay, resolveSubject, type DayContext } from './resolve-references';
import type { Clause } from './tagged-text';
import {
  AGREES_TO_VISIT,
  MOVE,
  REFERENCE,
  REPLACES_PLACE,
  REVERSED_SWAP,
  WHOLE_TRIP,
} from './wording/changes';

interface ActionContext {
  tripDays: TripDay[];
  today: string;
  focus: Focus;
  focusSubject: Subject | undefined;
}

/** The kinds for which "it" or "there" means the place in focus. */
const SUBJECT_KINDS: ActionKind[] = [
  'schedule',
  'remove',
  'swap',
  'nearby',
  'about',
  'hours',
  'directions',
  'cost',
  'booking',
];
const DAYLESS_KINDS: ActionKind[] = [
  'unsupported',
  'cost',
  'pass',
  'tickets',
  'booking',
  'directions',
];

const DESTINATION_FIRST = /[PC].*\bfrom (?:the )?[PC][^PC]*$/;
/** Korean leaves out an object that is understood, as in 토요일에 넣어줘. */
const IMPLIED_PLACE = anyOf({
  question: /nearby|근처|주변|입장료|어떻게 ?가|가는 ?[법길]|예[약매]|^(?:표|티켓)/,
  bareVerb: /(?:^|[DT](?:에|으?로)?|그냥|그럼|역시|다시|아니[야다]?) ?(?:넣|추가|옮|빼|삭제|바꿔)/,
});
const TRIP_TOPIC = /\b(?:flights?|trains?|hotels?)\b|항공|비행기|기차|숙소|호텔/;
const TO_FOCUS_DAY = /P (?:in )?there\b|거기에?다?가? ?P/;
const DAY_RANGE = /D ?(?:[-~]|to|through|until|부터|에서) ?D/;

function addFocusSubject(
  kind: ActionKind,
  clause: Clause,
  named: Subject[][],
  focusSubject: Subject,
) {
  const { text, cityIds } = clause;
  if (named.length === 0) {
    const isAboutTrip =
      ['cost', 'booking'].includes(kind) && (WHOLE_TRIP.test(text) || TRIP_TOPIC.test(text));
    const isImplied = kind === 'hours' || IMPLIED_PLACE.test(text) || AGREES_TO_VISIT.test(text);
    const isMeant = (REFERENCE.test(text) || isImplied) && !isAboutTrip;
    return isMeant && (cityIds.length === 0 || kind === 'schedule') ? [[focusSubject]] : [];
  }
  const hasSecondEnd =
    (kind === 'swap' && !REPLACES_PLACE.test(text)) ||
    (kind === 'directions' && /\bthere\b|거기/.test(text));
  if (named.length > 1 || !hasSecondEnd) {
    return named;
  }
  return /\bfrom (?:the )?P|P에서/.test(text)
    ? [...named, [focusSubject]]
    : [[focusSubject], ...named];
}

function resolveSubjects(
  kind: ActionKind,
  clause: Clause,
  dayContext: DayContext,
  focusSubject?: Subject,
) {
  const days = clause.days.flatMap(reference => resolveDay(reference, dayContext));
  const dayCityIds = dayContext.tripDays
    .filter(({ day }) => days.includes(day))
    .map(({ stop }) => stop.cityId);
  const cityIds = clause.cityIds.length > 0 ? clause.cityIds : dayCityIds;
  const prefersScheduled = kind === 'remove' || kind === 'show' || MOVE.test(clause.text);
  const named = clause.places.map(matches => resolveSubject(matches, cityIds, prefersScheduled));
  return focusSubject && SUBJECT_KINDS.includes(kind)
    ? addFocusSubject(kind, clause, named, focusSubject)
    : named;
}

function selectDays(kind: ActionKind, text: string, days: number[]): number[] {
  const [first = 0, last = 0] = days;
  if (kind === 'schedule' && days.length > 1) {
    return /D.*\b(?:from|not|instead of|rather than) (?:on )?D[^D]*$/.test(text)
      ? [first]
      : days.slice(-1);
  }
  if (kind !== 'swap' && first < last && DAY_RANGE.test(text)) {
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  }
  return [...new Set(days)];
}

export function buildAction(kind: ActionKind, clause: Clause, context: ActionContext): Action {
  const { tripDays, today, focus, focusSubject } = context;
  const { text } = clause;
  const namedCityId = clause.cityIds.find(cityId =>
    tripDays.some(({ stop }) => stop.cityId === cityId),
  );
  const dayContext = { tripDays, today, namedCityId, focusDay: focus.day };

  // A day narrows a name to one city, and then the place narrows a weekday to one week.
  const subjects = resolveSubjects(kind, clause, dayContext, focusSubject);
  const subject = subjects[0]?.[0];
  // In "we drink the day before, so start day 7 late", the relative day is only background.
  const dayReferences = narrowCandidates(
    clause.days,
    ({ by }) => kind !== 'plan' || by !== 'focus' || focus.day !== null,
  );
  const days = dayReferences.map(reference => {
    const isRelativeToItem = reference.by === 'focus' && reference.offset !== 0;
    const focusDay = (isRelativeToItem ? subject?.items[0]?.day : null) ?? focus.day;
    return resolveDay(reference, { ...dayContext, placeCityId: subject?.cityId, focusDay });
  });

  const isReversed =
    (kind === 'swap' && REVERSED_SWAP.test(text)) ||
    (kind === 'directions' && DESTINATION_FIRST.test(text));
  const isToFocusDay = kind === 'schedule' && days.length === 0 && TO_FOCUS_DAY.test(text);
  const orderIds = (ids: string[]) => [...new Set(isReversed ? ids.toReversed() : ids)];
  const action: Action = {
    kind,
    subjectIds: orderIds(subjects.flatMap(([first]) => first?.id ?? [])),
    cityIds: orderIds(clause.cityIds),
    days:
      isToFocusDay && focus.day
        ? [focus.day]
        : selectDays(
            kind,
            text,
            days.flatMap(([first]) => first ?? []),
          ),
    subjectOptions: subjects.find(options => options.length > 1)?.map(({ id }) => id) ?? [],
    dayOptions: days.find(options => options.length > 1) ?? [],
    hasUnknownDay: !DAYLESS_KINDS.includes(kind) && days.some(options => options.length === 0),
    contextDay: focus.day,
    time: clause.times.at(-1) ?? null,
    isWholeTrip: WHOLE_TRIP.test(text),
    ...readArguments(kind, clause),
  };
  return applyFocus(action, focus);
}
