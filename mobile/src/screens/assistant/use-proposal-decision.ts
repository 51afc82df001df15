import { saveProposalDecision, type Decision, type Proposal } from '@duru/core/api/assistant';
import { useMutation } from '@tanstack/react-query';

import { createEditContext } from '../../lib/cities';
import { showErrorToast } from '../../lib/error-message';
import { useServices } from '../../lib/services';
import { useEditTrip } from '../../store/trip-hooks';
import { decideProposal } from './decide-proposal';
import { refreshHistory, updateHistory } from './use-conversation';

/** A mutation that accepts, rejects or undoes the proposal. */
export function useProposalDecision(
  tripId: string,
  exchangeId: string,
  proposal: Proposal,
  previousDecision: Decision | null,
) {
  const { api, queryClient, tripStore, tripSync } = useServices();
  const editTrip = useEditTrip(tripId);

  return useMutation({
    mutationFn: async (status: Decision['status']) => {
      // A companion's latest changes decide which edits still apply.
      await tripSync.syncTrip(tripId);
      const trip = tripStore.findEntry(tripId)?.trip;
      if (!trip) {
        return;
      }
      const { edits, decision } = decideProposal(
        trip,
        { proposal, previousDecision, status },
        createEditContext(),
      );
      if (edits.length > 0 && !editTrip(edits)) {
        return;
      }
      updateHistory(queryClient, tripId, exchanges =>
        exchanges.map(exchange =>
          exchange.id === exchangeId ? { ...exchange, decision } : exchange,
        ),
      );
      await api.call(saveProposalDecision, { params: { id: tripId, exchangeId }, body: decision });
      refreshHistory(queryClient, tripId);
    },
    onError: showErrorToast,
  });
}
