import { z } from 'zod';

import { moneySchema } from '../money/money';
import { dateSchema, slugSchema } from '../schemas';
import type { Endpoint } from './endpoint';
import { travelModeSchema } from './legs';
import { tripParamsSchema } from './trips';

// Every amount in won is for the whole party, in second class.

/** The Eurail (Interrail) Global Pass, the Swiss Travel Pass and the Swiss Half Fare Card. */
export const passFamilySchema = z.enum(['eurail', 'swiss', 'half_fare']);
export type PassFamily = z.infer<typeof passFamilySchema>;

const passSchema = z.object({
  id: z.string(),
  family: passFamilySchema,
  validity: z.object({ count: z.int(), unit: z.enum(['day', 'month']) }),
  /** How many days of the validity a flexi pass may be used on. Null for a continuous pass. */
  travelDays: z.int().nullable(),
  priceKrw: z.int(),
});
export type Pass = z.infer<typeof passSchema>;

const mountainRailwaySchema = z.object({
  id: slugSchema,
  name: z.string(),
  nameKo: z.string(),
  /** An adult's return fare. */
  fare: moneySchema,
});
export type MountainRailwayOption = z.infer<typeof mountainRailwaySchema>;

/** One vehicle of a leg, or one mountain excursion. */
const passRideSchema = z.object({
  id: z.string(),
  date: dateSchema,
  route: z.union([
    z.object({ mode: travelModeSchema, fromCityId: slugSchema, toCityId: slugSchema }),
    z.object({ mode: z.literal('mountain'), name: z.string(), nameKo: z.string() }),
  ]),
  /** The cost without a pass, reservations included. */
  ticketsKrw: z.int(),
  /** The families whose passes cover or discount the ride. */
  families: z.array(passFamilySchema),
  /** The operator to take with Eurail, when the ticket's own does not accept the pass. */
  eurailOperatorName: z.string().optional(),
});
export type PassRide = z.infer<typeof passRideSchema>;

const passUseSchema = z.object({
  rideId: z.string(),
  family: passFamilySchema,
  /** The part of the ride's `ticketsKrw` that the pass replaces. */
  coveredKrw: z.int(),
  reservationKrw: z.int(),
});
export type PassUse = z.infer<typeof passUseSchema>;

/** One pass, or passes of several families, used on their best days. */
const passPlanSchema = z.object({
  id: z.string(),
  passes: z.array(passSchema.extend({ usedDates: z.array(dateSchema) })),
  uses: z.array(passUseSchema),
  coveredKrw: z.int(),
  priceKrw: z.int(),
  /** `coveredKrw` less `priceKrw`. Negative when tickets are cheaper. */
  savingKrw: z.int(),
  reservationsKrw: z.int(),
  /** `savingKrw` less `reservationsKrw`. */
  netSavingKrw: z.int(),
});
export type PassPlan = z.infer<typeof passPlanSchema>;

const passAdviceSchema = z.object({
  startDate: dateSchema,
  /** True when the trip has no dates, so `startDate` is an assumption. */
  isStartDateAssumed: z.boolean(),
  rides: z.array(passRideSchema),
  /** Every ride on tickets alone. */
  ticketsKrw: z.int(),
  /** The plan with the highest net saving. Null when no plan beats tickets. */
  recommended: passPlanSchema.nullable(),
  /** The cheapest Eurail pass that covers every rail day. Null when it would cover no ride. */
  eurail: passPlanSchema.nullable(),
  /** Each usable pass alone, and a combination if one wins. The highest net saving comes first. */
  plans: z.array(passPlanSchema),
  /** Those near the trip's Swiss stops. The trip's `mountainRailwayIds` selects among them. */
  mountainRailways: z.array(mountainRailwaySchema),
  ratesDate: dateSchema,
  priceYear: z.int(),
});
export type PassAdvice = z.infer<typeof passAdviceSchema>;

export const getPassAdvice = {
  method: 'GET',
  path: '/v1/trips/:id/passes',
  summary: 'Compare tickets with Eurail and Swiss passes, alone and combined (pack)',
  params: tripParamsSchema,
  response: passAdviceSchema,
} satisfies Endpoint;
