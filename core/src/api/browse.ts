import { z } from 'zod';

import { monthSchema } from '../schemas';
import { seasonSchema } from '../time/dates';
import { routeStopSchema } from '../trip/stop';
import { travellersSchema, tripTypeSchema } from '../trip/trip';
import type { Endpoint } from './endpoint';

export const BROWSE_PAGE_SIZE = 20;

const filtersSchema = z.object({ season: seasonSchema, tripType: tripTypeSchema }).partial();
export type BrowseFilters = z.infer<typeof filtersSchema>;

const pageQuerySchema = filtersSchema.extend({
  cursor: z.coerce
    .number<number>()
    .int()
    .min(0)
    .optional()
    .describe("The previous page's nextCursor"),
});

function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.int().nullable() });
}

const listedRouteSchema = z.object({
  stops: z.array(routeStopSchema),
  season: seasonSchema,
  tripType: tripTypeSchema,
});

const recommendedRouteSchema = listedRouteSchema.extend({ title: z.string(), titleKo: z.string() });

/** All that other users may see of an estimate: no id, title or date. */
const anonymousEstimateSchema = listedRouteSchema.extend({
  month: monthSchema,
  travellers: travellersSchema,
  total: z.object({
    flightsKrw: z.int(),
    lodgingKrw: z.int(),
    legsKrw: z.int(),
    totalKrw: z.int(),
    perPersonKrw: z.int(),
  }),
});
export type AnonymousEstimate = z.infer<typeof anonymousEstimateSchema>;

export type BrowseItem = z.infer<typeof recommendedRouteSchema> | AnonymousEstimate;

export const listRecommendedRoutes = {
  method: 'GET',
  path: '/v1/browse/routes',
  summary: 'List curated routes, popular and varied ones first',
  query: pageQuerySchema,
  response: createPageSchema(recommendedRouteSchema),
} satisfies Endpoint;

export const listAnonymousEstimates = {
  method: 'GET',
  path: '/v1/browse/estimates',
  summary: "List each trip's latest complete estimate, anonymised, newest first",
  query: pageQuerySchema,
  response: createPageSchema(anonymousEstimateSchema),
} satisfies Endpoint;
