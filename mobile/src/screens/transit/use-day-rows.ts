import type { RequestOf, ResponseOf } from '@duru/core/api/endpoint';
import { listDirections, type Directions } from '@duru/core/api/transit';
import { getElement } from '@duru/core/collections';
import { buildDayRows, type DayRow } from '@duru/core/trip/day-rows';
import type { TripDay } from '@duru/core/trip/days';
import type { TripContent } from '@duru/core/trip/trip';
import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getQueryKey, readStoredResponses, useCachedQuery } from '../../api/queries';
import { useServices, type Services } from '../../lib/services';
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

/** A day edited offline has no response of its own, but earlier responses hold its unchanged hops. */
async function readStoredDirections(services: Services, { body }: DirectionsRequest) {
  const hopKeys = new Set(body.queries.map(getHopKey));
  const responses = await readStoredResponses(services, listDirections, storedRequest =>
    storedRequest.body.queries.some(query => hopKeys.has(getHopKey(query))),
  );
  return responses.flatMap(([request, response]) => pairWithHopKeys(request, response));
}

/** A day's rows, with directions on each hop once they are known. `tripDay` must be memoised. */
export function useDayRows(
  { schedule, bookings }: Pick<TripContent, 'schedule' | 'bookings'>,
  tripDay: TripDay,
): DayRow[] {
  const services = useServices();
  const { queryClient } = services;
  const rows = useMemo(
    () => buildDayRows({ schedule, bookings }, tripDay),
    [bookings, schedule, tripDay],
  );
  const request = useMemo(() => createDayDirectionsRequest(rows, tripDay), [rows, tripDay]);
  const { data, isError } = useCachedQuery(listDirections, request, {
    enabled: request.body.queries.length > 0,
  });
  const { data: storedDirections } = useQuery({
    queryKey: ['storedDirections', request],
    queryFn: () => readStoredDirections(services, request),
    enabled: isError && !data,
  });

  return useMemo(() => {
    // Until an edited day's answer arrives, its unchanged hops keep their earlier directions.
    const directionsByHopKey = new Map(
      data
        ? pairWithHopKeys(request, data)
        : [...(storedDirections ?? []), ...listLoadedDirections(queryClient)],
    );
    return rows.map(row =>
      row.hop
        ? { ...row, hop: { ...row.hop, directions: directionsByHopKey.get(getHopKey(row.hop)) } }
        : row,
    );
  }, [data, queryClient, request, rows, storedDirections]);
}
