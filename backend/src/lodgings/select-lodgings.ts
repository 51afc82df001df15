import { groupBy } from '@duru/core/collections';
import { OPTION_COUNT } from '@duru/core/estimate/estimate';
import type { TripType } from '@duru/core/trip/trip';

import type { Lodging } from '../catalogue/guide-rows';
import { getLodgingFactor } from './room-prices';

/** Within a price level, from the most suitable kind down. */
const PREFERRED_KINDS: Record<TripType, Lodging['kind'][]> = {
  honeymoon: ['hotel', 'apartment', 'hostel'],
  family: ['apartment', 'hotel', 'hostel'],
  backpack: ['hostel', 'hotel', 'apartment'],
  friends: ['hostel', 'apartment', 'hotel'],
  other: ['hostel', 'hotel', 'apartment'],
};

function compareByPrice(first: Lodging, second: Lodging): number {
  return getLodgingFactor(first) - getLodgingFactor(second);
}

/** Three lodgings from the cheapest up, each of another price level where the city has them. */
export function selectLodgings(lodgings: readonly Lodging[], tripType: TripType): Lodging[] {
  const kinds = PREFERRED_KINDS[tripType];
  const ranked = lodgings.toSorted(
    (first, second) => kinds.indexOf(first.kind) - kinds.indexOf(second.kind),
  );
  const bestOfEachLevel = [...groupBy(ranked, lodging => lodging.priceLevel).values()]
    .flatMap(level => level.slice(0, 1))
    .sort(compareByPrice);
  return [...new Set([...bestOfEachLevel, ...ranked])].slice(0, OPTION_COUNT).sort(compareByPrice);
}
