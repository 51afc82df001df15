import {
  createTrip,
  deleteTrip,
  getTrip,
  postEdits,
  staleVersionSchema,
  type Revocation,
} from '@duru/core/api/trips';
import type { Edit } from '@duru/core/edits/edit';
import type { EditContext } from '@duru/core/edits/edit-context';
import { applyEdits } from '@duru/core/edits/reducer';
import type { Rejection } from '@duru/core/edits/rejection';
import { createEmptyContent } from '@duru/core/trip/new-trip';
import type { Trip } from '@duru/core/trip/trip';

import { hasErrorCode } from '../api/api-error';
import type { ApiClient } from '../api/client';
import { createStoredTrip, type StoredTrip } from './stored-trip';
import type { TripStore } from './trip-store';

export interface SyncContext {
  api: Pick<ApiClient, 'call'>;
  store: TripStore;
  createEditContext: () => EditContext;
}

/** Small enough that a batch of the longest edits stays under the server's body limit. */
const BATCH_SIZE = 80;

interface Acknowledgement {
  trip: Trip;
  processedEditIds: string[];
  rejected: Pick<Rejection, 'editId' | 'reason'>[];
}

/** Replaces the snapshot and dequeues its edits in one step, so that none is shown twice. */
function acknowledgeEdits(
  store: TripStore,
  { trip, processedEditIds, rejected }: Acknowledgement,
): void {
  store.updateStored(trip.id, stored => ({
    snapshot: trip,
    creation: null,
    status: stored.status === 'deleting' ? 'deleting' : 'active',
    queue: stored.queue.filter(edit => !processedEditIds.includes(edit.id)),
    rejected: [
      ...stored.rejected,
      ...rejected.flatMap(({ editId, reason }) =>
        stored.queue.filter(edit => edit.id === editId).map(edit => ({ edit, reason })),
      ),
    ],
  }));
}

async function pushEdits(
  context: SyncContext,
  snapshot: Trip,
  edits: Edit[],
): Promise<Acknowledgement> {
  const processedEditIds = edits.map(edit => edit.id);
  try {
    const request = { params: { id: snapshot.id }, body: { version: snapshot.version, edits } };
    const { version, rejected, trip } = await context.api.call(postEdits, request);
    const acceptedEdits = edits.filter(edit => !rejected.some(({ editId }) => editId === edit.id));
    const editContext = context.createEditContext();
    const header = { version, updatedAt: editContext.now.toISOString() };
    return {
      trip: trip ?? applyEdits({ ...snapshot, ...header }, acceptedEdits, editContext).trip,
      processedEditIds,
      rejected,
    };
  } catch (error) {
    if (hasErrorCode(error, 'stale_version')) {
      return staleVersionSchema.parse(error.body);
    }
    if (!hasErrorCode(error, 'bad_request', 'too_large')) {
      throw error;
    }
    // The server cannot parse some edit. Sending them singly finds it, and frees the others.
    if (edits.length > 1) {
      return pushEdits(context, snapshot, edits.slice(0, 1));
    }
    const rejected = processedEditIds.map(editId => ({ editId, reason: 'invalid_edit' as const }));
    return { trip: snapshot, processedEditIds, rejected };
  }
}

/** Erases the trip's plans. Its title, route and unsent edits stay for the notice to the user. */
function revokeTrip({ store }: SyncContext, tripId: string, status: Revocation): void {
  if (store.findEntry(tripId)?.stored.status === 'deleting') {
    store.removeTrip(tripId);
    return;
  }
  store.updateStored(tripId, ({ snapshot }) => {
    const { id, title, stops } = snapshot;
    const emptyContent = createEmptyContent({ id, title });
    return { status, snapshot: { ...snapshot, ...emptyContent, stops, members: [], version: 0 } };
  });
}

async function exchangeNext(
  context: SyncContext,
  tripId: string,
  stored: StoredTrip | undefined,
): Promise<void> {
  const { api, store } = context;
  const params = { id: tripId };
  if (!stored) {
    store.putStored(createStoredTrip((await api.call(getTrip, { params })).trip));
  } else if (stored.creation) {
    const { trip } = await api.call(createTrip, { body: stored.creation });
    acknowledgeEdits(store, { trip, processedEditIds: [], rejected: [] });
  } else if (stored.queue.length > 0) {
    acknowledgeEdits(
      store,
      await pushEdits(context, stored.snapshot, stored.queue.slice(0, BATCH_SIZE)),
    );
  } else if (stored.status === 'deleting') {
    await api.call(deleteTrip, { params });
    store.removeTrip(tripId);
  } else {
    // Only safe with an empty queue: the server's copy may hold an edit whose reply was lost.
    const { trip } = await api.call(getTrip, { params });
    acknowledgeEdits(store, { trip, processedEditIds: [], rejected: [] });
  }
}

/** Makes the one request that the trip needs next: create, push, delete or pull. */
export async function runSyncStep(context: SyncContext, tripId: string): Promise<void> {
  try {
    await exchangeNext(context, tripId, context.store.findEntry(tripId)?.stored);
  } catch (error) {
    if (hasErrorCode(error, 'removed')) {
      revokeTrip(context, tripId, 'removed');
    } else if (hasErrorCode(error, 'deleted')) {
      revokeTrip(context, tripId, 'deleted');
    } else if (hasErrorCode(error, 'owner_only')) {
      context.store.updateStored(tripId, () => ({ status: 'active' }));
    } else {
      throw error;
    }
  }
}
