import { z } from 'zod';

import { cheaperWaySchema, dateWaySchema, variationSchema } from '../estimate/cheaper-ways';
import { choicesSchema, estimateSchema } from '../estimate/estimate';
import { dateSchema, idSchema } from '../schemas';
import { travellersSchema } from '../trip/trip';
import type { Endpoint } from './endpoint';
import { tripParamsSchema } from './trips';

const estimateParams = tripParamsSchema.extend({ estimateId: idSchema });
const estimateResponse = z.object({ estimate: estimateSchema });

export const createEstimate = {
  method: 'POST',
  path: '/v1/trips/:id/estimates',
  summary: "Price the trip's flights, lodging and legs, which uses one estimate",
  status: 201,
  params: tripParamsSchema,
  body: z.object({
    id: idSchema
      .optional()
      .describe(
        'Resending an id returns its estimate and uses nothing up. Without one, so do the same inputs on the same KST day',
      ),
    startDate: dateSchema,
    travellers: travellersSchema,
  }),
  response: estimateResponse,
} satisfies Endpoint;

export const getLatestEstimate = {
  method: 'GET',
  path: '/v1/trips/:id/estimates/latest',
  summary: "Get the trip's newest estimate",
  params: tripParamsSchema,
  response: z.object({ estimate: estimateSchema.nullable() }),
} satisfies Endpoint;

export const chooseEstimateOptions = {
  method: 'PATCH',
  path: '/v1/trips/:id/estimates/:estimateId/choices',
  summary: "Choose among an estimate's flights, lodgings and leg options; free",
  params: estimateParams,
  body: choicesSchema.partial(),
  response: estimateResponse,
} satisfies Endpoint;

export const retryEstimate = {
  method: 'POST',
  path: '/v1/trips/:id/estimates/:estimateId/retry',
  summary: "Price an estimate's unavailable part for the same route, date and party; free",
  params: estimateParams,
  response: estimateResponse,
} satisfies Endpoint;

export const listCheaperWays = {
  method: 'GET',
  path: '/v1/trips/:id/estimates/:estimateId/cheaper-ways',
  summary: 'List the variations that lower the total, and the saving on each nearby date',
  params: estimateParams,
  response: z.object({ ways: z.array(cheaperWaySchema), calendar: z.array(dateWaySchema) }),
} satisfies Endpoint;

export const varyEstimate = {
  method: 'POST',
  path: '/v1/trips/:id/estimates/:estimateId/variation',
  summary: 'Reprice an estimate in reverse, from other airports or on a nearby date; free',
  params: estimateParams,
  body: variationSchema,
  response: estimateResponse,
} satisfies Endpoint;
