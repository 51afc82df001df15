import { getMe } from '@duru/core/api/accounts';
import type { RequestOf } from '@duru/core/api/endpoint';
import {
  chooseEstimateOptions,
  createEstimate,
  getLatestEstimate,
  listCheaperWays,
  retryEstimate,
  varyEstimate,
} from '@duru/core/api/estimates';
import { mergeChoices } from '@duru/core/estimate/choices';
import type { Choices, Estimate } from '@duru/core/estimate/estimate';
import { applyRoomSettings } from '@duru/core/estimate/total';
import type { Trip } from '@duru/core/trip/trip';
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { hasErrorCode } from '../../api/api-error';
import {
  createCachedQuery,
  getQueryKey,
  setCachedQueryData,
  useApiMutation,
} from '../../api/queries';
import { useActivePageEffect, useIsPageActive } from '../../components/pages/page-context';
import { showErrorToast } from '../../lib/error-message';
import { useServices } from '../../lib/services';

type ChoiceRequest = RequestOf<typeof chooseEstimateOptions>;

function getChoiceMutationKey(tripId: string) {
  return [chooseEstimateOptions.path, tripId];
}

export function getEstimateParams({ id, tripId }: Estimate) {
  return { id: tripId, estimateId: id };
}

/** The trip's newest estimate, or null. Choices still on their way to the server already show. */
export function useEstimate({ id, roomCount, usesDormBeds }: Trip) {
  const services = useServices();
  const { queryKey, queryFn } = createCachedQuery(services, getLatestEstimate, { params: { id } });
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: () =>
      queryFn().catch((failure: unknown) => {
        // The server has not received this new trip yet, so the trip has no estimate.
        if (hasErrorCode(failure, 'not_found')) {
          return { estimate: null };
        }
        throw failure;
      }),
  });
  const pendingChoices = useMutationState({
    filters: { mutationKey: getChoiceMutationKey(id), status: 'pending' },
    select: mutation => (mutation.state.variables as ChoiceRequest).body,
  });
  const stored = data?.estimate;
  const estimate = useMemo(() => {
    if (!stored) {
      return stored;
    }
    const choices = pendingChoices.reduce<Choices>(mergeChoices, stored.choices);
    return applyRoomSettings({ ...stored, choices }, { roomCount, usesDormBeds });
  }, [pendingChoices, roomCount, stored, usesDormBeds]);
  return { data: estimate, error, isFetching, refetch };
}

/** Looks for a companion's newer estimate whenever the enclosing page is shown. */
export function useEstimateRefresh(tripId: string): void {
  const { queryClient } = useServices();
  useActivePageEffect(
    useCallback(() => {
      const queryKey = getQueryKey(getLatestEstimate, { params: { id: tripId } });
      void queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
    }, [queryClient, tripId]),
  );
}

/** The savings depend on the trip's room settings, which the server must have received. */
export function useCheaperWays(estimate: Estimate) {
  const { api, tripSync } = useServices();
  const request = { params: getEstimateParams(estimate) };
  return useQuery({
    queryKey: [...getQueryKey(listCheaperWays, request), estimate.roomCount, estimate.usesDormBeds],
    queryFn: async () => {
      await tripSync.pushTrip(estimate.tripId);
      return api.call(listCheaperWays, request);
    },
    // It is the server's slowest read, so a page that is only preloaded does not ask for it.
    enabled: useIsPageActive(),
  });
}

function useStoreEstimate() {
  const services = useServices();
  return async (response: { estimate: Estimate }) => {
    const request = { params: { id: response.estimate.tripId } };
    await setCachedQueryData(services, getLatestEstimate, request, response);
    void services.queryClient.invalidateQueries({ queryKey: getQueryKey(listCheaperWays) });
  };
}

export function useCreateEstimate(tripId: string) {
  const { api, queryClient, tripSync } = useServices();
  return useMutation({
    mutationFn: async (body: RequestOf<typeof createEstimate>['body']) => {
      await tripSync.pushTrip(tripId);
      return api.call(createEstimate, { params: { id: tripId }, body });
    },
    onSuccess: useStoreEstimate(),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: getQueryKey(getMe) }),
  });
}

export function useChooseOptions(estimate: Estimate): (choices: Partial<Choices>) => void {
  const { mutate } = useApiMutation(chooseEstimateOptions, {
    mutationKey: getChoiceMutationKey(estimate.tripId),
    // Mutations of one scope are sent one at a time, so the last tap wins.
    scope: { id: estimate.id },
    onSuccess: useStoreEstimate(),
    onError: showErrorToast,
  });
  return useCallback(
    body => mutate({ params: getEstimateParams(estimate), body }),
    [estimate, mutate],
  );
}

export function useRetryEstimate() {
  return useApiMutation(retryEstimate, { onSuccess: useStoreEstimate(), onError: showErrorToast });
}

export function useVaryEstimate() {
  return useApiMutation(varyEstimate, { onSuccess: useStoreEstimate(), onError: showErrorToast });
}
