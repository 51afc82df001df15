import { z } from 'zod';

import { sumBy } from '../collections';
import { LIMITS } from '../limits';
import { idSchema, slugSchema } from '../schemas';

export const nightsSchema = z.int().min(1).max(LIMITS.nightsPerStop);

/** A stop of a route that is not yet part of a trip. */
export const routeStopSchema = z.object({ cityId: slugSchema, nights: nightsSchema });
export type RouteStop = z.infer<typeof routeStopSchema>;

export const newStopSchema = routeStopSchema.extend({ id: idSchema });
export type NewStop = z.infer<typeof newStopSchema>;

export const stopSchema = newStopSchema.extend({ tripId: idSchema, order: z.int() });
export type Stop = z.infer<typeof stopSchema>;

export function countNights(stops: readonly RouteStop[]): number {
  return sumBy(stops, stop => stop.nights);
}
