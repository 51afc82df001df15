import { z } from 'zod';

import { ticketSchema } from '../catalogue/ticket';
import { moneySchema } from '../money/money';
import { dateSchema, idSchema, slugSchema } from '../schemas';
import { cityParamsSchema } from './catalogue';
import type { Endpoint } from './endpoint';
import { tripParamsSchema } from './trips';

export const TYPICAL_RIDES_PER_DAY = { min: 0, default: 4, max: 12 } as const;

export const listTickets = {
  method: 'GET',
  path: '/v1/cities/:id/tickets',
  summary: "List a city's local transport tickets and passes",
  params: cityParamsSchema,
  response: z.object({ tickets: z.array(ticketSchema) }),
} satisfies Endpoint;

const purchaseSchema = z.object({
  ticket: ticketSchema,
  count: z.int(),
  /** The trip's day numbers on which one of these tickets is first used. */
  startDays: z.array(z.int()),
});

const stopTicketAdviceSchema = z.object({
  stopId: idSchema,
  cityId: slugSchema,
  /** `free` means free transport or a free guest card; `buy` means that a pass or bundle pays. */
  verdict: z.enum(['free', 'singles', 'buy']),
  rideCount: z.int(),
  /** How many of the stop's days were counted from the schedule, and how many were assumed. */
  scheduledDayCount: z.int(),
  typicalDayCount: z.int(),
  /** The cheapest mix, for one traveller. */
  purchases: z.array(purchaseSchema),
  cost: moneySchema,
  singlesCost: moneySchema,
  /** Against single tickets, for the whole party. */
  savingKrw: z.int(),
  /**
   * The main ticket to buy or, when singles win, the one nearest to paying. It beats singles from
   * `rideCount` rides, and one of it would cover at most `plannedRideCount` of this stop's rides.
   */
  breakEven: z
    .object({ ticket: ticketSchema, rideCount: z.int(), plannedRideCount: z.int() })
    .nullable(),
});
export type StopTicketAdvice = z.infer<typeof stopTicketAdviceSchema>;

export const getTicketAdvice = {
  method: 'GET',
  path: '/v1/trips/:id/ticket-advice',
  summary: 'Get the cheapest mix of singles and passes for each stop with known fares (pack)',
  params: tripParamsSchema,
  query: z.object({
    ridesPerDay: z.coerce
      .number<number>()
      .int()
      .min(TYPICAL_RIDES_PER_DAY.min)
      .max(TYPICAL_RIDES_PER_DAY.max)
      .default(TYPICAL_RIDES_PER_DAY.default)
      .describe('The rides assumed on a day that has no schedule'),
  }),
  response: z.object({ stops: z.array(stopTicketAdviceSchema), ratesDate: dateSchema }),
} satisfies Endpoint;
