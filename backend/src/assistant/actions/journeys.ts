import { listAdjacentPairs, sumBy } from '@duru/core/collections';
import { getMonth } from '@duru/core/time/dates';
import type { RouteStop } from '@duru/core/trip/stop';

import type { Journey } from '../../legs/journey';
import type { Turn } from './turn';

export function findTripJourney(
  { tools, trip }: Turn,
  fromCityId: string,
  toCityId: string,
): Journey | null {
  const month = trip.startDate ? getMonth(trip.startDate) : null;
  return tools.intercityRouter.findJourney(fromCityId, toCityId, { month });
}

export function measureRouteMin(turn: Turn, stops: readonly RouteStop[]): number {
  return sumBy(
    listAdjacentPairs(stops),
    ([from, to]) => findTripJourney(turn, from.cityId, to.cityId)?.durationMin ?? 0,
  );
}
