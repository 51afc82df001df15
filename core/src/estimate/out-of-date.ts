import type { Stop } from '../trip/stop';
import type { TripContent } from '../trip/trip';
import type { Estimate } from './estimate';

function serializeRoute(stops: readonly Stop[]): string {
  return stops.map(({ id, cityId, nights }) => `${id}:${cityId}:${nights}`).join();
}

/** True when the trip's route, date or party is no longer the one that was priced. */
export function isEstimateOutOfDate(
  estimate: Estimate,
  trip: Pick<TripContent, 'stops' | 'startDate' | 'travellers'>,
): boolean {
  return (
    serializeRoute(estimate.stops) !== serializeRoute(trip.stops) ||
    estimate.startDate !== (trip.startDate ?? estimate.startDate) ||
    estimate.travellers !== trip.travellers
  );
}
