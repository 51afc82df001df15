import { z } from 'zod';

import { slugSchema } from '../schemas';
import { cityParamsSchema } from './catalogue';
import type { Endpoint } from './endpoint';
import { getLeg } from './legs';

/** `durationMin` is one way. */
const dayTripSchema = getLeg.response.extend({ cityId: slugSchema });
export type DayTrip = z.infer<typeof dayTripSchema>;

export const listDayTrips = {
  method: 'GET',
  path: '/v1/cities/:id/day-trips',
  summary: 'List the towns that can be visited from a city in one day, best first',
  params: cityParamsSchema,
  response: z.object({ dayTrips: z.array(dayTripSchema) }),
} satisfies Endpoint;
