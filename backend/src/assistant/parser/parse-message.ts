import type { Language } from '@duru/core/language';
import { listTripDays } from '@duru/core/trip/days';
import type { TripContent } from '@duru/core/trip/trip';

import type { Catalogue } from '../../catalogue/catalogue';
import type { Gazetteer } from '../../requests/places/gazetteer';
import { narrowCandidates } from '../narrow-candidates';
import { listSubjects } from '../subjects/subject';
import type { Action, Focus, Memory } from './action';
import { buildAction } from './build-action';
import { classifyClause, guessKind } from './classify-clause';
import { applyFollowUp, inheritCategory, SMALL_TALK_KINDS, updateFocus } from './follow-up';
import { splitRequests } from './split-requests';
import { tagMessage } from './tag-message';
import { joinClauses, type Clause } from './tagged-text';

export interface MessageContext {
  catalogue: Catalogue;
  gazetteer: Gazetteer;
  trip: TripContent;
  /** The date where the trip is. */
  today: string;
  memory: Memory;
}

export interface ParsedMessage {
  language: Language;
  /** In the order asked. Never empty. */
  actions: Action[];
  focus: Focus;
}

/** Names do not count, so "add 루브르 to day 3" is English. */
function detectLanguage(text: string, textWithoutNames: string): Language {
  const words = /[a-z가-힣]/.test(textWithoutNames.replaceAll('days', ''))
    ? textWithoutNames
    : text;
  return /\p{Script=Hangul}/u.test(words) ? 'ko' : 'en';
}

/** "Day 3 is too much, make it lighter" is one request in two clauses. */
function isSameRequest(first: Clause, second: Clause): boolean {
  const countScopes = ({ days, cityIds }: Clause) => days.length + cityIds.length;
  const hasTwoScopes = countScopes(first) > 0 && countScopes(second) > 0;
  return !hasTwoScopes && (first.places.length === 0 || second.places.length === 0);
}

/** Reads a chat message in English or Korean. It changes nothing and does no I/O. */
export function parseMessage(text: string, context: MessageContext): ParsedMessage {
  const { catalogue, gazetteer, trip, today, memory } = context;
  const tripDays = listTripDays(trip);
  const routeCityIds = trip.stops.map(({ cityId }) => cityId);
  const subjects = listSubjects(trip, catalogue);
  const findSubject = (id: string | null | undefined) =>
    subjects.find(subject => subject.id === id);
  const message = tagMessage(text, {
    gazetteer,
    subjects,
    listedSubjects: memory.focus.listedIds.flatMap(id => findSubject(id) ?? []),
    minDate: trip.startDate ?? today,
  });

  function parseClause(clause: Clause, focusBefore: Focus) {
    const focusSubject = findSubject(focusBefore.subjectId);
    const clauseContext = { routeCityIds, hasFocusSubject: !!focusSubject };
    const statedKind = classifyClause(clause, clauseContext);
    const kind =
      statedKind === 'unknown' && !memory.isAwaitingAnswer
        ? guessKind(clause, clauseContext)
        : statedKind;
    const statedAction = buildAction(kind, clause, {
      tripDays,
      today,
      focus: focusBefore,
      focusSubject,
    });
    const action =
      kind === 'unknown'
        ? applyFollowUp(statedAction, memory)
        : inheritCategory(statedAction, memory);
    const focus = updateFocus(
      focusBefore,
      action,
      findSubject(action.subjectIds.at(-1)),
      day => tripDays.find(tripDay => tripDay.day === day)?.stop.cityId,
    );
    return { clause, action, focusBefore, focus };
  }

  const requests: ReturnType<typeof parseClause>[] = [];
  for (const clause of splitRequests(message, {
    routeCityIds,
    hasFocusSubject: !!memory.focus.subjectId,
  })) {
    const previous = requests.at(-1);
    const request = parseClause(clause, previous?.focus ?? memory.focus);
    if (previous?.action.kind === request.action.kind && isSameRequest(previous.clause, clause)) {
      requests.splice(
        -1,
        1,
        parseClause(joinClauses(previous.clause, clause), previous.focusBefore),
      );
    } else {
      requests.push(request);
    }
  }

  return {
    language: detectLanguage(text, message.text),
    actions: narrowCandidates(
      requests.map(({ action }) => action),
      ({ kind }) => !SMALL_TALK_KINDS.includes(kind),
      ({ kind }) => kind !== 'decide',
    ),
    focus: requests.at(-1)?.focus ?? memory.focus,
  };
}
