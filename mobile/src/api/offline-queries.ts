import { getMe } from '@duru/core/api/accounts';
import { listPlaces } from '@duru/core/api/catalogue';
import { listDayTrips } from '@duru/core/api/day-trips';
import { getLatestEstimate } from '@duru/core/api/estimates';
import { getRates } from '@duru/core/api/rates';
import { listRouteLegs } from '@duru/core/api/studio';
import { getMonth, MILLISECONDS_PER_DAY } from '@duru/core/time/dates';
import type { Trip } from '@duru/core/trip/trip';
import { getTripCountdown, sortTripsByClock } from '@duru/core/trip/trip-clock';
import { listVisitedCityIds } from '@duru/core/trip/visited-cities';
import { hashKey } from '@tanstack/react-query';

import { findCity } from '../lib/cities';
import type { Services } from '../lib/services';
import { createTripClock } from '../lib/trip-clock';
import { listTransitQueries } from '../screens/transit/directions-queries';
import type { OfflineQuery } from './prefetcher';
import { createCachedQuery } from './queries';

const MAX_TRIP_COUNT = 5;
/** For the account, rates and estimates. Catalogue data is checked daily. */
const VOLATILE_MAX_AGE_MS = 5 * 60_000;

interface CachedQuery {
  queryKey: unknown[];
  queryFn: () => Promise<unknown>;
}

function toOfflineQueries(queries: CachedQuery[], maxAgeMs: number): OfflineQuery[] {
  return queries.map(({ queryKey, queryFn }) => ({ key: hashKey(queryKey), queryFn, maxAgeMs }));
}

function listTripQueries(services: Services, trip: Trip): OfflineQuery[] {
  const { id, stops, startDate } = trip;
  const route = stops.map(stop => stop.cityId).join();
  const month = startDate ? getMonth(startDate) : undefined;
  const volatileQueries = [
    createCachedQuery(services, getMe, {}),
    createCachedQuery(services, getRates, {}),
    createCachedQuery(services, getLatestEstimate, { params: { id } }),
  ];
  const catalogueQueries = [
    ...listVisitedCityIds(trip)
      .filter(findCity)
      .flatMap(cityId => [
        createCachedQuery(services, listPlaces, { params: { id: cityId } }),
        createCachedQuery(services, listDayTrips, { params: { id: cityId } }),
      ]),
    ...listTransitQueries(services, trip),
    ...(stops.length > 1
      ? [createCachedQuery(services, listRouteLegs, { query: { route, month } })]
      : []),
  ];
  return [
    ...toOfflineQueries(volatileQueries, VOLATILE_MAX_AGE_MS),
    ...toOfflineQueries(catalogueQueries, MILLISECONDS_PER_DAY),
  ];
}

/** What the nearest unfinished trips need without a connection, by trip id, nearest first. */
export function listOfflineQueries(services: Services): Map<string, OfflineQuery[]> {
  const clock = createTripClock();
  const activeTrips = services.tripStore
    .listEntries()
    .flatMap(({ stored, trip }) => (stored.status === 'active' ? [trip] : []));
  const trips = sortTripsByClock(activeTrips, clock)
    .slice(0, MAX_TRIP_COUNT)
    .filter(trip => getTripCountdown(trip, clock).phase !== 'past');
  return new Map(trips.map(trip => [trip.id, listTripQueries(services, trip)]));
}
