import {
  listAnonymousEstimates,
  listRecommendedRoutes,
  type BrowseFilters,
  type BrowseItem,
} from '@duru/core/api/browse';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import { getQueryKey } from '../../api/queries';
import { findCity } from '../../lib/cities';
import { useServices } from '../../lib/services';

const ENDPOINTS = { routes: listRecommendedRoutes, estimates: listAnonymousEstimates };
export type BrowseSource = keyof typeof ENDPOINTS;

/** Leaves out routes through cities that this version of the app does not know. */
function selectItems({ pages }: InfiniteData<{ items: BrowseItem[] }>): BrowseItem[] {
  return pages
    .flatMap(page => page.items)
    .filter(item => item.stops.every(stop => findCity(stop.cityId)));
}

export function useBrowseItems(source: BrowseSource, filters: BrowseFilters) {
  const { api } = useServices();
  const endpoint = ENDPOINTS[source];
  return useInfiniteQuery({
    queryKey: getQueryKey(endpoint, { query: filters }),
    queryFn: ({ pageParam, signal }) =>
      api.call(endpoint, { query: { ...filters, cursor: pageParam } }, signal),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: page => page.nextCursor,
    select: selectItems,
  });
}
