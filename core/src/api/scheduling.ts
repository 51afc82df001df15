import { z } from 'zod';

import { placeIdSchema } from '../catalogue/place';
import { editSchema } from '../edits/edit';
import { LIMITS } from '../limits';
import { clockTimeSchema, idSchema } from '../schemas';
import type { Endpoint } from './endpoint';
import { tripParamsSchema } from './trips';

const MAX_DAY = LIMITS.nightsPerTrip + 1;
const placeIdsSchema = z.array(placeIdSchema).max(100);

export const paceSchema = z.enum(['relaxed', 'normal', 'packed']);
export type Pace = z.infer<typeof paceSchema>;

export const schedulePreferencesSchema = z
  .object({
    /** Defaults to the pace of the trip's type. */
    pace: paceSchema,
    isIndoors: z.boolean(),
    /** Defaults to true for a party with a child, and for a family trip without ages. */
    isForChildren: z.boolean(),
    hasLessWalking: z.boolean(),
    /** The earliest time to leave the lodging. */
    startTime: clockTimeSchema,
    /**
     * Applies to items without a user's time. `keep`, the default, plans around them. `replace`
     * chooses afresh, and moves the user's own places that lose their day to "Unscheduled".
     */
    existingItems: z.enum(['keep', 'replace']),
    includePlaceIds: placeIdsSchema,
    excludePlaceIds: placeIdsSchema,
  })
  .partial();
export type SchedulePreferences = z.infer<typeof schedulePreferencesSchema>;

/** `days` and `stopId` each narrow the request. With neither, it covers the whole trip. */
export const scheduleRequestSchema = z
  .object({
    days: z.array(z.int().min(1).max(MAX_DAY)).min(1).max(MAX_DAY),
    stopId: idSchema,
    preferences: schedulePreferencesSchema,
  })
  .partial();
export type ScheduleRequest = z.infer<typeof scheduleRequestSchema>;

export const dayTravelChangeSchema = z.object({
  day: z.int(),
  travelMinBefore: z.int(),
  travelMinAfter: z.int(),
});
export type DayTravelChange = z.infer<typeof dayTravelChangeSchema>;

export const proposeSchedule = {
  method: 'POST',
  path: '/v1/trips/:id/schedule-proposals',
  summary: 'Plan days, a stop or the whole trip (AI Self Pack); changes nothing',
  params: tripParamsSchema,
  body: scheduleRequestSchema,
  response: z.object({
    /** The trip version that `edits` were computed from. */
    version: z.int(),
    edits: z.array(editSchema),
    days: z.array(dayTravelChangeSchema),
    /** Kept or included places that are closed, or do not fit, on the requested days. */
    unplacedPlaceIds: z.array(placeIdSchema),
  }),
} satisfies Endpoint;
