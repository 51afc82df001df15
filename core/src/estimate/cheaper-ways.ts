import { z } from 'zod';

import { dateSchema, slugSchema } from '../schemas';
import { airportSchema, legOptionKindSchema } from './options';

/** How far a cheaper date may be from the estimate's `requestedStartDate`. */
export const FLEXIBLE_DAYS = 14;

const airportCodeSchema = z.string().regex(/^[A-Z]{3}$/, 'must be an IATA airport code');

/** A free variation of an estimate. Each names its result, so applying it twice changes nothing. */
export const variationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('direction'), firstStopId: slugSchema }),
  z.object({ type: z.literal('date'), startDate: dateSchema }),
  z.object({
    type: z.literal('airports'),
    arrivalCode: airportCodeSchema,
    departureCode: airportCodeSchema,
  }),
]);
export type Variation = z.infer<typeof variationSchema>;

const savingSchema = z.object({
  /** For the whole party. */
  savingKrw: z.int(),
  /** Added travel time. Negative when the way is also faster. */
  extraMinutes: z.int(),
});

export const dateWaySchema = savingSchema.extend({
  type: z.literal('date'),
  startDate: dateSchema,
});
export type DateWay = z.infer<typeof dateWaySchema>;

export const cheaperWaySchema = z.discriminatedUnion('type', [
  savingSchema.extend({ type: z.literal('direction'), firstStopId: slugSchema }),
  dateWaySchema,
  savingSchema.extend({ type: z.literal('dormBeds') }),
  savingSchema.extend({
    type: z.literal('airports'),
    arrival: airportSchema,
    departure: airportSchema,
  }),
  savingSchema.extend({
    type: z.literal('leg'),
    legId: slugSchema,
    fromCityId: slugSchema,
    toCityId: slugSchema,
    kind: legOptionKindSchema,
  }),
]);
export type CheaperWay = z.infer<typeof cheaperWaySchema>;
