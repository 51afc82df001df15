import {
  listAssistantExchanges,
  sendAssistantMessage,
  type Exchange,
} from '@duru/core/api/assistant';
import { getMe } from '@duru/core/api/accounts';
import type { ResponseOf } from '@duru/core/api/endpoint';
import { useMutation, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import { hasErrorCode } from '../../api/api-error';
import { getQueryKey, useCachedQuery } from '../../api/queries';
import { useServices } from '../../lib/services';

export type SendMessage = (text: string, onError?: () => void) => void;

function getHistoryKey(tripId: string) {
  return getQueryKey(listAssistantExchanges, { params: { id: tripId } });
}

export function updateHistory(
  queryClient: QueryClient,
  tripId: string,
  update: (exchanges: Exchange[]) => Exchange[],
): void {
  queryClient.setQueryData<ResponseOf<typeof listAssistantExchanges>>(
    getHistoryKey(tripId),
    history => ({ exchanges: update(history?.exchanges ?? []) }),
  );
}

/** Refetches in the background, which also renews the copy kept for offline reading. */
export function refreshHistory(queryClient: QueryClient, tripId: string): void {
  void queryClient.invalidateQueries({ queryKey: getHistoryKey(tripId) });
}

export function useConversation(tripId: string) {
  const { api, queryClient, tripSync } = useServices();
  const params = { id: tripId };
  const history = useCachedQuery(listAssistantExchanges, { params });

  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: async (text: string) => {
      await tripSync.pushTrip(tripId);
      return api.call(sendAssistantMessage, { params, body: { text } });
    },
    onSuccess: exchange => {
      updateHistory(queryClient, tripId, exchanges => [
        ...exchanges.filter(({ id }) => id !== exchange.id),
        exchange,
      ]);
      refreshHistory(queryClient, tripId);
      AccessibilityInfo.announceForAccessibility(exchange.reply);
    },
    onError: sendError => {
      // Reloading the account makes the screen offer the pack.
      if (hasErrorCode(sendError, 'pack_required')) {
        void queryClient.invalidateQueries({ queryKey: getQueryKey(getMe) });
      }
    },
  });
  const sendMessage = useCallback<SendMessage>(
    (text, onError) => mutate(text, { onError }),
    [mutate],
  );

  return { history, pendingText: isPending ? variables : undefined, sendError: error, sendMessage };
}
