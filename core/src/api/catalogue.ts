import { z } from 'zod';

import { citySchema } from '../catalogue/city';
import { placeSchema } from '../catalogue/place';
import { slugSchema } from '../schemas';
import type { Endpoint } from './endpoint';

export const cityParamsSchema = z.object({ id: slugSchema });

export const listCities = {
  method: 'GET',
  path: '/v1/cities',
  summary: 'List every city',
  response: z.object({ cities: z.array(citySchema) }),
} satisfies Endpoint;

export const listPlaces = {
  method: 'GET',
  path: '/v1/cities/:id/places',
  summary: "List every place in a city's guide, most important first",
  params: cityParamsSchema,
  response: z.object({ places: z.array(placeSchema) }),
} satisfies Endpoint;
