import { listRouteLegs } from '@duru/core/api/studio';
import { listAdjacentPairs, sumBy } from '@duru/core/collections';
import { useMemo } from 'react';

import { useCachedQuery } from '../../api/queries';

/**
 * `legs[index]` leaves the stop at `index`, and is undefined while unknown or within one city.
 * `durationMin` is their total, or null while any part of it is unknown.
 */
export function useRouteLegs(cityIds: readonly string[], month: number | undefined) {
  const query = useCachedQuery(
    listRouteLegs,
    { query: { route: cityIds.join(), month } },
    { enabled: cityIds.length > 1, keepsPreviousData: true },
  );
  const loadedLegs = query.data?.legs;
  // Matched by cities, so that the previous route's legs stay in view while the new ones load.
  const legs = useMemo(
    () =>
      listAdjacentPairs(cityIds).map(([from, to]) =>
        loadedLegs?.find(leg => leg.fromCityId === from && leg.toCityId === to),
      ),
    [cityIds, loadedLegs],
  );
  const isComplete = !query.isPlaceholderData && loadedLegs?.every(leg => leg.journey);
  return {
    legs,
    durationMin: isComplete ? sumBy(legs, leg => leg?.journey?.durationMin ?? 0) : null,
    isUnavailable: query.isError && !loadedLegs,
  };
}
