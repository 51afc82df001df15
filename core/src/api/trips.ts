import { z } from 'zod';

import { editSchema } from '../edits/edit';
import { rejectionSchema } from '../edits/rejection';
import { LIMITS } from '../limits';
import { idSchema, instantSchema } from '../schemas';
import { newTripSchema } from '../trip/new-trip';
import { tripSchema, tripSummarySchema } from '../trip/trip';
import type { Endpoint } from './endpoint';

export const TRIP_RESTORE_DAYS = 30;

export const tripParamsSchema = z.object({ id: idSchema });

export const tripResponseSchema = z.object({ trip: tripSchema });

/** Why an account no longer has a trip that it once had. */
export const revocationSchema = z.enum(['removed', 'deleted']);
export type Revocation = z.infer<typeof revocationSchema>;

export const listTrips = {
  method: 'GET',
  path: '/v1/trips',
  summary: "List the caller's trips, and those that the caller has lost access to",
  response: z.object({
    trips: z.array(tripSummarySchema),
    revoked: z.array(z.object({ tripId: idSchema, reason: revocationSchema })),
  }),
} satisfies Endpoint;

export const createTrip = {
  method: 'POST',
  path: '/v1/trips',
  summary: 'Create a trip; repeating an id returns the existing trip',
  status: 201,
  body: newTripSchema,
  response: tripResponseSchema,
} satisfies Endpoint;

export const getTrip = {
  method: 'GET',
  path: '/v1/trips/:id',
  summary: 'Get a whole trip',
  params: tripParamsSchema,
  response: tripResponseSchema,
} satisfies Endpoint;

/** The fields that a 409 `stale_version` adds to `code` and `message`. */
export const staleVersionSchema = z.object({
  trip: tripSchema,
  /** Edits of the batch that an earlier request already applied or rejected. */
  processedEditIds: z.array(idSchema),
  rejected: z.array(rejectionSchema),
});

export const postEdits = {
  method: 'POST',
  path: '/v1/trips/:id/edits',
  summary: 'Apply a batch of edits; answers 409 with the current trip if version is stale',
  params: tripParamsSchema,
  body: z.object({
    version: z.int32().min(0),
    edits: z.array(editSchema).min(1).max(LIMITS.editsPerBatch),
  }),
  response: z.object({
    version: z.int(),
    rejected: z.array(rejectionSchema),
    /** Included when replaying the batch would not give the client the server's copy. */
    trip: tripSchema.optional(),
  }),
} satisfies Endpoint;

export const deleteTrip = {
  method: 'DELETE',
  path: '/v1/trips/:id',
  summary: 'Delete a trip (owner only)',
  params: tripParamsSchema,
} satisfies Endpoint;

export const listDeletedTrips = {
  method: 'GET',
  path: '/v1/deleted-trips',
  summary: "List the caller's deleted trips that can still be restored",
  response: z.object({ trips: z.array(tripSummarySchema.extend({ deletedAt: instantSchema })) }),
} satisfies Endpoint;

export const restoreTrip = {
  method: 'POST',
  path: '/v1/trips/:id/restore',
  summary: 'Undo the deletion of a trip (owner only)',
  params: tripParamsSchema,
  response: tripResponseSchema,
} satisfies Endpoint;
