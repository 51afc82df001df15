import { listTickets } from '@duru/core/api/tickets';
import {
  getTransitNetwork,
  listDirections,
  MAX_DIRECTIONS_PER_REQUEST,
} from '@duru/core/api/transit';
import { buildDayRows, type DayRow } from '@duru/core/trip/day-rows';
import { listTripDays, type TripDay } from '@duru/core/trip/days';
import { listHopQueries } from '@duru/core/trip/hop-queries';
import type { TripContent } from '@duru/core/trip/trip';

import { createCachedQuery } from '../../api/queries';
import type { Services } from '../../lib/services';

/** The request holds only points and times, so its cached answer outlives edits to other days. */
export function createDayDirectionsRequest(rows: readonly DayRow[], tripDay: TripDay) {
  return { body: { queries: listHopQueries(rows, tripDay).slice(0, MAX_DIRECTIONS_PER_REQUEST) } };
}

/** Prefetching these keeps a trip's lines, tickets and directions on the phone. */
export function listTransitQueries(
  services: Services,
  trip: TripContent,
): { queryKey: unknown[]; queryFn: () => Promise<unknown> }[] {
  const cityQueries = [...new Set(trip.stops.map(stop => stop.cityId))].flatMap(id => [
    createCachedQuery(services, getTransitNetwork, { params: { id } }),
    createCachedQuery(services, listTickets, { params: { id } }),
  ]);
  const dayQueries = listTripDays(trip)
    .map(tripDay => createDayDirectionsRequest(buildDayRows(trip, tripDay), tripDay))
    .filter(request => request.body.queries.length > 0)
    .map(request => createCachedQuery(services, listDirections, request));
  return [...cityQueries, ...dayQueries];
}
