import { z } from 'zod';

import { conditionsSchema, requestTextSchema } from '../requests/conditions';
import { idSchema, slugSchema } from '../schemas';
import { routeStopSchema } from '../trip/stop';
import type { Endpoint } from './endpoint';
import { planSourceSchema } from './suggestions';

export const MAX_FREE_REFINEMENTS = 10;

/** Why a route fits. `off_season` and `rushed` are warnings. */
const reasonSchema = z.object({
  kind: z.enum([
    'interests',
    'season',
    'trip_type',
    'highlights',
    'relaxed',
    'short_legs',
    'off_season',
    'rushed',
  ]),
  cityIds: z.array(slugSchema),
});
export type Reason = z.infer<typeof reasonSchema>;

const matchedRouteSchema = z.object({
  stops: z.array(routeStopSchema),
  source: planSourceSchema,
  /** True when it was built from the catalogue rather than adapted from a stored plan. */
  isComposed: z.boolean(),
  /** For a request that names only cities: `literal` has just those, and `nearby` adds towns. */
  variant: z.enum(['literal', 'nearby']).nullable(),
  /** Between the stops, in all. */
  travelMin: z.int(),
  /** Flights, lodging and legs at typical prices, for the whole party. */
  typicalCostKrw: z.int(),
  /** Null without a budget. */
  fitsBudget: z.boolean().nullable(),
  reasons: z.array(reasonSchema),
});
export type MatchedRoute = z.infer<typeof matchedRouteSchema>;

const problemSchema = z.object({
  code: z.enum([
    'out_of_scope',
    'too_many_nights',
    'too_few_nights',
    'too_many_stops',
    'too_many_travellers',
    'conflict',
  ]),
  message: z.string(),
  /** The maximum that was exceeded, or the minimum that was not reached. */
  limit: z.int().optional(),
});
export type MatchProblem = z.infer<typeof problemSchema>;

const matchResultSchema = z.object({
  /** Null when a new request found no routes, and so was not stored. */
  requestId: idSchema.nullable(),
  text: z.string(),
  conditions: conditionsSchema,
  routes: z.array(matchedRouteSchema),
  /** Says why `routes` is empty. */
  problem: problemSchema.nullable(),
  /** Null when unlimited. */
  refinementsLeft: z.int().nullable(),
});
export type MatchResult = z.infer<typeof matchResultSchema>;

export const matchRoutes = {
  method: 'POST',
  path: '/v1/routes/match',
  summary: 'Match routes to a one-line request, or refine an earlier request',
  body: z.union(
    [
      z.object({ requestId: idSchema, conditions: conditionsSchema }),
      z.object({
        text: requestTextSchema,
        /** Replaces what `text` says, to correct a request that found no routes. */
        conditions: conditionsSchema.optional(),
      }),
    ],
    'must be {text} or {requestId, conditions}, with valid values',
  ),
  response: matchResultSchema,
} satisfies Endpoint;

export const getLatestMatch = {
  method: 'GET',
  path: '/v1/routes/latest-match',
  summary: "Reopen the results of the caller's latest route request",
  response: z.object({ match: matchResultSchema.nullable() }),
} satisfies Endpoint;
