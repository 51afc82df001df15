import type { EditDraft } from '../edits/edit';
import { createDerivedId } from '../ids';
import type { Expense, Participant } from '../trip/expense';
import type { Trip } from '../trip/trip';

type TripParty = Pick<Trip, 'participants' | 'travellers' | 'members'>;

/** Until the trip stores its participants, there is one for each traveller, with the same id on every phone. */
export function listParticipants({ participants, travellers, members }: TripParty): Participant[] {
  if (participants.length > 0) {
    return participants;
  }
  return Array.from({ length: travellers }, (_, index) => ({
    id: createDerivedId(`participant:${index}`),
    name: members[index]?.nickname ?? '',
    isRemoved: false,
  }));
}

/** The edits that store the default participants. They precede any edit that refers to one. */
export function createDefaultParticipantEdits(trip: TripParty): EditDraft[] {
  return trip.participants.length > 0
    ? []
    : listParticipants(trip).map(participant => ({ type: 'addParticipant', participant }));
}

export function hasExpenses(expenses: readonly Expense[], participantId: string): boolean {
  return expenses.some(
    ({ payerId, shares }) =>
      payerId === participantId || shares.some(share => share.participantId === participantId),
  );
}
