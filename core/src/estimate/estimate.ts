import { z } from 'zod';

import { ratesSchema } from '../money/money';
import { dateSchema, idSchema, instantSchema, krwSchema, slugSchema } from '../schemas';
import { stopSchema } from '../trip/stop';
import { tripSettingsSchema } from '../trip/trip';
import { flightOptionSchema, legOptionKindSchema, legSchema, lodgingOptionSchema } from './options';

/** The number of flights, and of lodgings for each stop. */
export const OPTION_COUNT = 3;

const unavailableSchema = z.object({ unavailable: z.literal(true) });
export type Unavailable = z.infer<typeof unavailableSchema>;

export function isUnavailable(part: object): part is Unavailable {
  return 'unavailable' in part;
}

const optionIndexSchema = z
  .int()
  .min(0)
  .max(OPTION_COUNT - 1);

/** A stop or leg without an entry has its first option. */
export const choicesSchema = z.object({
  flightIndex: optionIndexSchema,
  lodgingIndexes: z.record(idSchema, optionIndexSchema),
  legKinds: z.record(slugSchema, legOptionKindSchema),
});
export type Choices = z.infer<typeof choicesSchema>;

export const DEFAULT_CHOICES: Choices = { flightIndex: 0, lodgingIndexes: {}, legKinds: {} };

/** Route tickets against the Swiss Travel Pass, for one adult. */
const passComparisonSchema = z.object({
  /** Days with a leg that the pass covers in whole or in part. */
  travelDays: z.int(),
  /** What the covered parts cost as route tickets. */
  ticketsKrw: krwSchema,
  /** The pass that saves the most or loses the least. Null when it would cover no leg. */
  swissPass: z
    .object({ kind: z.enum(['consecutive', 'flex']), days: z.int(), priceKrw: krwSchema })
    .nullable(),
  /** Negative when route tickets are cheaper. */
  savingKrw: z.int(),
});
export type PassComparison = z.infer<typeof passComparisonSchema>;

export const estimateSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  createdAt: instantSchema,

  startDate: dateSchema,
  /** The date first asked for. Cheaper dates lie within two weeks of it. */
  requestedStartDate: dateSchema,
  stops: z.array(stopSchema),
  ...tripSettingsSchema.pick({
    travellers: true,
    tripType: true,
    roomCount: true,
    usesDormBeds: true,
  }).shape,

  /** The cheapest comes first. */
  flights: z.union([z.array(flightOptionSchema), unavailableSchema]),
  /** By stop id, from the cheapest up. */
  lodgings: z.union([z.record(idSchema, z.array(lodgingOptionSchema)), unavailableSchema]),
  /** In travel order, airport transfers included. */
  legs: z.array(legSchema),
  passComparison: passComparisonSchema,
  choices: choicesSchema,

  totalKrw: z.int(),
  /** True when `flights` or `lodgings` is unavailable and so missing from the total. */
  partial: z.boolean(),
  shared: z.boolean(),
  rates: ratesSchema,
  ratesDate: dateSchema,
  /** The year of the typical prices. */
  priceYear: z.int(),
});
export type Estimate = z.infer<typeof estimateSchema>;
