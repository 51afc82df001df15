import { getCityIdOfPlace } from '../catalogue/place';
import type { TripContent } from './trip';

/** The stops, and the towns that the schedule visits on day trips. */
export function listVisitedCityIds({ stops, schedule }: TripContent): string[] {
  const cityIds = [
    ...stops.map(stop => stop.cityId),
    ...schedule.flatMap(({ placeId }) => (placeId ? getCityIdOfPlace(placeId) : [])),
  ];
  return [...new Set(cityIds)];
}
