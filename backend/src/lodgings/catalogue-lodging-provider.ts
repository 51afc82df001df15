import type { LodgingOption } from '@duru/core/estimate/options';
import { convertToKrw, roundToHundredKrw } from '@duru/core/money/money';

import type { Catalogue } from '../catalogue/catalogue';
import type { LodgingProvider, LodgingSearch } from './lodging-provider';
import { computeStayFactor, getLodgingFactor } from './room-prices';
import { selectLodgings } from './select-lodgings';

/** A dorm bed's price, relative to the same hostel's private room. */
const DORM_BED_FACTOR = 0.38;

/** `dateFactor` scales the city's shoulder-month price to the dates of the stay. */
export function priceLodgings(
  catalogue: Catalogue,
  { city, tripType, rates }: Pick<LodgingSearch, 'city' | 'tripType' | 'rates'>,
  dateFactor: number,
): LodgingOption[] {
  return selectLodgings(catalogue.listLodgings(city.id), tripType).map(lodging => {
    const { name, kind, priceLevel, lat, lon, stars } = lodging;
    const amount = city.roomEur * dateFactor * getLodgingFactor(lodging);
    const nightlyKrw = roundToHundredKrw(convertToKrw({ amount, currency: 'EUR' }, rates));
    const dormBedKrw = kind === 'hostel' ? roundToHundredKrw(nightlyKrw * DORM_BED_FACTOR) : null;
    return { name, kind, priceLevel, lat, lon, nightlyKrw, dormBedKrw, rating: stars };
  });
}

export function createCatalogueLodgingProvider(catalogue: Catalogue): LodgingProvider {
  return {
    searchLodgings: search => {
      const dateFactor = computeStayFactor(search.city, search.checkInDate, search.nights);
      return Promise.resolve(priceLodgings(catalogue, search, dateFactor));
    },
  };
}
