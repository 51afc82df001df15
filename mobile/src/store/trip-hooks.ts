import { diffTrip } from '@duru/core/edits/diff';
import type { EditDraft } from '@duru/core/edits/edit';
import { LIMITS } from '@duru/core/limits';
import type { NewTrip } from '@duru/core/trip/new-trip';
import type { Trip } from '@duru/core/trip/trip';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { createEditContext } from '../lib/cities';
import { useServices } from '../lib/services';
import { useAccountId } from './session-hooks';
import { showToast } from './toast-store';
import type { TripEntry } from './trip-store';
import { useTripsState } from './use-trips-state';

export function useTripEntry(tripId: string | undefined): TripEntry | undefined {
  return useTripsState(state => state.entries[tripId ?? '']);
}

/** Undefined once the trip has been deleted or the user has been removed from it. */
export function useTrip(tripId: string | undefined): Trip | undefined {
  return useTripsState(state => {
    const entry = state.entries[tripId ?? ''];
    return entry?.stored.status === 'active' ? entry.trip : undefined;
  });
}

export function useTrips(excludedTripId?: string): Trip[] {
  return useTripsState(
    useShallow(state =>
      Object.values(state.entries)
        .filter(entry => entry.stored.status === 'active' && entry.trip.id !== excludedTripId)
        .map(entry => entry.trip),
    ),
  );
}

/** The returned function gives the new trip's id, or null after telling the user of the limit. */
export function useCreateTrip(): (newTrip: NewTrip) => string | null {
  const { t } = useTranslation();
  const { tripStore } = useServices();
  const accountId = useAccountId();
  return newTrip => {
    const ownedCount = tripStore
      .listEntries()
      .filter(({ trip }) => trip.ownerId === accountId).length;
    if (ownedCount >= LIMITS.tripsPerAccount) {
      showToast({ message: t('tooManyTrips', LIMITS), isError: true });
      return null;
    }
    return tripStore.createTrip(accountId, newTrip);
  };
}

/**
 * The returned function applies edits at once and queues them. When one is rejected it applies none,
 * tells the user why and returns false. With `undoMessage`, it shows a toast that offers Undo.
 */
export function useEditTrip(tripId: string) {
  const { t } = useTranslation();
  const { tripStore } = useServices();
  return useCallback(
    function editTrip(drafts: readonly EditDraft[], undoMessage?: string): boolean {
      const tripBefore = tripStore.findEntry(tripId)?.trip;
      const reason = tripBefore ? tripStore.editTrip(tripId, drafts)?.reason : 'target_missing';
      if (reason) {
        showToast({ message: t(`rejection.${reason}`, LIMITS), isError: true });
        return false;
      }
      const tripAfter = tripStore.findEntry(tripId)?.trip;
      if (undoMessage && tripBefore && tripAfter) {
        const undoEdits = () => editTrip(diffTrip(tripAfter, tripBefore, createEditContext()));
        showToast({ message: undoMessage, action: { label: t('undo'), onPress: undoEdits } });
      }
      return true;
    },
    [t, tripId, tripStore],
  );
}
