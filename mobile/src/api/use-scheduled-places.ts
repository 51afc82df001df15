import { listPlaces } from '@duru/core/api/catalogue';
import { getCityIdOfPlace, type Place } from '@duru/core/catalogue/place';
import type { Trip } from '@duru/core/trip/trip';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../lib/services';
import { createCachedQuery } from './queries';

/** A stored response counts as loaded, even when its revalidation failed. */
export function getCombinedStatus(results: readonly UseQueryResult[]) {
  return {
    isLoading: results.some(result => result.isPending),
    isIncomplete: results.some(result => result.isLoadingError),
  };
}

function combineGuides(results: UseQueryResult<{ places: Place[] }>[]) {
  const places = results.flatMap(result => result.data?.places ?? []);
  const placesById = new Map(places.map(place => [place.id, place]));
  return { ...getCombinedStatus(results), findPlace: (placeId: string) => placesById.get(placeId) };
}

/** Loads the guide of each city that has a place in the trip's schedule. */
export function useScheduledPlaces({ schedule }: Trip) {
  const services = useServices();
  const cityIds = new Set(
    schedule.flatMap(({ placeId }) => (placeId ? getCityIdOfPlace(placeId) : [])),
  );
  return useQueries({
    queries: [...cityIds].map(id => createCachedQuery(services, listPlaces, { params: { id } })),
    combine: combineGuides,
  });
}
