import { z } from 'zod';

import { createId } from '../ids';
import { LIMITS } from '../limits';
import { dateSchema, idSchema, krwSchema, titleSchema } from '../schemas';
import { seasonSchema } from '../time/dates';
import type { EditContext } from '../edits/edit-context';
import { replaceStops, setStartDate } from '../edits/route-edits';
import { routeStopSchema } from './stop';
import { travellersSchema, tripTypeSchema, type TripContent } from './trip';

export const newTripSchema = z.object({
  id: idSchema.optional(),
  /** The route request that proposed these stops, if any. */
  requestId: idSchema.nullish(),
  title: titleSchema,
  startDate: dateSchema.nullish(),
  season: seasonSchema.nullish(),
  travellers: travellersSchema.nullish(),
  tripType: tripTypeSchema.nullish(),
  budgetKrw: krwSchema.nullish(),
  stops: z
    .array(routeStopSchema.extend({ id: idSchema.optional() }))
    .min(1)
    .max(LIMITS.stopsPerTrip),
});
export type NewTrip = z.infer<typeof newTripSchema>;

export const DEFAULT_TRAVELLERS = 2;

export function createEmptyContent(newTrip: Omit<NewTrip, 'stops' | 'startDate'>): TripContent {
  return {
    id: newTrip.id ?? createId(),
    title: newTrip.title,
    travellers: newTrip.travellers ?? DEFAULT_TRAVELLERS,
    tripType: newTrip.tripType ?? 'other',
    ages: [],
    roomCount: null,
    usesDormBeds: false,
    budgetKrw: newTrip.budgetKrw ?? null,
    mountainRailwayIds: [],
    startDate: null,
    season: newTrip.season ?? null,
    stops: [],
    schedule: [],
    bookings: [],
    participants: [],
    expenses: [],
    checklist: [],
  };
}

/** @throws EditRejectedError when the stops or the start date break a trip rule. */
export function createTripContent(newTrip: NewTrip, context: EditContext): TripContent {
  const stops = newTrip.stops.map(stop => ({ ...stop, id: stop.id ?? createId() }));
  const trip = replaceStops(createEmptyContent(newTrip), stops, context);
  return newTrip.startDate ? setStartDate(trip, { startDate: newTrip.startDate }, context) : trip;
}
