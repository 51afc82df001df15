import { getElement, listAdjacentPairs, sumBy } from '@duru/core/collections';
import { clampValue } from '@duru/core/math';
import { convertToKrw, roundToHundredKrw, type Money, type Rates } from '@duru/core/money/money';
import { countDaysBetween, getMonth } from '@duru/core/time/dates';
import { listStays } from '@duru/core/trip/days';
import type { Stop } from '@duru/core/trip/stop';

import type { Connection } from '../catalogue/travel-rows';
import type { IntercityRouter } from './intercity-router';
import { listJourneyOptions, type JourneyOption } from './journey-options';

/** The advance fare holds until this many days before travel, then rises to the walk-up fare. */
export const ADVANCE_FARE_DAYS = 28;

export interface LegPricingContext {
  router: IntercityRouter;
  rates: Rates;
  /** The date on which the tickets would be bought. */
  today: string;
}

/** Fares are for one adult. `passes` and `passReservationEur` say what a pass changes. */
export interface PricedConnection extends Connection {
  fare: Money;
  fareKrw: number;
}

export interface PricedJourney extends JourneyOption {
  connections: PricedConnection[];
  fareKrw: number;
}

interface LegRequest {
  /** For a leg between stops, the id of the stop that it reaches. */
  id: string;
  fromCityId: string;
  toCityId: string;
  date: string;
}

export interface PricedLeg extends LegRequest {
  /** The recommended option comes first. */
  options: PricedJourney[];
}

export function priceConnection(
  connection: Connection,
  daysAhead: number,
  rates: Rates,
): PricedConnection {
  const { advanceFare, walkUpFare, currency } = connection;
  const lateness = clampValue(1 - daysAhead / ADVANCE_FARE_DAYS, 0, 1);
  // Most of the rise comes in the last week.
  const amount = advanceFare + (walkUpFare - advanceFare) * lateness ** 2;
  const fare = { amount: Number(amount.toFixed(2)), currency };
  return { ...connection, fare, fareKrw: roundToHundredKrw(convertToKrw(fare, rates)) };
}

/** A chain of buses that saves neither time nor money. */
function isBusDetour(option: PricedJourney, recommended: PricedJourney): boolean {
  return (
    option.kind === 'bus' &&
    option.connections.length > 1 &&
    option.durationMin > recommended.durationMin &&
    option.fareKrw > recommended.fareKrw
  );
}

/** The leg has no options when both ends are the same city. */
export function priceLeg(leg: LegRequest, { router, rates, today }: LegPricingContext): PricedLeg {
  const daysAhead = countDaysBetween(today, leg.date);
  const options = listJourneyOptions(router, { ...leg, month: getMonth(leg.date) }).map(option => {
    const connections = option.connections.map(connection =>
      priceConnection(connection, daysAhead, rates),
    );
    return { ...option, connections, fareKrw: sumBy(connections, ({ fareKrw }) => fareKrw) };
  });
  return {
    ...leg,
    options: options.filter(option => !isBusDetour(option, getElement(options, 0))),
  };
}

/** The legs between a trip's stops, by date. Consecutive stops in one city have none. */
export function priceTripLegs(
  { stops, startDate }: { stops: readonly Stop[]; startDate: string },
  context: LegPricingContext,
): PricedLeg[] {
  return listAdjacentPairs(listStays(stops, startDate))
    .map(([origin, { stop, checkInDate }]) => {
      const leg = priceLeg(
        { id: stop.id, fromCityId: origin.stop.cityId, toCityId: stop.cityId, date: checkInDate },
        context,
      );
      // A night train takes the stop's first night, which must not be its only one.
      const options = leg.options.filter(({ kind }) => kind !== 'night_train' || stop.nights > 1);
      return { ...leg, options };
    })
    .filter(leg => leg.options.length > 0);
}
