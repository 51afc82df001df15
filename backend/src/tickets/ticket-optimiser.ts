import type { Ticket } from '@duru/core/catalogue/ticket';
import { getElement } from '@duru/core/collections';
import { MINUTES_PER_DAY } from '@duru/core/time/clock-time';

const DAYS_PER_WEEK = 7;

export interface Rides {
  /** Ascending, in minutes after the midnight that starts the stop's first day. */
  timesMin: readonly number[];
  /** The first day's weekday, with Monday as 0. Null when the trip has no dates. */
  firstWeekdayIndex: number | null;
}

export interface TicketPlan {
  /** In hundredths of the currency, so that sums are exact. */
  costCents: number;
  purchases: { ticket: Ticket; firstUseMin: number }[];
}

export function getPriceCents(ticket: Ticket): number {
  return Math.round(ticket.price * 100);
}

function isRideLimited({ kind }: Ticket): boolean {
  return kind === 'single' || kind === 'bundle';
}

/** Null when the ticket's period is unknown, which for a week includes a trip without dates. */
function computeExpiryMin({ validity }: Ticket, firstUseMin: number, rides: Rides): number | null {
  const dayIndex = Math.floor(firstUseMin / MINUTES_PER_DAY);
  switch (validity?.unit) {
    case undefined:
      return null;
    case 'min':
      return firstUseMin + validity.count;
    case 'h':
      return firstUseMin + validity.count * 60;
    case 'd':
      return (dayIndex + validity.count) * MINUTES_PER_DAY;
    case 'week': {
      if (rides.firstWeekdayIndex === null) {
        return null;
      }
      const weekdayIndex = (rides.firstWeekdayIndex + dayIndex) % DAYS_PER_WEEK;
      return (dayIndex + DAYS_PER_WEEK - weekdayIndex) * MINUTES_PER_DAY;
    }
  }
}

/** Counts the rides that one `ticket` can pay for when it is first used on ride `firstIndex`. */
function countCoveredRides(ticket: Ticket, rides: Rides, firstIndex: number): number {
  const laterTimesMin = rides.timesMin.slice(firstIndex);
  if (isRideLimited(ticket)) {
    return Math.min(ticket.rides ?? 1, laterTimesMin.length);
  }
  const expiryMin = computeExpiryMin(ticket, getElement(laterTimesMin, 0), rides) ?? 0;
  return laterTimesMin.filter(timeMin => timeMin < expiryMin).length;
}

/** A plan for the rides from one index on, as a linked list of purchases. */
interface PartialPlan {
  costCents: number;
  purchase?: { ticket: Ticket; firstUseMin: number; remainder: PartialPlan };
}

/**
 * Finds the cheapest tickets that cover every ride, by dynamic programming over the next unpaid ride
 * and the rides left on a bundle. `tickets` must include a single; on a tie the earlier ticket wins.
 */
export function findCheapestPlan(tickets: readonly Ticket[], rides: Rides): TicketPlan {
  const rideCount = rides.timesMin.length;
  const maxBundleSize = Math.max(...tickets.map(ticket => ticket.rides ?? 1));
  // plans[rideIndex][prepaidRideCount]
  const plans: PartialPlan[][] = [];
  plans[rideCount] = Array.from({ length: maxBundleSize }, () => ({ costCents: 0 }));
  const getPlan = (rideIndex: number, prepaidCount: number) =>
    getElement(getElement(plans, rideIndex), prepaidCount);

  for (let rideIndex = rideCount - 1; rideIndex >= 0; rideIndex--) {
    const firstUseMin = getElement(rides.timesMin, rideIndex);
    const offers = tickets
      .map(ticket => ({ ticket, coveredCount: countCoveredRides(ticket, rides, rideIndex) }))
      .filter(offer => offer.coveredCount > 0);

    plans[rideIndex] = Array.from({ length: maxBundleSize }, (_, prepaidCount) => {
      let best: PartialPlan =
        prepaidCount > 0 ? getPlan(rideIndex + 1, prepaidCount - 1) : { costCents: Infinity };
      for (const { ticket, coveredCount } of offers) {
        const remainder = isRideLimited(ticket)
          ? getPlan(rideIndex + 1, coveredCount - 1)
          : getPlan(rideIndex + coveredCount, prepaidCount);
        const costCents = getPriceCents(ticket) + remainder.costCents;
        if (costCents < best.costCents) {
          best = { costCents, purchase: { ticket, firstUseMin, remainder } };
        }
      }
      return best;
    });
  }

  const cheapest = getPlan(0, 0);
  const purchases: TicketPlan['purchases'] = [];
  for (let { purchase } = cheapest; purchase; purchase = purchase.remainder.purchase) {
    purchases.push({ ticket: purchase.ticket, firstUseMin: purchase.firstUseMin });
  }
  return { costCents: cheapest.costCents, purchases };
}

/** Compares the rides from which `ticket` beats singles with the most that one of it would cover. */
export function computeBreakEven(ticket: Ticket, single: Ticket, rides: Rides) {
  const coveredCounts = rides.timesMin.map((_, index) => countCoveredRides(ticket, rides, index));
  return {
    ticket,
    rideCount: Math.floor(getPriceCents(ticket) / getPriceCents(single)) + 1,
    plannedRideCount: Math.max(0, ...coveredCounts),
  };
}
