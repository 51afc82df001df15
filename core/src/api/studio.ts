import { z } from 'zod';

import { LIMITS } from '../limits';
import { monthSchema, slugSchema } from '../schemas';
import type { Endpoint } from './endpoint';
import { getLeg } from './legs';
import { getSuggestions } from './suggestions';

const MONTH_DESCRIPTION = "Adds that month's seasonal connections to those that run all year";

const routeLegSchema = z.object({
  fromCityId: slugSchema,
  toCityId: slugSchema,
  /** Null when no connection links the cities. */
  journey: getLeg.response.nullable(),
});
export type RouteLeg = z.infer<typeof routeLegSchema>;

export const listRouteLegs = {
  method: 'GET',
  path: '/v1/routes/legs',
  summary: 'List the recommended way to travel between each two different, consecutive cities',
  query: getSuggestions.query.extend({
    month: z.coerce.number<number>().pipe(monthSchema).optional().describe(MONTH_DESCRIPTION),
  }),
  response: z.object({ legs: z.array(routeLegSchema) }),
} satisfies Endpoint;

export const findBestOrder = {
  method: 'POST',
  path: '/v1/routes/best-order',
  summary: 'Order cities for the least travel time; changes nothing',
  body: z.object({
    cityIds: z.array(slugSchema).min(1).max(LIMITS.stopsPerTrip),
    keepsFirst: z.boolean().default(false),
    keepsLast: z.boolean().default(false),
    month: monthSchema.optional().describe(MONTH_DESCRIPTION),
  }),
  response: z.object({
    order: z.array(z.int()).describe('Indexes into cityIds, in the best order'),
    durationMin: z.int().describe('The travel time of the best order'),
    savedMin: z.int(),
  }),
} satisfies Endpoint;
