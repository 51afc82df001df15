import { getPassAdvice } from '@duru/core/api/passes';
import type { Trip } from '@duru/core/trip/trip';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useHasPack } from '../../api/account-queries';
import { getQueryKey } from '../../api/queries';
import { useServices } from '../../lib/services';

/** Stays without data for a user who has no pack. */
export function usePassAdvice({ id, version }: Trip) {
  const { api, tripSync } = useServices();
  const request = { params: { id } };
  return useQuery({
    queryKey: [...getQueryKey(getPassAdvice, request), version],
    queryFn: async ({ signal }) => {
      await tripSync.pushTrip(id);
      return api.call(getPassAdvice, request, signal);
    },
    enabled: useHasPack('self'),
    placeholderData: keepPreviousData,
    // The estimate's choices change the advice without changing the trip's version.
    staleTime: 0,
    gcTime: 0,
  });
}
