import { setImmediate } from 'node:timers/promises';

import { listAdjacentPairs, sumBy } from '@duru/core/collections';
import type { Coordinates } from '@duru/core/geo/distance';
import type { TripContent } from '@duru/core/trip/trip';

import type { Catalogue } from '../catalogue/catalogue';
import type { TransitNetwork } from '../transit/network';
import { findDirections } from '../transit/router';
import { getBase, listSegmentItems, listSegments, type DatedSegment } from './days/segments';
import { findItemPlace, findItemPoint } from './items/item-roles';
import type { SchedulerDependencies } from './plan-schedule';

function getRoundTrip(catalogue: Catalogue, trip: TripContent, segment: DatedSegment) {
  const items = listSegmentItems(trip, segment);
  const base = getBase(trip, segment, catalogue);
  const itemPoints = items.flatMap(item => findItemPoint(catalogue, item) ?? []);
  const points: Coordinates[] = itemPoints.length > 0 ? [base, ...itemPoints, base] : [];
  // On a day trip, the places are in another city than the stop.
  const [place] = items.flatMap(item => findItemPlace(catalogue, item) ?? []);
  return { cityId: place?.cityId ?? segment.stop.cityId, hops: listAdjacentPairs(points) };
}

/**
 * Maps each of `days`, or every day, to its minutes of travel from the lodging through the located
 * items and back. The journey between two stops is not included.
 */
export async function measureTravelMinutes(
  { catalogue, findNetwork }: Pick<SchedulerDependencies, 'catalogue' | 'findNetwork'>,
  trip: TripContent,
  days?: number[],
): Promise<Map<number, number>> {
  const minutesByDay = new Map<number, number>();
  const networks = new Map<string, TransitNetwork | null>();
  for (const segment of listSegments(trip, { days })) {
    const { cityId, hops } = getRoundTrip(catalogue, trip, segment);
    if (hops.length > 0 && !networks.has(cityId)) {
      networks.set(cityId, await findNetwork(cityId));
    }
    const network = networks.get(cityId) ?? null;
    const minutes = sumBy(hops, ([from, to]) => findDirections(network, from, to).durationMin);
    minutesByDay.set(segment.day, (minutesByDay.get(segment.day) ?? 0) + minutes);
    // Other requests run between the days of a long trip.
    await setImmediate();
  }
  return minutesByDay;
}
