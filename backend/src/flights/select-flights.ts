import { getElement } from '@duru/core/collections';
import { OPTION_COUNT } from '@duru/core/estimate/estimate';
import { getFlightMinutes, type FlightOption } from '@duru/core/estimate/options';

import type { FlightOffer } from './flight-provider';

/** What the balanced option pays to save a minute. */
const KRW_PER_MINUTE = 500;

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
