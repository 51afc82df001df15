import { z } from 'zod';

import { slugSchema } from '../schemas';
import type { Endpoint } from './endpoint';

export const travelModeSchema = z.enum(['train', 'bus', 'ferry', 'flight']);
export type TravelMode = z.infer<typeof travelModeSchema>;

export const getLeg = {
  method: 'GET',
  path: '/v1/legs',
  summary: 'Get the recommended way to travel between two cities',
  query: z.object({ from: slugSchema, to: slugSchema }),
  response: z.object({ mode: travelModeSchema, durationMin: z.int(), changes: z.int() }),
} satisfies Endpoint;
