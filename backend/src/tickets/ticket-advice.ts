import type { StopTicketAdvice } from '@duru/core/api/tickets';
import type { Ticket } from '@duru/core/catalogue/ticket';
import { groupBy } from '@duru/core/collections';
import { MINUTES_PER_DAY } from '@duru/core/time/clock-time';

import type { StopRides } from './stop-rides';
import { computeBreakEven, findCheapestPlan, getPriceCents } from './ticket-optimiser';

type TicketChoice = Pick<
  StopTicketAdvice,
  'verdict' | 'purchases' | 'cost' | 'singlesCost' | 'breakEven'
>;

/** Picks the ticket whose planned rides exceed its break-even by most, or miss it by least. */
function findBestBreakEven(tickets: Ticket[], single: Ticket, rides: StopRides) {
  const [best] = tickets
    .map(ticket => computeBreakEven(ticket, single, rides))
    .sort(
      (first, second) =>
        first.rideCount - first.plannedRideCount - (second.rideCount - second.plannedRideCount),
    );
  return best ?? null;
}

/** Returns null when `tickets` has no single fare to compare against. */
export function chooseTickets(tickets: readonly Ticket[], rides: StopRides): TicketChoice | null {
  const single = tickets.find(ticket => ticket.kind === 'single');
  if (!single) {
    return null;
  }
  const toMoney = (cents: number) => ({ amount: cents / 100, currency: single.currency });
  const singlesCents = getPriceCents(single) * rides.timesMin.length;
  const singlesCost = toMoney(singlesCents);

  const freeTicket =
    single.price === 0 ? single : tickets.find(({ kind }) => kind === 'guest_card');
  if (freeTicket) {
    const purchases = [{ ticket: freeTicket, count: 1, startDays: [rides.firstDay] }];
    return { verdict: 'free', purchases, cost: toMoney(0), singlesCost, breakEven: null };
  }

  const passes = tickets.filter(({ kind }) => kind !== 'single' && kind !== 'airport');
  const plan = findCheapestPlan([single, ...passes], rides);
  const purchasesByTicket = groupBy(plan.purchases, purchase => purchase.ticket);
  const purchases = [...purchasesByTicket].map(([ticket, uses]) => {
    const days = uses.map(use => rides.firstDay + Math.floor(use.firstUseMin / MINUTES_PER_DAY));
    return { ticket, count: uses.length, startDays: [...new Set(days)] };
  });
  const hasSaving = plan.costCents < singlesCents;
  const candidates = hasSaving ? passes.filter(pass => purchasesByTicket.has(pass)) : passes;
  return {
    verdict: hasSaving ? 'buy' : 'singles',
    purchases,
    cost: toMoney(plan.costCents),
    singlesCost,
    breakEven: findBestBreakEven(candidates, single, rides),
  };
}
