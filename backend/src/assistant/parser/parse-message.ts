import { getCityIdOfPlace } from '@duru/core/catalogue/place';
import type { Language } from '@duru/core/language';
import { listTripDays } from '@duru/core/trip/days';
import type { TripContent } from '@duru/core/trip/trip';

import type { Catalogue } from '../../catalogue/catalogue';
import { findNames } from '../../requests/places/find-names';
import type { Gazetteer } from '../../requests/places/gazetteer';
import { normalizeRequest } from '../../requests/text/normalize-request';
import { narrowCandidates } from '../narrow-candidates';
import { listSubjects } from '../subjects/subject';
import type { Action, ActionKind, Focus, Memory } from './action';
import { buildAction } from './build-action';
import { classifyClause } from './classify-clause';
import { updateFocus } from './focus';
import { applyFollowUp, inheritArguments } from './follow-up';
import { countContentWords, guessKind } from './guess-kind';
import { splitRequests } from './split-requests';
import { tagMessage } from './tag-message';
import { joinClauses, type Clause } from './tagged-text';
import { TRANSFER } from './wording/changes';

const SMALL_TALK_KINDS: ActionKind[] = ['decide', 'help', 'thanks'];

export interface MessageContext {
  catalogue: Catalogue;
  gazetteer: Gazetteer;
  trip: TripContent;
  /** The date where the trip is. */
  today: string;
  memory: Memory;
}

interface ParsedMessage {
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

/** "Move a night from Paris to Rome" shortens one stay and lengthens the other. */
function splitNightTransfer(action: Action, { text }: Clause): Action[] {
  if (action.kind !== 'nights' || action.cityIds.length !== 2 || !TRANSFER.test(text)) {
    return [action];
  }
  const nightCount = Math.abs(action.nights ?? action.nightChange ?? 1);
  return action.cityIds.map((cityId, index) => ({
    ...action,
    cityIds: [cityId],
    nights: undefined,
    nightChange: index === 0 ? -nightCount : nightCount,
  }));
}

/** The cities that `text` names or implies by a landmark, and those of the places in focus. */
function listMentionedCityIds(
  text: string,
  { gazetteer, memory: { focus } }: MessageContext,
): string[] {
  return [
    ...findNames(normalizeRequest(text), gazetteer).flatMap(
      ({ destination }) => destination.cityIds,
    ),
    ...[focus.subjectId ?? [], focus.listedIds].flat().map(getCityIdOfPlace),
  ];
}

/** Reads a chat message in English or Korean. It changes nothing and does no I/O. */
export function parseMessage(text: string, context: MessageContext): ParsedMessage {
  const { catalogue, gazetteer, trip, today, memory } = context;
  const tripDays = listTripDays(trip);
  const routeCityIds = trip.stops.map(({ cityId }) => cityId);
  const subjects = listSubjects(trip, catalogue, listMentionedCityIds(text, context));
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
    const createAction = (kind: ActionKind) =>
      buildAction(kind, clause, { tripDays, today, focus: focusBefore, focusSubject });
    const canFollowUp =
      statedKind === 'unknown' && (memory.isAwaitingAnswer || countContentWords(clause) === 0);
    const followUp = canFollowUp ? applyFollowUp(createAction(statedKind), memory) : null;
    const kind = guessKind(statedKind, clause, clauseContext);
    const isGuess = kind === 'plan' && statedKind !== 'plan';
    const action = followUp ?? inheritArguments({ ...createAction(kind), isGuess }, memory);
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
      requests.flatMap(({ action, clause }) => splitNightTransfer(action, clause)),
      ({ kind }) => !SMALL_TALK_KINDS.includes(kind),
      ({ kind }) => kind !== 'decide',
    ),
    focus: requests.at(-1)?.focus ?? memory.focus,
  };
}
