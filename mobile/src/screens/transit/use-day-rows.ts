import type { RequestOf, ResponseOf } from '@duru/core/api/endpoint';
import { listDirections, type Directions } from '@duru/core/api/transit';
import { getElement } from '@duru/core/collections';
import { buildDayRows, type DayRow } from '@duru/core/trip/day-rows';
import type { TripDay } from '@duru/core/trip/days';
import type { TripContent } from '@duru/core/trip/trip';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getQueryKey, useCachedQuery } from '../../api/queries';
import { createDayDirectionsRequest } from './directions-queries';
import { getHopKey } from './open-hop-store';

type DirectionsRequest = RequestOf<typeof listDirections>;
type DirectionsResponse = ResponseOf<typeof listDirections>;

function pairWithHopKeys({ body }: DirectionsRequest, response: DirectionsResponse) {
  return response.directions.map((directions, index): [string, Directions] => [
    getHopKey(getElement(body.queries, index)),
    directions,
  ]);
}

function listLoadedDirections(queryClient: QueryClient) {
  return queryClient
    .getQueriesData<DirectionsResponse>({ queryKey: getQueryKey(listDirections) })
    .flatMap(([[, request], response]) =>
      response ? pairWithHopKeys(request as DirectionsRequest, response) : [],
    );
}

/** A day's rows, with directions on each hop once they are known. `tripDay` must be memoised. */
export function useDayRows(
  { schedule, bookings }: Pick<TripContent, 'schedule' | 'bookings'>,
  tripDay: TripDay,
): DayRow[] {
  const queryClient = useQueryClient();
  const rows = useMemo(
    () => buildDayRows({ schedule, bookings }, tripDay),
    [bookings, schedule, tripDay],
  );
  const request = useMemo(() => createDayDirectionsRequest(rows, tripDay), [rows, tripDay]);
  const { data } = useCachedQuery(listDirections, request, {
    enabled: request.body.queries.length > 0,
  });

  return useMemo(() => {
    // Until an edited day's answer arrives, its unchanged hops keep their earlier directions.
    const directionsByHopKey = new Map(
      data ? pairWithHopKeys(request, data) : listLoadedDirections(queryClient),
    );
    return rows.map(row =>
      row.hop
        ? { ...row, hop: { ...row.hop, directions: directionsByHopKey.get(getHopKey(row.hop)) } }
        : row,
    );
  }, [data, queryClient, request, rows]);
}
