import { getElement } from '../collections';
import { countDaysBetween } from '../time/dates';
import type { Stop } from '../trip/stop';
import type { TripContent } from '../trip/trip';
import { FLEXIBLE_DAYS, type Variation } from './cheaper-ways';
import type { Estimate } from './estimate';

type PricedFields = Pick<TripContent, 'stops' | 'startDate' | 'travellers'>;

function serializeRoute(stops: readonly Stop[]): string {
  return stops.map(({ id, cityId, nights }) => `${id}:${cityId}:${nights}`).join();
}

/** True when the trip's route, date or party is no longer the one that was priced. */
export function isEstimateOutOfDate(estimate: Estimate, trip: PricedFields): boolean {
  // A trip without a date has not had its date and party confirmed, so they cannot have changed.
  const hasOtherDateOrParty =
    trip.startDate !== null &&
    (estimate.startDate !== trip.startDate || estimate.travellers !== trip.travellers);
  return hasOtherDateOrParty || serializeRoute(estimate.stops) !== serializeRoute(trip.stops);
}

/** Finds the free variation, if any, that makes an out-of-date estimate match the trip again. */
export function findMatchingVariation(estimate: Estimate, trip: PricedFields): Variation | null {
  if (estimate.partial) {
    return null;
  }
  const stops = [...estimate.stops].reverse();
  if (!isEstimateOutOfDate({ ...estimate, stops }, trip)) {
    return { type: 'direction', firstStopId: getElement(stops, 0).id };
  }
  const startDate = trip.startDate ?? estimate.startDate;
  const isNearby =
    Math.abs(countDaysBetween(estimate.requestedStartDate, startDate)) <= FLEXIBLE_DAYS;
  return isNearby && !isEstimateOutOfDate({ ...estimate, startDate }, trip)
    ? { type: 'date', startDate }
    : null;
}
