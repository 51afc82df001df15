import { editSchema } from '@duru/core/edits/edit';
import { createEmptyContent } from '@duru/core/trip/new-trip';
import { tripSchema, type Trip } from '@duru/core/trip/trip';
import { z } from 'zod';

import { createStoredTrip, storedTripSchema, type StoredTrip } from './stored-trip';

const identitySchema = tripSchema.pick({ id: true, ownerId: true, title: true, updatedAt: true });

/** Version 0 is always stale, so the first push is answered with the server's copy. */
function createPlaceholder(identity: z.infer<typeof identitySchema>): Trip {
  return { ...createEmptyContent(identity), ...identity, version: 0, members: [] };
}

/** Reads what it can of a value that fails `storedTripSchema`, so that its edits still sync. */
export const salvagedTripSchema = z
  .object({
    snapshot: tripSchema.or(identitySchema.transform(createPlaceholder)),
    creation: storedTripSchema.shape.creation.catch(null),
    queue: z.array(editSchema.nullable().catch(null)).catch([]),
    rejected: storedTripSchema.shape.rejected.catch([]),
    targetTitles: storedTripSchema.shape.targetTitles.catch({}),
    status: storedTripSchema.shape.status.catch('active'),
  })
  .transform(({ snapshot, queue, status, ...fields }): StoredTrip => ({
    ...createStoredTrip(snapshot),
    ...fields,
    queue: queue.filter(edit => edit !== null),
    status: isPlaceholder(snapshot) ? 'damaged' : status,
  }));

/** A real trip has at least one stop. */
export function isPlaceholder(snapshot: Trip): boolean {
  return snapshot.stops.length === 0;
}
