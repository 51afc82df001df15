import { getElement, sumBy } from '@duru/core/collections';
import { computeTransferOverrunMin } from '@duru/core/estimate/airport-transfers';
import { OPTION_COUNT } from '@duru/core/estimate/estimate';
import { getFlightMinutes, type FlightOption, type Leg } from '@duru/core/estimate/options';

import type { FlightOffer } from './flight-provider';

/** What the balanced option pays to save a minute. */
const KRW_PER_MINUTE = 500;

/** The offers that leave time for the airport transfers in `legs`, or else the nearest three. */
export function listConnectingOffers(
  offers: readonly FlightOffer[],
  legs: readonly Leg[],
): FlightOffer[] {
  const getOverrunMin = (offer: FlightOffer) =>
    sumBy(legs, leg => computeTransferOverrunMin(offer, leg));
  return offers
    .toSorted((first, second) => getOverrunMin(first) - getOverrunMin(second))
    .filter((offer, index) => index < OPTION_COUNT || getOverrunMin(offer) === 0);
}

/** The cheapest offer first, then the fastest and the best balance of the two, by price. */
export function selectFlights(offers: readonly FlightOffer[]): FlightOption[] {
  const rankOffers = (getCost: (offer: FlightOffer) => number) =>
    offers.toSorted(
      (first, second) => getCost(first) - getCost(second) || first.priceKrw - second.priceKrw,
    );
  const cheapest = getElement(
    rankOffers(offer => offer.priceKrw),
    0,
  );
  const fastest = getElement(rankOffers(getFlightMinutes), 0);
  const others = rankOffers(
    offer => offer.priceKrw + KRW_PER_MINUTE * getFlightMinutes(offer),
  ).filter(offer => offer !== cheapest && offer !== fastest);
  const labelledOffers = [
    ['cheapest', cheapest],
    ['fastest', fastest],
    ['balanced', others[0]],
  ] as const;

  return [...new Set([cheapest, fastest, ...others])]
    .slice(0, OPTION_COUNT)
    .sort((first, second) => first.priceKrw - second.priceKrw)
    .map(offer => ({
      ...offer,
      labels: labelledOffers.filter(([, winner]) => winner === offer).map(([label]) => label),
    }));
}
