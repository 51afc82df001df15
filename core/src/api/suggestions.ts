import { z } from 'zod';

import { LIMITS } from '../limits';
import { slugSchema } from '../schemas';
import type { Endpoint } from './endpoint';

/** `curated` plans are Duru's own routes; `plan-data` are travellers' saved or imported plans. */
export const planSourceSchema = z.enum(['plan-data', 'curated']);
export type PlanSource = z.infer<typeof planSourceSchema>;

const planCountsSchema = z.object({ curated: z.int(), planData: z.int() });
export type PlanCounts = z.infer<typeof planCountsSchema>;

const suggestionSchema = z.object({
  cityId: slugSchema,
  /** `planCount` as a share of the list's basis. It is 0 only when `planCount` is. */
  percent: z.int(),
  /** The plans that made this choice. With 0, the city is suggested for being near and popular. */
  planCount: z.int(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

const suggestionsSchema = z.object({
  next: z.array(suggestionSchema),
  /** The plans that go on from the route's last city; for an empty route, all plans. */
  nextBasis: planCountsSchema,
  alsoChose: z.array(suggestionSchema),
  /** The plans that share the most cities with the route. */
  alsoChoseBasis: planCountsSchema,
});
export type Suggestions = z.infer<typeof suggestionsSchema>;

export const getSuggestions = {
  method: 'GET',
  path: '/v1/suggestions',
  summary: 'Get the next stops and other cities that stored plans add to a route',
  query: z.object({
    route: z
      .string()
      .default('')
      .describe('Comma-separated city ids, in travel order')
      .transform(text => (text ? text.split(',') : []))
      .pipe(z.array(slugSchema).max(LIMITS.stopsPerTrip)),
  }),
  response: suggestionsSchema,
} satisfies Endpoint;
