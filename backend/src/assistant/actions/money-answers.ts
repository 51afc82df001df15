import { TYPICAL_RIDES_PER_DAY, type StopTicketAdvice } from '@duru/core/api/tickets';
import { isEstimateOutOfDate } from '@duru/core/estimate/out-of-date';
import { computeEstimateTotal } from '@duru/core/estimate/total';
import { getMonth } from '@duru/core/time/dates';

import type { Action } from '../parser/action';
import type { Subject } from '../subjects/subject';
import { answerDirections } from './directions-answers';
import { describeAdmission } from './place-answers';
import type { Outcome, Turn } from './turn';

async function findTripTotal({ trip, tools, today }: Turn) {
  const estimate = await tools.estimates.findLatestEstimate(trip);
  if (estimate && !estimate.partial && !isEstimateOutOfDate(estimate, trip)) {
    return { total: computeEstimateTotal(estimate), isEstimate: true };
  }
  const computeTotal = await tools.typicalTotals.createCalculator();
  return {
    total: computeTotal({ ...trip, month: getMonth(trip.startDate ?? today) }),
    isEstimate: false,
  };
}

export async function answerCost(
  turn: Turn,
  action: Action,
  subjects: Subject[],
): Promise<Outcome> {
  const places = subjects.flatMap(({ place }) => place ?? []);
  if (places.length > 0) {
    return { lines: places.map(place => describeAdmission(turn, place)) };
  }
  if (action.cityIds.length === 2 && !action.isWholeTrip) {
    return answerDirections(turn, action, []);
  }
  const {
    messages,
    format: { formatKrw },
    trip: { travellers, budgetKrw },
  } = turn;
  const { total, isEstimate } = await findTripTotal(turn);
  return {
    lines: [
      messages.total(formatKrw(total.totalKrw), travellers),
      `• ${messages.costParts.flights}: ${formatKrw(total.flightsKrw)}`,
      `• ${messages.costParts.lodging}: ${formatKrw(total.lodgingKrw)}`,
      total.legsKrw > 0 && `• ${messages.costParts.legs}: ${formatKrw(total.legsKrw)}`,
      budgetKrw !== null &&
        messages.budget(
          formatKrw(Math.abs(total.totalKrw - budgetKrw)),
          total.totalKrw > budgetKrw,
        ),
      isEstimate ? messages.fromEstimate : messages.fromTypicalPrices,
      action.asksForSavings && messages.savingTips,
    ],
  };
}

function describeTicketAdvice(
  { messages, format, getName, getCityName }: Turn,
  advice: StopTicketAdvice,
): string {
  const tickets = advice.purchases
    .map(({ ticket, count }) => `${getName(ticket)} × ${count}`)
    .join(', ');
  const verdicts = {
    free: messages.transitFree,
    singles: messages.transitSingles(format.formatMoney(advice.cost), advice.rideCount),
    buy: messages.transitPass(tickets, format.formatKrw(advice.savingKrw)),
  };
  return `${getCityName(advice.cityId)}: ${verdicts[advice.verdict]}`;
}

export async function answerTickets(turn: Turn, { cityIds }: Action): Promise<Outcome> {
  const { stops } = await turn.tools.tickets.getAdvice(turn.trip, TYPICAL_RIDES_PER_DAY.default);
  const lines = stops
    .filter(({ cityId }) => cityIds.length === 0 || cityIds.includes(cityId))
    .map(advice => describeTicketAdvice(turn, advice));
  return { lines: lines.length > 0 ? lines : [turn.messages.transitUnknown] };
}

export async function answerPass({ trip, tools, messages, format }: Turn): Promise<Outcome> {
  const { recommended, eurail, ticketsKrw } = await tools.passes.getAdvice(trip);
  const passNames = recommended?.passes.map(messages.passName).join(' + ');
  return {
    lines: [
      recommended && passNames
        ? messages.passSaves(passNames, format.formatKrw(recommended.netSavingKrw))
        : messages.noPassPays,
      ticketsKrw > 0 && messages.ticketsTotal(format.formatKrw(ticketsKrw)),
      eurail &&
        eurail.netSavingKrw < 0 &&
        messages.eurailLoses(format.formatKrw(-eurail.netSavingKrw)),
      messages.seePasses,
    ],
  };
}
