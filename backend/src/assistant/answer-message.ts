import type { Exchange } from '@duru/core/api/assistant';
import { getFormatter } from '@duru/core/format/formatter';
import { getLocalizedName, type Language } from '@duru/core/language';
import { LIMITS } from '@duru/core/limits';
import { getEndDate } from '@duru/core/trip/days';
import { countNights } from '@duru/core/trip/stop';
import type { TripContent } from '@duru/core/trip/trip';

import { listClosureWarnings } from './actions/opening-checks';
import { runActions } from './actions/run-actions';
import type { Turn } from './actions/turn';
import type { AssistantTools } from './assistant-tools';
import { createProposal } from './create-proposal';
import { en } from './messages/en';
import { ko } from './messages/ko';
import type { Memory } from './parser/action';
import { parseMessage, type MessageContext } from './parser/parse-message';

type Answer = Pick<Exchange, 'reply' | 'choices' | 'proposal'> & { memory: Memory };

function createTurn(
  tools: AssistantTools,
  { trip, today }: MessageContext,
  language: Language,
): Turn {
  return {
    tools,
    trip,
    today,
    language,
    messages: { en, ko }[language],
    format: getFormatter(language),
    getName: record => getLocalizedName(record, language),
    getCityName: cityId => getLocalizedName(tools.catalogue.getCity(cityId), language),
  };
}

function listLengthChanges({ trip, messages, format }: Turn, proposedTrip: TripContent): string[] {
  const nights = countNights(proposedTrip.stops);
  const endDate = getEndDate(proposedTrip);
  return nights === countNights(trip.stops)
    ? []
    : [messages.tripLength(nights, endDate && format.formatDateWithWeekday(endDate))];
}

function listSideEffects(turn: Turn, proposedTrip: TripContent): string[] {
  const scheduledIds = new Set(turn.trip.schedule.filter(({ day }) => day).map(({ id }) => id));
  const unscheduledCount = proposedTrip.schedule.filter(
    ({ id, day }) => !day && scheduledIds.has(id),
  ).length;
  return [
    ...listLengthChanges(turn, proposedTrip),
    ...listClosureWarnings(turn, proposedTrip),
    ...(unscheduledCount > 0 ? [turn.messages.unscheduled(unscheduledCount)] : []),
  ];
}

export async function answerMessage(
  text: string,
  context: MessageContext,
  tools: AssistantTools,
): Promise<Answer> {
  const { language, actions, focus } = parseMessage(text, context);
  const turn = createTurn(tools, context, language);
  const { trip, paragraphs, choices, memory } = await runActions(turn, actions, focus);
  const proposal = trip === turn.trip ? null : await createProposal(turn, trip);
  if (proposal && proposal.edits.length > LIMITS.editsPerBatch) {
    return { reply: turn.messages.tooManyEdits, choices: [], proposal: null, memory };
  }
  const sideEffects = proposal ? listSideEffects(turn, trip).join('\n') : '';
  return {
    reply: [...paragraphs, sideEffects].filter(Boolean).join('\n\n'),
    choices,
    proposal,
    memory,
  };
}
