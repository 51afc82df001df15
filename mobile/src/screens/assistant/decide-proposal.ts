import type { Decision, Proposal } from '@duru/core/api/assistant';
import { diffTrip } from '@duru/core/edits/diff';
import { createEdit, type Edit } from '@duru/core/edits/edit';
import type { EditContext } from '@duru/core/edits/edit-context';
import { rebaseEdits } from '@duru/core/edits/rebase-edits';
import type { TripContent } from '@duru/core/trip/trip';

interface DecisionRequest {
  proposal: Proposal;
  previousDecision: Decision | null;
  status: Decision['status'];
}

/** The edits that accept or undo a proposal on the trip as it is now, and the decision to record. */
export function decideProposal(
  trip: TripContent,
  { proposal, previousDecision, status }: DecisionRequest,
  context: EditContext,
): { edits: Edit[]; decision: Decision } {
  const side = status === 'undone' ? 'after' : 'before';
  const base = {
    items: proposal.days.flatMap(day => day[side]),
    stops: proposal.route?.[side] ?? [],
  };
  const editsByStatus = {
    accepted: proposal.edits,
    undone: previousDecision?.undoEdits ?? [],
    rejected: [],
  };
  const {
    edits,
    trip: editedTrip,
    ...skipped
  } = rebaseEdits(trip, editsByStatus[status], base, context);
  const undoEdits =
    status === 'accepted' ? diffTrip(editedTrip, trip, context).map(createEdit) : [];
  return { edits, decision: { status, undoEdits, ...skipped } };
}
