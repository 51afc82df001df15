import { revocationSchema } from '@duru/core/api/trips';
import { editSchema } from '@duru/core/edits/edit';
import { rejectionReasonSchema } from '@duru/core/edits/rejection';
import { newTripSchema } from '@duru/core/trip/new-trip';
import { tripSchema, type Trip } from '@duru/core/trip/trip';
import { z } from 'zod';

/** One storage value for each trip, so that its snapshot and queue always change together. */
export const storedTripSchema = z.object({
  format: z.literal(1),
  /** The last server copy, or the initial state of a trip created offline. */
  snapshot: tripSchema,
  /** Set until the server has acknowledged the trip's creation. */
  creation: newTripSchema.nullable(),
  /** Edits that the server has not acknowledged, oldest first. */
  queue: z.array(editSchema),
  /** Edits that the server refused, kept until their author dismisses them. */
  rejected: z.array(z.object({ edit: editSchema, reason: rejectionReasonSchema })),
  /** By edit id, the title of what it refers to: by the time it is refused, that may be gone. */
  targetTitles: z.record(z.string(), z.string().optional()).default({}),
  /**
   * `deleting` waits for the server, and `damaged` for the server's copy of an unreadable snapshot.
   * A revocation waits for the user to dismiss its notice.
   */
  status: z.enum(['active', 'deleting', 'damaged', ...revocationSchema.options]),
});
export type StoredTrip = z.infer<typeof storedTripSchema>;

export function createStoredTrip(snapshot: Trip): StoredTrip {
  return {
    format: 1,
    snapshot,
    creation: null,
    queue: [],
    rejected: [],
    targetTitles: {},
    status: 'active',
  };
}

export function isRevoked({ status }: StoredTrip): boolean {
  return status === 'removed' || status === 'deleted';
}

export function hasUnsentChanges(stored: StoredTrip): boolean {
  const hasChanges =
    stored.creation !== null || stored.queue.length > 0 || stored.status === 'deleting';
  return hasChanges && !isRevoked(stored);
}
