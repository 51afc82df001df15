import { getMe } from '@duru/core/api/accounts';
import { getLatestMatch, matchRoutes } from '@duru/core/api/matching';
import type { Conditions } from '@duru/core/requests/conditions';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { hasErrorCode } from '../../api/api-error';
import { getQueryKey, useApiMutation, useApiQuery } from '../../api/queries';
import { useServices } from '../../lib/services';
import { useAppNavigation, type RootParams } from '../../navigation/routes';

/** The routes for `text`, or for its latest refinement. A call that needs a pack opens Packs. */
export function useRouteMatch({ text, reopenedMatch }: RootParams['RouteResults']) {
  const navigation = useAppNavigation();
  const { queryClient } = useServices();
  const [refinedMatch, setRefinedMatch] = useState(reopenedMatch);
  // Enabling the query again retries a refused request on the way back from Packs.
  const enabled = useIsFocused() && !refinedMatch;
  const query = useApiQuery(matchRoutes, { body: { text } }, { enabled });
  const refinement = useApiMutation(matchRoutes, { onSuccess: setRefinedMatch });
  const match = refinedMatch ?? query.data;

  const isFirstFailure = query.isFetchedAfterMount && query.errorUpdateCount === 1;
  const refusal = refinement.error ?? (isFirstFailure ? query.error : null);
  useEffect(() => {
    if (hasErrorCode(refusal, 'pack_required')) {
      navigation.navigate('Packs', { requiredKind: 'self' });
    }
  }, [navigation, refusal]);

  useEffect(() => {
    if (match?.requestId) {
      void queryClient.invalidateQueries({ queryKey: getQueryKey(getLatestMatch) });
      void queryClient.invalidateQueries({ queryKey: getQueryKey(getMe) });
    }
  }, [match, queryClient]);

  return {
    match,
    isLoading: refinement.isPending || (!match && query.isFetching),
    error: match ? refinement.error : query.error,
    retry: () =>
      refinement.variables ? refinement.mutate(refinement.variables) : void query.refetch(),
    refine: (conditions: Conditions) => {
      const requestId = match?.requestId;
      refinement.mutate({ body: requestId ? { requestId, conditions } : { text, conditions } });
    },
  };
}
